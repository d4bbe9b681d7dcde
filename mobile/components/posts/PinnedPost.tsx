import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPostExcerpt, type Post } from '@homestand/domain/content/post';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING } from '@/constants/theme';
import { dismissPost } from '@/services/dismissals';
import { openPost } from '@/services/posts';
import { useIsPostDismissed } from '@/store/dismissals';

export function PinnedPost({ leagueId, post }: { leagueId: string; post: Post }): ReactNode {
  if (useIsPostDismissed(post.id)) return null;
  return (
    <Card style={styles.card}>
      <Touchable summary={`Pinned: ${post.title}`} onPress={() => openPost(leagueId, post.id)} style={styles.content}>
        <View style={layout.tightRow}>
          <Icon name="megaphone" size={13} color="gold" />
          <Text variant="label" color="gold">
            Pinned news
          </Text>
        </View>
        <Text variant="rowStrong" numberOfLines={2}>
          {post.title}
        </Text>
        {post.body !== '' && (
          <Text color="secondary" numberOfLines={1}>
            {getPostExcerpt(post)}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="close"
        size={20}
        color="secondary"
        label="Hide pinned news"
        onPress={() => dismissPost(post.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, marginBottom: SPACING.inner },
  content: { flex: 1, gap: 2, padding: SPACING.gutter, paddingRight: 0 },
});
