import { z } from 'zod';

/** [home, away]; null marks a half-inning not played. */
export const periodScoreSchema = z.tuple([z.number().nullable(), z.number().nullable()]);
export type PeriodScore = z.infer<typeof periodScoreSchema>;

export const forfeitedBySchema = z.enum(['home', 'away', 'both']);

export const outcomeSchema = z.enum(['home', 'away', 'draw', 'doubleLoss', 'noContest']);
export type Outcome = z.infer<typeof outcomeSchema>;

/** The parts of a result that only some sports have. Pairs are [home, away]. */
export const resultDetailsSchema = z
  .object({
    hasExtraTime: z.boolean().optional(),
    hits: z.tuple([z.number(), z.number()]).optional(),
    errors: z.tuple([z.number(), z.number()]).optional(),
  })
  .meta({ id: 'ResultDetails' });
export type ResultDetails = z.infer<typeof resultDetailsSchema>;

export const gameResultSchema = z.object({
  homeScore: z.number(),
  awayScore: z.number(),
  periodScores: z.array(periodScoreSchema),
  shootoutScore: z.tuple([z.number(), z.number()]).nullable(),
  forfeitedBy: forfeitedBySchema.nullable(),
  resultDetails: resultDetailsSchema,
});
export type GameResult = z.infer<typeof gameResultSchema>;
