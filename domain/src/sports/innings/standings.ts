import type { StandingsFormat } from '../../standings/StandingsFormat.ts';

export const inningsStandings: StandingsFormat = {
  primaryCriterion: 'winPercentage',
  columns: ['winPercentage', 'wins', 'losses', 'scoreAgainst', 'draws', 'gamesBehind', 'scoreFor', 'scoreDifference'],
  labels: {
    draws: { heading: 'T', name: 'ties' },
    scoreFor: { heading: 'RS', name: 'runs scored' },
    scoreAgainst: { heading: 'RA', name: 'runs allowed' },
  },
  hasRegularDraws: false,
};
