import { standingsApi } from '@homestand/domain/api/standings';
import { buildStandingsHistory } from '@homestand/domain/standings/history';
import { defineCachedRoute, type Route } from '../http/route.ts';
import { getDivisionSeason, getLeagueStandings } from './service.ts';

export const standingsRoutes: Route[] = [
  defineCachedRoute(standingsApi.getStandings, ({ scope, query }, { database }) =>
    getLeagueStandings(database, scope, query),
  ),
  defineCachedRoute(standingsApi.getHistory, async ({ scope, params, query }, { database }) =>
    buildStandingsHistory(
      await getDivisionSeason(database, { ...params, seasonId: query.seasonId ?? scope.currentSeasonId }),
    ),
  ),
];
