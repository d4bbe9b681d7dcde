import type { ReactNode } from 'react';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateToTab } from '@/services/navigation';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen header={<Header title="Homestand" />}>
      <EmptyState
        icon="link-outline"
        title="Link not found"
        message="The link may be incomplete. Ask for it again."
        action={{ label: 'Go to Games', onPress: () => navigateToTab('/games') }}
      />
    </Screen>
  );
}
