import { z } from 'zod';
import { createIntegerSchema } from '../common/schemas.ts';
import { medalOrderingSchema } from '../competitors/medals.ts';

/** Every sport accepts these. Its StandingsFormat may offer more. */
export const COMMON_TIEBREAKERS = [
  'scoreDifference',
  'scoreFor',
  'scoreAgainst',
  'wins',
  'losses',
  'headToHeadPoints',
  'headToHeadScoreDifference',
  'headToHeadScoreFor',
] as const;

const tiebreakerSchema = z.enum(
  [...COMMON_TIEBREAKERS, 'scoreRatio', 'periodScoreFor', 'periodScoreDifference', 'periodScoreRatio'],
  'Choose a tiebreaker from the list.',
);
export type Tiebreaker = z.infer<typeof tiebreakerSchema>;

export const MAX_OUTCOME_POINTS = 10;
export const DEFAULT_OUTCOME_POINTS = { pointsForWin: 3, pointsForDraw: 1, pointsForLoss: 0 };

export const standingsRulesSchema = z
  .object({
    pointsForWin: createIntegerSchema(0, MAX_OUTCOME_POINTS),
    pointsForDraw: createIntegerSchema(0, MAX_OUTCOME_POINTS),
    pointsForLoss: createIntegerSchema(0, MAX_OUTCOME_POINTS),
    tiebreakers: z.array(tiebreakerSchema).max(12).describe("Applied in order after the sport's primary criterion"),
    medalOrdering: medalOrderingSchema.optional().describe('Of the academy medal table. Default: medals'),
  })
  .meta({ id: 'StandingsRules' });
export type StandingsRules = z.infer<typeof standingsRulesSchema>;
