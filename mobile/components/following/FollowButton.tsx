import type { ReactNode } from 'react';
import { FOLLOW_LIMIT_MESSAGE, MAX_FOLLOWED_TEAMS } from '@homestand/domain/following/follows';
import type { TeamSummary } from '@homestand/domain/teams/team';
import { IconButton } from '@/components/ui/IconButton';
import type { ColorRole } from '@/constants/theme';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/services/toasts';
import { changeFollows, useFollows, useIsFollowed } from '@/store/follows';

interface FollowButtonProps {
  team: TeamSummary;
  /** Replaces gold and grey, on a coloured background. */
  color?: ColorRole;
}

/** The star that follows or unfollows a team at once, also offline and for a guest. */
export function FollowButton({ team: { id, name, color: teamColor, logoUrl }, color }: FollowButtonProps): ReactNode {
  const isFollowed = useIsFollowed(id);

  function toggleFollow(): void {
    playHaptic('light');
    if (isFollowed) changeFollows({ type: 'unfollow', teamId: id });
    else if (useFollows.getState().follows.length >= MAX_FOLLOWED_TEAMS) showToast(FOLLOW_LIMIT_MESSAGE, 'error');
    else changeFollows({ type: 'follow', team: { id, name, color: teamColor, logoUrl } });
  }

  return (
    <IconButton
      icon={isFollowed ? 'star' : 'star-outline'}
      label={`${isFollowed ? 'Unfollow' : 'Follow'} ${name}`}
      color={color ?? (isFollowed ? 'gold' : 'tertiary')}
      onPress={toggleFollow}
    />
  );
}
