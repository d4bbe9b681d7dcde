import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SanctionScreen } from '@/components/discipline/SanctionScreen';

export default function SanctionRoute(): ReactNode {
  const { teamId, sanctionId } = useLocalSearchParams<{ teamId: string; sanctionId?: string }>();
  return <SanctionScreen teamId={teamId} sanctionId={sanctionId} />;
}
