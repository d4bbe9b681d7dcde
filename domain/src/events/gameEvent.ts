import { z } from 'zod';
import { DAY_MS, HOUR_MS } from '../common/durations.ts';
import { LIMITS } from '../common/limits.ts';
import { createIntegerSchema, idSchema } from '../common/schemas.ts';
import { sideSchema } from '../common/sides.ts';
import { resultDetailsSchema } from '../results/gameResult.ts';

export const MAX_EVENTS_PER_GAME = 5000;
export const MAX_ADDED_MINUTES = LIMITS.addedMinutes;
export const ADDED_TIME_MESSAGE = `Added time can be from 0 to ${MAX_ADDED_MINUTES} minutes.`;
const MAX_ELAPSED_MS = 3 * HOUR_MS;
const MAX_AGE_MS = 365 * DAY_MS;

/** docs/live-scoring.md lists the types and fields that each sport uses. */
export const EVENT_TYPES = [
  'goal',
  'card',
  'sub',
  'shootout',
  'point',
  'frame',
  'appearance',
  'foul',
  'stat',
  'hit',
  'walk',
  'out',
  'error',
  'pitcher',
  'absence',
  'advantage',
  'penalty',
  'ending',
  'periodStart',
  'periodEnd',
  'clockStart',
  'clockPause',
  'clockSet',
  'addedTime',
  'void',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

const eventFieldsSchema = z.object({
  id: z.uuid('Give the event a UUID.').toLowerCase(),
  type: z.enum(EVENT_TYPES, 'Choose what happened.'),
  targetId: idSchema.nullish().describe('An earlier event: "void" removes it, and any other type replaces it'),
  beforeId: idSchema.nullish().describe('An earlier event that this forgotten one is inserted before'),
  teamId: idSchema.nullish().describe("The team of the event's players, also for an own goal or an error"),
  side: sideSchema.nullish().describe('Needed only when both competitors are from one team'),
  period: createIntegerSchema(1, 50).nullish(),
  elapsedMs: createIntegerSchema(0, MAX_ELAPSED_MS).nullish().describe("The scorer's clock, from the period's start"),
  minute: createIntegerSchema(0, 300).nullish(),
  addedMinute: z
    .int(ADDED_TIME_MESSAGE)
    .min(0, ADDED_TIME_MESSAGE)
    .max(MAX_ADDED_MINUTES, ADDED_TIME_MESSAGE)
    .nullish(),
  playerId: idSchema.nullish(),
  assistId: idSchema.nullish(),
  inPlayerId: idSchema.nullish(),
  card: z.enum(['yellow', 'red'], 'Choose yellow or red.').nullish(),
  scored: z.boolean('Say whether the kick was scored.').nullish(),
  value: createIntegerSchema(0, 300).nullish(),
  nextValue: createIntegerSchema(0, 10).nullish().describe('Bowling: the pins of a second ball'),
  variant: z
    .string()
    .regex(/^[a-z][a-zA-Z]{0,39}$/, 'Choose one from the list.')
    .nullish()
    .describe('Refines the type, such as "ownGoal", "strikeout" or "submission"'),
  judgeCards: resultDetailsSchema.shape.judgeCards.nullable(),
});

/** An event as a client sends it. Fields that its type does not use are ignored. */
export const gameEventInputSchema = eventFieldsSchema
  .extend({
    // Clamped and not refused, so that a change of the phone's time loses no event.
    ageMs: z
      .number()
      .overwrite((ageMs) => Math.min(Math.max(ageMs, 0), MAX_AGE_MS))
      .nullish()
      .describe('Time between the event and this request'),
  })
  .meta({ id: 'GameEventInput' });
export type GameEventInput = z.infer<typeof gameEventInputSchema>;

export const gameEventSchema = eventFieldsSchema
  .extend({ occurredAt: z.string().describe("The server's time of arrival, less ageMs") })
  .meta({ id: 'GameEvent' });
export type GameEvent = z.infer<typeof gameEventSchema>;

export const PLAYER_FIELDS = ['playerId', 'assistId', 'inPlayerId'] as const;

export function listEventPlayerIds(events: readonly GameEvent[]): string[] {
  return [...new Set(events.flatMap((event) => PLAYER_FIELDS.flatMap((field) => event[field] ?? [])))];
}
