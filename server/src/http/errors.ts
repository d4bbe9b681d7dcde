import { ApiError, type FieldErrors } from '@homestand/domain/api/errors';

export function createValidationError(fieldErrors: FieldErrors, status = 400): ApiError {
  const message = Object.entries(fieldErrors)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join(' ');
  return new ApiError(status, { code: 'invalid_input', message, fieldErrors });
}

export function createUnauthenticatedError(): ApiError {
  return new ApiError(401, { code: 'unauthenticated', message: 'Sign in to continue.' });
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, { code: 'forbidden', message });
}

export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(404, { code: 'not_found', message: `${resourceName} not found.` });
}

/** A valid request that the resource's current state does not allow. */
export function createConflictError(code: string, message: string): ApiError {
  return new ApiError(409, { code, message });
}

export function createDuplicateError(fieldErrors: FieldErrors): ApiError {
  return new ApiError(409, { code: 'duplicate', message: Object.values(fieldErrors).join(' '), fieldErrors });
}

export function createTooLargeError(message: string): ApiError {
  return new ApiError(413, { code: 'too_large', message });
}
