import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { type LeagueGrant } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { createCharge, deleteCharge, REMINDERS_PER_GROUP, sendPaymentReminders, updateCharge } from './charges.ts';
import { listCharges, listReceipts } from './ledgerQueries.ts';
import { allowMembers, allowOrganisers } from './policies.ts';
import { createReceipt, deleteReceipt, settleShares, unsettleShare } from './receipts.ts';

/** A member sees only their own money. */
function getVisibilityFilter({ session, roles }: LeagueGrant): { userId?: string } {
  return roles.includes('staff') ? {} : { userId: session.userId };
}

export const pickupChargeRoutes: Route[] = [
  defineRoute(pickupChargesApi.listCharges, allowMembers, (grant, { database }) =>
    listCharges(database, grant.scope.leagueId, getVisibilityFilter(grant)),
  ),
  defineRoute(pickupChargesApi.createCharge, allowOrganisers, ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => createCharge(write, body)),
  ),
  defineRoute(pickupChargesApi.updateCharge, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updateCharge(write, params.chargeId, body)),
  ),
  defineRoute(pickupChargesApi.deleteCharge, allowOrganisers, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteCharge(write, params.chargeId)),
  ),
  defineRoute(pickupChargesApi.markPayment, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) =>
      body.paid
        ? settleShares(write, params.playerId, [params.chargeId])
        : unsettleShare(write, params.playerId, params.chargeId),
    ),
  ),
  defineRoute(pickupChargesApi.settlePayments, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => settleShares(write, params.playerId, body.chargeIds)),
  ),
  defineRoute(pickupChargesApi.listReceipts, allowMembers, async ({ query, ...grant }, { database }) => ({
    receipts: await listReceipts(database, grant.scope.leagueId, { ...query, ...getVisibilityFilter(grant) }),
  })),
  defineRoute(pickupChargesApi.createReceipt, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => createReceipt(write, params.playerId, body)),
  ),
  defineRoute(pickupChargesApi.deleteReceipt, allowOrganisers, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteReceipt(write, params.receiptId)),
  ),
  defineRoute(pickupChargesApi.sendReminders, allowOrganisers, async ({ scope }, context) => {
    await context.rateLimiter.consume(REMINDERS_PER_GROUP, scope.leagueId);
    return writeLeague(context, scope.leagueId, (write) => sendPaymentReminders(write));
  }),
];
