import { z } from 'zod';
import { playerSchema } from '../../teams/team.ts';

export const bowlerSchema = playerSchema
  .extend({ average: z.number().nullable().describe('Before the night in question; null with no games yet') })
  .meta({ id: 'Bowler' });
export type Bowler = z.infer<typeof bowlerSchema>;
