import { chatApi } from '@homestand/domain/api/chat';
import { ApiError } from '@homestand/domain/api/errors';
import { requireProfile } from '@/store/accountSheet';
import {
  addUnsentMessage,
  clearChatOutbox,
  removeUnsentMessage,
  saveDraft,
  setSendError,
  useChatOutbox,
  type UnsentMessage,
} from '@/store/chatOutbox';
import { getServerNowMs } from '@/store/serverTime';
import { useSession } from '@/store/session';
import { callApi } from '../apiClient';
import { getErrorMessage } from '../errorMessages';
import { refreshQueries } from '../queryClient';
import { socketClient } from '../SocketClient';
import { createUuid } from '../uuid';
import { cacheMessage } from './history';

const RETRY_INTERVAL_MS = 10_000;

let isFlushing = false;

function isCurrentSender({ sender }: UnsentMessage): boolean {
  return sender.id === useSession.getState().user?.id;
}

function isPermanentFailure(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500 && ![401, 429].includes(error.status);
}

/** Resolves to false after a failure that a later attempt can overcome. The id makes a repeat harmless. */
async function deliverMessage(message: UnsentMessage): Promise<boolean> {
  const { id, channelId, text } = message;
  try {
    const input = { params: { channelId }, body: { id, text } };
    const sentMessage = await callApi(chatApi.sendMessage, input, { canPromptSignIn: false });
    if (isCurrentSender(message)) {
      cacheMessage(sentMessage);
      void refreshQueries(chatApi.listChannels);
    }
    // The query cache notifies screens in a later task, and the bubble must not vanish before that.
    await new Promise((resolve) => setTimeout(resolve));
    removeUnsentMessage(id);
  } catch (error) {
    if (!isPermanentFailure(error)) return false;
    setSendError(id, getErrorMessage(error));
  }
  return true;
}

/** Sends the signed-in user's waiting messages one at a time, in the order written. */
async function flushOutbox(): Promise<void> {
  const { unsentMessages } = useChatOutbox.getState();
  const message = unsentMessages.find((candidate) => candidate.errorMessage === null && isCurrentSender(candidate));
  if (isFlushing || !message) return;
  isFlushing = true;
  const canContinue = await deliverMessage(message);
  isFlushing = false;
  if (canContinue) await flushOutbox();
}

/** Moves the channel's draft to the outbox. The draft stays when the user declines a username or the terms. */
export async function sendDraft(channelId: string): Promise<void> {
  if (!(await requireProfile('posting'))) return;
  const { user } = useSession.getState();
  const text = useChatOutbox.getState().draftsByChannelId[channelId]?.trim();
  if (!text || !user?.username) return;
  const sender = { id: user.id, username: user.username };
  addUnsentMessage({ id: createUuid(), channelId, sender, text, sentAt: new Date(getServerNowMs()).toISOString() });
  saveDraft(channelId, '');
  void flushOutbox();
}

export function retryMessage(messageId: string): void {
  setSendError(messageId, null);
  void flushOutbox();
}

export function watchChatOutbox(): (() => void)[] {
  const retryTimer = setInterval(() => void flushOutbox(), RETRY_INTERVAL_MS);
  return [
    () => clearInterval(retryTimer),
    // Every start, sign-in and reconnect subscribes again.
    socketClient.addListener(({ type }) => {
      if (type === 'subscribed') void flushOutbox();
    }),
    // An expired token keeps cacheOwnerId, so the outbox waits for the same user to sign in again.
    useSession.subscribe((session, previousSession) => {
      if (session.cacheOwnerId !== previousSession.cacheOwnerId) clearChatOutbox();
    }),
  ];
}
