import { teamsApi } from '@homestand/domain/api/teams';
import { allowRoles } from '../access/policies.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { insertPlayer, listRosterPlayers } from '../players/queries.ts';
import { createTeam } from './service.ts';

export const teamRoutes: Route[] = [
  defineRoute(teamsApi.createTeam, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => createTeam(write, body)),
  ),
  defineCachedRoute(teamsApi.listPlayers, async ({ params }, { database }) => ({
    players: await listRosterPlayers(database, [params.teamId]),
  })),
  defineRoute(teamsApi.createPlayer, allowRoles('staff', 'captain'), ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => insertPlayer(write, params.teamId, body)),
  ),
];
