import { z } from 'zod';
import { idSchema, nameSchema, noteSchema, timeZoneSchema } from '../common/schemas.ts';
import { currencySchema } from '../money/currencies.ts';
import { rsvpStatusSchema } from '../pickup/attendance.ts';
import { groupPlayerSchema, groupSummarySchema, PICKUP_SPORTS, pickupGroupSchema } from '../pickup/group.ts';
import { playerStandingSchema } from '../pickup/playerStandings.ts';
import { defineEndpoint } from './endpoint.ts';

/** A group's id is also a league id, for games, leaders and deletion, and the id of its chat channel. */
export const pickupGroupsApi = {
  listGroups: defineEndpoint({
    method: 'GET',
    path: '/me/pickup-groups',
    summary: "List the caller's groups, each with its next date and the caller's answer.",
    response: z.object({
      leagueIds: z.array(z.string()),
      groups: z.array(
        groupSummarySchema.extend({
          memberCount: z.number(),
          nextGame: z
            .object({ startAt: z.string(), utcOffsetMinutes: z.number(), rsvpStatus: rsvpStatusSchema.nullable() })
            .nullable(),
        }),
      ),
    }),
  }),
  createGroup: defineEndpoint({
    method: 'POST',
    path: '/pickup-groups',
    summary: 'Create a group. The caller becomes its organiser.',
    body: z.object({
      name: nameSchema,
      sport: z.enum(PICKUP_SPORTS, 'Choose a sport that is played between two sides.'),
      timeZone: timeZoneSchema,
      currency: currencySchema,
    }),
    response: pickupGroupSchema,
    status: 201,
  }),
  joinGroup: defineEndpoint({
    method: 'POST',
    path: '/pickup-groups/join',
    summary: 'Join the group that has this code, ignoring case and spaces. An unknown code is a 404.',
    body: z.object({ code: noteSchema.min(1, 'Enter the code.') }),
    response: pickupGroupSchema,
  }),
  getGroup: defineEndpoint({
    method: 'GET',
    path: '/pickup-groups/:leagueId',
    summary: 'Get a group with its code and its players.',
    response: pickupGroupSchema,
  }),
  updateGroup: defineEndpoint({
    method: 'PATCH',
    path: '/pickup-groups/:leagueId',
    summary: "Change a group's name, time zone or currency. The currency is fixed while there are charges.",
    body: z.object({ name: nameSchema, timeZone: timeZoneSchema, currency: currencySchema }).partial(),
  }),
  changeCode: defineEndpoint({
    method: 'POST',
    path: '/pickup-groups/:leagueId/code',
    summary: 'Replace the code. The old code and its link stop working.',
    response: z.object({ code: z.string() }),
  }),
  addGuest: defineEndpoint({
    method: 'POST',
    path: '/pickup-groups/:leagueId/players',
    summary: 'Add a guest, who has no account.',
    body: z.object({ name: nameSchema }),
    response: groupPlayerSchema,
    status: 201,
  }),
  renameGuest: defineEndpoint({
    method: 'PUT',
    path: '/pickup-groups/:leagueId/players/:playerId/name',
    summary: 'Rename a guest.',
    body: z.object({ name: nameSchema }),
  }),
  mergeGuest: defineEndpoint({
    method: 'POST',
    path: '/pickup-groups/:leagueId/players/:playerId/merge',
    summary: "Give a guest's answers, results and payments to a member, who may get the guest's player id.",
    body: z.object({ memberPlayerId: idSchema }),
  }),
  setRole: defineEndpoint({
    method: 'PUT',
    path: '/pickup-groups/:leagueId/players/:playerId/role',
    summary: 'Make a member an organiser, or an organiser a member.',
    body: z.object({ role: z.enum(['organiser', 'member'], 'Choose organiser or member.') }),
  }),
  removePlayer: defineEndpoint({
    method: 'DELETE',
    path: '/pickup-groups/:leagueId/players/:playerId',
    summary: 'Remove a guest or a member, keeping their results and payments. Removing a member replaces the code.',
  }),
  leaveGroup: defineEndpoint({ method: 'DELETE', path: '/me/pickup-groups/:leagueId', summary: 'Leave a group.' }),
  getStandings: defineEndpoint({
    method: 'GET',
    path: '/pickup-groups/:leagueId/standings',
    summary: 'Rank the players by the results of the sides that they played on.',
    query: z.object({ seasonId: idSchema.optional().describe('Default: the current season') }),
    response: z.object({ rows: z.array(playerStandingSchema) }),
  }),
};
