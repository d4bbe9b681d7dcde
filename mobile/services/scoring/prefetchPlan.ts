import { HOUR_MS, WEEK_MS } from '@homestand/domain/common/durations';
import type { Game } from '@homestand/domain/games/game';
import type { QueueRecord } from './queueRecord';

const MAX_LEAD_MS = WEEK_MS;
const MAX_DELAY_MS = 6 * HOUR_MS;
/** Below the number of logs that EventQueue keeps. A log without events is a few kilobytes. */
const MAX_GAME_COUNT = 20;
/** In a league that changes all the time, downloading logs again averages one request in this time. */
export const REQUEST_INTERVAL_MS = 30_000;

export function isStartingSoon({ status, startAt }: Game, nowMs: number): boolean {
  if (status !== 'scheduled' || startAt === null) return false;
  const leadMs = Date.parse(startAt) - nowMs;
  return leadMs >= -MAX_DELAY_MS && leadMs <= MAX_LEAD_MS;
}

interface PrefetchSources {
  nowMs: number;
  findRecord: (gameId: string) => QueueRecord | undefined;
  /** The league's newest write that the phone knows of. */
  getLeagueUpdatedAt: (leagueId: string) => string;
}

/** Those of the first `games` whose log is missing, or older than a change to the game or its league. */
export function selectPrefetchGames(games: Game[], { nowMs, findRecord, getLeagueUpdatedAt }: PrefetchSources): Game[] {
  return games.slice(0, MAX_GAME_COUNT).filter((game, _index, { length }) => {
    const record = findRecord(game.id);
    if (!record || record.log.updatedAt < game.updatedAt) return true;
    const isStale = record.log.leagueUpdatedAt < getLeagueUpdatedAt(game.leagueId);
    return isStale && nowMs - record.fetchedAtMs >= (length - 1) * REQUEST_INTERVAL_MS;
  });
}
