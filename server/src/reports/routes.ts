import { reportsApi } from '@homestand/domain/api/reports';
import { allowOperators, allowRoles, allowSignedIn, type LeagueGrant } from '../access/policies.ts';
import type { RateLimit } from '../http/rateLimiter.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { listReportedItems, type Moderator } from './queries.ts';
import { createReport, resolveReport } from './service.ts';

const REPORTS_PER_ACCOUNT: RateLimit = { name: 'reports from one account', maxCount: 60, windowMinutes: 60 };

function getStaffModerator({ scope, session }: LeagueGrant): Moderator {
  return { leagueId: scope.leagueId, userId: session.userId };
}

export const reportRoutes: Route[] = [
  defineRoute(reportsApi.createReport, allowSignedIn, async ({ session, body }, context) => {
    await context.rateLimiter.consume(REPORTS_PER_ACCOUNT, session.userId);
    return createReport(context, session.userId, body);
  }),
  defineRoute(reportsApi.listLeagueReports, allowRoles('staff'), async (grant, { database }) => ({
    items: await listReportedItems(database, getStaffModerator(grant)),
  })),
  defineRoute(reportsApi.resolveLeagueReport, allowRoles('staff'), ({ params, body, ...grant }, context) =>
    resolveReport(context, getStaffModerator(grant), params.reportId, body.action),
  ),
  defineRoute(reportsApi.listAllReports, allowOperators, async (_input, { database }) => ({
    items: await listReportedItems(database, 'operator'),
  })),
  defineRoute(reportsApi.resolveReport, allowOperators, ({ params, body }, context) =>
    resolveReport(context, 'operator', params.reportId, body.action),
  ),
];
