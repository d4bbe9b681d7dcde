import { DateTime, IANAZone } from 'luxon';

export function isValidTimeZone(timeZone: string): boolean {
  return IANAZone.isValidZone(timeZone);
}

export function getUtcOffsetMinutes(instant: string, timeZone: string): number {
  return Math.round(DateTime.fromISO(instant, { zone: timeZone }).offset);
}
