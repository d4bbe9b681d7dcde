import { platformPostImageApi, platformPostsApi, postImageApi, postsApi } from '@homestand/domain/api/posts';
import { allowAnyone, allowOperators, allowRoles, allowSignedIn, allowViewers } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { encodeUploadedImage } from '../images/encodeImage.ts';
import { insertImage } from '../images/queries.ts';
import { defineImageFieldRoutes } from '../images/routes.ts';
import { consumeUploadLimit } from '../images/service.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { dismissPosts, listDismissals } from './dismissals.ts';
import { deletePost, getPost, insertPost, listPosts, setOwnContentOnly, unpinPost, updatePost } from './queries.ts';

// The reads are not cached: a platform-wide post changes no league's updated_at.
export const postRoutes: Route[] = [
  defineRoute(postsApi.listPosts, allowViewers, ({ scope, query }, { database }) =>
    listPosts(database, scope.leagueId, query.limit),
  ),
  defineRoute(postsApi.getPost, allowViewers, ({ params }, { database }) => getPost(database, params)),
  defineRoute(postsApi.createPost, allowRoles('staff'), ({ scope: { leagueId }, body }, context) =>
    writeLeague(context, leagueId, async (write) => {
      if (body.pinned) await unpinPost(write);
      return insertPost(write.transaction, { leagueId, publishedAt: write.updatedAt }, body);
    }),
  ),
  defineRoute(postsApi.updatePost, allowRoles('staff'), ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, async (write) => {
      if (body.pinned) await unpinPost(write);
      return updatePost(write.transaction, params, body);
    }),
  ),
  defineRoute(postsApi.deletePost, allowRoles('staff'), ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, ({ transaction }) => deletePost(transaction, params)),
  ),
  ...defineImageFieldRoutes(postImageApi, allowRoles('staff'), ({ transaction }, params, imageUrl) =>
    updatePost(transaction, params, { imageUrl }),
  ),
  defineRoute(postsApi.setContentSettings, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => setOwnContentOnly(write, body.ownContentOnly)),
  ),
  defineRoute(postsApi.listDismissals, allowSignedIn, ({ session }, { database }) =>
    listDismissals(database, session.userId),
  ),
  defineRoute(postsApi.dismissPosts, allowSignedIn, ({ session, body }, { database }) =>
    dismissPosts(database, session.userId, body.postIds),
  ),
];

export const platformPostRoutes: Route[] = [
  defineRoute(platformPostsApi.listPosts, allowAnyone, ({ query }, { database }) =>
    listPosts(database, null, query.limit),
  ),
  defineRoute(platformPostsApi.getPost, allowAnyone, ({ params }, { database }) => getPost(database, params)),
  defineRoute(platformPostsApi.createPost, allowOperators, ({ body }, { database, clock }) =>
    insertPost(database, { leagueId: null, publishedAt: clock.now().toISOString() }, body),
  ),
  defineRoute(platformPostsApi.updatePost, allowOperators, ({ params, body }, { database }) =>
    updatePost(database, params, body),
  ),
  defineRoute(platformPostsApi.deletePost, allowOperators, ({ params }, { database }) => deletePost(database, params)),
  defineRoute(platformPostImageApi.uploadImage, allowOperators, async (input, context) => {
    await consumeUploadLimit(context, input);
    const image = await encodeUploadedImage(input.file, platformPostImageApi.kind);
    return context.database.runTransaction(async (transaction) => {
      const url = await insertImage(transaction, image);
      await updatePost(transaction, input.params, { imageUrl: url });
      return { url };
    });
  }),
  defineRoute(platformPostImageApi.deleteImage, allowOperators, async ({ params }, { database }) => {
    await updatePost(database, params, { imageUrl: null });
  }),
];
