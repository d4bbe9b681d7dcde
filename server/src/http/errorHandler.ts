import type { ErrorRequestHandler, Request } from 'express';
import pg from 'pg';
import { ApiError } from '@homestand/domain/api/errors';
import { formatMegabytes, LIMITS } from '@homestand/domain/common/limits';
import type { ServerContext } from '../context.ts';
import { FIELD_ERRORS_BY_CONSTRAINT } from '../database/constraints.ts';
import { RowNotFoundError } from '../database/database.ts';
import {
  DatabaseUnavailableError,
  DEADLOCK_DETECTED,
  FOREIGN_KEY_VIOLATION,
  hasSqlState,
  UNIQUE_VIOLATION,
} from '../database/errors.ts';
import { findPageResourceName, renderErrorPage } from '../pages/errorPage.ts';
import {
  createConflictError,
  createDuplicateError,
  createNotFoundError,
  createTooLargeError,
  createValidationError,
} from './errors.ts';
import { serializeResponse } from './RawResponse.ts';

/** Returns null for an error that the request did not cause. */
function convertToApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof RowNotFoundError) return createNotFoundError('Item');
  if (error instanceof pg.DatabaseError) {
    const fieldErrors = FIELD_ERRORS_BY_CONSTRAINT[error.constraint ?? ''];
    if (fieldErrors) return createDuplicateError(fieldErrors);
    // Handlers check their references first, so these come from a concurrent write.
    return hasSqlState(error, FOREIGN_KEY_VIOLATION, UNIQUE_VIOLATION)
      ? createConflictError('concurrent_change', 'Someone changed this at the same moment. Check it and try again.')
      : null;
  }
  // Express and its body parser mark a malformed request with a 4xx status.
  if (!(error instanceof Error && 'status' in error && Number(error.status) < 500)) return null;
  if (error.status === 413)
    return createTooLargeError(`A request can be at most ${formatMegabytes(LIMITS.jsonBodyBytes)}.`);
  return createValidationError(
    error instanceof URIError ? { path: 'Send a valid URL.' } : { body: 'Send valid UTF-8 JSON.' },
  );
}

function createServerError(error: unknown): ApiError {
  return error instanceof DatabaseUnavailableError || hasSqlState(error, DEADLOCK_DETECTED)
    ? new ApiError(503, {
        code: 'database_unavailable',
        message: "Homestand isn't available right now. Try again in a minute.",
      })
    : new ApiError(500, { code: 'internal', message: 'Something went wrong on our side. Try again.' });
}

/** A page's URL, or a browser's request for a URL that no route matches. */
function isPageRequest(request: Request): boolean {
  return (
    findPageResourceName(request.url) !== undefined || (!request.route && request.accepts('json', 'html') === 'html')
  );
}

export function createErrorHandler(context: ServerContext): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const apiError = convertToApiError(error);
    // The path is not logged: it can hold an invitation token.
    if (!apiError) context.logger.error({ err: error, method: request.method }, 'Request failed');
    const { status, code, message, fieldErrors } = apiError ?? createServerError(error);
    const { headers, body } = isPageRequest(request)
      ? renderErrorPage({ status, message }, request.url, context)
      : serializeResponse({ error: { code, message, fieldErrors } });
    response.status(status).set(headers).send(body);
  };
}
