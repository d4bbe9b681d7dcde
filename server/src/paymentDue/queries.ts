import { DateTime } from 'luxon';
import sql, { empty } from 'sql-template-tag';
import type { PaymentSettings } from '@homestand/domain/api/paymentDue';
import { PAYMENT_NOTICE_DAYS, type PaymentNotice } from '@homestand/domain/paymentDue/paymentNotice';
import type { Database } from '../database/database.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

const REMINDER_HOUR = 9;

export type AddressedNotice = PaymentNotice & { userIds: string[] };
type NoticeRow = Omit<AddressedNotice, 'startAt' | 'remindAt' | 'endAt'> & { timeZone: string };

export function getPaymentSettings(database: Database, leagueId: string): Promise<PaymentSettings> {
  return database.queryRow(sql`
    SELECT charges_for_app AS "chargesForApp", payment_due_at AS "paymentDueAt", payment_note AS "paymentNote"
    FROM leagues WHERE id = ${leagueId}`);
}

export async function updatePaymentSettings(
  { transaction, league }: LeagueWrite,
  settings: PaymentSettings,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE leagues
    SET charges_for_app = ${settings.chargesForApp}, payment_due_at = ${settings.paymentDueAt}, payment_note = ${settings.paymentNote}
    WHERE id = ${league.id}`);
}

function addNoticeTimes({ timeZone, ...row }: NoticeRow): AddressedNotice {
  const dueDate = DateTime.fromISO(row.paymentDueAt, { zone: timeZone });
  const getInstant = (days: number, hour = 0): string => dueDate.plus({ days }).set({ hour }).toJSDate().toISOString();
  return {
    ...row,
    startAt: getInstant(-PAYMENT_NOTICE_DAYS),
    remindAt: getInstant(0, REMINDER_HOUR),
    endAt: getInstant(1),
  };
}

/** One notice for each charging league whose due date has not ended, with its staff and captains. Soonest first. */
export async function listPaymentNotices(
  database: Database,
  { leagueId, userId }: { leagueId?: string; userId?: string },
  now: Date,
): Promise<AddressedNotice[]> {
  // The two-day margin covers any time zone.
  const rows = await database.queryRows<NoticeRow>(sql`
    SELECT id AS "leagueId", name AS "leagueName", time_zone AS "timeZone", payment_due_at AS "paymentDueAt",
      payment_note AS "paymentNote", array_agg(DISTINCT user_id) AS "userIds"
    FROM leagues JOIN (
      SELECT league_id, user_id FROM league_members WHERE role = 'staff'
      UNION ALL
      SELECT league_id, user_id FROM team_members JOIN teams ON teams.id = team_id WHERE role = 'captain'
    ) recipients ON league_id = id
    WHERE charges_for_app AND NOT is_archived AND payment_due_at >= ${now}::timestamptz::date - 2
      ${leagueId ? sql`AND id = ${leagueId}` : empty}
      ${userId ? sql`AND user_id = ${userId}` : empty}
    GROUP BY id ORDER BY payment_due_at, id`);
  return rows.map(addNoticeTimes).filter(({ endAt }) => endAt > now.toISOString());
}
