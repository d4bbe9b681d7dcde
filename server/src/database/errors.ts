import pg from 'pg';

export const FOREIGN_KEY_VIOLATION = '23503';
export const UNIQUE_VIOLATION = '23505';
export const DEADLOCK_DETECTED = '40P01';
/** SQLSTATE classes: connection exception, insufficient resources and operator intervention. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57)/;

/** PostgreSQL did not answer, so the same request can succeed later. Routes answer it with 503. */
export class DatabaseUnavailableError extends Error {}

export function hasSqlState(error: unknown, ...codes: string[]): boolean {
  return error instanceof pg.DatabaseError && codes.includes(error.code ?? '');
}

/** Rethrows a rejection from pg, which reports a lost connection or a timeout as a plain Error. */
export function rethrowDriverError(error: unknown): never {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_CODE_PATTERN.test(error.code ?? '')) throw error;
  throw new DatabaseUnavailableError(`PostgreSQL is unavailable: ${String(error)}`, { cause: error });
}
