import { standingsApi } from '@homestand/domain/api/standings';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { buildStandingsHistory } from '@homestand/domain/standings/history';
import { allowRoles } from '../access/policies.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { updateLeagueRules } from '../leagues/rules.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { deleteAdjustment, insertAdjustment, updateAdjustment } from './adjustments.ts';
import { updateDivisionTable } from './queries.ts';
import { getDivisionSeason, getLeagueStandings } from './service.ts';
import { createTieDecision, deleteTieDecision } from './tieDecisions.ts';
import { setWithdrawalMode } from './withdrawals.ts';

const allowStaff = allowRoles('staff');

export const standingsRoutes: Route[] = [
  defineCachedRoute(standingsApi.getStandings, ({ scope, query }, { database }) =>
    getLeagueStandings(database, scope, query),
  ),
  defineCachedRoute(standingsApi.getHistory, async ({ scope, params, query }, { database }) =>
    buildStandingsHistory(
      await getDivisionSeason(database, { ...params, seasonId: query.seasonId ?? scope.currentSeasonId }),
    ),
  ),
  defineRoute(tableSettingsApi.updateRules, allowStaff, ({ scope, query, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updateLeagueRules(write, body, query.seasonId)),
  ),
  defineRoute(tableSettingsApi.updateDivisionTable, allowStaff, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updateDivisionTable(write, params.divisionId, body)),
  ),
  defineRoute(tableSettingsApi.createAdjustment, allowStaff, ({ scope, params, query, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => insertAdjustment(write, { ...params, ...query }, body)),
  ),
  defineRoute(tableSettingsApi.updateAdjustment, allowStaff, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updateAdjustment(write, params, body)),
  ),
  defineRoute(tableSettingsApi.deleteAdjustment, allowStaff, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteAdjustment(write, params)),
  ),
  defineRoute(tableSettingsApi.createTieDecision, allowStaff, ({ scope, query, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => createTieDecision(write, body, query.seasonId)),
  ),
  defineRoute(tableSettingsApi.deleteTieDecision, allowStaff, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteTieDecision(write, params.decisionId)),
  ),
  defineRoute(
    tableSettingsApi.withdrawTeam,
    allowStaff,
    ({ scope, session: { userId }, params, query, body }, context) =>
      writeLeague(context, scope.leagueId, (write) =>
        setWithdrawalMode(write, { ...params, ...query, userId }, body.mode),
      ),
  ),
  defineRoute(tableSettingsApi.reinstateTeam, allowStaff, ({ scope, session: { userId }, params, query }, context) =>
    writeLeague(context, scope.leagueId, (write) => setWithdrawalMode(write, { ...params, ...query, userId }, null)),
  ),
];
