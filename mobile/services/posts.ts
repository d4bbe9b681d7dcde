import { router } from 'expo-router';
import type { z } from 'zod';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { platformPostsApi, postsApi, type leaguePostFieldsSchema, type PostList } from '@homestand/domain/api/posts';
import type { Post } from '@homestand/domain/content/post';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { sendMutation } from './mutations';
import { queryClient } from './queryClient';

// In this module a null leagueId means a platform-wide post.

/** Without postId the editor writes a new post. With `source`, deleting the post closes that screen too. */
export type PostEditorParams = { postId?: string; source?: 'reader' };

export function openPost(viewedLeagueId: string, postId: string): void {
  router.push(`/league/${viewedLeagueId}/post/${postId}`);
}

export function openPostEditor(leagueId: string | null, params: PostEditorParams = {}): void {
  router.push({ pathname: leagueId === null ? '/platform-posts/edit' : `/league/${leagueId}/posts/edit`, params });
}

/** Creates the post when postId is undefined. */
export function savePost(
  leagueId: string | null,
  postId: string | undefined,
  body: z.input<typeof leaguePostFieldsSchema>,
): Promise<Post> {
  if (leagueId === null) {
    return postId
      ? sendMutation(platformPostsApi.updatePost, { params: { postId }, body })
      : sendMutation(platformPostsApi.createPost, { body });
  }
  return postId
    ? sendMutation(postsApi.updatePost, { params: { leagueId, postId }, body })
    : sendMutation(postsApi.createPost, { params: { leagueId }, body });
}

export function deletePost({ leagueId, id: postId }: Post): Promise<void> {
  return leagueId === null
    ? sendMutation(platformPostsApi.deletePost, { params: { postId } })
    : sendMutation(postsApi.deletePost, { params: { leagueId, postId } });
}

/** Lists carry whole posts, so the reader opens at once and offline. */
export function findCachedPost(postId: string): Post | undefined {
  const lists = queryClient.getQueriesData<PostList>({ queryKey: [postsApi.listPosts.path] });
  const leagues = queryClient.getQueriesData<LeagueDetail>({ queryKey: [leaguesApi.getLeague.path] });
  return [
    ...leagues.flatMap(([, league]) => league?.pinnedPost ?? []),
    ...lists.flatMap(([, list]) => list?.posts ?? []),
  ].find(({ id }) => id === postId);
}
