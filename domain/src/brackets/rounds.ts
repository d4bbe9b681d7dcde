import { z } from 'zod';
import { createIntegerSchema, idSchema, nameSchema } from '../common/schemas.ts';
import { localDateTimeSchema } from '../scheduling/scheduleChange.ts';
import { countRounds } from './slots.ts';

export const BEST_OF_OPTIONS = [1, 3, 5, 7] as const;
export const MAX_ROUND_VENUES = 32;
export const MIN_THIRD_PLACE_ENTRANTS = 4;
export const DEFAULT_THIRD_PLACE_NAME = 'Third place';

export const roundSchema = z.object({
  name: nameSchema,
  bestOf: z.literal(BEST_OF_OPTIONS, 'Choose best of 1, 3, 5 or 7.').default(1),
  localStartAt: localDateTimeSchema.nullable().default(null),
  venueIds: z
    .array(idSchema)
    .max(MAX_ROUND_VENUES, `Choose at most ${MAX_ROUND_VENUES} venues.`)
    .default([])
    .describe("The round's series take these in turn"),
  daysBetweenGames: createIntegerSchema(0, 28).default(7).describe('Within a series; 0 plays them back to back'),
});
export type Round = z.infer<typeof roundSchema>;

function createDefaultRound(laterRoundCount: number): Round {
  const name = ['Final', 'Semi-finals', 'Quarter-finals'][laterRoundCount] ?? `Round of ${2 ** (laterRoundCount + 1)}`;
  return roundSchema.parse({ name });
}

/** One round per stage. `rounds` is aligned at the final: missing early rounds get defaults, surplus ones are dropped. */
export function resolveRounds(entrantCount: number, rounds: readonly Round[] = []): Round[] {
  const length = countRounds(entrantCount);
  return Array.from({ length }, (_value, index) => rounds.at(index - length) ?? createDefaultRound(length - index - 1));
}
