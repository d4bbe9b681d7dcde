import type { ReactNode } from 'react';
import { capitalizeText } from '@homestand/domain/common/text';
import { CompetitorsManager } from '@/components/competitors/CompetitorsManager';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';

export default function CompetitorsRoute(): ReactNode {
  return (
    <LeagueStaffScreen title={({ terms }) => `${capitalizeText(terms.player)}s`}>
      {(league) => <CompetitorsManager league={league} />}
    </LeagueStaffScreen>
  );
}
