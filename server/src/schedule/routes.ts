import { scheduleApi } from '@homestand/domain/api/schedule';
import { allowRoles } from '../access/policies.ts';
import { moveLaterRounds } from '../brackets/moveLaterRounds.ts';
import { getGame } from '../games/queries.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { applyGameChanges, updateGameSchedules } from './service.ts';

export const scheduleRoutes: Route[] = [
  defineRoute(scheduleApi.updateGame, allowRoles('staff'), ({ scope, params: { gameId }, body }, context) =>
    writeLeague(context, scope.leagueId, async (write) => {
      await updateGameSchedules(write, [{ game: await getGame(write.transaction, gameId), change: body }]);
      return getGame(write.transaction, gameId);
    }),
  ),
  defineRoute(scheduleApi.updateGames, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, async (write) => {
      const previousGames = await applyGameChanges(write, body.changes);
      if (body.movesLaterRounds) await moveLaterRounds(write, previousGames, body);
    }),
  ),
];
