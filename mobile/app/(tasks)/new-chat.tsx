import type { ReactNode } from 'react';
import { UserFinder } from '@/components/chat/UserFinder';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export default function NewChatRoute(): ReactNode {
  return (
    <Screen avoidsKeyboard header={<Header title="New message" />}>
      <UserFinder />
    </Screen>
  );
}
