import type { Message } from '@homestand/domain/chat/channel';
import { createPersistedStore } from './createPersistedStore';

/** A message that the server has not confirmed. Its sentAt is when it was written. */
export interface UnsentMessage extends Message {
  /** Why the server refused it. Null while it waits to be sent. */
  errorMessage: string | null;
}

interface ChatOutbox {
  /** Oldest first. */
  unsentMessages: UnsentMessage[];
  draftsByChannelId: Record<string, string>;
}

const EMPTY_OUTBOX: ChatOutbox = { unsentMessages: [], draftsByChannelId: {} };

export const useChatOutbox = createPersistedStore(EMPTY_OUTBOX, { name: 'chatOutbox', version: 1 });

export function isUnsent(message: Message): message is UnsentMessage {
  return 'errorMessage' in message;
}

export function clearChatOutbox(): void {
  useChatOutbox.setState(EMPTY_OUTBOX);
}

export function saveDraft(channelId: string, text: string): void {
  useChatOutbox.setState(({ draftsByChannelId }) => ({
    draftsByChannelId: { ...draftsByChannelId, [channelId]: text },
  }));
}

export function addUnsentMessage(message: Message): void {
  useChatOutbox.setState(({ unsentMessages }) => ({
    unsentMessages: [...unsentMessages, { ...message, errorMessage: null }],
  }));
}

export function setSendError(messageId: string, errorMessage: string | null): void {
  useChatOutbox.setState(({ unsentMessages }) => ({
    unsentMessages: unsentMessages.map((message) =>
      message.id === messageId ? { ...message, errorMessage } : message,
    ),
  }));
}

export function removeUnsentMessage(messageId: string): void {
  useChatOutbox.setState(({ unsentMessages }) => ({
    unsentMessages: unsentMessages.filter(({ id }) => id !== messageId),
  }));
}
