import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChatScreen } from '@/components/chat/ChatScreen';

export default function ChatRoute(): ReactNode {
  const { channelId } = useLocalSearchParams<{ channelId: string }>();
  return <ChatScreen key={channelId} channelId={channelId} />;
}
