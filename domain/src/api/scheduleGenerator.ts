import { z } from 'zod';
import { schedulePlanSchema, scheduleSettingsSchema } from '../scheduling/scheduleSettings.ts';
import { defineEndpoint } from './endpoint.ts';

export const MAX_GENERATED_GAMES = 10_000;

const generatedScheduleSchema = z
  .object({
    id: z.string(),
    createdAt: z.string(),
    divisionIds: z.array(z.string()),
    skippedDates: z.array(z.string()),
    unplayedCount: z.number().describe('Games that undoing the schedule deletes'),
    playedCount: z.number().describe('Games that undoing the schedule keeps'),
  })
  .meta({ id: 'GeneratedSchedule' });
export type GeneratedSchedule = z.infer<typeof generatedScheduleSchema>;

export const scheduleGeneratorApi = {
  previewSchedule: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/schedules/preview',
    summary: 'Plan the round-robin games that the current season lacks, and write nothing.',
    body: scheduleSettingsSchema,
    response: schedulePlanSchema,
  }),
  createSchedule: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/schedules',
    summary: `Create the games that the preview plans, at most ${MAX_GENERATED_GAMES}.`,
    body: scheduleSettingsSchema,
    response: generatedScheduleSchema,
    status: 201,
  }),
  listSchedules: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/schedules',
    summary: "List the current season's generated schedules that can be undone, with the settings last used.",
    response: z.object({
      schedules: z.array(generatedScheduleSchema),
      lastSettings: scheduleSettingsSchema.nullable(),
    }),
  }),
  undoSchedule: defineEndpoint({
    method: 'DELETE',
    path: '/leagues/:leagueId/schedules/:scheduleId',
    summary: 'Delete the games of a generated schedule, except those that were played.',
  }),
};
