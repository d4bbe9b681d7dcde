import type { ReactNode } from 'react';
import { getSportRules } from '@homestand/domain/sports/registry';
import { NewBoutForm } from '@/components/competitors/NewBoutForm';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { NewGameForm } from '@/components/schedule/NewGameForm';

export default function AddGameRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Add to the schedule">
      {(league) =>
        getSportRules(league.sport).hasCompetitors ? <NewBoutForm league={league} /> : <NewGameForm league={league} />
      }
    </LeagueStaffScreen>
  );
}
