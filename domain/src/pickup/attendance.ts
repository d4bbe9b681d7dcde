import { z } from 'zod';
import { joinDetails } from '../common/text.ts';
import { formatVenueDateTime } from '../common/venueTime.ts';
import type { Game } from '../games/game.ts';
import { listActivePlayers, type GroupPlayer, type PickupGroup } from './group.ts';

/** How long before each later date of a weekly repeat its attendance is requested. */
export const ATTENDANCE_REQUEST_LEAD_DAYS = 3;

export const rsvpStatusSchema = z.enum(['in', 'waiting', 'out']);
export type RsvpStatus = z.infer<typeof rsvpStatusSchema>;

export const rsvpAnswerSchema = z.enum(['yes', 'no'], 'Answer yes or no.');
export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;

export const attendanceSchema = z
  .object({
    gameId: z.string(),
    leagueId: z.string(),
    capacity: z.number().nullable(),
    requestedAt: z.string().nullable().describe('When answers were last requested'),
    laterDateCount: z.number().describe('Scheduled later dates of the same weekly repeat'),
    rsvps: z
      .array(z.object({ playerId: z.string(), answer: rsvpAnswerSchema, status: rsvpStatusSchema }))
      .describe('In answer order, which is the order of the waiting list'),
    lineups: z.object({ home: z.array(z.string()), away: z.array(z.string()) }).describe('Player ids'),
  })
  .meta({ id: 'Attendance' });
export type Attendance = z.infer<typeof attendanceSchema>;

export interface RsvpChange {
  gameId: string;
  playerId: string;
  answer: RsvpAnswer;
}

/** Predicts the server's response to `change`. Ignores a change to another game. */
export function applyRsvpChange(attendance: Attendance, { gameId, playerId, answer }: RsvpChange): Attendance {
  const isRepeat = attendance.rsvps.some((rsvp) => rsvp.playerId === playerId && rsvp.answer === answer);
  if (gameId !== attendance.gameId || isRepeat) return attendance;
  const answers = [...attendance.rsvps.filter((rsvp) => rsvp.playerId !== playerId), { playerId, answer }];
  const admitted = answers.filter((rsvp) => rsvp.answer === 'yes').slice(0, attendance.capacity ?? Infinity);
  const rsvps = answers.map((rsvp): Attendance['rsvps'][number] => {
    if (rsvp.answer === 'no') return { ...rsvp, status: 'out' };
    return { ...rsvp, status: admitted.includes(rsvp) ? 'in' : 'waiting' };
  });
  return { ...attendance, rsvps };
}

export type PlayersByStatus = Record<RsvpStatus | 'unanswered', GroupPlayer[]>;

/** Only members are unanswered: a guest cannot answer. */
export function groupPlayersByStatus(group: Pick<PickupGroup, 'players'>, { rsvps }: Attendance): PlayersByStatus {
  const playersById = new Map(group.players.map((player) => [player.id, player]));
  const answeredIds = new Set(rsvps.map(({ playerId }) => playerId));
  const listPlayers = (status: RsvpStatus): GroupPlayer[] =>
    rsvps.filter((rsvp) => rsvp.status === status).flatMap(({ playerId }) => playersById.get(playerId) ?? []);
  return {
    in: listPlayers('in'),
    waiting: listPlayers('waiting'),
    out: listPlayers('out'),
    unanswered: listActivePlayers(group).filter(({ id, userId }) => userId !== null && !answeredIds.has(id)),
  };
}

/** "10 of 10 in · 1 waiting · 2 out · 4 yet to answer". */
export function summarizeAttendance(players: PlayersByStatus, capacity: number | null): string {
  return joinDetails([
    `${players.in.length}${capacity === null ? '' : ` of ${capacity}`} in`,
    ...(['waiting', 'out', 'unanswered'] as const).map(
      (status) =>
        players[status].length > 0 && `${players[status].length} ${status === 'unanswered' ? 'yet to answer' : status}`,
    ),
  ]);
}

export function formatGameDate({ startAt, utcOffsetMinutes }: Pick<Game, 'startAt' | 'utcOffsetMinutes'>): string {
  return startAt === null ? 'a date to be set' : formatVenueDateTime(startAt, utcOffsetMinutes);
}
