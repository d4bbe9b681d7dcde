import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { getItemAt } from '@homestand/domain/common/collections';
import { getGroupPath } from '@homestand/domain/links/paths';
import { createAmountSchema, formatDecimalAmount, formatMoney } from '@homestand/domain/money/amounts';
import type { Currency } from '@homestand/domain/money/currencies';
import { computeShares, type Charge, type Payment } from '@homestand/domain/pickup/charge';
import { listUserIds, type PickupGroup } from '@homestand/domain/pickup/group';
import type { Database } from '../database/database.ts';
import { listGamesByIds } from '../games/queries.ts';
import { createNotFoundError, createValidationError } from '../http/errors.ts';
import type { RateLimit } from '../http/rateLimiter.ts';
import { parseInput } from '../http/readInput.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { enqueueGroupAlerts } from './alerts.ts';
import { getGroup } from './groupQueries.ts';

type ChargeInput = EndpointBody<typeof pickupChargesApi.createCharge>;
type ChargeRow = Omit<Charge, 'amount' | 'payments'> & {
  currency: Currency;
  payments: Omit<Payment, 'amount' | 'paid'>[];
};

export const REMINDERS_PER_GROUP: RateLimit = { name: 'payment reminders', maxCount: 3, windowMinutes: 60 };

function getPaymentsPath(groupId: string): string {
  return `${getGroupPath(groupId)}?tab=payments`;
}

/** With userId, lists only that member's payments. */
export async function listCharges(database: Database, groupId: string, userId: string | null): Promise<Charge[]> {
  const rows = await database.queryRows<ChargeRow>(sql`
    SELECT id, period, charges.amount_minor AS "amountMinor", is_split AS "isSplit", game_id AS "gameId", currency,
      json_agg(json_build_object(
        'playerId', player_id, 'amountMinor', payments.amount_minor, 'owedMinor', greatest(payments.amount_minor - paid_minor, 0),
        'overpaidMinor', greatest(paid_minor - payments.amount_minor, 0)
      )) AS payments
    FROM charges JOIN pickup_groups USING (league_id) JOIN payments ON charge_id = id
    WHERE league_id = ${groupId}
      ${userId ? sql`AND player_id IN (SELECT player_id FROM pickup_players WHERE user_id = ${userId})` : empty}
    GROUP BY id, currency ORDER BY created_at DESC`);
  return rows.map(({ currency, payments, ...charge }) => ({
    ...charge,
    amount: formatDecimalAmount(charge.amountMinor, currency),
    payments: payments.map((payment) => ({
      ...payment,
      amount: formatDecimalAmount(payment.amountMinor, currency),
      paid: payment.owedMinor === 0,
    })),
  }));
}

async function validateCharge(
  { transaction, league }: LeagueWrite,
  input: ChargeInput,
): Promise<{ group: PickupGroup; amountMinor: number; shares: number[] }> {
  const group = await getGroup(transaction, league.id);
  const { amount: amountMinor } = parseInput(z.object({ amount: createAmountSchema(group.currency) }), input);
  requireKnownIds(input.playerIds, group.players, { playerIds: "Choose among this group's players." });
  if (input.gameId && (await listGamesByIds(transaction, [input.gameId]))[0]?.leagueId !== league.id) {
    throw createValidationError({ gameId: "Choose one of this group's games." });
  }
  return { group, amountMinor, shares: computeShares({ ...input, amountMinor }, input.playerIds.length) };
}

async function upsertPayments(
  { transaction }: LeagueWrite,
  chargeId: string,
  playerIds: string[],
  shares: number[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO payments (charge_id, player_id, amount_minor) SELECT ${chargeId}, * FROM unnest(${playerIds}::uuid[], ${shares}::bigint[])
    ON CONFLICT (charge_id, player_id) DO UPDATE SET amount_minor = excluded.amount_minor`);
}

export async function createCharge(write: LeagueWrite, callerId: string, input: ChargeInput): Promise<{ id: string }> {
  const { period, isSplit, gameId, playerIds } = input;
  const { group, amountMinor, shares } = await validateCharge(write, input);
  const charge = await write.transaction.queryRow<{ id: string }>(sql`
    INSERT INTO charges (league_id, game_id, period, amount_minor, is_split, created_at)
    VALUES (${group.id}, ${gameId}, ${period}, ${amountMinor}, ${isSplit}, ${write.updatedAt}) RETURNING id`);
  await upsertPayments(write, charge.id, playerIds, shares);
  await enqueueGroupAlerts(
    write,
    playerIds.map((playerId, index) => ({
      userIds: listUserIds(group.players.filter(({ id, userId }) => id === playerId && userId !== callerId)),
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
  const removedPayer = await write.transaction.queryOptionalRow<{ name: string }>(sql`
    WITH removed AS (DELETE FROM payments WHERE charge_id = ${chargeId} AND player_id <> ALL(${playerIds}) RETURNING *)
    SELECT name FROM removed JOIN players ON id = player_id WHERE paid_minor > 0`);
  if (removedPayer)
    throw createValidationError({ playerIds: `${removedPayer.name} has paid. Mark that as unpaid first.` });
  await upsertPayments(write, chargeId, playerIds, shares);
}

export async function deleteCharge({ transaction, league }: LeagueWrite, chargeId: string): Promise<void> {
  await transaction.queryRow(sql`DELETE FROM charges WHERE id = ${chargeId} AND league_id = ${league.id} RETURNING id`);
}

export async function markPayments(
  { transaction, league }: LeagueWrite,
  { chargeIds, playerId, paid }: { chargeIds: string[]; playerId: string; paid: boolean },
): Promise<void> {
  const rowCount = await transaction.execute(sql`
    UPDATE payments SET paid_minor = CASE WHEN ${paid} THEN greatest(paid_minor, payments.amount_minor) ELSE 0 END
    FROM charges WHERE id = charge_id AND id = ANY(${chargeIds}) AND league_id = ${league.id} AND player_id = ${playerId}`);
  if (rowCount < new Set(chargeIds).size) throw createNotFoundError('Cost');
}

export async function sendPaymentReminders(write: LeagueWrite, callerId: string): Promise<{ recipientCount: number }> {
  const balances = await write.transaction.queryRows<{ userId: string; owedMinor: number; currency: Currency }>(sql`
    SELECT user_id AS "userId", sum(amount_minor - paid_minor)::bigint AS "owedMinor", currency
    FROM pickup_groups JOIN pickup_players USING (league_id) JOIN payments USING (player_id)
    WHERE league_id = ${write.league.id} AND is_active AND user_id <> ${callerId} AND paid_minor < amount_minor
    GROUP BY user_id, currency`);
  await enqueueGroupAlerts(
    write,
    balances.map(({ userId, owedMinor, currency }) => ({
      userIds: [userId],
      body: `Reminder: you owe ${formatMoney(owedMinor, currency)}.`,
      path: getPaymentsPath(write.league.id),
    })),
  );
  return { recipientCount: balances.length };
}
