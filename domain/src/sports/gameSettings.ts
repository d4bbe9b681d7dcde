import { z } from 'zod';
import { createIntegerSchema } from '../common/schemas.ts';

/** How a league plays its sport. A sport reads only the fields in its `editableSettings`. */
export const gameSettingsSchema = z
  .object({
    periodCount: createIntegerSchema(1, 15).describe(
      'Halves, quarters, innings, best-of sets, games a night or rounds',
    ),
    periodMinutes: createIntegerSchema(1, 90),
    extraPeriodMinutes: createIntegerSchema(1, 30),
    forfeitScore: createIntegerSchema(0, 100),
    hasSuperTiebreak: z.boolean(),
    pointsPerGame: createIntegerSchema(0, 20),
    pointsForTotalPins: createIntegerSchema(0, 20),
    handicapPercent: createIntegerSchema(0, 100).describe('0 turns handicap off'),
    handicapBase: createIntegerSchema(50, 300),
    qualifyingPercent: createIntegerSchema(0, 100).describe("Share of the team's games that a rate leader must play"),
  })
  .meta({ id: 'GameSettings' });
export type GameSettings = z.infer<typeof gameSettingsSchema>;

export const BASE_GAME_SETTINGS: GameSettings = {
  periodCount: 2,
  periodMinutes: 45,
  extraPeriodMinutes: 15,
  forfeitScore: 0,
  hasSuperTiebreak: false,
  pointsPerGame: 1,
  pointsForTotalPins: 1,
  handicapPercent: 0,
  handicapBase: 220,
  qualifyingPercent: 50,
};
