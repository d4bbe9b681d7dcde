import type { ReactNode } from 'react';
import { Welcome } from '@/components/leagues/Welcome';
import { Screen } from '@/components/navigation/Screen';

export default function WelcomeRoute(): ReactNode {
  return (
    <Screen>
      <Welcome />
    </Screen>
  );
}
