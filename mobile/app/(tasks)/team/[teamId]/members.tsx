import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TeamMembers } from '@/components/members/TeamMembers';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export default function TeamMembersRoute(): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return (
    <Screen header={<Header title="Captains and members" />}>
      <TeamMembers teamId={teamId} />
    </Screen>
  );
}
