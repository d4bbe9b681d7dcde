import { chatApi } from '@homestand/domain/api/chat';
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
import { BACKGROUND_CALL_OPTIONS, callApi } from '../apiClient';
import { getErrorMessage } from '../errorMessages';
import { createOutbox } from '../outbox';
import { refreshQueries } from '../queryClient';
import { createUuid } from '../uuid';
import { cacheMessage } from './history';

function isCurrentSender({ sender }: UnsentMessage): boolean {
  return sender.id === useSession.getState().user?.id;
}

/** The id makes a repeat harmless. */
async function deliverMessage(message: UnsentMessage): Promise<void> {
  const { id, channelId, text } = message;
  const input = { params: { channelId }, body: { id, text } };
  const sentMessage = await callApi(chatApi.sendMessage, input, BACKGROUND_CALL_OPTIONS);
  if (isCurrentSender(message)) {
    cacheMessage(sentMessage);
    void refreshQueries(chatApi.listChannels);
  }
  // The query cache notifies screens in a later task, and the bubble must not vanish before that.
  await new Promise((resolve) => setTimeout(resolve));
  removeUnsentMessage(id);
}

const outbox = createOutbox<UnsentMessage>({
  findNextItem: () =>
    useChatOutbox
      .getState()
      .unsentMessages.find((message) => message.errorMessage === null && isCurrentSender(message)),
  deliverItem: deliverMessage,
  rejectItem: ({ id }, error) => setSendError(id, getErrorMessage(error)),
  clearItems: clearChatOutbox,
});

/** Moves the channel's draft to the outbox. The draft stays when the user declines a username or the terms. */
export async function sendDraft(channelId: string): Promise<void> {
  if (!(await requireProfile('posting'))) return;
  const { user } = useSession.getState();
  const text = useChatOutbox.getState().draftsByChannelId[channelId]?.trim();
  if (!text || !user?.username) return;
  const sender = { id: user.id, username: user.username };
  addUnsentMessage({ id: createUuid(), channelId, sender, text, sentAt: new Date(getServerNowMs()).toISOString() });
  saveDraft(channelId, '');
  void outbox.flushItems();
}

export function retryMessage(messageId: string): void {
  setSendError(messageId, null);
  void outbox.flushItems();
}

export const watchChatOutbox = outbox.watchItems;
