import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { statisticsApi } from '@homestand/domain/api/statistics';
import { PlayerPage } from '@/components/statistics/PlayerPage';

export default function PlayerRoute(): ReactNode {
  const params = useLocalSearchParams<{ playerId: string }>();
  const scope = statisticsApi.getPlayerStatistics.query.safeParse(params).data ?? {};
  return <PlayerPage playerId={params.playerId} initialScope={scope} />;
}
