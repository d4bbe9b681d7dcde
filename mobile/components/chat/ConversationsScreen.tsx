import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenList } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Separator } from '@/components/ui/Surfaces';
import { useChannels } from '@/hooks/useChannels';
import { useNowMs } from '@/hooks/useNowMs';
import { useRefresh } from '@/hooks/useRefresh';
import { useCurrentUser } from '@/store/session';
import { ChatSignIn } from './ChatSignIn';
import { ConversationRow } from './ConversationRow';

const NEW_CHAT_ACTION = { label: 'New message', onPress: (): void => router.push('/new-chat') };

function ConversationList({ userId }: { userId: string }): ReactNode {
  const query = useChannels();
  const nowMs = useNowMs();
  return (
    <ScreenList
      refresh={useRefresh(query)}
      data={query.data?.channels}
      keyExtractor={(channel) => channel.id}
      ItemSeparatorComponent={Separator}
      renderItem={({ item }) => <ConversationRow channel={item} userId={userId} nowMs={nowMs} />}
      ListEmptyComponent={
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon="chatbubbles-outline"
              title="No chats yet"
              message="Message someone by their @username. For your team's chat, ask the captain for the team's link."
              action={NEW_CHAT_ACTION}
            />
          )}
        </QueryBoundary>
      }
    />
  );
}

export function ConversationsScreen(): ReactNode {
  const user = useCurrentUser();
  return (
    <Screen
      header={<Header title="Chats" actions={user && <IconButton icon="create-outline" {...NEW_CHAT_ACTION} />} />}
    >
      {user ? <ConversationList userId={user.id} /> : <ChatSignIn />}
    </Screen>
  );
}
