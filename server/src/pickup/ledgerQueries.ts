import sql, { empty, type Sql } from 'sql-template-tag';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import type { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { groupBy } from '@homestand/domain/common/collections';
import { formatDecimalAmount } from '@homestand/domain/money/amounts';
import type { Currency } from '@homestand/domain/money/currencies';
import type { Charge } from '@homestand/domain/pickup/charge';
import {
  allocateReceipts,
  sumAmountsMinor,
  type AllocatedShare,
  type Balance,
  type Receipt,
  type Share,
} from '@homestand/domain/pickup/ledger';
import type { Database } from '../database/database.ts';

/** Without a field, selects every player of the group. */
interface PlayerFilter {
  playerId?: string;
  userId?: string;
}

export interface Account extends Balance {
  /** Oldest first, as are the receipts. */
  shares: AllocatedShare[];
  receipts: Pick<Receipt, 'id' | 'chargeId' | 'amountMinor'>[];
}

interface Ledger<AccountRow = Account> {
  currency: Currency;
  /** Newest first. */
  charges: Omit<Charge, 'amount' | 'payments'>[];
  accounts: AccountRow[];
}

function buildPlayerCondition(groupId: string, { playerId, userId }: PlayerFilter): Sql {
  return sql`pickup_players.league_id = ${groupId}
    ${playerId ? sql`AND player_id = ${playerId}` : empty} ${userId ? sql`AND user_id = ${userId}` : empty}`;
}

/** One statement, so a balance never mixes rows from before and after a write. */
export async function getLedger(database: Database, groupId: string, filter: PlayerFilter = {}): Promise<Ledger> {
  const ledger = await database.queryRow<Ledger<Pick<Account, 'playerId' | 'receipts'> & { shares: Share[] }>>(sql`
    SELECT currency,
      array_to_json(ARRAY(
        SELECT json_build_object('id', id, 'period', period, 'amountMinor', amount_minor, 'isSplit', is_split, 'gameId', game_id)
        FROM charges WHERE league_id = ${groupId} ORDER BY created_at DESC
      )) AS charges,
      array_to_json(ARRAY(
        SELECT json_build_object(
          'playerId', player_id,
          'shares', ARRAY(
            SELECT json_build_object('playerId', player_id, 'chargeId', charge_id, 'amountMinor', shares.amount_minor)
            FROM shares JOIN charges ON id = charge_id WHERE player_id = pickup_players.player_id ORDER BY created_at
          ),
          'receipts', ARRAY(
            SELECT json_build_object('id', id, 'chargeId', charge_id, 'amountMinor', amount_minor)
            FROM receipts WHERE player_id = pickup_players.player_id ORDER BY created_at
          )
        ) FROM pickup_players WHERE ${buildPlayerCondition(groupId, filter)}
      )) AS accounts
    FROM pickup_groups WHERE league_id = ${groupId}`);
  const accounts = ledger.accounts.map((account) => ({
    ...account,
    shares: allocateReceipts(account.shares, account.receipts),
    balanceMinor: sumAmountsMinor(account.shares) - sumAmountsMinor(account.receipts),
  }));
  return { ...ledger, accounts };
}

export async function listCharges(
  database: Database,
  groupId: string,
  filter: PlayerFilter,
): Promise<EndpointResponse<typeof pickupChargesApi.listCharges>> {
  const { currency, charges, accounts } = await getLedger(database, groupId, filter);
  // Largest first, so an edit that lists the payers in this order leaves a split's remainder with the same players.
  const shares = accounts
    .flatMap((account) => account.shares)
    .sort((left, right) => right.amountMinor - left.amountMinor);
  const sharesByChargeId = groupBy(shares, ({ chargeId }) => chargeId);
  return {
    balances: accounts.map(({ playerId, balanceMinor }) => ({ playerId, balanceMinor })),
    charges: charges.flatMap((charge) => {
      const payments = sharesByChargeId.get(charge.id)?.map(({ playerId, amountMinor, owedMinor, creditMinor }) => ({
        playerId,
        amount: formatDecimalAmount(amountMinor, currency),
        amountMinor,
        owedMinor,
        creditMinor,
        paid: owedMinor === 0,
      }));
      return payments ? { ...charge, amount: formatDecimalAmount(charge.amountMinor, currency), payments } : [];
    }),
  };
}

export function listReceipts(database: Database, groupId: string, filter: PlayerFilter): Promise<Receipt[]> {
  return database.queryRows(sql`
    SELECT id, player_id AS "playerId", charge_id AS "chargeId", amount_minor AS "amountMinor", created_at AS "createdAt"
    FROM receipts JOIN pickup_players USING (player_id)
    WHERE ${buildPlayerCondition(groupId, filter)} ORDER BY created_at DESC, id`);
}
