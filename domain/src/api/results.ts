import { z } from 'zod';
import { gameSchema } from '../games/game.ts';
import { auditEntrySchema } from '../results/auditEntry.ts';
import { resultInputSchema } from '../results/resultInput.ts';
import { bowlerSchema } from '../sports/bowling/bowler.ts';
import { gameSettingsSchema } from '../sports/gameSettings.ts';
import { statLineSchema } from '../statistics/statLine.ts';
import { defineEndpoint } from './endpoint.ts';

const storedResultSchema = z.object({
  game: gameSchema,
  settings: gameSettingsSchema,
  statLines: z.array(statLineSchema),
});
export type StoredResult = z.infer<typeof storedResultSchema>;

export const resultsApi = {
  getResult: defineEndpoint({
    method: 'GET',
    path: '/games/:gameId/result',
    summary: "Get what a result form starts from: the game, its stat lines and the league's game settings.",
    response: storedResultSchema,
  }),
  recordResult: defineEndpoint({
    method: 'PUT',
    path: '/games/:gameId/result',
    summary:
      'Enter or correct a final score or a forfeit. An omitted field is kept unless it contradicts the score. Only staff can change a final game.',
    body: resultInputSchema,
    response: gameSchema,
  }),
  resetGame: defineEndpoint({
    method: 'POST',
    path: '/games/:gameId/reset',
    summary: 'Make a live or final game unplayed again, removing its score, events and statistics.',
    response: gameSchema,
  }),
  getResultHistory: defineEndpoint({
    method: 'GET',
    path: '/games/:gameId/result/history',
    summary: 'List the changes to a result, newest first, and what no longer adds up to it.',
    response: z.object({ leagueId: z.string(), entries: z.array(auditEntrySchema), mismatches: z.array(z.string()) }),
  }),
  listBowlers: defineEndpoint({
    method: 'GET',
    path: '/games/:gameId/bowlers',
    summary: "List both teams' bowlers with their averages before that night.",
    response: z.object({ bowlers: z.array(bowlerSchema) }),
  }),
};
