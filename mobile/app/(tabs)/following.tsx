import { memo, type ReactNode } from 'react';
import { FollowingTab } from '@/components/following/FollowingTab';
import { Screen } from '@/components/navigation/Screen';

export default memo(function FollowingRoute(): ReactNode {
  return (
    <Screen isWide>
      <FollowingTab />
    </Screen>
  );
});
