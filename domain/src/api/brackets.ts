import { z } from 'zod';
import { bracketDetailSchema, bracketInputSchema, entrantSchema } from '../brackets/bracket.ts';
import { defineEndpoint } from './endpoint.ts';

const bracketCandidatesSchema = z.object({
  entrants: z.array(entrantSchema),
  tables: z.array(
    z.object({
      divisionId: z.string(),
      entrantIds: z.array(z.string()).describe('Best first'),
      ranks: z.array(z.number()).describe('Parallel to entrantIds. Level entrants share a rank.'),
      unfinishedGameCount: z.number(),
    }),
  ),
});
export type BracketCandidates = z.infer<typeof bracketCandidatesSchema>;

const BRACKET_PATH = '/leagues/:leagueId/brackets/:bracketId';

export const bracketsApi = {
  listCandidates: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/bracket-candidates',
    summary: "List who can enter a bracket this season, and each division's current order.",
    response: bracketCandidatesSchema,
  }),
  createBracket: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/brackets',
    summary: 'Create a bracket in the current season, with the games whose entrants are known.',
    body: bracketInputSchema,
    response: bracketDetailSchema,
    status: 201,
  }),
  getBracket: defineEndpoint({
    method: 'GET',
    path: BRACKET_PATH,
    summary:
      'Get a bracket with its games. Slot 1 is the final, slots 2n and 2n + 1 feed slot n, and slot 0 is for third place.',
    response: bracketDetailSchema,
  }),
  updateBracket: defineEndpoint({
    method: 'PUT',
    path: BRACKET_PATH,
    summary: "Replace a bracket's seeds and rounds, or confirm its qualifiers. Its games follow.",
    body: bracketInputSchema,
    response: bracketDetailSchema,
  }),
  deleteBracket: defineEndpoint({ method: 'DELETE', path: BRACKET_PATH, summary: 'Delete a bracket with its games.' }),
};
