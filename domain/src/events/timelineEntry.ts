import { z } from 'zod';
import { sideSchema } from '../common/sides.ts';

const timelineKindSchema = z.enum([
  'goal',
  'penaltyGoal',
  'ownGoal',
  'yellowCard',
  'secondYellowCard',
  'redCard',
  'substitution',
  'shootoutScored',
  'shootoutMissed',
  'score',
  'foul',
  'play',
  'periodEnd',
  'ending',
]);
export type TimelineKind = z.infer<typeof timelineKindSchema>;

export const timelineEntrySchema = z
  .object({
    eventId: z.string().describe('Unchanged when the event is edited'),
    side: sideSchema.nullable().describe('For an own goal, the side that it counts for'),
    kind: timelineKindSchema,
    isKeyEvent: z.boolean().describe('False for routine plays, of which a game can have hundreds'),
    timeLabel: z.string().nullable(),
    title: z.string(),
    detail: z.string().nullable(),
    score: z
      .tuple([z.number(), z.number()])
      .nullable()
      .describe('[home, away] after the event; within the set or shootout where there is one'),
    period: z.number().nullable().describe('From 1'),
    periodLabel: z.string().nullable(),
    elapsedSeconds: z.number().nullable().describe("From the period's start; null for an event without a time"),
    realElapsedSeconds: z
      .number()
      .nullable()
      .describe(
        "As in a video: elapsedSeconds plus the clock's pauses, or without a clock the time since the period's first play",
      ),
  })
  .meta({ id: 'TimelineEntry' });
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
