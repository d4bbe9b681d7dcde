import { z } from 'zod';
import { LIMITS } from './limits.ts';

export const idSchema = z.uuid('Choose one from the list.').toLowerCase();

/** Normalised to UTC with milliseconds, so instants compare correctly as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Choose a date and time.' })
  .refine((instant) => /^(19|2[01])/.test(instant), 'Choose a year from 1900 to 2199.')
  .overwrite((instant) => new Date(instant).toISOString());

/** Trimmed user text. NUL and lone surrogates are refused because PostgreSQL cannot store them. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Enter some text.')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Remove the unreadable characters.');
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1, 'Enter a name.');

export const noteSchema = createTextSchema(LIMITS.noteLength);

export const timeZoneSchema = createTextSchema(64).describe('IANA name, such as Europe/Madrid');

export function createIntegerSchema(minimum: number, maximum: number): z.ZodNumber {
  const message = `Enter a whole number from ${minimum} to ${maximum}.`;
  return z.number(message).int(message).min(minimum, message).max(maximum, message);
}
