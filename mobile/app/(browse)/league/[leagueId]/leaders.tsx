import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { statisticsApi } from '@homestand/domain/api/statistics';
import { LeadersScreen } from '@/components/statistics/LeadersScreen';

export default function LeadersRoute(): ReactNode {
  const params = useLocalSearchParams<{ leagueId: string }>();
  // A link with damaged filters still opens the league's leaders.
  const location = statisticsApi.getLeaders.query.safeParse(params).data ?? {};
  return <LeadersScreen leagueId={params.leagueId} location={location} />;
}
