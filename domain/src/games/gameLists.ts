import { getRoundIndex } from '../brackets/slots.ts';
import type { Game } from './game.ts';

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Orders a bracket's undated games by round. */
function getRoundOrder({ startAt, bracketSlot }: Game): number {
  return startAt === null && bracketSlot !== null ? getRoundIndex(bracketSlot, 0) : 0;
}

/** By start time, with undated games last. */
export function compareBySchedule(first: Game, second: Game): number {
  return (
    compareText(first.startAt ?? 'z', second.startAt ?? 'z') ||
    getRoundOrder(first) - getRoundOrder(second) ||
    compareText(first.id, second.id)
  );
}

export function compareLiveFirst(first: Game, second: Game): number {
  return Number(second.status === 'live') - Number(first.status === 'live');
}

/** Keeps the newest copy of each game, in schedule order. An unchanged game, or list, keeps its identity. */
export function mergeGames(games: Game[], changedGames: readonly Game[], deletedIds: readonly string[] = []): Game[] {
  if (changedGames.length + deletedIds.length === 0) return games;
  const gamesById = new Map(games.map((game) => [game.id, game]));
  for (const game of changedGames) {
    if (game.updatedAt > (gamesById.get(game.id)?.updatedAt ?? '')) gamesById.set(game.id, game);
  }
  for (const id of deletedIds) gamesById.delete(id);
  return [...gamesById.values()].sort(compareBySchedule);
}

/** Up to `count` consecutive games around nowMs. `games` must be in schedule order. */
export function selectNearestGames(games: readonly Game[], nowMs: number, count: number): Game[] {
  const now = new Date(nowMs).toISOString();
  const pastCount = games.filter((game) => game.startAt !== null && game.startAt < now).length;
  const startIndex = Math.max(0, Math.min(pastCount - Math.floor(count / 2), games.length - count));
  return games.slice(startIndex, startIndex + count);
}

export function isGameInDivision(game: Pick<Game, 'divisionId' | 'awayDivisionId'>, divisionId: string): boolean {
  return game.divisionId === divisionId || game.awayDivisionId === divisionId;
}
