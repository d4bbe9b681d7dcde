import type { ReactNode } from 'react';
import { formatLeagueCaption } from '@homestand/domain/leagues/leagueKind';
import { isLeagueStaff, isStaffOrCaptain } from '@homestand/domain/users/user';
import { OwnerCard } from '@/components/teams/OwnerCard';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useTeamMembers } from '@/hooks/useMembers';
import { useTeam } from '@/hooks/useTeam';
import { useCurrentUser } from '@/store/session';
import { RoleSection } from './RoleSection';

export function TeamMembers({ teamId }: { teamId: string }): ReactNode {
  const user = useCurrentUser();
  const membersQuery = useTeamMembers(teamId);
  return (
    <QueryBoundary query={useTeam(teamId)} notFound={{ title: 'Team not found' }}>
      {(team) => (
        <QueryBoundary query={membersQuery}>
          {(list) => (
            <ScreenScrollView>
              <OwnerCard owner={team} subtitle={formatLeagueCaption(team.name, team.league)} />
              <RoleSection role="captain" list={list} owner={team} canManage={isLeagueStaff(user, team.leagueId)} />
              <RoleSection
                role="teamMember"
                list={list}
                owner={team}
                canManage={isStaffOrCaptain(user, team.leagueId, [teamId])}
              />
            </ScreenScrollView>
          )}
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
}
