import type { ReactNode } from 'react';
import { FollowingTab } from '@/components/following/FollowingTab';
import { Screen } from '@/components/navigation/Screen';

export default function FollowingRoute(): ReactNode {
  return (
    <Screen isWide>
      <FollowingTab />
    </Screen>
  );
}
