import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { Message } from '@homestand/domain/chat/channel';
import { formatDeviceDate } from '@homestand/domain/common/deviceTime';
import { Button } from '@/components/ui/Button';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { Chat } from '@/hooks/useChat';
import { useNowMs } from '@/hooks/useNowMs';
import { isUnsent } from '@/store/chatOutbox';
import { MessageBubble } from './MessageBubble';

/** A new message scrolls into view near the end of the list, and otherwise leaves the position alone. */
const POSITION_OPTIONS = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps extends Pick<Chat, 'messages' | 'olderPageRequest'> {
  hasOlder: boolean;
  userId: string;
  showsSenderNames: boolean;
  onSelect: (message: Message) => void;
}

function isSameDay(message: Message, other: Message | undefined): boolean {
  return other !== undefined && new Date(message.sentAt).toDateString() === new Date(other.sentAt).toDateString();
}

function isSameRun(message: Message, other: Message | undefined): boolean {
  return message.sender.id === other?.sender.id && isSameDay(message, other);
}

export function MessageList(props: MessageListProps): ReactNode {
  const { messages, hasOlder, olderPageRequest, userId, showsSenderNames, onSelect } = props;
  const { mutate: loadOlderPage, isPending, isError } = olderPageRequest;
  const nowMs = useNowMs();
  const listRef = useRef<FlatList<Message>>(null);

  const newestUnsentId = messages.find(isUnsent)?.id;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestUnsentId]);

  function renderMessage({ item: message, index }: ListRenderItemInfo<Message>): ReactElement {
    const olderMessage = messages[index + 1];
    return (
      <View>
        {!isSameDay(message, olderMessage) && (
          <Text variant="label" color="tertiary" align="center" style={styles.day}>
            {formatDeviceDate(message.sentAt, nowMs)}
          </Text>
        )}
        <MessageBubble
          message={message}
          isOwn={message.sender.id === userId}
          isFirstInRun={!isSameRun(message, olderMessage)}
          isLastInRun={!isSameRun(message, messages[index - 1])}
          showsSenderName={showsSenderNames}
          onSelect={onSelect}
        />
      </View>
    );
  }

  const footer = isError ? (
    <RetryNotice message="Earlier messages didn't load." onRetry={() => loadOlderPage()} />
  ) : (
    <Button variant="text" label="Earlier messages" isLoading={isPending} onPress={() => loadOlderPage()} />
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderMessage}
      initialNumToRender={16}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      // Bubbles handle their own taps, and the iOS keyboard has no key that hides it.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      contentContainerStyle={styles.content}
      onEndReached={() => {
        if (hasOlder && !isPending && !isError) loadOlderPage();
      }}
      ListFooterComponent={hasOlder ? footer : null}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.gutter }, day: { paddingTop: SPACING.section } });
