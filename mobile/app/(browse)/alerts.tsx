import type { ReactNode } from 'react';
import { Inbox } from '@/components/alerts/Inbox';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export default function AlertsRoute(): ReactNode {
  return (
    <Screen header={<Header title="Alerts" />}>
      <Inbox />
    </Screen>
  );
}
