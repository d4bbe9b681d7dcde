import { paymentDueApi } from '@homestand/domain/api/paymentDue';
import { paymentNoticeSchema } from '@homestand/domain/paymentDue/paymentNotice';
import { allowRoles, allowSignedIn } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { enqueuePaymentAlerts } from './jobs.ts';
import { getPaymentSettings, listPaymentNotices, updatePaymentSettings } from './queries.ts';

export const paymentDueRoutes: Route[] = [
  defineRoute(paymentDueApi.getSettings, allowRoles('staff'), ({ scope }, { database }) =>
    getPaymentSettings(database, scope.leagueId),
  ),
  defineRoute(paymentDueApi.updateSettings, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, async (write) => {
      await updatePaymentSettings(write, body);
      await enqueuePaymentAlerts(write.transaction, write.now, scope.leagueId);
      return body;
    }),
  ),
  defineRoute(paymentDueApi.listNotices, allowSignedIn, async ({ session: { userId } }, { database, clock }) => {
    const notices = paymentNoticeSchema.array().parse(await listPaymentNotices(database, { userId }, clock.now()));
    return { leagueIds: notices.map(({ leagueId }) => leagueId), notices };
  }),
];
