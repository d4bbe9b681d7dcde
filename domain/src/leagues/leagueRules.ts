import { z } from 'zod';
import { hasUniqueItems } from '../common/collections.ts';
import { capitalizeText } from '../common/text.ts';
import { gameSettingsSchema, type GameSettings } from '../sports/gameSettings.ts';
import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';
import { COMMON_TIEBREAKERS, standingsRulesSchema, type Tiebreaker } from '../standings/standingsRules.ts';

const leagueRulesSchema = z.object({ settings: gameSettingsSchema, standingsRules: standingsRulesSchema });
export type LeagueRules = z.infer<typeof leagueRulesSchema>;

export const leagueRulesChangeSchema = z.object({
  settings: gameSettingsSchema.partial().optional(),
  standingsRules: standingsRulesSchema.partial().optional(),
});
export type LeagueRulesChange = z.infer<typeof leagueRulesChangeSchema>;

export function listAllowedTiebreakers(sport: Sport): Tiebreaker[] {
  return [...(getSportRules(sport).standings.extraTiebreakers ?? []), ...COMMON_TIEBREAKERS];
}

/** Accepts only the settings and standings rules that `sport` can be played with. */
export function createLeagueRulesSchema(sport: Sport): typeof leagueRulesSchema {
  const { name, defaultSettings, editableSettings, periodCountOptions } = getSportRules(sport);
  return leagueRulesSchema.superRefine(({ settings, standingsRules }, context) => {
    const addIssue = (path: string, message: string): void =>
      context.addIssue({ code: 'custom', path: path.split('.'), message });
    for (const key of gameSettingsSchema.keyof().options) {
      if (!editableSettings.includes(key) && settings[key] !== defaultSettings[key]) {
        addIssue(`settings.${key}`, `${name} has no such setting.`);
      }
    }
    if (periodCountOptions && !periodCountOptions.includes(settings.periodCount)) {
      addIssue('settings.periodCount', `Choose ${periodCountOptions.join(' or ')}.`);
    }
    if (settings.pointsPerGame + settings.pointsForTotalPins === 0) {
      addIssue('settings.pointsForTotalPins', 'Give points for games, for total pins or for both.');
    }

    const { pointsForWin, pointsForDraw, pointsForLoss, tiebreakers } = standingsRules;
    if (pointsForWin <= pointsForDraw) addIssue('standingsRules.pointsForWin', 'A win must be worth more than a draw.');
    if (pointsForDraw < pointsForLoss)
      addIssue('standingsRules.pointsForLoss', "A loss can't be worth more than a draw.");
    if (!hasUniqueItems(tiebreakers)) addIssue('standingsRules.tiebreakers', 'Use each tiebreaker once.');
    if (tiebreakers.some((tiebreaker) => !listAllowedTiebreakers(sport).includes(tiebreaker))) {
      addIssue('standingsRules.tiebreakers', `${name} has no such tiebreaker.`);
    }
  });
}

export function describeSetting(sport: Sport, key: keyof GameSettings): { label: string; hint?: string } {
  const { terms, periodCountOptions } = getSportRules(sport);
  const periods = capitalizeText(terms.periods);
  return {
    periodCount: { label: periodCountOptions ? periods : `${periods} per ${terms.game}` },
    periodMinutes: { label: `Minutes per ${terms.period}` },
    extraPeriodMinutes: { label: 'Minutes per extra period' },
    forfeitScore: {
      label: `${capitalizeText(terms.scores)} awarded for a forfeit`,
      hint: 'Earlier forfeits keep their score.',
    },
    hasSuperTiebreak: { label: 'Super tiebreak', hint: 'To 10 points, in place of the third set.' },
    pointsPerGame: { label: 'Points for each game won' },
    pointsForTotalPins: { label: 'Points for total pins' },
    handicapPercent: { label: 'Handicap percentage', hint: '0 turns handicap off.' },
    handicapBase: { label: 'Handicap base', hint: "Handicap is the percentage of this minus the bowler's average." },
    qualifyingPercent: {
      label: `Percentage of ${terms.games} needed to lead an average`,
      hint: `Of the team's ${terms.games}. 0 lists everyone.`,
    },
  }[key];
}
