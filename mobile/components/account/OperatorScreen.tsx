import type { ReactNode } from 'react';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { AccessBoundary } from '@/components/ui/AccessBoundary';

/** The frame of a route that only operators can use. */
export function OperatorScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Screen avoidsKeyboard header={<Header title={title} />}>
      <AccessBoundary
        isAllowed={(user) => Boolean(user?.isOperator)}
        message="Only the people who run Homestand can use this."
      >
        {children}
      </AccessBoundary>
    </Screen>
  );
}
