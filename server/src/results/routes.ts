import { resultsApi } from '@homestand/domain/api/results';
import { allowRoles } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { requireResultAccess } from './access.ts';
import { recordGameResult } from './recordGameResult.ts';

export const resultRoutes: Route[] = [
  defineRoute(
    resultsApi.recordResult,
    allowRoles('staff', 'captain'),
    ({ scope, session, roles, params: { gameId }, body }, context) =>
      writeLeague(context, scope.leagueId, async (write) => {
        await requireResultAccess(write, gameId, roles);
        return recordGameResult(write, { gameId, userId: session.userId, input: body });
      }),
  ),
];
