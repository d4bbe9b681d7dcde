import type { ReactNode } from 'react';
import { capitalizeText } from '@homestand/domain/common/text';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { TeamsManager } from '@/components/leagueSetup/TeamsManager';

export default function TeamsRoute(): ReactNode {
  return (
    <LeagueStaffScreen title={({ terms }) => capitalizeText(terms.teams)}>
      {(league) => <TeamsManager league={league} />}
    </LeagueStaffScreen>
  );
}
