import { z } from 'zod';

export const bracketSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    divisionId: z.string().nullable().describe('Null when the bracket spans divisions'),
    hasEntrants: z.boolean().describe('False until staff confirm the qualifiers'),
  })
  .meta({ id: 'BracketSummary' });
export type BracketSummary = z.infer<typeof bracketSummarySchema>;
