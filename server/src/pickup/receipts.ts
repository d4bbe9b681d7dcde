import sql from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import { PAYMENT_AMOUNT_MISMATCH, type pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { formatMoney } from '@homestand/domain/money/amounts';
import type { Currency } from '@homestand/domain/money/currencies';
import { allocateReceipts, sumAmountsMinor, type AllocatedShare } from '@homestand/domain/pickup/ledger';
import { createConflictError, createNotFoundError, createValidationError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { parseAmountMinor } from './amounts.ts';
import { getLedger, type Account } from './ledgerQueries.ts';

/** A former member has an account too. */
async function getAccount(
  { transaction, league }: LeagueWrite,
  playerId: string,
): Promise<Account & { currency: Currency }> {
  const { currency, accounts } = await getLedger(transaction, league.id, { playerId });
  if (!accounts[0]) throw createNotFoundError('Player');
  return { ...accounts[0], currency };
}

function getShare(shares: AllocatedShare[], chargeId: string): AllocatedShare {
  const share = shares.find((candidate) => candidate.chargeId === chargeId);
  if (!share) throw createNotFoundError('Cost');
  return share;
}

/** Records a receipt for what the player still owes on each charge. */
export async function settleShares(write: LeagueWrite, playerId: string, chargeIds: string[]): Promise<void> {
  const { shares } = await getAccount(write, playerId);
  const amountsMinor = chargeIds.map((chargeId) => getShare(shares, chargeId).owedMinor);
  await write.transaction.execute(sql`
    INSERT INTO receipts (player_id, created_at, charge_id, amount_minor)
    SELECT DISTINCT ${playerId}::uuid, ${write.updatedAt}::timestamptz, *
    FROM unnest(${chargeIds}::uuid[], ${amountsMinor}::bigint[]) AS owed (charge_id, amount_minor) WHERE amount_minor > 0`);
}

/** Deletes the share's latest receipt, but only when settleShares would record the same amount again. */
export async function unsettleShare(write: LeagueWrite, playerId: string, chargeId: string): Promise<void> {
  const { shares, receipts } = await getAccount(write, playerId);
  if (getShare(shares, chargeId).owedMinor > 0) return;
  const receipt = receipts.findLast((candidate) => candidate.chargeId === chargeId);
  const otherReceipts = receipts.filter((candidate) => candidate !== receipt);
  if (receipt?.amountMinor !== getShare(allocateReceipts(shares, otherReceipts), chargeId).owedMinor) {
    throw createConflictError(
      PAYMENT_AMOUNT_MISMATCH,
      'A different amount paid for this. Remove the payment that is wrong.',
    );
  }
  await deleteReceipt(write, receipt.id);
}

export async function createReceipt(
  write: LeagueWrite,
  playerId: string,
  input: EndpointBody<typeof pickupChargesApi.createReceipt>,
): Promise<{ id: string }> {
  const { currency, balanceMinor } = await getAccount(write, playerId);
  const amountMinor = parseAmountMinor(input.amount, currency);
  if (input.isRefund && amountMinor > -balanceMinor) {
    throw createValidationError({
      amount: `Their credit is only ${formatMoney(Math.max(-balanceMinor, 0), currency)}.`,
    });
  }
  return write.transaction.queryRow(sql`
    INSERT INTO receipts (player_id, created_at, amount_minor)
    VALUES (${playerId}, ${write.updatedAt}, ${input.isRefund ? -amountMinor : amountMinor}) RETURNING id`);
}

export async function deleteReceipt(write: LeagueWrite, receiptId: string): Promise<void> {
  const { playerId } = await write.transaction.queryRow<{ playerId: string }>(sql`
    DELETE FROM receipts
    WHERE id = ${receiptId} AND player_id IN (SELECT player_id FROM pickup_players WHERE league_id = ${write.league.id})
    RETURNING player_id AS "playerId"`);
  if (sumAmountsMinor((await getAccount(write, playerId)).receipts) < 0)
    throw createConflictError('receipt_refunded', 'Some of this was paid back. Remove that refund first.');
}
