import { HOUR_MS, MINUTE_MS } from '../common/durations.ts';
import type { Game } from '../games/game.ts';
import { estimateGameMinutes } from '../games/gameDuration.ts';
import type { League } from './league.ts';

/** A live game with no event for this long was left unfinished by its scorer. */
const LIVE_TIMEOUT_MS = 3 * HOUR_MS;

/** True when the game should have ended by nowMs and is not final. */
export function isResultOverdue(
  { status, startAt, updatedAt }: Pick<Game, 'status' | 'startAt' | 'updatedAt'>,
  { sport, settings }: Pick<League, 'sport' | 'settings'>,
  nowMs: number,
): boolean {
  if (status === 'live') return nowMs - Date.parse(updatedAt) > LIVE_TIMEOUT_MS;
  if (status !== 'scheduled' || startAt === null) return false;
  return Date.parse(startAt) + estimateGameMinutes(sport, settings) * MINUTE_MS < nowMs;
}
