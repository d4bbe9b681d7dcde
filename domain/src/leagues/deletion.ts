import { z } from 'zod';
import { capitalizeText, formatCount, joinWithAnd } from '../common/text.ts';
import type { SportRules } from '../sports/SportRules.ts';

export const deletionImpactSchema = z
  .object({ teamCount: z.number(), playerCount: z.number(), gameCount: z.number(), resultCount: z.number() })
  .meta({ id: 'DeletionImpact' });
export type DeletionImpact = z.infer<typeof deletionImpactSchema>;

export type DeletionKind = 'league' | 'season' | 'division' | 'team' | 'venue';

/** What a confirmation says will go, and what stays. */
export function describeDeletion(
  kind: DeletionKind,
  impact: DeletionImpact,
  { terms, hasCompetitors }: SportRules,
): string {
  const { teamCount, playerCount, gameCount, resultCount } = impact;
  const games = formatCount(gameCount, terms.game, terms.games);
  if (kind === 'venue') {
    return gameCount === 0
      ? `No ${terms.game} uses it.`
      : `${games} will be left without a venue. Dates and results stay.`;
  }

  const deletedText = joinWithAnd([
    kind === 'league' && teamCount > 0 && formatCount(teamCount, terms.team, terms.teams),
    playerCount > 0 && formatCount(playerCount, terms.player),
    gameCount > 0 && games,
    resultCount > 0 && formatCount(resultCount, 'result'),
  ]);
  return [
    deletedText ? `This also deletes ${deletedText}.` : `It has no ${terms.games}.`,
    kind === 'division' &&
      teamCount > 0 &&
      `${formatCount(teamCount, 'team stays', 'teams stay')} in the league, without a division.`,
    kind === 'season' && `${capitalizeText(terms.teams)} and rosters stay.`,
    kind === 'team' &&
      !hasCompetitors &&
      resultCount > 0 &&
      'To keep the results, withdraw the team in Table settings instead.',
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
}

/** For a season of a pickup group or standalone team, whose coming games outlive it. */
export function describeLeaguelessSeasonDeletion({ resultCount }: DeletionImpact): string {
  if (resultCount === 0) return 'It has no results. Players and upcoming games stay.';
  return `This also deletes ${formatCount(resultCount, 'result')}. Players and upcoming games stay. This can't be undone.`;
}

/** A standalone team's other teams are its opponents, which are only names. */
export function describeStandaloneTeamDeletion(impact: DeletionImpact, rules: SportRules): string {
  return `Its page, chat and links stop working for everyone. ${describeDeletion('league', { ...impact, teamCount: 0 }, rules)}`;
}
