import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { pagesApi } from '@homestand/domain/api/pages';
import { BracketScreen } from '@/components/brackets/BracketScreen';

export default function BracketRoute(): ReactNode {
  const params = useLocalSearchParams<{ leagueId: string }>();
  return (
    <BracketScreen leagueId={params.leagueId} location={pagesApi.getBracketPage.query.safeParse(params).data ?? {}} />
  );
}
