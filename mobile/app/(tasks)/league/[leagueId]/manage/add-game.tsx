import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { NewGameForm } from '@/components/schedule/NewGameForm';

export default function AddGameRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Add to the schedule">{(league) => <NewGameForm league={league} />}</LeagueStaffScreen>
  );
}
