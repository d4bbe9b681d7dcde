import type { PeriodScore, ScorePair } from '../../results/gameResult.ts';
import { countPeriodWins, sumPeriodScores } from '../../results/scores.ts';
import type { GameSettings } from '../gameSettings.ts';
import { getPadelSetFormat, isSuperTiebreak } from './setFormats.ts';

/**
 * Games over all sets, with a super tiebreak as one. A match that was played before hasSuperTiebreak changed is
 * counted in the format that its last set fits.
 */
export function countPadelGames(periodScores: readonly PeriodScore[], settings: GameSettings): ScorePair {
  const otherSettings = { ...settings, hasSuperTiebreak: !settings.hasSuperTiebreak };
  const lastSet = periodScores.at(-1);
  const fitsOtherFormat =
    lastSet && getPadelSetFormat(periodScores.length - 1, otherSettings).getStatus(lastSet) === 'finished';
  const playedSettings = fitsOtherFormat ? otherSettings : settings;
  return sumPeriodScores(
    periodScores.map((score, index) => (isSuperTiebreak(index, playedSettings) ? countPeriodWins([score]) : score)),
  );
}
