import { leaguesApi } from '@homestand/domain/api/leagues';
import { allowAnyone, allowRoles, allowSignedIn } from '../access/policies.ts';
import { insertDivision, resolveSeasonId } from '../divisions/queries.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { insertVenue } from '../venues/queries.ts';
import { searchLeagues } from './queries.ts';
import { createLeague, getLeagueDetail } from './service.ts';
import { writeLeague } from './writeLeague.ts';

export const leagueRoutes: Route[] = [
  defineRoute(leaguesApi.searchLeagues, allowAnyone, async ({ query }, { database }) => ({
    leagues: await searchLeagues(database, query),
  })),
  defineRoute(leaguesApi.createLeague, allowSignedIn, ({ session, body }, context) =>
    createLeague(context, session.userId, body),
  ),
  defineCachedRoute(leaguesApi.getLeague, async ({ scope, query }, { database }) =>
    getLeagueDetail(database, scope.leagueId, await resolveSeasonId(database, scope, query)),
  ),
  defineRoute(leaguesApi.createDivision, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => insertDivision(write, body)),
  ),
  defineRoute(leaguesApi.createVenue, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => insertVenue(write, body)),
  ),
];
