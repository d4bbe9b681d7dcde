import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { capitalizeText } from '@homestand/domain/common/text';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { TeamEntryForm } from '@/components/leagueSetup/TeamEntryForm';
import { EmptyState } from '@/components/ui/EmptyState';

export default function TeamEntryRoute(): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return (
    <LeagueStaffScreen title={({ terms }) => capitalizeText(terms.team)}>
      {(league) => {
        const team = league.teams.find(({ id }) => id === teamId);
        return team ? (
          <TeamEntryForm league={league} team={team} />
        ) : (
          <EmptyState icon="search-outline" title="Team not found" message="It may have been deleted." />
        );
      }}
    </LeagueStaffScreen>
  );
}
