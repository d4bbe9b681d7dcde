import { sumPeriodScores } from '../../results/scores.ts';
import type { StandingsFormat } from '../../standings/StandingsFormat.ts';
import { getPointsPerNight } from './night.ts';

export const bowlingStandings: StandingsFormat = {
  primaryCriterion: 'points',
  columns: ['points', 'periodScoreFor', 'lastNightPoints', 'gamesPlayed', 'wins', 'draws', 'losses'],
  labels: { periodScoreFor: { heading: 'Pins', name: 'total pins' } },
  extraTiebreakers: ['periodScoreFor'],
  hasRegularDraws: true,
  getMaxGameScore: getPointsPerNight,
  sumPeriodScores,
  getNote: ({ handicapPercent }) =>
    handicapPercent > 0 ? 'Pins include handicap.' : 'Pins are scratch, without handicap.',
};
