import { z } from 'zod';
import { createIntegerSchema } from '../common/schemas.ts';

export const tiebreakerSchema = z.enum(
  [
    'scoreDifference',
    'scoreFor',
    'scoreAgainst',
    'wins',
    'headToHeadPoints',
    'headToHeadScoreDifference',
    'headToHeadScoreFor',
  ],
  'Choose a tiebreaker from the list.',
);
export type Tiebreaker = z.infer<typeof tiebreakerSchema>;

export const standingsRulesSchema = z
  .object({
    pointsForWin: createIntegerSchema(0, 10),
    pointsForDraw: createIntegerSchema(0, 10),
    pointsForLoss: createIntegerSchema(0, 10),
    tiebreakers: z.array(tiebreakerSchema).max(12).describe("Applied in order after the sport's primary criterion"),
  })
  .meta({ id: 'StandingsRules' });
export type StandingsRules = z.infer<typeof standingsRulesSchema>;
