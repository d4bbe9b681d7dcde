import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkedStandingsScreen } from '@/components/standings/LinkedStandingsScreen';

export default function StandingsLinkRoute(): ReactNode {
  const { leagueId, divisionId } = useLocalSearchParams<{ leagueId: string; divisionId?: string }>();
  return <LinkedStandingsScreen key={divisionId ?? leagueId} leagueId={leagueId} divisionId={divisionId} />;
}
