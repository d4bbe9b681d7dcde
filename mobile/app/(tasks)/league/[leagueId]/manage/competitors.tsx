import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { capitalizeText } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import { CompetitorsManager } from '@/components/competitors/CompetitorsManager';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';

export default function CompetitorsRoute(): ReactNode {
  return (
    <LeagueStaffScreen title={({ terms }) => `${capitalizeText(terms.player)}s`}>
      {(league) =>
        getSportRules(league.sport).hasCompetitors ? (
          <CompetitorsManager league={league} />
        ) : (
          <Redirect href={`/league/${league.id}/manage/teams`} />
        )
      }
    </LeagueStaffScreen>
  );
}
