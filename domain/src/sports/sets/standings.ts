import { sumPeriodScores } from '../../results/scores.ts';
import type { StandingsFormat } from '../../standings/StandingsFormat.ts';
import { countPadelGames } from './padelGames.ts';

const EXTRA_TIEBREAKERS = ['scoreRatio', 'periodScoreRatio', 'periodScoreDifference', 'periodScoreFor'] as const;

export const volleyballStandings: StandingsFormat = {
  primaryCriterion: 'winPercentage',
  columns: [
    'winPercentage',
    'wins',
    'losses',
    'scoreRatio',
    'periodScoreRatio',
    'scoreFor',
    'scoreAgainst',
    'periodScoreFor',
    'periodScoreAgainst',
  ],
  extraTiebreakers: EXTRA_TIEBREAKERS,
  hasRegularDraws: false,
  sumPeriodScores,
};

export const padelStandings: StandingsFormat = {
  primaryCriterion: 'wins',
  columns: [
    'wins',
    'losses',
    'scoreDifference',
    'periodScoreDifference',
    'gamesPlayed',
    'scoreFor',
    'scoreAgainst',
    'periodScoreFor',
    'periodScoreAgainst',
  ],
  labels: {
    periodScoreFor: { heading: 'GF', name: 'games for' },
    periodScoreAgainst: { heading: 'GA', name: 'games against' },
    periodScoreDifference: { heading: 'GD', name: 'game difference' },
    periodScoreRatio: { heading: 'GR', name: 'game ratio' },
  },
  extraTiebreakers: EXTRA_TIEBREAKERS,
  hasRegularDraws: false,
  sumPeriodScores: countPadelGames,
};
