import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LeagueMembers } from '@/components/members/LeagueMembers';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export default function LeagueMembersRoute(): ReactNode {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  return (
    <Screen header={<Header title="Staff and captains" />}>
      <LeagueMembers leagueId={leagueId} />
    </Screen>
  );
}
