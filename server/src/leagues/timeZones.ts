import { DateTime, IANAZone } from 'luxon';

export function isValidTimeZone(timeZone: string): boolean {
  return IANAZone.isValidZone(timeZone);
}

export function getUtcOffsetMinutes(instant: string, timeZone: string): number {
  return Math.round(DateTime.fromISO(instant, { zone: timeZone }).offset);
}

/** Converts YYYY-MM-DDTHH:mm to an instant. Returns null when a daylight-saving change skips that time. */
export function convertLocalDateTime(localDateTime: string, timeZone: string): string | null {
  const dateTime = DateTime.fromISO(localDateTime, { zone: timeZone });
  return dateTime.toISO()?.startsWith(localDateTime) ? dateTime.toJSDate().toISOString() : null;
}
