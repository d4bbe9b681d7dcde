import { z } from 'zod';

/** One period's clock. Every device derives the running time from it, so no ticks are sent. */
export const gameClockSchema = z
  .object({
    elapsedMs: z.number().describe("From the period's start to runningSince, or to the pause"),
    runningSince: z.string().nullable().describe('Null while paused'),
    durationMs: z.number(),
    offsetMs: z.number().describe("What a clock that counts up shows at the period's start"),
    isCountdown: z.boolean(),
    addedMinutes: z.number(),
  })
  .meta({ id: 'GameClock' });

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
