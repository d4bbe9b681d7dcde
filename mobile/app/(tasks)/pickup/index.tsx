import type { ReactNode } from 'react';
import { GroupListScreen } from '@/components/pickup/GroupListScreen';

export default function PickupGroupsRoute(): ReactNode {
  return <GroupListScreen />;
}
