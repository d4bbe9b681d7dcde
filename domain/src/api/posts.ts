import { z } from 'zod';
import { createIntegerSchema, createTextSchema, idSchema } from '../common/schemas.ts';
import { postSchema } from '../content/post.ts';
import { defineEndpoint } from './endpoint.ts';
import { defineImageFieldApi } from './images.ts';
import { videoUrlSchema } from './videos.ts';

export const DEFAULT_POST_LIMIT = 20;
export const MAX_POST_LIMIT = 1000;
export const MAX_DISMISSALS_PER_REQUEST = 500;

const postFieldsSchema = z.object({
  title: createTextSchema(120).min(1, 'Enter a title.'),
  body: createTextSchema(10_000).optional(),
  videoUrl: z
    .preprocess((url: string | null) => url || null, videoUrlSchema.nullable())
    .optional()
    .describe('Null or empty for no video'),
});

export const leaguePostFieldsSchema = postFieldsSchema.extend({
  pinned: z.boolean().optional().describe("Pinning a post unpins the league's other one"),
});

const postListQuerySchema = z.object({
  limit: z.coerce.number<number>().pipe(createIntegerSchema(1, MAX_POST_LIMIT)).default(DEFAULT_POST_LIMIT),
});

const postListSchema = z.object({ posts: z.array(postSchema), hasMore: z.boolean() });
export type PostList = z.infer<typeof postListSchema>;

export const postsApi = {
  listPosts: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/posts',
    summary: "List a league's newest posts, with the platform-wide ones unless it has ownContentOnly.",
    query: postListQuerySchema,
    response: postListSchema,
  }),
  getPost: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/posts/:postId',
    summary: "Get one of the league's posts, or a platform-wide one.",
    response: postSchema,
  }),
  createPost: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/posts',
    summary: 'Publish a post.',
    body: leaguePostFieldsSchema,
    response: postSchema,
    status: 201,
  }),
  updatePost: defineEndpoint({
    method: 'PATCH',
    path: '/leagues/:leagueId/posts/:postId',
    summary: 'Edit, pin or unpin a post.',
    body: leaguePostFieldsSchema.partial(),
    response: postSchema,
  }),
  deletePost: defineEndpoint({ method: 'DELETE', path: '/leagues/:leagueId/posts/:postId', summary: 'Delete a post.' }),
  setContentSettings: defineEndpoint({
    method: 'PUT',
    path: '/leagues/:leagueId/content-settings',
    summary: 'Set whether the league shows only its own posts.',
    body: z.object({ ownContentOnly: z.boolean() }),
  }),
  listDismissals: defineEndpoint({
    method: 'GET',
    path: '/me/dismissals',
    summary: 'List the pinned posts that the user has hidden.',
    response: z.object({ postIds: z.array(z.string()) }),
  }),
  dismissPosts: defineEndpoint({
    method: 'POST',
    path: '/me/dismissals',
    summary: 'Hide pinned posts for the user. Unknown and repeated ids are ignored.',
    body: z.object({ postIds: z.array(idSchema).max(MAX_DISMISSALS_PER_REQUEST) }),
  }),
};

export const platformPostsApi = {
  listPosts: defineEndpoint({
    ...postsApi.listPosts,
    path: '/platform-posts',
    summary: 'List the newest platform-wide posts.',
  }),
  getPost: defineEndpoint({
    ...postsApi.getPost,
    path: '/platform-posts/:postId',
    summary: 'Get a platform-wide post.',
  }),
  createPost: defineEndpoint({
    ...postsApi.createPost,
    path: '/platform-posts',
    summary: 'Publish a platform-wide post.',
    body: postFieldsSchema,
  }),
  updatePost: defineEndpoint({
    ...postsApi.updatePost,
    path: '/platform-posts/:postId',
    summary: 'Edit a platform-wide post.',
    body: postFieldsSchema.partial(),
  }),
  deletePost: defineEndpoint({
    method: 'DELETE',
    path: '/platform-posts/:postId',
    summary: 'Delete a platform-wide post.',
  }),
};

export const postImageApi = defineImageFieldApi('/leagues/:leagueId/posts/:postId/image', 'photo', "a post's image");
export const platformPostImageApi = defineImageFieldApi(
  '/platform-posts/:postId/image',
  'photo',
  "a platform-wide post's image",
);
