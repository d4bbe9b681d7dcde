import { z } from 'zod';

export const teamSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    color: z.string(),
    logoUrl: z.string().nullable().describe('Path on the API origin'),
  })
  .meta({ id: 'TeamSummary' });
export type TeamSummary = z.infer<typeof teamSummarySchema>;

export const teamSchema = teamSummarySchema
  .extend({
    leagueId: z.string(),
    divisionId: z.string().nullable().describe('Null when the team is not entered in the season'),
  })
  .meta({ id: 'Team' });
export type Team = z.infer<typeof teamSchema>;

export const playerSchema = z
  .object({
    id: z.string(),
    teamId: z.string().nullable().describe('Null after removal from the roster'),
    name: z.string(),
    number: z.number().nullable(),
    photoUrl: z.string().nullable(),
  })
  .meta({ id: 'Player' });
export type Player = z.infer<typeof playerSchema>;

export const playerSummarySchema = playerSchema
  .pick({ id: true, name: true, photoUrl: true })
  .meta({ id: 'PlayerSummary' });
