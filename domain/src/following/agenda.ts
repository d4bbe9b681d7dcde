import { HOUR_MS, MINUTE_MS } from '../common/durations.ts';
import { getTeamSide, hasScore, type Game } from '../games/game.ts';

/** A game that nobody scores live stays among the coming games for this long after its start. */
export const STARTED_GAME_GRACE_MS = 3 * HOUR_MS;

export function involvesAnyTeam(game: Game, teamIds: readonly string[]): boolean {
  return teamIds.some((teamId) => getTeamSide(game, teamId) !== null);
}

/** A withdrawal forfeits games ahead of their dates. */
function isAdvanceForfeit({ forfeitedBy, startAt }: Game, nowMs: number): boolean {
  return forfeitedBy !== null && startAt !== null && Date.parse(startAt) > nowMs;
}

/** Includes games that are called off, so that nobody travels to one. */
export function isUpcomingGame(game: Game, nowMs: number): boolean {
  if (hasScore(game)) return isAdvanceForfeit(game, nowMs);
  return game.startAt === null ? game.status === 'scheduled' : Date.parse(game.startAt) > nowMs - STARTED_GAME_GRACE_MS;
}

export interface KeyGames {
  liveGame?: Game;
  /** The nearest coming game, when it is postponed, cancelled or forfeited. */
  calledOffGame?: Game;
  nextGame?: Game;
  lastResult?: Game;
}

/** `games` must be in schedule order. */
export function findKeyGames(games: readonly Game[], teamId: string, nowMs: number): KeyGames {
  const teamGames = games.filter((game) => getTeamSide(game, teamId) !== null);
  const upcomingGames = teamGames.filter((game) => isUpcomingGame(game, nowMs));
  return {
    liveGame: teamGames.find((game) => game.status === 'live'),
    calledOffGame: upcomingGames[0]?.status === 'scheduled' ? undefined : upcomingGames[0],
    nextGame: upcomingGames.find((game) => game.status === 'scheduled'),
    lastResult: teamGames.filter((game) => game.status === 'final' && !isAdvanceForfeit(game, nowMs)).at(-1),
  };
}

/** For each live or scheduled game that overlaps others, those others. `games` must be in schedule order. */
export function findOverlaps(games: readonly Game[], getGameMinutes: (game: Game) => number): Map<string, Game[]> {
  const overlapsByGameId = new Map<string, Game[]>();
  let runningGames: { game: Game; endMs: number }[] = [];
  for (const game of games) {
    if (game.startAt === null || (game.status !== 'scheduled' && game.status !== 'live')) continue;
    // An academy's bouts run side by side at one event, which is no conflict.
    if (game.homePlayer) continue;
    const startMs = Date.parse(game.startAt);
    runningGames = runningGames.filter(({ endMs }) => endMs > startMs);
    for (const { game: other } of runningGames) {
      overlapsByGameId.set(game.id, [...(overlapsByGameId.get(game.id) ?? []), other]);
      overlapsByGameId.set(other.id, [...(overlapsByGameId.get(other.id) ?? []), game]);
    }
    runningGames.push({ game, endMs: startMs + getGameMinutes(game) * MINUTE_MS });
  }
  return overlapsByGameId;
}
