import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { isStaffOrCaptain } from '@homestand/domain/users/user';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenGrid } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Separator } from '@/components/ui/Surfaces';
import { useRoster } from '@/hooks/useTeam';
import { useCurrentUser } from '@/store/session';
import { PlayerRow } from './PlayerRow';

export function TeamRoster({ team }: { team: TeamDetail }): ReactNode {
  const { terms } = getSportRules(team.league.sport);
  const canEdit = isStaffOrCaptain(useCurrentUser(), team.leagueId, [team.id]);
  const editAction = canEdit
    ? { label: 'Edit roster', onPress: () => router.push(`/team/${team.id}/roster`) }
    : undefined;
  return (
    <QueryBoundary query={useRoster(team.id)}>
      {({ players }) => (
        <ScreenGrid
          data={players}
          keyExtractor={(player) => player.id}
          ItemSeparatorComponent={Separator}
          renderItem={({ item: player }) => <PlayerRow player={player} />}
          ListHeaderComponent={
            editAction && players.length > 0 ? <Button variant="text" icon="create-outline" {...editAction} /> : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="people-outline"
              title={`No ${terms.player}s yet`}
              message={
                canEdit ? 'Add them one by one, or paste a list.' : `Whoever runs the ${terms.team} adds the roster.`
              }
              action={editAction}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
