import { gamesApi } from '@homestand/domain/api/games';
import { allowRoles } from '../access/policies.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { announceDeletedDates } from '../pickup/alerts.ts';
import { propagateChanges } from '../results/propagateChanges.ts';
import { getGameDetail } from './detail.ts';
import { deleteGames, getGame } from './queries.ts';
import { createGame, getGamesPage } from './service.ts';

export const gameRoutes: Route[] = [
  defineCachedRoute(gamesApi.listLeagueGames, ({ scope, query }, { database }) => getGamesPage(database, scope, query)),
  defineRoute(gamesApi.createGame, allowRoles('staff'), ({ scope, session, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => createGame(write, session.userId, body)),
  ),
  defineCachedRoute(gamesApi.getGame, ({ params }, { database }) => getGameDetail(database, params.gameId)),
  defineRoute(gamesApi.deleteGame, allowRoles('staff'), ({ scope, params: { gameId } }, context) =>
    writeLeague(context, scope.leagueId, async (write) => {
      const game = await getGame(write.transaction, gameId);
      if (game.pickupGroupId && game.status === 'scheduled') await announceDeletedDates(write, [gameId]);
      await propagateChanges(write, [game], () => deleteGames(write, [gameId]));
    }),
  ),
];
