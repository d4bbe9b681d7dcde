import { z } from 'zod';
import { idSchema, noteSchema } from '../common/schemas.ts';
import { leagueRulesChangeSchema } from '../leagues/leagueRules.ts';
import { adjustmentSchema, tieDecisionSchema, withdrawalModeSchema } from '../standings/standings.ts';
import { zonesSchema } from '../standings/zones.ts';
import { defineEndpoint } from './endpoint.ts';

const MAX_ADJUSTMENT_POINTS = 999;

const reasonSchema = noteSchema.min(1, 'Give a reason. Everyone can read it.');
const seasonQuerySchema = z.object({ seasonId: idSchema.optional() });

const POINTS_MESSAGE = `Add or deduct up to ${MAX_ADJUSTMENT_POINTS} points, whole or half.`;
const adjustmentInputSchema = z.object({
  points: z
    .number(POINTS_MESSAGE)
    .min(-MAX_ADJUSTMENT_POINTS, POINTS_MESSAGE)
    .max(MAX_ADJUSTMENT_POINTS, POINTS_MESSAGE)
    .multipleOf(0.5, POINTS_MESSAGE)
    // multipleOf has a tolerance, so it accepts a value that is nearly 0.
    .refine((points) => Math.abs(points) >= 0.5, 'Add or deduct some points.'),
  reason: reasonSchema,
});

export const tableSettingsApi = {
  updateRules: defineEndpoint({
    method: 'PATCH',
    path: '/leagues/:leagueId/rules',
    summary: "Change one season's game settings, points or tiebreakers.",
    query: seasonQuerySchema,
    body: leagueRulesChangeSchema,
  }),
  updateDivisionTable: defineEndpoint({
    method: 'PATCH',
    path: '/leagues/:leagueId/divisions/:divisionId/table',
    summary: "Replace a division's zones, or say whether its schedule is complete.",
    body: z.object({ zones: zonesSchema, isScheduleComplete: z.boolean() }).partial(),
  }),
  createAdjustment: defineEndpoint({
    method: 'POST',
    path: '/teams/:teamId/adjustments',
    summary: 'Add or deduct points, with a public reason. Only in sports that rank by points.',
    query: seasonQuerySchema,
    body: adjustmentInputSchema,
    response: adjustmentSchema,
    status: 201,
  }),
  updateAdjustment: defineEndpoint({
    method: 'PUT',
    path: '/teams/:teamId/adjustments/:adjustmentId',
    summary: 'Change a points adjustment.',
    body: adjustmentInputSchema,
    response: adjustmentSchema,
  }),
  deleteAdjustment: defineEndpoint({
    method: 'DELETE',
    path: '/teams/:teamId/adjustments/:adjustmentId',
    summary: 'Remove a points adjustment.',
  }),
  createTieDecision: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/tie-decisions',
    summary: 'Order all of the teams that share a rank, with a public reason.',
    query: seasonQuerySchema,
    body: z.object({ teamIds: z.array(idSchema).max(200).describe('Best first'), reason: reasonSchema }),
    response: tieDecisionSchema,
    status: 201,
  }),
  deleteTieDecision: defineEndpoint({
    method: 'DELETE',
    path: '/leagues/:leagueId/tie-decisions/:decisionId',
    summary: 'Let the teams share their rank again.',
  }),
  withdrawTeam: defineEndpoint({
    method: 'PUT',
    path: '/teams/:teamId/withdrawal',
    summary: "Withdraw a team: forfeit its unplayed games, or void all its games. Knockout games don't change.",
    query: seasonQuerySchema,
    body: z.object({ mode: withdrawalModeSchema }),
  }),
  reinstateTeam: defineEndpoint({
    method: 'DELETE',
    path: '/teams/:teamId/withdrawal',
    summary: 'Undo a withdrawal and restore the games that it changed.',
    query: seasonQuerySchema,
  }),
};
