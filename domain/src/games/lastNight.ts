import { getVenueDate } from '../common/venueTime.ts';
import type { Game } from './game.ts';

type NightGame = Pick<Game, 'status' | 'startAt' | 'utcOffsetMinutes' | 'forfeitedBy'>;

/**
 * The final games of the latest date, in league time, on which a game was played. A forfeit does not set that date,
 * because a withdrawal forfeits games that are dated in the future.
 */
export function getLastNightGames<Item extends NightGame>(games: readonly Item[]): Item[] {
  const datedGames = games.flatMap((game) =>
    game.status === 'final' && game.startAt !== null
      ? [{ game, date: getVenueDate(game.startAt, game.utcOffsetMinutes) }]
      : [],
  );
  const lastDate = datedGames.reduce(
    (latest, { game, date }) => (date > latest && !game.forfeitedBy ? date : latest),
    '',
  );
  return datedGames.filter(({ date }) => date === lastDate).map(({ game }) => game);
}
