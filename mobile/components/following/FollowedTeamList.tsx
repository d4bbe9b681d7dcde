import type { ReactNode } from 'react';
import { TeamRow } from '@/components/teams/TeamRow';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useFollowedTeamRows } from '@/hooks/useFollowedTeamRows';
import { FollowButton } from './FollowButton';
import { TeamAlertsButton } from './TeamAlertsButton';

/** Each followed team with its alert switches and star, and a last row that finds more. */
export function FollowedTeamList({ onNavigate }: { onNavigate: (path: string) => void }): ReactNode {
  return (
    <SeparatedRows role="group" aria-label="Followed teams">
      {useFollowedTeamRows().map((team) => (
        <TeamRow
          key={team.id}
          team={team}
          crestSize={28}
          onPress={() => onNavigate(`/team/${team.id}`)}
          control={
            <>
              <TeamAlertsButton teamId={team.id} color="secondary" />
              <FollowButton team={team} />
            </>
          }
        />
      ))}
      <ListRow icon="add-circle-outline" title="Follow a team" onPress={() => onNavigate('/find-teams')} />
    </SeparatedRows>
  );
}
