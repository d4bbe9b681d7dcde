import type { EndpointParams } from '@homestand/domain/api/endpoint';
import { imagesApi, type ImageFieldApi } from '@homestand/domain/api/images';
import { allowAnyone, type LeagueGrant, type Policy } from '../access/policies.ts';
import { createNotFoundError } from '../http/errors.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { writeLeague, type LeagueWrite } from '../leagues/writeLeague.ts';
import { encodeUploadedImage } from './encodeImage.ts';
import { findImage, getImageUrl, insertImage } from './queries.ts';
import { consumeUploadLimit, createImageResponse } from './service.ts';

export const imageRoutes: Route[] = [
  defineRoute(imagesApi.getImage, allowAnyone, async ({ params, query }, { database, clock }) => {
    const now = clock.now();
    const image = await findImage(database, getImageUrl(params.imageId), query.size, now);
    if (!image || image.isPrivate) throw createNotFoundError('Image');
    return createImageResponse(image, now);
  }),
];

/** The routes that set and clear a public image of a league's resource. `saveUrl` writes the owner's column. */
export function defineImageFieldRoutes<Path extends string>(
  api: ImageFieldApi<Path>,
  policy: Policy<LeagueGrant>,
  saveUrl: (
    write: LeagueWrite,
    params: EndpointParams<ImageFieldApi<Path>['deleteImage']>,
    url: string | null,
  ) => Promise<unknown>,
): Route[] {
  return [
    defineRoute(api.uploadImage, policy, async (input, context) => {
      await consumeUploadLimit(context, input);
      // Encoding is slow, so it runs before the league is locked.
      const image = await encodeUploadedImage(input.file, api.kind);
      return writeLeague(context, input.scope.leagueId, async (write) => {
        const url = await insertImage(write.transaction, image);
        await saveUrl(write, input.params, url);
        return { url };
      });
    }),
    defineRoute(api.deleteImage, policy, async ({ scope, params }, context) => {
      await writeLeague(context, scope.leagueId, (write) => saveUrl(write, params, null));
    }),
  ];
}
