import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Message } from '@homestand/domain/chat/channel';
import type { Profile } from '@homestand/domain/users/profile';
import type { User } from '@homestand/domain/users/user';
import { Footer } from '@/components/forms/FormBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { layout } from '@/constants/theme';
import { useBlock } from '@/hooks/useBlock';
import { useChat } from '@/hooks/useChat';
import { hasErrorCode } from '@/services/errorMessages';
import { playHaptic } from '@/services/haptics';
import { useCurrentUser } from '@/store/session';
import { ChatSignIn } from './ChatSignIn';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageSheet } from './MessageSheet';

interface ChatViewProps {
  channelId: string;
  /** The other member of a direct channel. */
  peer?: Profile | null;
}

function BlockedNotice({ peer }: { peer: Profile }): ReactNode {
  const { toggleBlock } = useBlock(peer);
  return (
    <Notice
      message={`You blocked @${peer.username}.`}
      action={<Button variant="text" label="Unblock" onPress={() => void toggleBlock()} />}
    />
  );
}

function Conversation({ channelId, peer, user }: ChatViewProps & { user: User }): ReactNode {
  const { query, messages, olderPageRequest } = useChat(channelId, user);
  const [selectedMessage, setSelectedMessage] = useState<Message>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectMessage = useCallback((message: Message) => {
    playHaptic('light');
    setSelectedMessage(message);
    setIsSheetOpen(true);
  }, []);
  const isMember = !hasErrorCode(query.error, 'forbidden');
  const hasOlder = query.data?.hasOlder ?? false;

  return (
    <>
      <View style={layout.fill}>
        {isMember && (messages.length > 0 || hasOlder) ? (
          <MessageList
            messages={messages}
            hasOlder={hasOlder}
            olderPageRequest={olderPageRequest}
            userId={user.id}
            showsSenderNames={!peer}
            onSelect={selectMessage}
          />
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled">
            <QueryBoundary query={query}>
              {() => (
                <EmptyState icon="chatbubble-outline" title="No messages yet" message="Write the first one below." />
              )}
            </QueryBoundary>
          </ScrollView>
        )}
      </View>
      {isMember && (
        <Footer>
          {peer && user.blockedUserIds.includes(peer.id) ? (
            <BlockedNotice peer={peer} />
          ) : (
            <Composer channelId={channelId} />
          )}
        </Footer>
      )}
      {selectedMessage && (
        <MessageSheet
          message={messages.find(({ id }) => id === selectedMessage.id) ?? selectedMessage}
          isOwn={selectedMessage.sender.id === user.id}
          isDirect={Boolean(peer)}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** A channel's messages and composer. It fills a screen, or a tab, inside `<Screen avoidsKeyboard>`. */
export function ChatView(props: ChatViewProps): ReactNode {
  const user = useCurrentUser();
  return user ? <Conversation {...props} user={user} /> : <ChatSignIn />;
}
