import { z } from 'zod';
import { idSchema } from '../common/schemas.ts';

export const MAX_START_TIMES = 24;

export const dateSchema = z.iso.date('Choose a date.').regex(/^2[01]/, 'Choose a year from 2000 to 2199.');

export const scheduleSettingsSchema = z
  .object({
    divisionIds: z.array(idSchema).min(1, 'Choose at least one division.'),
    meetingCount: z.literal([1, 2], 'Choose once, or home and away.').default(2).describe('Games per pair of teams'),
    startDate: dateSchema,
    endDate: dateSchema.nullable().default(null),
    weekdays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.').max(7).describe('0 is Sunday'),
    cadence: z
      .enum(['weekly', 'daily'])
      .default('weekly')
      .describe('Whether a team plays at most once a week, or once on each of the weekdays'),
    times: z
      .array(z.iso.time({ precision: -1, error: 'Choose a time.' }))
      .min(1, 'Add at least one start time.')
      .max(MAX_START_TIMES, `Use at most ${MAX_START_TIMES} start times.`)
      .describe("HH:mm in the league's time zone"),
    gameMinutes: z.int().min(5).max(600).describe('How long a game occupies its venue'),
    venueIds: z.array(idSchema).max(200, 'Use at most 200 venues.').default([]).describe('Empty: games get no venue'),
    skippedDates: z.array(dateSchema).max(366).default([]),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'Choose a date on or after the start.',
  });
export type ScheduleSettings = z.output<typeof scheduleSettingsSchema>;

const pairingSchema = z.object({ divisionId: z.string(), homeTeamId: z.string(), awayTeamId: z.string() });
export type Pairing = z.infer<typeof pairingSchema>;

const plannedGameSchema = pairingSchema.extend({
  matchday: z.number(),
  startAt: z.string(),
  utcOffsetMinutes: z.number(),
  venueId: z.string().nullable(),
});
export type PlannedGame = z.infer<typeof plannedGameSchema>;

export const schedulePlanSchema = z
  .object({
    plannedGames: z.array(plannedGameSchema).describe('In start order'),
    unscheduledPairings: z.array(pairingSchema).describe('Pairings with no free slot up to the end date'),
    existingCount: z.number().describe('Pairings that already have a game'),
    gamesPerMatchday: z.number().describe('Across the chosen divisions'),
    slotsPerMatchday: z.number().nullable().describe('Null without venues, where slots are unlimited'),
  })
  .meta({ id: 'SchedulePlan' });
export type SchedulePlan = z.infer<typeof schedulePlanSchema>;
