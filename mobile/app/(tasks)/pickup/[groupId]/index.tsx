import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GroupScreen } from '@/components/pickup/GroupScreen';

export default function GroupRoute(): ReactNode {
  const { groupId, tab } = useLocalSearchParams<{ groupId: string; tab?: string }>();
  return <GroupScreen key={`${groupId} ${tab}`} groupId={groupId} initialTab={tab} />;
}
