import sql from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { getItemAt } from '@homestand/domain/common/collections';
import { getGroupPath } from '@homestand/domain/links/paths';
import { formatMoney } from '@homestand/domain/money/amounts';
import { computeShares } from '@homestand/domain/pickup/charge';
import { listUserIds, type PickupGroup } from '@homestand/domain/pickup/group';
import { getBalanceMinor } from '@homestand/domain/pickup/ledger';
import { listGamesByIds } from '../games/queries.ts';
import { createValidationError } from '../http/errors.ts';
import type { RateLimit } from '../http/rateLimiter.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { enqueueGroupAlerts } from './alerts.ts';
import { parseAmountMinor } from './amounts.ts';
import { getGroup } from './groupQueries.ts';
import { getLedger } from './ledgerQueries.ts';

type ChargeInput = EndpointBody<typeof pickupChargesApi.createCharge>;

export const REMINDERS_PER_GROUP: RateLimit = { name: 'payment reminders', maxCount: 3, windowMinutes: 60 };

function getPaymentsPath(groupId: string): string {
  return `${getGroupPath(groupId)}?tab=payments`;
}

async function validateCharge(
  { transaction, league }: LeagueWrite,
  input: ChargeInput,
): Promise<{ group: PickupGroup; amountMinor: number; shares: number[] }> {
  const group = await getGroup(transaction, league.id);
  const amountMinor = parseAmountMinor(input.amount, group.currency);
  requireKnownIds(input.playerIds, group.players, { playerIds: "Choose among this group's players." });
  if (input.gameId && (await listGamesByIds(transaction, [input.gameId]))[0]?.leagueId !== league.id) {
    throw createValidationError({ gameId: "Choose one of this group's games." });
  }
  return { group, amountMinor, shares: computeShares({ ...input, amountMinor }, input.playerIds.length) };
}

async function upsertShares(
  { transaction }: LeagueWrite,
  chargeId: string,
  playerIds: string[],
  shares: number[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO shares (charge_id, player_id, amount_minor) SELECT ${chargeId}, * FROM unnest(${playerIds}::uuid[], ${shares}::bigint[])
    ON CONFLICT (charge_id, player_id) DO UPDATE SET amount_minor = excluded.amount_minor`);
}

export async function createCharge(write: LeagueWrite, input: ChargeInput): Promise<{ id: string }> {
  const { period, isSplit, gameId, playerIds } = input;
  const { group, amountMinor, shares } = await validateCharge(write, input);
  const charge = await write.transaction.queryRow<{ id: string }>(sql`
    INSERT INTO charges (league_id, game_id, period, amount_minor, is_split, created_at)
    VALUES (${group.id}, ${gameId}, ${period}, ${amountMinor}, ${isSplit}, ${write.updatedAt}) RETURNING id`);
  await upsertShares(write, charge.id, playerIds, shares);
  await enqueueGroupAlerts(
    write,
    playerIds.map((playerId, index) => ({
      userIds: listUserIds(group.players.filter(({ id }) => id === playerId)),
      body: `Your share for ${period} is ${formatMoney(getItemAt(shares, index), group.currency)}.`,
      path: getPaymentsPath(group.id),
    })),
  );
  return charge;
}

export async function updateCharge(write: LeagueWrite, chargeId: string, input: ChargeInput): Promise<void> {
  const { period, isSplit, gameId, playerIds } = input;
  const { group, amountMinor, shares } = await validateCharge(write, input);
  await write.transaction.queryRow(sql`
    UPDATE charges SET game_id = ${gameId}, period = ${period}, amount_minor = ${amountMinor}, is_split = ${isSplit}
    WHERE id = ${chargeId} AND league_id = ${group.id} RETURNING id`);
  await write.transaction.execute(
    sql`DELETE FROM shares WHERE charge_id = ${chargeId} AND player_id <> ALL(${playerIds})`,
  );
  await upsertShares(write, chargeId, playerIds, shares);
}

export async function deleteCharge({ transaction, league }: LeagueWrite, chargeId: string): Promise<void> {
  await transaction.queryRow(sql`DELETE FROM charges WHERE id = ${chargeId} AND league_id = ${league.id} RETURNING id`);
}

export async function sendPaymentReminders(write: LeagueWrite): Promise<{ recipientCount: number }> {
  const { id: groupId, players, currency } = await getGroup(write.transaction, write.league.id);
  const { accounts } = await getLedger(write.transaction, groupId);
  const alerts = players.flatMap(({ id, userId }) => {
    const balanceMinor = getBalanceMinor(accounts, id);
    if (userId === null || balanceMinor <= 0) return [];
    const body = `Reminder: you owe ${formatMoney(balanceMinor, currency)}.`;
    return { userIds: [userId], body, path: getPaymentsPath(groupId) };
  });
  return { recipientCount: await enqueueGroupAlerts(write, alerts) };
}
