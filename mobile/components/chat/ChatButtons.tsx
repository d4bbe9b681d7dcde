import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { sumBy } from '@homestand/domain/common/collections';
import { getChatPath } from '@homestand/domain/links/paths';
import { UnreadIconButton } from '@/components/ui/UnreadIconButton';
import { useChannels } from '@/hooks/useChannels';
import { useCurrentUser } from '@/store/session';

/** Opens the conversation list. Muted chats do not count. */
export function ChatsButton(): ReactNode {
  const channels = useChannels().data?.channels ?? [];
  return (
    <UnreadIconButton
      icon="chatbubbles-outline"
      label="Chats"
      unreadCount={sumBy(channels, ({ isMuted, unreadCount }) => (isMuted ? 0 : unreadCount))}
      onPress={() => router.push('/chats')}
    />
  );
}

/** For the team's header. Only its members get it. */
export function TeamChatButton({ teamId }: { teamId: string }): ReactNode {
  const channel = useChannels().data?.channels.find(({ id }) => id === teamId);
  if (!useCurrentUser()?.teamIds.includes(teamId)) return null;
  return (
    <UnreadIconButton
      icon="chatbubbles"
      size={28}
      color="white"
      label="Team chat"
      unreadCount={channel?.unreadCount ?? 0}
      onPress={() => router.push(getChatPath(teamId))}
    />
  );
}
