import { gamesApi } from '@homestand/domain/api/games';
import { allowRoles } from '../access/policies.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { getGameDetail } from './detail.ts';
import { deleteGames } from './queries.ts';
import { createGame, getGamesPage } from './service.ts';

export const gameRoutes: Route[] = [
  defineCachedRoute(gamesApi.listLeagueGames, ({ scope, query }, { database }) => getGamesPage(database, scope, query)),
  defineRoute(gamesApi.createGame, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => createGame(write, body)),
  ),
  defineCachedRoute(gamesApi.getGame, ({ params }, { database }) => getGameDetail(database, params.gameId)),
  defineRoute(gamesApi.deleteGame, allowRoles('staff'), ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteGames(write, [params.gameId])),
  ),
];
