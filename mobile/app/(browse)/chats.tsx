import type { ReactNode } from 'react';
import { ConversationsScreen } from '@/components/chat/ConversationsScreen';

export default function ChatsRoute(): ReactNode {
  return <ConversationsScreen />;
}
