import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { SportTerms } from '@homestand/domain/sports/SportRules';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Player } from '@homestand/domain/teams/team';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { isStaffOrCaptain } from '@homestand/domain/users/user';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useRoster, useTeam } from '@/hooks/useTeam';
import { requireSignIn } from '@/store/accountSheet';
import { useCurrentUser } from '@/store/session';

export interface TeamEditorProps {
  team: TeamDetail;
  players: Player[];
  terms: SportTerms;
}

interface TeamEditorScreenProps {
  title: string;
  children: (props: TeamEditorProps) => ReactNode;
}

/** The frame of a route under /team/:teamId that only staff and that team's captains can use. */
export function TeamEditorScreen({ title, children }: TeamEditorScreenProps): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  const user = useCurrentUser();
  const teamQuery = useTeam(teamId);
  const rosterQuery = useRoster(teamId);
  // Access is remembered, so that a session that expires does not unmount a half-filled form.
  const [hasAccess, setHasAccess] = useState(false);
  if (!hasAccess && teamQuery.data && isStaffOrCaptain(user, teamQuery.data.leagueId, [teamId])) setHasAccess(true);

  return (
    <Screen avoidsKeyboard header={<Header title={title} />}>
      <QueryBoundary query={teamQuery} notFound={{ title: 'Team not found' }}>
        {(team) =>
          hasAccess ? (
            <QueryBoundary query={rosterQuery}>
              {({ players }) => children({ team, players, terms: getSportRules(team.league.sport).terms })}
            </QueryBoundary>
          ) : (
            <EmptyState
              icon="lock-closed-outline"
              title="No access"
              message="Only league staff or the team's captain can edit this team."
              action={user ? undefined : { label: 'Sign in', onPress: () => void requireSignIn() }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
