import type { ReactNode } from 'react';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { NewGroupForm } from '@/components/pickup/GroupForms';

export default function NewGroupRoute(): ReactNode {
  return (
    <Screen avoidsKeyboard header={<Header title="New pickup group" />}>
      <NewGroupForm />
    </Screen>
  );
}
