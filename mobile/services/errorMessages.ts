import { ApiError } from '@homestand/domain/api/errors';
import { EventRejectionError } from '@homestand/domain/events/eventChecks';
import { NetworkError } from './apiClient';
import { StorageWriteError } from './scoring/RecordStorage';

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** A sentence for users. Codes that are not listed come with a message written for them. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return "Can't reach Homestand. Check your connection and try again.";
  if (error instanceof EventRejectionError) return error.message;
  if (error instanceof StorageWriteError) return "That wasn't saved. Free up storage on this phone and try again.";
  if (!(error instanceof ApiError)) return 'Something went wrong. Try again.';
  switch (error.code) {
    case 'invalid_input':
      return Object.values(error.fieldErrors ?? {})[0] ?? 'Check what you entered and try again.';
    case 'forbidden':
      return `You don't have permission. ${error.message}`;
    case 'not_found':
      return "That isn't here any more. It may have been deleted.";
    default:
      return error.message;
  }
}
