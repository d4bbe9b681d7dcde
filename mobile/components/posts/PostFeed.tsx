import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LeagueSummary } from '@homestand/domain/leagues/league';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenGrid } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { SPACING } from '@/constants/theme';
import { usePostFeed } from '@/hooks/usePosts';
import { useRefresh } from '@/hooks/useRefresh';
import { openPost, openPostEditor } from '@/services/posts';
import { PostCard, PostCardSkeletons } from './PostCard';

interface PostFeedProps {
  /** Null lists the platform-wide posts, which open in the editor. */
  league: LeagueSummary | null;
  header: ReactElement;
}

export function PostFeed({ league, header }: PostFeedProps): ReactNode {
  const { query, canLoadMore, loadMore } = usePostFeed(league?.id ?? null);
  return (
    <ScreenGrid
      masonry
      refresh={useRefresh(query)}
      data={query.data?.posts}
      keyExtractor={(post) => post.id}
      renderItem={({ item: post }) => (
        <View style={styles.item}>
          <PostCard
            post={post}
            leagueName={league?.name}
            onPress={() => (league ? openPost(league.id, post.id) : openPostEditor(null, { postId: post.id }))}
          />
        </View>
      )}
      onEndReached={loadMore}
      ListHeaderComponent={header}
      ListFooterComponent={
        canLoadMore && query.isError ? (
          <View style={styles.item}>
            <RetryNotice message="Older posts didn't load." isRetrying={query.isFetching} onRetry={loadMore} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.item}>
          <QueryBoundary query={query} skeleton={<PostCardSkeletons />}>
            {() => (
              <EmptyState
                icon="newspaper-outline"
                title="No posts yet"
                message="News, photos and videos appear here as soon as they are published."
              />
            )}
          </QueryBoundary>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ item: { paddingTop: SPACING.gutter } });
