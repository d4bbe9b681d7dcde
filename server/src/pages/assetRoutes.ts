import path from 'node:path';
import { defineEndpoint } from '@homestand/domain/api/endpoint';
import { allowAnyone } from '../access/policies.ts';
import { createNotFoundError } from '../http/errors.ts';
import { RawResponse } from '../http/RawResponse.ts';
import { defineRoute, type Route } from '../http/route.ts';

export const assetRoutes: Route[] = [
  defineRoute(
    defineEndpoint({
      method: 'GET',
      path: '/assets/:fileName',
      summary: 'A stylesheet, script, font or image of the pages.',
    }),
    allowAnyone,
    ({ params: { fileName } }, { pageAssets }) => {
      const contents = pageAssets.get(fileName);
      if (!contents) throw createNotFoundError('Asset');
      // Express expands a file extension to its media type.
      const headers = {
        'Content-Type': path.extname(fileName),
        'Cache-Control': 'public, max-age=31536000, immutable',
      };
      return Promise.resolve(new RawResponse(contents, headers));
    },
  ),
];
