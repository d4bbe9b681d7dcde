import { z } from 'zod';
import { gameResultSchema } from './gameResult.ts';

const resultSourceSchema = z.enum([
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

const eventChangeSchema = z.object({
  previousSummary: z.string().nullable().describe('Null for an added event'),
  summary: z.string().nullable().describe('Null for a removed event'),
});
export type EventChange = z.infer<typeof eventChangeSchema>;

/** Who changed a result, when, from what, to what. */
export const auditEntrySchema = z
  .object({
    id: z.string(),
    userName: z.string().nullable().describe('Display name, which may be empty; null for a deleted account'),
    createdAt: z.string(),
    source: resultSourceSchema,
    previousResult: gameResultSchema.nullable().describe('Null when the game had no result'),
    result: gameResultSchema.nullable().describe('Null after a reset'),
    eventChanges: z.array(eventChangeSchema).describe('Empty unless source is eventCorrection'),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;
