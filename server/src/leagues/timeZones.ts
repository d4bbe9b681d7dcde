import { DateTime, IANAZone } from 'luxon';
import { createValidationError } from '../http/errors.ts';

export function requireValidTimeZone(timeZone: string): void {
  if (!IANAZone.isValidZone(timeZone))
    throw createValidationError({ timeZone: 'Choose a time zone, such as Europe/Madrid.' });
}

export function getUtcOffsetMinutes(instant: string, timeZone: string): number {
  return Math.round(IANAZone.create(timeZone).offset(Date.parse(instant)));
}

/** Converts YYYY-MM-DDTHH:mm to an instant. Returns null when a daylight-saving change skips that time. */
export function convertLocalDateTime(localDateTime: string, timeZone: string): string | null {
  const dateTime = DateTime.fromISO(localDateTime, { zone: timeZone });
  return dateTime.toISO()?.startsWith(localDateTime) ? dateTime.toJSDate().toISOString() : null;
}

/** Throws a 400 on localStartAt when a daylight-saving change skips that time. */
export function convertLocalStartAt(localStartAt: string, timeZone: string): string {
  const instant = convertLocalDateTime(localStartAt, timeZone);
  if (instant === null)
    throw createValidationError({ localStartAt: 'The clocks skip this time on that day. Choose another.' });
  return instant;
}

/** The instant that has the same wall-clock time in targetZone as `instant` has in sourceZone. */
export function moveToTimeZone(instant: string, sourceZone: string, targetZone: string): string {
  return DateTime.fromISO(instant, { zone: sourceZone })
    .setZone(targetZone, { keepLocalTime: true })
    .toJSDate()
    .toISOString();
}

/** The server lists the zones because Hermes has no Intl.supportedValuesOf. */
export function listTimeZones(instant: string): { name: string; utcOffsetMinutes: number }[] {
  return [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])].map((name) => ({
    name,
    utcOffsetMinutes: getUtcOffsetMinutes(instant, name),
  }));
}
