import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Request } from 'express';
import helmet from 'helmet';
import { SERVER_TIME_HEADER } from '@homestand/domain/api/health';
import { idSchema } from '@homestand/domain/common/schemas';
import type { ServerContext } from '../context.ts';
import { createErrorHandler } from './errorHandler.ts';
import { createNotFoundError } from './errors.ts';
import { removeRedundantHeaders } from './redundantHeaders.ts';
import { createResponseCache } from './responseCache.ts';
import type { Route } from './route.ts';

/** A path parameter that cannot match any row is a 404, and never reaches SQL. */
function validateParams(request: Request): void {
  for (const [name, value] of Object.entries(request.params)) {
    const isValid = name.endsWith('Id') ? idSchema.safeParse(value).data === value : !value.includes('\0');
    if (!isValid) throw createNotFoundError(name);
  }
}

export function createApp(routes: Route[], context: ServerContext): Express {
  const cache = createResponseCache();
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.set('etag', false);
  // Any origin may call the API: it authenticates with Bearer tokens, never with cookies.
  app.use(
    helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }),
    cors({ maxAge: 86_400, exposedHeaders: [SERVER_TIME_HEADER] }),
  );
  app.use(
    compression({
      brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 6 } },
      filter: (_request, response) => /^text\//.test(response.get('Content-Type') ?? ''),
    }),
  );

  for (const route of routes) {
    const method = route.endpoint.method.toLowerCase() as Lowercase<Route['endpoint']['method']>;
    app[method](route.endpoint.path, async (request, response) => {
      validateParams(request);
      const { status, headers, body } = await route.handleRequest(request, response, context, cache);
      response
        .status(status)
        .set({ 'Cache-Control': 'private, no-store', [SERVER_TIME_HEADER]: context.clock.now().getTime(), ...headers });
      removeRedundantHeaders(request, response);
      response.send(body);
    });
  }

  app.use(() => {
    throw createNotFoundError('Route');
  });
  app.use(createErrorHandler(context));
  return app;
}
