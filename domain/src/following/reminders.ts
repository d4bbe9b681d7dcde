import type { AlertContent } from '../alerts/alert.ts';
import { HOUR_MS } from '../common/durations.ts';
import { joinDetails } from '../common/text.ts';
import { formatVenueTime } from '../common/venueTime.ts';
import type { Game } from '../games/game.ts';
import { formatMatchup } from '../games/gameLabels.ts';
import { getGamePath } from '../links/paths.ts';
import { involvesAnyTeam } from './agenda.ts';
import type { Follow } from './follows.ts';

const REMINDER_LEAD_MS = HOUR_MS;
/** Android keeps at most 50 pending triggers, and iOS 64. */
const MAX_REMINDER_COUNT = 40;
/** A trigger time must still be in the future when the system receives it. */
const SCHEDULING_MARGIN_MS = 5_000;

export interface Reminder extends AlertContent {
  id: string;
  triggerAtMs: number;
}

export function isSchedulable({ triggerAtMs }: Reminder, nowMs: number): boolean {
  return triggerAtMs > nowMs + SCHEDULING_MARGIN_MS;
}

/** The nearest reminders, one per game under a stable id. `games` must be in schedule order. */
export function planGameReminders(games: readonly Game[], follows: readonly Follow[], nowMs: number): Reminder[] {
  const teamIds = follows.filter(({ mutedKinds }) => !mutedKinds.includes('reminder')).map(({ team }) => team.id);
  return games
    .flatMap((game) => {
      if (game.status !== 'scheduled' || game.startAt === null || !involvesAnyTeam(game, teamIds)) return [];
      const start = `Starts at ${formatVenueTime(game.startAt, game.utcOffsetMinutes)}`;
      return {
        id: `reminder:${game.id}`,
        title: formatMatchup(game),
        body: joinDetails([start, game.venue?.name, game.venue?.note]),
        path: getGamePath(game.id),
        triggerAtMs: Date.parse(game.startAt) - REMINDER_LEAD_MS,
      };
    })
    .filter((reminder) => isSchedulable(reminder, nowMs))
    .slice(0, MAX_REMINDER_COUNT);
}
