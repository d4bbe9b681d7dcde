import type { Game } from '../games/game.ts';

/** A scheduled game stays "next" this long after its start, since most games are not scored live. */
const GAME_DURATION_MS = 3 * 3_600_000;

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
  const cutoff = new Date(nowMs - GAME_DURATION_MS).toISOString();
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
