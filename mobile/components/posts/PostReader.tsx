import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { postsApi } from '@homestand/domain/api/posts';
import { canEditPost, type Post } from '@homestand/domain/content/post';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { SponsorBanner } from '@/components/sponsors/SponsorBanner';
import { Chip } from '@/components/ui/Chip';
import { LinkedText } from '@/components/ui/LinkedText';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Text } from '@/components/ui/Text';
import { InlineVideo } from '@/components/videos/InlineVideo';
import { createTextStyle, FONTS, layout } from '@/constants/theme';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useDefaultLeague } from '@/hooks/useDefaultLeague';
import { useLeague } from '@/hooks/useLeague';
import { usePost } from '@/hooks/usePosts';
import { openPostEditor } from '@/services/posts';
import { showToast } from '@/services/toasts';
import { useCurrentUser } from '@/store/session';
import { PostByline } from './PostByline';
import { PostImage } from './PostImage';

function PostActions({ post: { id: postId, leagueId, pinned } }: { post: Post }): ReactNode {
  const { mutate } = useApiMutation(postsApi.updatePost, (post) =>
    showToast(post.pinned ? 'Pinned to the top of Teams' : 'Unpinned'),
  );
  return (
    <View style={layout.row}>
      <Chip icon="create-outline" label="Edit" onPress={() => openPostEditor(leagueId, { postId, source: 'reader' })} />
      {leagueId !== null && (
        <Chip
          icon="pin-outline"
          label={pinned ? 'Unpin' : 'Pin'}
          onPress={() => mutate({ params: { leagueId, postId }, body: { pinned: !pinned } })}
        />
      )}
    </View>
  );
}

export function PostReader({ leagueId, postId }: { leagueId: string; postId: string }): ReactNode {
  const league = useLeague(leagueId).data;
  const user = useCurrentUser();
  useDefaultLeague(league);
  return (
    <Screen header={<Header title="News" />}>
      <QueryBoundary query={usePost(leagueId, postId)} notFound={{ title: 'Post not found' }}>
        {(post) => (
          <ScreenScrollView>
            <View style={layout.tightStack}>
              <Text role="heading" style={styles.title}>
                {post.title}
              </Text>
              <PostByline post={post} leagueName={league?.name} />
              {canEditPost(user, post) && <PostActions post={post} />}
            </View>
            {post.imageUrl !== null && <PostImage url={post.imageUrl} maxHeight={560} />}
            {post.video && <InlineVideo source={post.video} title="Video" />}
            {post.body !== '' && <LinkedText style={styles.body}>{post.body}</LinkedText>}
            {league && <SponsorBanner sponsors={league.sponsors} placement="content" />}
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: createTextStyle(26, FONTS.bold),
  body: { fontSize: 17, lineHeight: 27 },
});
