import type { ReactNode } from 'react';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Separator } from '@/components/ui/Surfaces';
import { useRoster } from '@/hooks/useTeam';
import { PlayerRow } from './PlayerRow';

export function TeamRoster({ team }: { team: TeamDetail }): ReactNode {
  const { terms } = getSportRules(team.league.sport);
  return (
    <QueryBoundary query={useRoster(team.id)}>
      {({ players }) => (
        <ScreenList
          data={players}
          keyExtractor={(player) => player.id}
          ItemSeparatorComponent={Separator}
          renderItem={({ item: player }) => <PlayerRow player={player} />}
          ListEmptyComponent={
            <EmptyState
              icon="people-outline"
              title={`No ${terms.player}s yet`}
              message="The captain or league staff add the roster."
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
