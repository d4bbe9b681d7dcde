import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '@homestand/domain/common/text';
import { formatVenueDate } from '@homestand/domain/common/venueTime';
import type { Post } from '@homestand/domain/content/post';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useNowMs } from '@/hooks/useNowMs';

export function PostByline({ post, leagueName }: { post: Post; leagueName?: string }): ReactNode {
  const date = formatVenueDate(post.publishedAt, dayjs(post.publishedAt).utcOffset(), useNowMs());
  return (
    <View style={layout.row}>
      {post.pinned && <Badge label="Pinned" color="gold" />}
      <Text variant="caption" color="secondary" numberOfLines={1} style={layout.fill}>
        {joinDetails([date, post.leagueId === null ? 'Homestand' : leagueName])}
      </Text>
    </View>
  );
}
