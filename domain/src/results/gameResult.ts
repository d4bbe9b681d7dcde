import { z } from 'zod';
import { createIntegerSchema } from '../common/schemas.ts';
import { sideSchema } from '../common/sides.ts';
import { boutMethodSchema } from '../sports/combat/methods.ts';

/** [home, away]. */
export type ScorePair = [number, number];

export function createCountPairSchema(maximum: number): z.ZodTuple<[z.ZodNumber, z.ZodNumber], null> {
  const countSchema = createIntegerSchema(0, maximum);
  return z.tuple([countSchema, countSchema], 'Enter a number for both sides.');
}

/** [home, away]; null marks a half-inning not played. */
export const periodScoreSchema = z.tuple([z.number().nullable(), z.number().nullable()]);
export type PeriodScore = z.infer<typeof periodScoreSchema>;

export const forfeitedBySchema = z.enum(['home', 'away', 'both'], 'Choose who forfeited.');
export type ForfeitedBy = z.infer<typeof forfeitedBySchema>;

export const outcomeSchema = z.enum(['home', 'away', 'draw', 'doubleLoss', 'noContest']);
export type Outcome = z.infer<typeof outcomeSchema>;

/** The parts of a result that only some sports have. Pairs are [home, away]. */
export const resultDetailsSchema = z
  .object({
    hasExtraTime: z.boolean().optional(),
    hits: createCountPairSchema(99).optional(),
    errors: createCountPairSchema(99).optional(),
    winner: sideSchema.optional().describe('Of a bout, whatever its score, or of a level knockout game in bowling'),
    method: boutMethodSchema.optional(),
    round: createIntegerSchema(1, 15).optional().describe('In which the bout ended'),
    elapsedSeconds: createIntegerSchema(0, 5400).optional().describe('Into that round'),
    judgeCards: z.array(createCountPairSchema(150)).max(5, 'Enter at most 5 cards.').optional(),
    advantages: createCountPairSchema(99).optional(),
    penalties: createCountPairSchema(99).optional(),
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

export const EMPTY_RESULT: GameResult = {
  homeScore: 0,
  awayScore: 0,
  periodScores: [],
  shootoutScore: null,
  forfeitedBy: null,
  resultDetails: {},
};

/** Drops every other field of a game. */
export function pickGameResult({
  homeScore,
  awayScore,
  periodScores,
  shootoutScore,
  forfeitedBy,
  resultDetails,
}: GameResult): GameResult {
  return { homeScore, awayScore, periodScores, shootoutScore, forfeitedBy, resultDetails };
}
