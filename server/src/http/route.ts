import type { Request, Response } from 'express';
import type { Endpoint, EndpointResponse } from '@homestand/domain/api/endpoint';
import { requireLeagueKind } from '../access/leagueKinds.ts';
import { allowViewers, type AccessRequest, type LeagueGrant, type Policy } from '../access/policies.ts';
import type { LeagueRole, LeagueScope } from '../access/queries.ts';
import { readBearerToken } from '../auth/tokens.ts';
import type { ServerContext } from '../context.ts';
import { runIdempotently } from '../idempotency/runIdempotently.ts';
import { createForbiddenError } from './errors.ts';
import { serializeResponse, type RawResponse } from './RawResponse.ts';
import { readInput, type RouteInput } from './readInput.ts';
import type { ResponseCache } from './responseCache.ts';
import { receiveUpload } from './uploads.ts';

type Handler<E extends Endpoint, Grant> = (
  input: RouteInput<E> & Grant,
  context: ServerContext,
) => Promise<EndpointResponse<E> | RawResponse>;

export interface Route {
  endpoint: Endpoint;
  policy: Policy<object>;
  handleRequest(
    request: Request,
    response: Response,
    context: ServerContext,
    cache: ResponseCache,
  ): Promise<RawResponse>;
}

function getAccessRequest(request: Request): AccessRequest {
  return { token: readBearerToken(request), params: request.params as AccessRequest['params'] };
}

function readConfirmation(request: Request, { roles }: { roles?: LeagueRole[] }): boolean {
  const isConfirmed = request.query.confirmed === 'true';
  if (isConfirmed && !roles?.includes('staff'))
    throw createForbiddenError('Only league staff can confirm this change.');
  return isConfirmed;
}

/** The policy runs before the body is read, so a refused upload is never stored. */
export function defineRoute<E extends Endpoint, Grant extends object>(
  endpoint: E,
  policy: Policy<Grant>,
  handler: Handler<E, Grant>,
): Route {
  return {
    endpoint,
    policy,
    async handleRequest(request, response, context) {
      const grant = await policy.authorize(getAccessRequest(request), context);
      const { scope, roles, session }: Partial<LeagueGrant> = grant;
      if (scope && roles) requireLeagueKind(endpoint, scope.kind);
      async function runHandler(): Promise<unknown> {
        const input = await readInput(endpoint, request, response);
        const isConfirmed = readConfirmation(request, grant);
        return runIdempotently(
          { ...context, isConfirmed, authorId: session?.userId },
          { ...grant, endpoint, request },
          (handlerContext) => handler({ ...input, ...grant }, handlerContext),
        );
      }
      const upload = endpoint.upload && { ...endpoint.upload, request, response, userId: session?.userId };
      const result = await (upload ? receiveUpload(upload, runHandler) : runHandler());
      return serializeResponse(result, endpoint.status);
    },
  };
}

/**
 * A read of one league's data that depends on neither the user nor the clock. The response is reused until the
 * league's updated_at changes, which the policy's single query has already read.
 */
export function defineCachedRoute<E extends Endpoint>(endpoint: E, handler: Handler<E, { scope: LeagueScope }>): Route {
  return {
    endpoint,
    policy: allowViewers,
    async handleRequest(request, response, context, cache) {
      const { scope } = await allowViewers.authorize(getAccessRequest(request), context);
      const buildResult = async (): Promise<unknown> =>
        handler({ ...(await readInput(endpoint, request, response)), scope }, context);
      return scope.isPrivate
        ? serializeResponse(await buildResult())
        : cache(`${scope.updatedAt} ${request.url}`, buildResult);
    },
  };
}
