import { seasonsApi } from '@homestand/domain/api/seasons';
import { allowRoles } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { deleteSeason, renameSeason, startSeason } from './service.ts';

export const seasonRoutes: Route[] = [
  defineRoute(seasonsApi.startSeason, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => startSeason(write, body)),
  ),
  defineRoute(seasonsApi.renameSeason, allowRoles('staff'), ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => renameSeason(write, { ...body, id: params.seasonId })),
  ),
  defineRoute(seasonsApi.deleteSeason, allowRoles('staff'), ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteSeason(write, params.seasonId)),
  ),
];
