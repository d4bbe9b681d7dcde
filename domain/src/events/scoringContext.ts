import { z } from 'zod';
import { gameSettingsSchema } from '../sports/gameSettings.ts';
import { sportSchema } from '../sports/sport.ts';

/** Everything besides its events that a game's state depends on. */
export const scoringContextSchema = z
  .object({
    sport: sportSchema,
    settings: gameSettingsSchema,
    isKnockout: z.boolean(),
    homeTeamId: z.string(),
    awayTeamId: z.string(),
    averagesByPlayerId: z.record(z.string(), z.number()).describe('Bowling averages before this night'),
    revisedAveragesByPlayerId: z
      .record(z.string(), z.number().nullable())
      .optional()
      .describe('Those that have changed since the game became final'),
  })
  .meta({ id: 'ScoringContext' });
export type ScoringContext = z.infer<typeof scoringContextSchema>;
