import { STARTED_GAME_GRACE_MS } from '../following/agenda.ts';
import type { Game } from '../games/game.ts';

export interface TeamSchedule {
  /** The game in play, or else the next dated one. */
  featuredGame: Game | undefined;
  /** Newest first. Includes games whose date passed with no result. */
  pastGames: Game[];
  /** Soonest first, without featuredGame. */
  upcomingGames: Game[];
}

/** Puts each game in exactly one part. `games` must be in schedule order. */
export function splitTeamSchedule(games: readonly Game[], nowMs: number): TeamSchedule {
  const cutoff = new Date(nowMs - STARTED_GAME_GRACE_MS).toISOString();
  function isPast({ status, startAt }: Game): boolean {
    if (status === 'live' || status === 'postponed') return false;
    return status === 'final' || (startAt !== null && startAt < cutoff);
  }

  const remainingGames = games.filter((game) => !isPast(game));
  const featuredGame =
    remainingGames.find((game) => game.status === 'live') ??
    remainingGames.find((game) => game.status === 'scheduled' && game.startAt !== null);
  return {
    featuredGame,
    pastGames: games.filter(isPast).reverse(),
    upcomingGames: remainingGames.filter((game) => game !== featuredGame),
  };
}
