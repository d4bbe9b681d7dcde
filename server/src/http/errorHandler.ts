import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { ApiError } from '@homestand/domain/api/errors';
import { formatMegabytes, LIMITS } from '@homestand/domain/common/limits';
import { FIELD_ERRORS_BY_CONSTRAINT } from '../database/constraints.ts';
import { RowNotFoundError } from '../database/database.ts';
import { createDuplicateError, createNotFoundError, createTooLargeError, createValidationError } from './errors.ts';

/** Returns null for an error that the request did not cause. */
function convertToApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof RowNotFoundError) return createNotFoundError('Item');
  if (error instanceof pg.DatabaseError) {
    const fieldErrors = FIELD_ERRORS_BY_CONSTRAINT[error.constraint ?? ''];
    return fieldErrors ? createDuplicateError(fieldErrors) : null;
  }
  // Express and its body parser mark a malformed request with a 4xx status.
  if (!(error instanceof Error && 'status' in error && Number(error.status) < 500)) return null;
  if (error.status === 413)
    return createTooLargeError(`A request can be at most ${formatMegabytes(LIMITS.jsonBodyBytes)}.`);
  return createValidationError(
    error instanceof URIError ? { path: 'Send a valid URL.' } : { body: 'Send valid UTF-8 JSON.' },
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const apiError = convertToApiError(error);
    // The path is not logged: it can hold an invitation token.
    if (!apiError) logger.error({ err: error, method: request.method }, 'Request failed');
    const { status, code, message, fieldErrors } =
      apiError ?? new ApiError(500, { code: 'internal', message: 'Something went wrong on our side. Try again.' });
    response.status(status).json({ error: { code, message, fieldErrors } });
  };
}
