import type { PeriodScore } from '../../results/gameResult.ts';
import { sortScorePair } from '../../results/scores.ts';
import type { GameSettings } from '../gameSettings.ts';

export type SetStatus = 'unfinished' | 'finished' | 'impossible';

export interface SetFormat {
  /** The score of a set won to nil. */
  targetScore: number;
  /** The rule in users' words. */
  description: string;
  getStatus(score: PeriodScore): SetStatus;
}

function createWinByTwoFormat(subject: string, targetScore: number): SetFormat {
  return {
    targetScore,
    description: `${subject} ends at ${targetScore}, or after that as soon as one side leads by 2.`,
    getStatus(score) {
      const [higher, lower] = sortScorePair(score);
      const winningScore = Math.max(targetScore, lower + 2);
      if (higher === winningScore) return 'finished';
      return higher < winningScore ? 'unfinished' : 'impossible';
    },
  };
}

const VOLLEYBALL_SET = createWinByTwoFormat('A set', 25);
const VOLLEYBALL_DECIDING_SET = createWinByTwoFormat('The deciding set', 15);
export const TIEBREAK = createWinByTwoFormat('A tiebreak', 7);
const SUPER_TIEBREAK = createWinByTwoFormat('A super tiebreak', 10);

const PADEL_SET: SetFormat = {
  targetScore: 6,
  description: 'A set ends 6–0 to 6–4, 7–5 or 7–6. Only the last one can be unfinished.',
  getStatus(score) {
    const [higher, lower] = sortScorePair(score);
    const winningScore = lower < 5 ? 6 : 7;
    if (higher < winningScore) return 'unfinished';
    return higher === winningScore && lower < higher ? 'finished' : 'impossible';
  },
};

export function getSetsToWin({ periodCount }: GameSettings): number {
  return Math.floor(periodCount / 2) + 1;
}

function isDecidingSet(setIndex: number, settings: GameSettings): boolean {
  return setIndex > 0 && setIndex === 2 * (getSetsToWin(settings) - 1);
}

export function isSuperTiebreak(setIndex: number, settings: GameSettings): boolean {
  return settings.hasSuperTiebreak && isDecidingSet(setIndex, settings);
}

export function getSetName(setIndex: number, settings: GameSettings): string {
  return isSuperTiebreak(setIndex, settings) ? 'Super tiebreak' : `Set ${setIndex + 1}`;
}

export function getVolleyballSetFormat(setIndex: number, settings: GameSettings): SetFormat {
  return isDecidingSet(setIndex, settings) ? VOLLEYBALL_DECIDING_SET : VOLLEYBALL_SET;
}

export function getPadelSetFormat(setIndex: number, settings: GameSettings): SetFormat {
  return isSuperTiebreak(setIndex, settings) ? SUPER_TIEBREAK : PADEL_SET;
}
