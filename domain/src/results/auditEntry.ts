import { z } from 'zod';
import { gameResultSchema } from './gameResult.ts';

export const resultSourceSchema = z.enum([
  'form',
  'liveScoring',
  'eventCorrection',
  'sheet',
  'import',
  'withdrawal',
  'averageChange',
  'reset',
]);
export type ResultSource = z.infer<typeof resultSourceSchema>;

/** Who changed a result, when, from what, to what. */
export const auditEntrySchema = z
  .object({
    id: z.string(),
    userName: z.string().nullable().describe('Display name, which may be empty; null for a deleted account'),
    createdAt: z.string(),
    source: resultSourceSchema,
    previousResult: gameResultSchema.nullable().describe('Null when the game had no result'),
    result: gameResultSchema.nullable().describe('Null after a reset'),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;
