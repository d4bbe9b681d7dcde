import { gameSchema } from '../games/game.ts';
import { scheduleChangeSchema } from '../scheduling/scheduleChange.ts';
import { defineEndpoint } from './endpoint.ts';

export const scheduleApi = {
  updateGame: defineEndpoint({
    method: 'PATCH',
    path: '/games/:gameId',
    summary: "Change a game's time, venue or matchday, or postpone, cancel or reinstate it.",
    body: scheduleChangeSchema,
    response: gameSchema,
  }),
};
