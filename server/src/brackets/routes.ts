import { bracketsApi } from '@homestand/domain/api/brackets';
import { allowRoles } from '../access/policies.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { getLeague } from '../leagues/queries.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { listBracketCandidates } from './candidates.ts';
import { createBracket, deleteBracket, getBracketDetail, updateBracket } from './service.ts';

const allowStaff = allowRoles('staff');

export const bracketRoutes: Route[] = [
  defineRoute(bracketsApi.listCandidates, allowStaff, async ({ scope }, { database }) =>
    listBracketCandidates(database, await getLeague(database, scope.leagueId)),
  ),
  defineRoute(bracketsApi.createBracket, allowStaff, ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => createBracket(write, body)),
  ),
  defineCachedRoute(bracketsApi.getBracket, async ({ scope, params }, { database }) =>
    getBracketDetail(database, await getLeague(database, scope.leagueId), params.bracketId),
  ),
  defineRoute(bracketsApi.updateBracket, allowStaff, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updateBracket(write, params.bracketId, body)),
  ),
  defineRoute(bracketsApi.deleteBracket, allowStaff, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteBracket(write, params.bracketId)),
  ),
];
