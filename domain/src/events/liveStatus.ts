import { z } from 'zod';
import { gameClockSchema } from './gameClock.ts';

/** What a card needs, besides the score, to show a game in play. */
export const liveStatusSchema = z
  .object({
    period: z.number().nullable(),
    periodLabel: z.string().describe('Empty when no event has named a period'),
    clock: gameClockSchema.nullable(),
    detail: z.string().nullable().describe('The score of the set or shootout, or the outs'),
  })
  .meta({ id: 'LiveStatus' });
export type LiveStatus = z.infer<typeof liveStatusSchema>;

export const UNTIMED_LIVE_STATUS: LiveStatus = { period: null, periodLabel: '', clock: null, detail: null };
