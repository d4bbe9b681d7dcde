import { scheduleGeneratorApi } from '@homestand/domain/api/scheduleGenerator';
import { allowRoles } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { getLeague } from '../leagues/queries.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { findLastSettings, listUndoableSchedules } from './queries.ts';
import { createSchedule, planSchedule, undoSchedule } from './service.ts';

const allowStaff = allowRoles('staff');

export const scheduleGeneratorRoutes: Route[] = [
  defineRoute(scheduleGeneratorApi.previewSchedule, allowStaff, async ({ scope, body }, { database }) =>
    planSchedule(database, await getLeague(database, scope.leagueId), body),
  ),
  defineRoute(scheduleGeneratorApi.createSchedule, allowStaff, ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => createSchedule(write, body)),
  ),
  defineRoute(scheduleGeneratorApi.listSchedules, allowStaff, async ({ scope }, { database }) => ({
    schedules: await listUndoableSchedules(database, scope.currentSeasonId),
    lastSettings: await findLastSettings(database, scope.leagueId),
  })),
  defineRoute(scheduleGeneratorApi.undoSchedule, allowStaff, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => undoSchedule(write, params.scheduleId)),
  ),
];
