import type { FieldErrors } from '@homestand/domain/api/errors';

/** What users read when a write violates a unique constraint, by constraint name. */
export const FIELD_ERRORS_BY_CONSTRAINT: Record<string, FieldErrors> = {
  divisions_name_unique: { name: 'This season already has a division with that name.' },
  manual_statistics_name_unique: { name: 'This league already has a statistic with that name.' },
  users_username_unique: { username: 'That username is taken.' },
  venues_name_unique: { name: 'This league already has a venue with that name.' },
  videos_source_unique: { url: 'This game already has that video.' },
};
