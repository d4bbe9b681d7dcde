import { joinDetails } from '../../common/text.ts';
import { formatClockSeconds } from '../../events/gameClock.ts';
import type { GameResult } from '../../results/gameResult.ts';
import { getScorePair, sortScorePair } from '../../results/scores.ts';
import { BOUT_METHOD_LABELS } from './methods.ts';

/** "KO · R2 1:14", "Submission · 3:05" or "Points 6–2". Null for a result that has no method. */
export function formatBoutEnding(result: GameResult): string | null {
  const { method, round, elapsedSeconds } = result.resultDetails;
  if (!method) return null;
  if (method === 'points') return `Points ${sortScorePair(getScorePair(result)).join('–')}`;
  const time = [round && `R${round}`, elapsedSeconds !== undefined && formatClockSeconds(elapsedSeconds)];
  return joinDetails([BOUT_METHOD_LABELS[method], time.filter(Boolean).join('\u00a0')]);
}
