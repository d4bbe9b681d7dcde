import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TeamPage } from '@/components/teams/TeamPage';

export default function TeamRoute(): ReactNode {
  const { teamId, tab } = useLocalSearchParams<{ teamId: string; tab?: string }>();
  return <TeamPage teamId={teamId} initialTab={tab} />;
}
