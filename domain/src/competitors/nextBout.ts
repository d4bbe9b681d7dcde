import { getVenueTime } from '../common/venueTime.ts';
import { isUpcomingGame } from '../following/agenda.ts';
import type { Game } from '../games/game.ts';
import { estimateGameMinutes } from '../games/gameDuration.ts';
import type { League } from '../leagues/league.ts';

const TIME_STEP_MINUTES = 5;

interface BoutSchedule extends Pick<Game, 'venueId' | 'matchday'> {
  date: string | null;
  time: string | null;
}

/** A card is entered in running order, so a new bout follows the last coming one. `games` must be in schedule order. */
export function suggestNextBout({ sport, settings }: League, games: readonly Game[], nowMs: number): BoutSchedule {
  const lastBout = games
    .filter((game) => game.bracketId === null && game.startAt !== null && isUpcomingGame(game, nowMs))
    .at(-1);
  if (!lastBout?.startAt) return { date: null, time: null, venueId: null, matchday: null };
  const { startAt, utcOffsetMinutes, venueId, matchday } = lastBout;
  const boutMinutes = Math.ceil(estimateGameMinutes(sport, settings) / TIME_STEP_MINUTES) * TIME_STEP_MINUTES;
  const start = getVenueTime(startAt, utcOffsetMinutes).add(boutMinutes, 'minute');
  return { date: start.format('YYYY-MM-DD'), time: start.format('HH:mm'), venueId, matchday };
}
