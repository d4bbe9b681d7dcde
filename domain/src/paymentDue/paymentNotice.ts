import { z } from 'zod';
import type { AlertContent } from '../alerts/alert.ts';
import { joinDetails } from '../common/text.ts';
import { getVenueTime } from '../common/venueTime.ts';
import { isSchedulable, type Reminder } from '../following/reminders.ts';
import { getLeaguePath } from '../links/paths.ts';

export const PAYMENT_NOTICE_DAYS = 3;
/** With the game reminders, this stays within Android's 50 pending triggers. */
const MAX_REMINDER_COUNT = 8;

export const paymentNoticeSchema = z
  .object({
    leagueId: z.string(),
    leagueName: z.string(),
    paymentDueAt: z.string().describe('YYYY-MM-DD'),
    paymentNote: z.string(),
    startAt: z.string().describe(`The start of the day ${PAYMENT_NOTICE_DAYS} days before, in the league's time zone`),
    remindAt: z.string().describe('The morning of the due date'),
    endAt: z.string().describe('The end of the due date'),
  })
  .meta({ id: 'PaymentNotice' });
export type PaymentNotice = z.infer<typeof paymentNoticeSchema>;

export function isNoticeActive({ startAt, endAt }: PaymentNotice, nowMs: number): boolean {
  return Date.parse(startAt) <= nowMs && nowMs < Date.parse(endAt);
}

/** "Sat 9 Jan". Never "Tomorrow", since an alert can be read days later. */
export function formatDueDate(paymentDueAt: string, dayOffset = 0): string {
  return getVenueTime(paymentDueAt, 0).add(dayOffset, 'day').format('ddd D MMM');
}

export function describePaymentNotice({
  leagueId,
  leagueName,
  paymentDueAt,
  paymentNote,
}: PaymentNotice): AlertContent {
  return {
    title: `Payment due ${formatDueDate(paymentDueAt)}`,
    body: joinDetails([leagueName, paymentNote]),
    path: getLeaguePath(leagueId),
  };
}

/** `notices` must be in due date order. */
export function planPaymentReminders(notices: readonly PaymentNotice[], nowMs: number): Reminder[] {
  return notices
    .map((notice) => ({
      ...describePaymentNotice(notice),
      id: `payment:${notice.leagueId}`,
      triggerAtMs: Date.parse(notice.remindAt),
    }))
    .filter((reminder) => isSchedulable(reminder, nowMs))
    .slice(0, MAX_REMINDER_COUNT);
}
