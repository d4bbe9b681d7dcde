import { findKeyGames, isComingGame } from '../following/agenda.ts';
import type { Game } from '../games/game.ts';

export interface TeamSchedule {
  /** The game in play, or else the next one. */
  featuredGame: Game | undefined;
  /** Newest first. Includes games whose date passed with no result. */
  pastGames: Game[];
  /** Soonest first, without featuredGame. */
  upcomingGames: Game[];
}

/** Puts each game in exactly one part. `games` must be in schedule order. */
export function splitTeamSchedule(games: readonly Game[], teamId: string, nowMs: number): TeamSchedule {
  const { liveGame, nextGame } = findKeyGames(games, teamId, nowMs);
  const featuredGame = liveGame ?? nextGame;
  const isUpcoming = (game: Game): boolean =>
    game.status === 'live' || game.status === 'postponed' || isComingGame(game, nowMs);
  return {
    featuredGame,
    pastGames: games.filter((game) => !isUpcoming(game)).reverse(),
    upcomingGames: games.filter((game) => isUpcoming(game) && game !== featuredGame),
  };
}
