import type { ReactNode } from 'react';
import { TeamFinder } from '@/components/following/TeamFinder';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export default function FindTeamsRoute(): ReactNode {
  return (
    <Screen header={<Header title="Follow a team" />}>
      <TeamFinder />
    </Screen>
  );
}
