import { z } from 'zod';
import { hasUniqueItems } from '../common/collections.ts';
import { createIntegerSchema, idSchema } from '../common/schemas.ts';
import { ATTENDANCE_REQUEST_LEAD_DAYS, attendanceSchema, rsvpAnswerSchema } from '../pickup/attendance.ts';
import { MAX_GROUP_PLAYERS } from '../pickup/group.ts';
import { localDateTimeSchema, venueNameSchema } from '../scheduling/scheduleChange.ts';
import { defineEndpoint } from './endpoint.ts';

export const MAX_WEEK_COUNT = 52;

const dateSchema = z.object({
  localStartAt: localDateTimeSchema,
  venueName: venueNameSchema,
  capacity: createIntegerSchema(2, MAX_GROUP_PLAYERS).nullable().default(null).describe('Null is no cap'),
});

const lineupSchema = z.array(idSchema).max(MAX_GROUP_PLAYERS);

export const pickupGamesApi = {
  scheduleGames: defineEndpoint({
    method: 'POST',
    path: '/pickup-groups/:leagueId/games',
    summary: 'Schedule one date, or the same local time for several weeks.',
    body: dateSchema.extend({
      weekCount: createIntegerSchema(1, MAX_WEEK_COUNT).default(1),
      requestsAttendance: z
        .boolean()
        .default(false)
        .describe(`At once for the first date, and ${ATTENDANCE_REQUEST_LEAD_DAYS} days before each later one`),
    }),
    response: z.object({ gameIds: z.array(z.string()) }),
    status: 201,
  }),
  updateGame: defineEndpoint({
    method: 'PUT',
    path: '/games/:gameId/pickup-date',
    summary: "Change a date's time, venue and cap.",
    body: dateSchema.extend({ includesLaterDates: z.boolean().default(false).describe('Moves them by as much') }),
  }),
  deleteSeries: defineEndpoint({
    method: 'DELETE',
    path: '/games/:gameId/pickup-series',
    summary: 'Delete the scheduled dates of a weekly repeat, from this one on.',
  }),
  listAttendances: defineEndpoint({
    method: 'GET',
    path: '/pickup-groups/:leagueId/attendances',
    summary: 'List the answers for every scheduled date.',
    response: z.object({ attendances: z.array(attendanceSchema) }),
  }),
  getAttendance: defineEndpoint({
    method: 'GET',
    path: '/games/:gameId/attendance',
    summary: "Get a date's answers and line-ups.",
    response: attendanceSchema,
  }),
  requestAttendance: defineEndpoint({
    method: 'POST',
    path: '/games/:gameId/attendance/requests',
    summary: 'Alert the members who have not answered.',
    response: z.object({ recipientCount: z.number() }),
  }),
  setOwnRsvp: defineEndpoint({
    method: 'PUT',
    path: '/games/:gameId/rsvp',
    summary: 'Answer yes or no. Past the cap, a yes joins the waiting list.',
    body: z.object({ answer: rsvpAnswerSchema }),
    response: attendanceSchema,
  }),
  setPlayerRsvp: defineEndpoint({
    method: 'PUT',
    path: '/games/:gameId/rsvps/:playerId',
    summary: 'Answer for a guest or a member.',
    body: z.object({ answer: rsvpAnswerSchema }),
    response: attendanceSchema,
  }),
  saveLineups: defineEndpoint({
    method: 'PUT',
    path: '/games/:gameId/lineups',
    summary: "Set the players of a date's two sides.",
    body: z
      .object({ home: lineupSchema, away: lineupSchema })
      .refine(({ home, away }) => hasUniqueItems([...home, ...away]), {
        path: ['lineups'],
        error: 'List each player once.',
      }),
  }),
};
