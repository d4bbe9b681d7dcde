import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { computePlayerStandings } from '@homestand/domain/pickup/playerStandings';
import { allowRoles, allowSignedIn, type LeagueGrant } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { getLeague } from '../leagues/queries.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { requestAttendance, REQUESTS_PER_GAME, saveRsvp } from './attendance.ts';
import { getAttendance, listLineupGames, listScheduledAttendances } from './attendanceQueries.ts';
import { createCharge, deleteCharge, REMINDERS_PER_GROUP, sendPaymentReminders, updateCharge } from './charges.ts';
import { getGroup, listUserGroups } from './groupQueries.ts';
import { createGroup, joinGroup, updateGroup } from './groups.ts';
import { replaceCode } from './joinCodes.ts';
import { listCharges, listReceipts } from './ledgerQueries.ts';
import { saveLineups } from './lineups.ts';
import { mergeGuest } from './mergeGuest.ts';
import { addGuest, removeGroupPlayer, renameGuest, setMemberRole } from './players.ts';
import { createReceipt, deleteReceipt, settleShares, unsettleShare } from './receipts.ts';
import { deleteSeries, scheduleGames, updatePickupGame } from './schedule.ts';

const allowOrganisers = allowRoles('staff');
const allowMembers = allowRoles('staff', 'leagueMember');

export const pickupGroupRoutes: Route[] = [
  defineRoute(pickupGroupsApi.listGroups, allowSignedIn, async ({ session }, { database, clock }) => {
    const groups = await listUserGroups(database, session.userId, clock.now());
    return { groups, leagueIds: groups.map(({ id }) => id) };
  }),
  defineRoute(pickupGroupsApi.createGroup, allowSignedIn, ({ session, body }, context) =>
    createGroup(context, session.userId, body),
  ),
  defineRoute(pickupGroupsApi.joinGroup, allowSignedIn, ({ session: { userId }, body, ipAddress }, context) =>
    joinGroup(context, { ...body, userId, ipAddress }),
  ),
  defineRoute(pickupGroupsApi.getGroup, allowMembers, ({ scope }, { database }) => getGroup(database, scope.leagueId)),
  defineRoute(pickupGroupsApi.updateGroup, allowOrganisers, ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updateGroup(write, body)),
  ),
  defineRoute(pickupGroupsApi.changeCode, allowOrganisers, ({ scope }, context) =>
    writeLeague(context, scope.leagueId, replaceCode),
  ),
  defineRoute(pickupGroupsApi.addGuest, allowOrganisers, ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => addGuest(write, body.name)),
  ),
  defineRoute(pickupGroupsApi.renameGuest, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => renameGuest(write, params.playerId, body.name)),
  ),
  defineRoute(pickupGroupsApi.mergeGuest, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => mergeGuest(write, params.playerId, body.memberPlayerId)),
  ),
  defineRoute(pickupGroupsApi.setRole, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => setMemberRole(write, params.playerId, body.role)),
  ),
  defineRoute(pickupGroupsApi.removePlayer, allowOrganisers, ({ scope, session, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => removeGroupPlayer(write, { id: params.playerId }, session.userId)),
  ),
  defineRoute(pickupGroupsApi.leaveGroup, allowMembers, ({ scope, session: { userId } }, context) =>
    writeLeague(context, scope.leagueId, (write) => removeGroupPlayer(write, { userId }, userId)),
  ),
  defineRoute(pickupGroupsApi.getStandings, allowMembers, async ({ scope, query }, { database }) => {
    const { leagueId } = scope;
    const seasonId = query.seasonId ?? scope.currentSeasonId;
    const [{ players }, games, league] = await Promise.all([
      getGroup(database, leagueId),
      listLineupGames(database, leagueId, seasonId),
      getLeague(database, leagueId, seasonId),
    ]);
    return { rows: computePlayerStandings(players, games, league) };
  }),
];

export const pickupGameRoutes: Route[] = [
  defineRoute(pickupGamesApi.scheduleGames, allowOrganisers, ({ scope, session, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => scheduleGames(write, session.userId, body)),
  ),
  defineRoute(pickupGamesApi.updateGame, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updatePickupGame(write, params.gameId, body)),
  ),
  defineRoute(pickupGamesApi.deleteSeries, allowOrganisers, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteSeries(write, params.gameId)),
  ),
  defineRoute(pickupGamesApi.listAttendances, allowMembers, async ({ scope }, { database }) => ({
    attendances: await listScheduledAttendances(database, scope.leagueId),
  })),
  defineRoute(pickupGamesApi.getAttendance, allowMembers, ({ params }, { database }) =>
    getAttendance(database, params.gameId),
  ),
  defineRoute(pickupGamesApi.requestAttendance, allowOrganisers, async ({ scope, session, params }, context) => {
    await context.rateLimiter.consume(REQUESTS_PER_GAME, params.gameId);
    return writeLeague(context, scope.leagueId, (write) => requestAttendance(write, params.gameId, session.userId));
  }),
  defineRoute(pickupGamesApi.setOwnRsvp, allowMembers, ({ scope, session: { userId }, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => saveRsvp(write, params.gameId, { userId }, body.answer)),
  ),
  defineRoute(pickupGamesApi.setPlayerRsvp, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) =>
      saveRsvp(write, params.gameId, { id: params.playerId }, body.answer),
    ),
  ),
  defineRoute(pickupGamesApi.saveLineups, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => saveLineups(write, params.gameId, body)),
  ),
];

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
  defineRoute(pickupChargesApi.sendReminders, allowOrganisers, async ({ scope, session }, context) => {
    await context.rateLimiter.consume(REMINDERS_PER_GROUP, scope.leagueId);
    return writeLeague(context, scope.leagueId, (write) => sendPaymentReminders(write, session.userId));
  }),
];
