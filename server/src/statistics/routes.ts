import { statisticsApi } from '@homestand/domain/api/statistics';
import { allowRoles } from '../access/policies.ts';
import { createNotFoundError } from '../http/errors.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { deleteManualStatistic, insertManualStatistic, updateManualStatistic } from './manualQueries.ts';
import { getLeaders, getNightSummary, getPlayerStatistics, getTeamStatistics, saveManualValues } from './service.ts';

export const statisticsRoutes: Route[] = [
  defineCachedRoute(statisticsApi.getLeaders, ({ scope, query }, { database }) => getLeaders(database, scope, query)),
  defineCachedRoute(statisticsApi.getNightSummary, ({ scope, query }, { database }) =>
    getNightSummary(database, scope, query),
  ),
  defineCachedRoute(statisticsApi.getTeamStatistics, ({ scope, params, query }, { database }) =>
    getTeamStatistics(database, scope, params.teamId, query),
  ),
  defineCachedRoute(statisticsApi.getPlayerStatistics, ({ scope, params, query }, { database }) =>
    getPlayerStatistics(database, scope, params.playerId, query),
  ),
  defineCachedRoute(statisticsApi.getManualStatistic, async ({ scope, params, query }, { database }) => {
    const [table] = (await getLeaders(database, scope, { ...query, statistic: params.statisticId })).tables;
    if (!table) throw createNotFoundError('Statistic');
    return table;
  }),
  defineRoute(statisticsApi.createManualStatistic, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, async (write) =>
      saveManualValues(write, await insertManualStatistic(write, body), body),
    ),
  ),
  defineRoute(statisticsApi.updateManualStatistic, allowRoles('staff'), ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, async (write) =>
      saveManualValues(write, await updateManualStatistic(write, params.statisticId, body), body),
    ),
  ),
  defineRoute(statisticsApi.deleteManualStatistic, allowRoles('staff'), ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteManualStatistic(write, params.statisticId)),
  ),
];
