import { z } from 'zod';
import { messageSchema, type Message } from './channel.ts';

export const MESSAGE_PAGE_SIZE = 50;

export const messagePageSchema = z.object({
  messages: z.array(messageSchema).describe('Newest first'),
  hasOlder: z.boolean().describe("The range holds more: repeat with `before` set to the last message's sentAt"),
  deletedIds: z.array(z.string()).describe('Messages deleted after `since`'),
  updatedAt: z.string().describe('The next `since`'),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

/** A channel's newest messages, without gaps up to updatedAt. */
export type MessageHistory = Omit<MessagePage, 'deletedIds'>;

/** Leaves updatedAt unchanged, because the socket may have dropped an earlier message. */
export function mergeMessages(history: MessageHistory, messages: Message[], deletedIds: string[] = []): MessageHistory {
  const messagesById = new Map([...history.messages, ...messages].map((message) => [message.id, message]));
  for (const id of deletedIds) messagesById.delete(id);
  return {
    ...history,
    messages: [...messagesById.values()].sort((first, second) => (first.sentAt < second.sentAt ? 1 : -1)),
  };
}

/** Applies a `since` page. One that does not reach back to `history` replaces it, which leaves no gap. */
export function applyNewerPage(
  history: MessageHistory | undefined,
  { deletedIds, ...page }: MessagePage,
): MessageHistory {
  if (!history) return page;
  if (!page.hasOlder) return { ...mergeMessages(history, page.messages, deletedIds), updatedAt: page.updatedAt };
  const laterMessages = history.messages.filter(({ sentAt }) => sentAt > page.updatedAt);
  return mergeMessages(page, laterMessages);
}

/** Ignores the page when `history` was replaced during its request and no longer ends at `before`. */
export function applyOlderPage(history: MessageHistory, before: string | undefined, page: MessagePage): MessageHistory {
  if (history.messages.at(-1)?.sentAt !== before) return history;
  return { ...mergeMessages(history, page.messages), hasOlder: page.hasOlder };
}
