import { getVenueTime } from '../common/venueTime.ts';
import { getTeamSide, isPostponedOrCancelled, type Game } from '../games/game.ts';
import { formatMatchup } from '../games/gameLabels.ts';

export interface ProposedGame extends Pick<Game, 'homeTeamId' | 'awayTeamId' | 'venueId'> {
  /** Set when the game exists, so that it does not clash with itself. */
  id?: string;
  localStartAt: string;
}

/** Names the first of `games` that has a proposed game's team on the same date, or its venue at the same time. */
export function describeClash(
  games: readonly Game[],
  proposals: readonly ProposedGame[],
  gameMinutes: number,
): string | null {
  const proposedIds = new Set(proposals.map(({ id }) => id));
  for (const game of games) {
    if (game.startAt === null || isPostponedOrCancelled(game) || proposedIds.has(game.id)) continue;
    const start = getVenueTime(game.startAt, game.utcOffsetMinutes);
    const date = start.format('YYYY-MM-DD');
    for (const { localStartAt, homeTeamId, awayTeamId, venueId } of proposals) {
      if (!localStartAt.startsWith(date)) continue;
      const side = getTeamSide(game, homeTeamId) ?? getTeamSide(game, awayTeamId);
      const booking = `${formatMatchup(game)} at ${start.format('HH:mm')}`;
      // An academy has many bouts in a day.
      if (side && !game.homePlayer) return `A team is already playing that day: ${booking}.`;
      if (game.venue?.id === venueId && Math.abs(start.diff(`${localStartAt}Z`, 'minute')) < gameMinutes)
        return `${game.venue.name} is already booked: ${booking}.`;
    }
  }
  return null;
}
