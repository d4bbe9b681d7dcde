import type { QueryKey } from '@tanstack/react-query';
import { chatApi } from '@homestand/domain/api/chat';
import { parseTopic, type ServerMessage } from '@homestand/domain/api/socketMessages';
import type { Message } from '@homestand/domain/chat/channel';
import {
  applyNewerPage,
  applyOlderPage,
  mergeMessages,
  MESSAGE_PAGE_SIZE,
  type MessageHistory,
} from '@homestand/domain/chat/history';
import { useSession } from '@/store/session';
import { callApi } from '../apiClient';
import { hasErrorCode } from '../errorMessages';
import { getQueryKey, queryClient, refreshQueries } from '../queryClient';
import { socketClient } from '../SocketClient';

export interface CachedHistory extends MessageHistory {
  /** The user's blocks when it was downloaded. Other blocks need a new download. */
  blocksKey: string;
}

const ERASED_HISTORY: CachedHistory = { messages: [], hasOlder: false, updatedAt: '', blocksKey: 'erased' };

function getHistoryKey(channelId: string): QueryKey {
  return getQueryKey(chatApi.listMessages, { params: { channelId } });
}

function getHistory(channelId: string): CachedHistory | undefined {
  return queryClient.getQueryData(getHistoryKey(channelId));
}

function updateHistory(channelId: string, update: (history: MessageHistory) => MessageHistory): void {
  queryClient.setQueryData<CachedHistory>(
    getHistoryKey(channelId),
    (history) => history && { ...history, ...update(history) },
  );
}

function getBlocksKey({ user } = useSession.getState()): string {
  return user?.blockedUserIds.join() ?? '';
}

/** Downloads only what changed since the cached copy. */
export async function fetchHistory(channelId: string): Promise<CachedHistory> {
  const blocksKey = getBlocksKey();
  const cachedHistory = getHistory(channelId);
  const since = cachedHistory?.blocksKey === blocksKey ? cachedHistory.updatedAt : undefined;
  try {
    const page = await callApi(chatApi.listMessages, { params: { channelId }, query: { since } });
    // Read again, because the socket may have added messages meanwhile.
    return { ...applyNewerPage(since ? getHistory(channelId) : undefined, page), blocksKey };
  } catch (error) {
    // Overwrites a former member's stored copy.
    if (hasErrorCode(error, 'forbidden')) updateHistory(channelId, () => ERASED_HISTORY);
    throw error;
  }
}

export async function fetchOlderMessages(channelId: string): Promise<void> {
  const before = getHistory(channelId)?.messages.at(-1)?.sentAt;
  const page = await callApi(chatApi.listMessages, { params: { channelId }, query: { before } });
  updateHistory(channelId, (history) => applyOlderPage(history, before, page));
}

export function selectNewestPage({ messages, hasOlder, ...history }: CachedHistory): CachedHistory {
  return {
    ...history,
    messages: messages.slice(0, MESSAGE_PAGE_SIZE),
    hasOlder: hasOlder || messages.length > MESSAGE_PAGE_SIZE,
  };
}

export function cacheMessage(message: Message): void {
  updateHistory(message.channelId, (history) => mergeMessages(history, [message]));
  // A response that is under way may predate the message.
  if (queryClient.isFetching({ queryKey: getHistoryKey(message.channelId) })) void refreshQueries(chatApi.listMessages);
}

function handleSocketMessage(socketMessage: ServerMessage): void {
  if (socketMessage.type === 'message.created') return cacheMessage(socketMessage.message);
  // A new subscription, a deletion and a revoked subscription all need the server's current answer.
  if ('topic' in socketMessage && parseTopic(socketMessage.topic ?? '').prefix === 'channel') {
    void refreshQueries(chatApi.listMessages);
    void refreshQueries(chatApi.getChannel);
  }
}

export function watchChatHistories(): (() => void)[] {
  return [
    socketClient.addListener(handleSocketMessage),
    useSession.subscribe((session, previousSession) => {
      if (session.user && getBlocksKey(session) !== getBlocksKey(previousSession)) void refreshQueries();
    }),
  ];
}
