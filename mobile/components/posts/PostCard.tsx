import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPostExcerpt, type Post } from '@homestand/domain/content/post';
import { memoizePressable } from '@/components/ui/memoizePressable';
import { SkeletonBlock, SkeletonGrid } from '@/components/ui/Skeleton';
import { Card, TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { VideoThumbnail } from '@/components/videos/VideoThumbnail';
import { layout, SPACING } from '@/constants/theme';
import { resolveImageUrl } from '@/services/images';
import { PostByline } from './PostByline';

export const PostCard = memoizePressable(function PostCard({
  post,
  leagueName,
  onPress,
}: {
  post: Post;
  leagueName?: string;
  onPress: () => void;
}): ReactNode {
  const { title, body, imageUrl, video } = post;
  return (
    <TouchableCard onPress={onPress} style={styles.card}>
      {imageUrl === null ? (
        video && <VideoThumbnail videoId={video.videoId} size="large" style={styles.cover} />
      ) : (
        <Image
          source={resolveImageUrl(imageUrl, 'large')}
          accessibilityLabel=""
          recyclingKey={imageUrl}
          style={styles.cover}
        />
      )}
      <View style={[layout.tightStack, styles.text]}>
        <Text variant="rowStrong" numberOfLines={3}>
          {title}
        </Text>
        {body !== '' && (
          <Text color="secondary" numberOfLines={2}>
            {getPostExcerpt(post)}
          </Text>
        )}
        <PostByline post={post} leagueName={leagueName} />
      </View>
    </TouchableCard>
  );
});

export function PostCardSkeletons(): ReactNode {
  return (
    <SkeletonGrid rowCount={4}>
      <Card style={layout.stack}>
        <SkeletonBlock width={200} height={16} />
        <SkeletonBlock width={260} />
        <SkeletonBlock width={230} />
        <SkeletonBlock width={110} />
      </Card>
    </SkeletonGrid>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: 16 / 9, backgroundColor: 'black' },
  text: { padding: SPACING.gutter },
});
