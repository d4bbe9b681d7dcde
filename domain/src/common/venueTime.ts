import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { MINUTE_MS } from './durations.ts';

dayjs.extend(utc);

/** The dayjs format of the API's localStartAt. */
export const LOCAL_DATE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';

/** The venue's wall-clock time as a UTC-mode value. Offset arithmetic only: Hermes has unreliable zone data. */
export function getVenueTime(instant: string | number, utcOffsetMinutes: number): Dayjs {
  return dayjs.utc(instant).add(utcOffsetMinutes, 'minute');
}

/** The venue's calendar date as YYYY-MM-DD. */
export function getVenueDate(instant: string | number, utcOffsetMinutes: number): string {
  return new Date(new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Sat 9 Jan", or "9 Jan 2025" when more than six months from nowMs. */
export function formatVenueDate(instant: string, utcOffsetMinutes: number, nowMs: number): string {
  const date = getVenueTime(instant, utcOffsetMinutes).startOf('day');
  const dayDifference = date.diff(getVenueTime(nowMs, utcOffsetMinutes).startOf('day'), 'day');
  return RELATIVE_DAY_LABELS[dayDifference] ?? date.format(Math.abs(dayDifference) > 183 ? 'D MMM YYYY' : 'ddd D MMM');
}

export function formatVenueTime(instant: string, utcOffsetMinutes: number): string {
  return getVenueTime(instant, utcOffsetMinutes).format('HH:mm');
}

/** "Sat 9 Jan, 15:00". Never "Today", so it suits text that is stored or read days later. */
export function formatVenueDateTime(instant: string, utcOffsetMinutes: number): string {
  return getVenueTime(instant, utcOffsetMinutes).format('ddd D MMM, HH:mm');
}

/** "UTC", "UTC+1" or "UTC−3:30". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  if (utcOffsetMinutes === 0) return 'UTC';
  const magnitude = Math.abs(utcOffsetMinutes);
  const minutes = magnitude % 60 === 0 ? '' : `:${String(magnitude % 60).padStart(2, '0')}`;
  return `UTC${utcOffsetMinutes < 0 ? '−' : '+'}${Math.floor(magnitude / 60)}${minutes}`;
}
