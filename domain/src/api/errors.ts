import { z } from 'zod';

/** Messages for users, keyed by the dotted path of the request field, such as "periodScores.2". */
export type FieldErrors = Record<string, string>;

/** The code of a 409 that league staff override by repeating the request with `?confirmed=true`. */
export const CONFIRMATION_REQUIRED = 'confirmation_required';

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorResponseSchema>['error'];

/** An error response. The server throws it and API clients rebuild it from the response body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: FieldErrors | undefined;

  constructor(status: number, { code, message, fieldErrors }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** Keeps the first issue of each field. An issue of the whole value is keyed "body". */
export function getFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  return fieldErrors;
}
