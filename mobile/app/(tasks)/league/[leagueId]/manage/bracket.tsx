import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BracketForm } from '@/components/brackets/BracketForm';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';

export default function BracketFormRoute(): ReactNode {
  const { bracketId } = useLocalSearchParams<{ bracketId?: string }>();
  return (
    <LeagueStaffScreen title={bracketId ? 'Edit bracket' : 'New bracket'}>
      {(league) => <BracketForm league={league} bracketId={bracketId} />}
    </LeagueStaffScreen>
  );
}
