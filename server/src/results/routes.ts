import { resultsApi } from '@homestand/domain/api/results';
import { allowRoles } from '../access/policies.ts';
import { getGame } from '../games/queries.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { requireResultAccess } from './access.ts';
import { listBowlerAverages } from './bowlerAverages.ts';
import { recordGameResult } from './recordGameResult.ts';
import { resetGame } from './resetGame.ts';
import { getResultHistory, getStoredResult } from './service.ts';

export const resultRoutes: Route[] = [
  defineCachedRoute(resultsApi.getResult, ({ params }, { database }) => getStoredResult(database, params.gameId)),
  defineRoute(
    resultsApi.recordResult,
    allowRoles('staff', 'captain', 'leagueMember'),
    ({ scope, session, roles, params: { gameId }, body }, context) =>
      writeLeague(context, scope.leagueId, async (write) => {
        await requireResultAccess(write, gameId, roles);
        return recordGameResult(write, { gameId, userId: session.userId, input: body });
      }),
  ),
  defineRoute(resultsApi.resetGame, allowRoles('staff'), ({ scope, session, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => resetGame(write, params.gameId, session.userId)),
  ),
  defineRoute(resultsApi.getResultHistory, allowRoles('staff'), ({ params }, { database }) =>
    getResultHistory(database, params.gameId),
  ),
  defineCachedRoute(resultsApi.listBowlers, async ({ params }, { database }) => ({
    bowlers: await listBowlerAverages(database, await getGame(database, params.gameId)),
  })),
];
