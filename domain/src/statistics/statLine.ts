import { z } from 'zod';
import { createIntegerSchema, idSchema } from '../common/schemas.ts';

/** One player's counts in one game. teamId is the team played for, so a transfer changes no history. */
export const statLineSchema = z
  .object({
    playerId: idSchema,
    teamId: idSchema,
    stats: z.record(z.string().regex(/^[a-z][a-zA-Z0-9]{0,39}$/), createIntegerSchema(0, 999)),
  })
  .meta({ id: 'StatLine' });
export type StatLine = z.infer<typeof statLineSchema>;
