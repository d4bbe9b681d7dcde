import { findKeyGames, isUpcomingGame, type KeyGames } from '../following/agenda.ts';
import type { Game } from '../games/game.ts';

export interface TeamSchedule extends Pick<KeyGames, 'calledOffGame'> {
  /** The game in play, or else the next one. */
  featuredGame: Game | undefined;
  /** Newest first. Includes games whose date passed with no result. */
  pastGames: Game[];
  /** Soonest first, without featuredGame. */
  upcomingGames: Game[];
}

/** Each game is featured, past or upcoming. `games` must be in schedule order. */
export function splitTeamSchedule(games: readonly Game[], teamId: string, nowMs: number): TeamSchedule {
  const { liveGame, calledOffGame, nextGame } = findKeyGames(games, teamId, nowMs);
  const featuredGame = liveGame ?? nextGame;
  const isUpcoming = (game: Game): boolean =>
    game.status === 'live' || game.status === 'postponed' || isUpcomingGame(game, nowMs);
  return {
    calledOffGame,
    featuredGame,
    pastGames: games.filter((game) => !isUpcoming(game)).reverse(),
    upcomingGames: games.filter((game) => isUpcoming(game) && game !== featuredGame),
  };
}
