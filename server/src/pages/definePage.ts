import type { Request } from 'express';
import {
  buildRequest,
  type Endpoint,
  type EndpointParams,
  type EndpointQuery,
  type UntypedEndpointInput,
} from '@homestand/domain/api/endpoint';
import { allowAnyone } from '../access/policies.ts';
import { getLeagueScope, type LeagueScope } from '../access/queries.ts';
import type { ServerContext } from '../context.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { RawResponse } from '../http/RawResponse.ts';
import type { ResponseCache } from '../http/responseCache.ts';
import type { Route } from '../http/route.ts';
import { hashCard, PREVIEW_PATH_PREFIX, type Preview } from '../previews/preview.ts';
import { renderPreviewImage } from '../previews/renderPreviewImage.ts';
import { renderPage, type Page } from './shell.ts';

/** A page shows "Today" and a live game's minute, so a cached copy also expires with the clock. */
const PAGE_LIFETIME_MS = 15_000;

export type SharedPage = Omit<Page, 'appPath'> & { preview: Preview };

interface PageInput<E extends Endpoint> {
  params: EndpointParams<E>;
  query: EndpointQuery<E>;
  ipAddress: string;
}

interface PageRequest<E extends Endpoint> {
  input: PageInput<E>;
  context: ServerContext;
  cache: ResponseCache;
  /** Identifies the response among those built from the same data. */
  cacheKey: string;
  createResponse: (page: SharedPage) => RawResponse | Promise<RawResponse>;
}

/** Drops unknown query parameters, such as a messenger's tracking ids. A link with damaged filters still opens. */
function readLink<E extends Endpoint>(endpoint: E, request: Request): { input: PageInput<E>; appPath: string } {
  const input = { params: request.params, query: endpoint.query?.safeParse(request.query).data ?? {} };
  return {
    input: { ...input, ipAddress: request.ip ?? '' } as PageInput<E>,
    appPath: buildRequest(endpoint, input as UntypedEndpointInput).url,
  };
}

/** Two routes: the page, and its preview image. */
function defineRoutePair<E extends Endpoint>(
  endpoint: E,
  respond: (request: PageRequest<E>) => Promise<RawResponse>,
): Route[] {
  return [
    {
      endpoint,
      policy: allowAnyone,
      handleRequest(request, _response, context, cache) {
        const { input, appPath } = readLink(endpoint, request);
        const cacheKey = `page ${Math.floor(context.clock.now().getTime() / PAGE_LIFETIME_MS)} ${appPath}`;
        return respond({
          input,
          context,
          cache,
          cacheKey,
          createResponse: (page) => renderPage({ ...page, appPath }, context),
        });
      },
    },
    {
      endpoint: {
        ...endpoint,
        path: PREVIEW_PATH_PREFIX + endpoint.path,
        summary: `The preview image of ${endpoint.path}, as JPEG.`,
      },
      policy: allowAnyone,
      handleRequest(request, _response, context, cache) {
        const { input, appPath } = readLink(endpoint, request);
        // Keyed by content, so a write that does not change the image does not draw it again.
        const createResponse = ({ preview: { card } }: SharedPage): Promise<RawResponse> =>
          cache(`card ${hashCard(card)}`, () => renderPreviewImage(card, context));
        return respond({ input, context, cache, cacheKey: `preview ${appPath}`, createResponse });
      },
    },
  ];
}

/** A page that a secret in its path unlocks. Its data is read on every request. */
export function defineSecretPage<E extends Endpoint>(
  endpoint: E,
  loadPage: (input: PageInput<E>, context: ServerContext) => Promise<SharedPage>,
): Route[] {
  return defineRoutePair(endpoint, async ({ input, context, createResponse }) =>
    createResponse(await loadPage(input, context)),
  );
}

/** A page of a public league, cached until the league changes. */
export function defineLeaguePage<E extends Endpoint>(
  endpoint: E,
  loadPage: (
    input: PageInput<E> & { scope: LeagueScope; nowMs: number },
    context: ServerContext,
  ) => Promise<SharedPage>,
): Route[] {
  return defineRoutePair(endpoint, async ({ input, context, cache, cacheKey, createResponse }) => {
    const scope = await getLeagueScope(context.database, input.params);
    // A standalone team has pages for its team, games and players, and none for its league.
    if (scope.isPrivate || (scope.kind !== 'league' && 'leagueId' in input.params)) throw createNotFoundError('Page');
    return cache(`${scope.updatedAt} ${cacheKey}`, async () =>
      createResponse({
        isIndexed: true,
        ...(await loadPage({ ...input, scope, nowMs: context.clock.now().getTime() }, context)),
      }),
    );
  });
}
