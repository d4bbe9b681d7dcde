import type { PeriodScore, ScorePair } from '../../results/gameResult.ts';
import type { StandingsFormat } from '../../standings/StandingsFormat.ts';
import type { GameSettings } from '../gameSettings.ts';
import { countSetUnits } from './results.ts';
import { getPadelSetFormat } from './setFormats.ts';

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
  sumPeriodScores: countSetUnits,
};

/** A match that was played before hasSuperTiebreak changed is counted in the format that its last set fits. */
function countPadelGames(periodScores: PeriodScore[], settings: GameSettings): ScorePair {
  const otherSettings = { ...settings, hasSuperTiebreak: !settings.hasSuperTiebreak };
  const lastSet = periodScores.at(-1);
  const fitsOtherFormat =
    lastSet && getPadelSetFormat(periodScores.length - 1, otherSettings).getStatus(lastSet) === 'finished';
  return countSetUnits(periodScores, fitsOtherFormat ? otherSettings : settings);
}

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
