import { teamsApi } from '@homestand/domain/api/teams';
import { allowRoles } from '../access/policies.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { insertPlayer, listRosterPlayers } from '../players/queries.ts';
import { listTeamGames } from './games.ts';
import { createTeam, getTeamDetail } from './service.ts';

export const teamRoutes: Route[] = [
  defineRoute(teamsApi.createTeam, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => createTeam(write, body)),
  ),
  defineCachedRoute(teamsApi.getTeam, ({ scope, params }, { database }) =>
    getTeamDetail(database, scope, params.teamId),
  ),
  defineCachedRoute(teamsApi.listTeamGames, async ({ scope, params, query }, { database }) => ({
    leagueId: scope.leagueId,
    games: await listTeamGames(database, params.teamId, query.seasonId ?? scope.currentSeasonId),
  })),
  defineCachedRoute(teamsApi.listPlayers, async ({ scope, params }, { database }) => ({
    leagueId: scope.leagueId,
    players: await listRosterPlayers(database, [params.teamId]),
  })),
  defineRoute(teamsApi.createPlayer, allowRoles('staff', 'captain'), ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => insertPlayer(write, params.teamId, body)),
  ),
];
