import sql, { type Sql } from 'sql-template-tag';
import { getItemAt, groupBy, sumBy } from '@homestand/domain/common/collections';
import { formatCount } from '@homestand/domain/common/text';
import type { Game } from '@homestand/domain/games/game';
import type { Venue } from '@homestand/domain/leagues/league';
import { getGroupPath } from '@homestand/domain/links/paths';
import { formatGameDate } from '@homestand/domain/pickup/attendance';
import { enqueueAlerts } from '../alerts/enqueueAlerts.ts';
import type { NewAlert } from '../alerts/outboxQueries.ts';
import { getUtcOffsetMinutes } from '../leagues/timeZones.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import type { GameSchedule } from '../schedule/queries.ts';

type Attendee = Pick<Game, 'id' | 'startAt' | 'utcOffsetMinutes'> & { userId: string };

/** False for a `games` row that is too far in the past for an alert to matter. */
export function buildIsComing({ now }: LeagueWrite): Sql {
  return sql`coalesce(games.start_at, 'infinity') > ${now}::timestamptz - interval '2 hours'`;
}

/** Omits the write's author. Returns the number of recipients. */
export async function enqueueGroupAlerts(
  { transaction, league, updatedAt, now, authorId }: LeagueWrite,
  alerts: Pick<NewAlert, 'userIds' | 'body' | 'path'>[],
): Promise<number> {
  const newAlerts = alerts.map((alert) => ({
    ...alert,
    userIds: alert.userIds.filter((userId) => userId !== authorId),
    title: league.name,
    dedupeKey: `${alert.path} ${updatedAt}`,
  }));
  await enqueueAlerts(transaction, newAlerts, now);
  return sumBy(newAlerts, ({ userIds }) => userIds.length);
}

/**
 * Sends one alert to each member who said yes to any of the games. Call it before the change: the alert names the date
 * that the member knows. A description completes "The game on <date>".
 */
async function announceDateChanges(write: LeagueWrite, descriptionsById: Map<string, string>): Promise<void> {
  const attendees = await write.transaction.queryRows<Attendee>(sql`
    SELECT id, start_at AS "startAt", utc_offset_minutes AS "utcOffsetMinutes", user_id AS "userId"
    FROM games JOIN rsvps ON game_id = id JOIN pickup_players USING (player_id)
    WHERE id = ANY(${[...descriptionsById.keys()]}) AND games.status NOT IN ('live', 'final') AND ${buildIsComing(write)}
      AND rsvps.status <> 'out' AND user_id IS NOT NULL
    ORDER BY start_at`);
  const alerts = [...groupBy(attendees, ({ userId }) => userId)].map(([userId, games]) => {
    const game = getItemAt(games, 0);
    const suffix = games.length > 1 ? ` This also affects ${formatCount(games.length - 1, 'later date')}.` : '';
    return {
      userIds: [userId],
      path: getGroupPath(write.league.id),
      body: `The game on ${formatGameDate(game)} ${descriptionsById.get(game.id)}.${suffix}`,
    };
  });
  await enqueueGroupAlerts(write, alerts);
}

export function announceDeletedDates(write: LeagueWrite, gameIds: string[]): Promise<void> {
  return announceDateChanges(write, new Map(gameIds.map((id) => [id, 'is cancelled'])));
}

export function announceNewSchedules(write: LeagueWrite, schedules: GameSchedule[], venues: Venue[]): Promise<void> {
  const descriptionsById = new Map(
    schedules.map(({ id, status, startAt, venueId }) => {
      if (status !== 'scheduled' || startAt === null) return [id, `is ${status}`];
      const date = formatGameDate({ startAt, utcOffsetMinutes: getUtcOffsetMinutes(startAt, write.league.timeZone) });
      const venue = venues.find((candidate) => candidate.id === venueId);
      return [id, `is now on ${date}${venue ? ` at ${venue.name}` : ''}`];
    }),
  );
  return announceDateChanges(write, descriptionsById);
}
