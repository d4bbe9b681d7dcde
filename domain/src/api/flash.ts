import { flashTournamentSchema } from '../flash/flashTournament.ts';
import { leagueDetailSchema } from '../leagues/league.ts';
import { defineEndpoint } from './endpoint.ts';

export const flashApi = {
  createTournament: defineEndpoint({
    method: 'POST',
    path: '/flash-tournaments',
    summary: 'Create a one-day league with its entrants, venues, games and bracket. The caller becomes its staff.',
    body: flashTournamentSchema,
    response: leagueDetailSchema,
    status: 201,
  }),
};
