import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ManualStatisticScreen } from '@/components/statistics/ManualStatisticScreen';

export default function ManualStatisticRoute(): ReactNode {
  const params = useLocalSearchParams<{ statisticId?: string; seasonId?: string }>();
  return <ManualStatisticScreen {...params} />;
}
