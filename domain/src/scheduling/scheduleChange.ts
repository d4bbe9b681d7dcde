import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { createIntegerSchema, createTextSchema, idSchema, instantSchema } from '../common/schemas.ts';
import type { Game } from '../games/game.ts';

/** The venue's wall-clock time as YYYY-MM-DDTHH:mm. The server converts it with the league's time zone. */
export const localDateTimeSchema = z
  .string('Choose a date and time.')
  .refine((text) => instantSchema.safeParse(`${text}:00Z`).success, 'Choose a date and time.')
  .describe("YYYY-MM-DDTHH:mm in the league's time zone");

export const venueNameSchema = createTextSchema(LIMITS.nameLength).default('').describe('A new name creates the venue');

/** An omitted field is kept. */
export const scheduleChangeSchema = z
  .object({
    startAt: instantSchema.nullish().describe('Null removes the date of a postponed game'),
    localStartAt: localDateTimeSchema.optional(),
    venueId: idSchema.nullish(),
    matchday: createIntegerSchema(1, 9999).nullish(),
    status: z
      .enum(['scheduled', 'postponed', 'cancelled'], 'Choose scheduled, postponed or cancelled.')
      .optional()
      .describe('Default: a new date makes a postponed game scheduled'),
  })
  .refine((change) => change.startAt === undefined || change.localStartAt === undefined, {
    path: ['localStartAt'],
    error: 'Give the start time only once.',
  });
export type ScheduleChange = z.infer<typeof scheduleChangeSchema>;

/** The status after a reinstatement. Only a bracket's game can be played without a date. */
export function getUnplayedStatus({
  startAt,
  bracketId,
}: Pick<Game, 'startAt' | 'bracketId'>): 'scheduled' | 'postponed' {
  return startAt === null && bracketId === null ? 'postponed' : 'scheduled';
}
