import { DEFAULT_OUTCOME_POINTS } from '../../standings/standingsRules.ts';
import { BASE_GAME_SETTINGS } from '../gameSettings.ts';
import type { SportRules } from '../SportRules.ts';
import { BASE_TERMS } from '../terms.ts';
import { footballEventRules } from './events.ts';
import { EXTRA_PERIOD_COUNT, footballResultRules } from './results.ts';
import { footballStatistics } from './statistics.ts';
import { footballStandings } from './standings.ts';

export const footballRules: SportRules = {
  name: 'Football',
  terms: {
    ...BASE_TERMS,
    score: 'goal',
    scores: 'goals',
    period: 'half',
    periods: 'halves',
    playingArea: 'pitch',
    playingAreas: 'pitches',
  },
  sideOrder: ['home', 'away'],
  results: footballResultRules,
  statistics: footballStatistics,
  events: footballEventRules,
  sheet: {
    periodDigitCount: 2,
    finalDigitCount: 2,
    finalLabel: 'Final',
    extraPeriodCount: EXTRA_PERIOD_COUNT,
    hasKnockoutShootout: true,
  },
  defaultSettings: { ...BASE_GAME_SETTINGS, forfeitScore: 3 },
  editableSettings: ['periodCount', 'periodMinutes', 'extraPeriodMinutes', 'forfeitScore', 'qualifyingPercent'],
  standings: footballStandings,
  defaultStandingsRules: { ...DEFAULT_OUTCOME_POINTS, tiebreakers: ['scoreDifference', 'scoreFor'] },
};
