import type { StandingsFormat } from '../../standings/StandingsFormat.ts';

export const footballStandings: StandingsFormat = {
  primaryCriterion: 'points',
  columns: ['points', 'gamesPlayed', 'scoreDifference', 'wins', 'draws', 'losses', 'scoreFor', 'scoreAgainst'],
  hasRegularDraws: true,
};
