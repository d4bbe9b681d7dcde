import type { StandingsFormat } from '../../standings/StandingsFormat.ts';

export const footballStandings: StandingsFormat = {
  primaryCriterion: 'points',
  columns: ['points', 'gamesPlayed', 'wins', 'draws', 'losses', 'scoreDifference', 'scoreFor', 'scoreAgainst'],
  hasRegularDraws: true,
};
