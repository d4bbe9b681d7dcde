import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { useTeamSanctions } from '@/hooks/useSanctions';
import { useCurrentUser } from '@/store/session';
import { DisciplineOverview } from './DisciplineOverview';

export function TeamDiscipline({ team }: { team: TeamDetail }): ReactNode {
  const isStaff = isLeagueStaff(useCurrentUser(), team.leagueId);
  return (
    <DisciplineOverview
      query={useTeamSanctions(team.id)}
      league={team.league}
      scope="team"
      onAdd={isStaff ? () => router.push(`/team/${team.id}/sanction`) : undefined}
    />
  );
}
