import { gameSchema } from '../games/game.ts';
import { resultInputSchema } from '../results/resultInput.ts';
import { defineEndpoint } from './endpoint.ts';

export const resultsApi = {
  recordResult: defineEndpoint({
    method: 'PUT',
    path: '/games/:gameId/result',
    summary:
      'Enter or correct a final score or a forfeit. An omitted field is kept unless it contradicts the score. Only staff can change a final game.',
    body: resultInputSchema,
    response: gameSchema,
  }),
};
