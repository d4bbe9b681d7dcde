import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { chatApi } from '@homestand/domain/api/chat';
import { createExcerpt, type Message } from '@homestand/domain/chat/channel';
import { splitLinks } from '@homestand/domain/content/post';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOpenDirectChat } from '@/hooks/useChannels';
import { retryMessage } from '@/services/chat/outbox';
import { openExternalUrl } from '@/services/externalLinks';
import { showToast } from '@/services/toasts';
import { isUnsent, removeUnsentMessage } from '@/store/chatOutbox';
import { requestConfirmation } from '@/store/confirmation';

interface MessageSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  message: Message;
  isOwn: boolean;
  isDirect: boolean;
}

/** What a long press on a message offers. */
export function MessageSheet({ message, isOwn, isDirect, ...sheetProps }: MessageSheetProps): ReactNode {
  const { id, channelId, sender, text } = message;
  const deletion = useApiMutation(chatApi.deleteMessage);
  const openDirectChat = useOpenDirectChat((path) => router.push(path));

  function renderRow(row: ListRowProps, runAction: () => unknown, key?: number): ReactNode {
    function closeAndRun(): void {
      sheetProps.onClose();
      runAction();
    }
    return <ListRow key={key} {...row} trailing={null} onPress={closeAndRun} />;
  }

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this message?',
      message: isUnsent(message) ? "It won't be sent." : 'It disappears for everyone in the chat.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (isUnsent(message)) removeUnsentMessage(id);
    else deletion.mutate({ params: { channelId, messageId: id } });
  }

  const linkRows = splitLinks(text).map(
    ({ text: url, isLink }, index) =>
      isLink &&
      renderRow(
        { icon: 'open-outline', title: 'Open link', subtitle: createExcerpt(url) },
        () => openExternalUrl(url),
        index,
      ),
  );
  const copyRow = renderRow({ icon: 'copy-outline', title: 'Copy text' }, () =>
    setStringAsync(text).then(() => showToast('Copied')),
  );
  if (!isOwn) {
    return (
      <ReportSheet {...sheetProps} subtitle={createExcerpt(text)} author={sender} content={{ kind: 'message', id }}>
        {linkRows}
        {copyRow}
        {!isDirect &&
          renderRow({ icon: 'chatbubble-outline', title: `Message @${sender.username}` }, () =>
            openDirectChat(sender.username),
          )}
      </ReportSheet>
    );
  }
  return (
    <Sheet {...sheetProps} title="Your message" subtitle={createExcerpt(text)}>
      <SeparatedRows>
        {isUnsent(message) && renderRow({ icon: 'refresh', title: 'Try again' }, () => retryMessage(id))}
        {linkRows}
        {copyRow}
        {renderRow({ icon: 'trash-outline', color: 'red', title: 'Delete message' }, deleteMessage)}
      </SeparatedRows>
    </Sheet>
  );
}
