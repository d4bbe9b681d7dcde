import type { FieldErrors } from '@homestand/domain/api/errors';
import { createValidationError } from './errors.ts';

/** Throws a 400 with fieldErrors when an id is not that of one of knownRows. Absent ids pass. */
export function requireKnownIds(
  ids: readonly (string | null | undefined)[],
  knownRows: readonly { id: string }[],
  fieldErrors: FieldErrors,
): void {
  const knownIds = new Set(knownRows.map(({ id }) => id));
  if (ids.some((id) => id && !knownIds.has(id))) throw createValidationError(fieldErrors);
}
