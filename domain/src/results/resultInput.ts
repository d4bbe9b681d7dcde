import { z } from 'zod';
import type { FieldErrors } from '../api/errors.ts';
import { createIntegerSchema } from '../common/schemas.ts';
import { SIDES } from '../common/sides.ts';
import { statLineSchema } from '../statistics/statLine.ts';
import {
  createCountPairSchema,
  EMPTY_RESULT,
  forfeitedBySchema,
  resultDetailsSchema,
  type GameResult,
} from './gameResult.ts';
import type { ResultContext, ResultRules } from './ResultRules.ts';

const MAX_PERIOD_COUNT = 40;
const MAX_STAT_LINE_COUNT = 200;

const SCORE_RANGE_MESSAGE = 'Enter a score from 0 to 999.';
const scoreSchema = z.number('Enter the score as a number.').min(0, SCORE_RANGE_MESSAGE).max(999, SCORE_RANGE_MESSAGE);
const periodValueSchema = createIntegerSchema(0, 9999).nullable();

/** A score with optional details, or a forfeit, which overrides every other field. */
export const resultInputSchema = z
  .object({
    homeScore: scoreSchema.optional(),
    awayScore: scoreSchema.optional(),
    periodScores: z
      .array(z.tuple([periodValueSchema, periodValueSchema], 'Enter both scores.'))
      .max(MAX_PERIOD_COUNT, `Enter at most ${MAX_PERIOD_COUNT} periods.`)
      .optional()
      .describe('[home, away] per period; null for a half-inning not played'),
    shootoutScore: createCountPairSchema(99).nullish(),
    resultDetails: resultDetailsSchema.optional(),
    statLines: z
      .array(statLineSchema)
      .max(MAX_STAT_LINE_COUNT, `Enter at most ${MAX_STAT_LINE_COUNT} players.`)
      .optional()
      .describe("Replaces all of the game's stat lines"),
    forfeitedBy: forfeitedBySchema.nullish(),
  })
  .superRefine((input, context) => {
    if (input.forfeitedBy) return;
    for (const side of SIDES.filter((candidate) => input[`${candidate}Score`] === undefined)) {
      context.addIssue({ code: 'custom', path: [`${side}Score`], message: 'Enter the score.' });
    }
  });
export type ResultInput = z.infer<typeof resultInputSchema>;

const OPTIONAL_FIELDS = ['periodScores', 'shootoutScore', 'resultDetails'] as const;

export interface ResolvedResult {
  result: GameResult;
  /** Empty when the result can be saved. */
  fieldErrors: FieldErrors;
}

/** Applies `input` to storedResult. A field that `input` omits is kept, unless it contradicts the new score. */
export function resolveResult(
  rules: ResultRules,
  storedResult: GameResult,
  input: ResultInput,
  context: ResultContext,
): ResolvedResult {
  if (input.forfeitedBy)
    return { result: rules.createForfeitResult(input.forfeitedBy, context.settings), fieldErrors: {} };

  const keptResult = storedResult.forfeitedBy ? EMPTY_RESULT : storedResult;
  let result: GameResult = {
    homeScore: input.homeScore ?? keptResult.homeScore,
    awayScore: input.awayScore ?? keptResult.awayScore,
    periodScores: input.periodScores ?? keptResult.periodScores,
    shootoutScore: input.shootoutScore === undefined ? keptResult.shootoutScore : input.shootoutScore,
    resultDetails: input.resultDetails ?? keptResult.resultDetails,
    forfeitedBy: null,
  };
  const invalidPaths = Object.keys(rules.validateResult(result, context));
  for (const field of OPTIONAL_FIELDS) {
    const isStale = input[field] === undefined && invalidPaths.some((path) => path.startsWith(field));
    if (isStale) result = { ...result, [field]: EMPTY_RESULT[field] };
  }
  return { result, fieldErrors: rules.validateResult(result, context) };
}
