import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PastSeasonsScreen } from '@/components/seasons/PastSeasonsScreen';

export default function PastSeasonsRoute(): ReactNode {
  return <PastSeasonsScreen leagueId={useLocalSearchParams<{ leagueId: string }>().leagueId} />;
}
