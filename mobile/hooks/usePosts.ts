import type { UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import {
  DEFAULT_POST_LIMIT,
  MAX_POST_LIMIT,
  platformPostsApi,
  postsApi,
  type PostList,
} from '@homestand/domain/api/posts';
import type { Post } from '@homestand/domain/content/post';
import { callApi } from '@/services/apiClient';
import { findCachedPost } from '@/services/posts';
import { GAME_INDEPENDENT_META } from '@/services/queryClient';
import { useApiQuery } from './useApiQuery';

interface PostFeed {
  query: UseQueryResult<PostList>;
  canLoadMore: boolean;
  loadMore: () => void;
}

/** A league's Content tab, or with a null leagueId the platform-wide posts. */
export function usePostFeed(leagueId: string | null): PostFeed {
  const { listPosts } = leagueId === null ? platformPostsApi : postsApi;
  const input = { params: { leagueId: leagueId ?? '' } };
  // Outside the query key, so that a longer list replaces the shorter one in the cache.
  const limitRef = useRef(DEFAULT_POST_LIMIT);
  const query = useApiQuery(listPosts, input, {
    queryFn: () => callApi(listPosts, { ...input, query: { limit: limitRef.current } }),
    meta: GAME_INDEPENDENT_META,
  });

  const postCount = query.data?.posts.length ?? 0;
  const canLoadMore = Boolean(query.data?.hasMore) && postCount < MAX_POST_LIMIT;

  function loadMore(): void {
    if (!canLoadMore) return;
    limitRef.current = Math.min(postCount * 2, MAX_POST_LIMIT);
    void query.refetch();
  }

  return { query, canLoadMore, loadMore };
}

export function usePost(leagueId: string, postId: string): UseQueryResult<Post> {
  return useApiQuery(
    postsApi.getPost,
    { params: { leagueId, postId } },
    { initialData: () => findCachedPost(postId), initialDataUpdatedAt: 0, meta: GAME_INDEPENDENT_META },
  );
}

/** A league's post, or with a null leagueId a platform-wide one. */
export function useEditedPost(leagueId: string | null, postId: string): UseQueryResult<Post> {
  const { getPost } = leagueId === null ? platformPostsApi : postsApi;
  return useApiQuery(getPost, { params: { leagueId: leagueId ?? '', postId } }, { meta: GAME_INDEPENDENT_META });
}
