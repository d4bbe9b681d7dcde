import { sanctionsApi } from '@homestand/domain/api/sanctions';
import { allowRoles } from '../access/policies.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { listLeagueSanctions, listPlayerSanctions, listTeamSanctions, updateSanction } from './queries.ts';
import { createSanction, removeSanction } from './service.ts';

export const disciplineRoutes: Route[] = [
  defineCachedRoute(sanctionsApi.listLeagueSanctions, async ({ scope: { leagueId } }, { database }) => ({
    leagueId,
    sanctions: await listLeagueSanctions(database, leagueId),
  })),
  defineCachedRoute(sanctionsApi.listTeamSanctions, async ({ scope: { leagueId }, params }, { database }) => ({
    leagueId,
    sanctions: await listTeamSanctions(database, params.teamId),
  })),
  defineCachedRoute(sanctionsApi.listPlayerSanctions, async ({ scope: { leagueId }, params }, { database }) => ({
    leagueId,
    sanctions: await listPlayerSanctions(database, [params.playerId]),
  })),
  defineRoute(sanctionsApi.createSanction, allowRoles('staff'), ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => createSanction(write, params.teamId, body)),
  ),
  defineRoute(sanctionsApi.updateSanction, allowRoles('staff'), ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updateSanction(write, params, body)),
  ),
  defineRoute(sanctionsApi.deleteSanction, allowRoles('staff'), ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => removeSanction(write, params)),
  ),
];
