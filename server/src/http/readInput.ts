import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import type { Endpoint, EndpointBody, EndpointParams, EndpointQuery } from '@homestand/domain/api/endpoint';
import { getFieldErrors } from '@homestand/domain/api/errors';
import { LIMITS } from '@homestand/domain/common/limits';
import { createTooLargeError, createValidationError } from './errors.ts';
import type { UploadedFile } from './uploads.ts';

export interface RouteInput<E extends Endpoint> {
  params: EndpointParams<E>;
  query: EndpointQuery<E>;
  body: EndpointBody<E>;
  file: E extends { upload: object } ? UploadedFile : undefined;
  ipAddress: string;
}

const parseJsonBody = promisify(express.json({ limit: LIMITS.jsonBodyBytes }));
const parseFormBody = promisify(express.urlencoded({ limit: LIMITS.jsonBodyBytes }));

/** Validation allocates an issue per invalid value, so one megabyte of "{}," would take hundreds of megabytes. */
function checkValueCount(body: object): void {
  const values: unknown[] = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    for (const childValue of Object.values(value)) {
      if (values.push(childValue) > LIMITS.jsonValues) {
        throw createTooLargeError(`A request can have at most ${LIMITS.jsonValues.toLocaleString('en')} values.`);
      }
    }
  }
}

/** Throws an error that names each invalid field: a 413 if a text is past its length limit, and otherwise a 400. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const isTooLong = result.error.issues.some((issue) => issue.code === 'too_big' && issue.origin === 'string');
  throw createValidationError(getFieldErrors(result.error), isTooLong ? 413 : 400);
}

/** In a query string or a multipart form, "name=" means that the field is absent. */
function omitEmptyFields(fields: object): object {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== ''));
}

/** For an upload, call it inside receiveUpload. */
export async function readInput<E extends Endpoint>(
  endpoint: E,
  request: Request,
  response: Response,
): Promise<RouteInput<E>> {
  if (endpoint.isHtmlForm) await parseFormBody(request, response);
  else if (endpoint.body && !endpoint.upload) await parseJsonBody(request, response);
  const body = (request.body ?? {}) as object;
  checkValueCount(body);
  return {
    params: request.params,
    query: endpoint.query && parseInput(endpoint.query, omitEmptyFields(request.query)),
    body: endpoint.body && parseInput(endpoint.body, endpoint.upload ? omitEmptyFields(body) : body),
    file: request.file,
    ipAddress: request.ip ?? '',
  } as RouteInput<E>;
}
