import type { ReactNode } from 'react';
import { getSportRules } from '@homestand/domain/sports/registry';
import { BoutScheduleChoices } from '@/components/competitors/BoutScheduleChoices';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { ScheduleGenerator } from '@/components/schedule/ScheduleGenerator';

export default function GenerateRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Generate schedule">
      {(league) =>
        getSportRules(league.sport).hasCompetitors ? (
          <BoutScheduleChoices league={league} />
        ) : (
          <ScheduleGenerator league={league} />
        )
      }
    </LeagueStaffScreen>
  );
}
