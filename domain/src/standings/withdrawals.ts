import { SIDES, type BySide } from '../common/sides.ts';
import type { GameStatus } from '../games/game.ts';
import type { ForfeitedBy } from '../results/gameResult.ts';
import type { WithdrawalMode } from './standings.ts';

/** The game is cancelled, or forfeited by the named side. */
export type WithdrawalEffect = 'cancelled' | ForfeitedBy;

/** `status` is the game's status before any withdrawal. Returns null when the game stays as it was. */
export function getWithdrawalEffect(
  status: GameStatus,
  modes: Partial<BySide<WithdrawalMode>>,
): WithdrawalEffect | null {
  if (status === 'cancelled') return null;
  if (SIDES.some((side) => modes[side] === 'voidAll')) return 'cancelled';
  if (status === 'final') return null;
  return modes.home && modes.away ? 'both' : (SIDES.find((side) => modes[side]) ?? null);
}
