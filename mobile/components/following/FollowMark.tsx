import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useIsFollowed } from '@/store/follows';

/** The small gold star beside a followed team's name. */
export function FollowMark({ teamId }: { teamId: string | null }): ReactNode {
  if (!useIsFollowed(teamId)) return null;
  return (
    <View role="img" aria-label="Followed team">
      <Icon name="star" size={12} color="gold" />
    </View>
  );
}
