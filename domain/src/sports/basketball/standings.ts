import type { StandingsFormat } from '../../standings/StandingsFormat.ts';

export const basketballStandings: StandingsFormat = {
  primaryCriterion: 'winPercentage',
  columns: ['winPercentage', 'wins', 'losses', 'gamesBehind', 'scoreDifference', 'scoreFor', 'scoreAgainst'],
  hasRegularDraws: false,
};
