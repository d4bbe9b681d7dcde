import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { use, useEffect, useMemo } from 'react';
import { chatApi } from '@homestand/domain/api/chat';
import { getChannelTopic } from '@homestand/domain/api/socketMessages';
import type { Message } from '@homestand/domain/chat/channel';
import type { User } from '@homestand/domain/users/user';
import { IsPageSelectedContext } from '@/contexts/pageSelection';
import { BACKGROUND_CALL_OPTIONS, callApi } from '@/services/apiClient';
import { fetchHistory, fetchOlderMessages, selectNewestPage, type CachedHistory } from '@/services/chat/history';
import { refreshQueries } from '@/services/queryClient';
import { useChatOutbox } from '@/store/chatOutbox';
import { useIsOffline } from '@/store/connectivity';
import { useApiQuery } from './useApiQuery';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useTopics } from './useTopics';

export interface Chat {
  query: UseQueryResult<CachedHistory>;
  /** Newest first, starting with the unsent ones. */
  messages: Message[];
  olderPageRequest: UseMutationResult<void, Error, void>;
}

/** Marks the channel as read up to readUntil while the user can see it. */
function useMarkChannelRead(channelId: string, readUntil: string | undefined): void {
  const isScreenVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  const canMarkRead = use(IsPageSelectedContext) && isScreenVisible && !isOffline;
  useEffect(() => {
    if (!canMarkRead || readUntil === undefined) return;
    callApi(chatApi.updateChannelState, { params: { channelId }, body: { readUntil } }, BACKGROUND_CALL_OPTIONS).then(
      () => refreshQueries(chatApi.listChannels),
      // The messages stay unread until the next visit.
      () => undefined,
    );
  }, [canMarkRead, channelId, readUntil]);
}

export function useChat(channelId: string, { id: userId, blockedUserIds }: User): Chat {
  const query = useApiQuery<typeof chatApi.listMessages, CachedHistory>(
    chatApi.listMessages,
    { params: { channelId } },
    { queryFn: () => fetchHistory(channelId), staleTime: 0, meta: { selectStoredData: selectNewestPage } },
  );
  const sentMessages = query.data?.messages;
  useTopics([getChannelTopic(channelId)]);
  useMarkChannelRead(channelId, sentMessages?.find(({ sender }) => sender.id !== userId)?.sentAt);

  const unsentMessages = useChatOutbox((state) => state.unsentMessages);
  const messages = useMemo(() => {
    const visibleMessages = sentMessages?.filter(({ sender }) => !blockedUserIds.includes(sender.id)) ?? [];
    const waitingMessages = unsentMessages.filter(
      (message) => message.channelId === channelId && !visibleMessages.some(({ id }) => id === message.id),
    );
    return [...waitingMessages.reverse(), ...visibleMessages];
  }, [sentMessages, unsentMessages, blockedUserIds, channelId]);

  return { query, messages, olderPageRequest: useMutation({ mutationFn: () => fetchOlderMessages(channelId) }) };
}
