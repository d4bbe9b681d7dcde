import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Competitor } from '@homestand/domain/competitors/competitor';
import type { SportTerms } from '@homestand/domain/sports/SportRules';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Player } from '@homestand/domain/teams/team';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { isStaffOrCaptain } from '@homestand/domain/users/user';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { AccessBoundary } from '@/components/ui/AccessBoundary';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useCompetitors } from '@/hooks/useCompetitors';
import { useRoster, useTeam } from '@/hooks/useTeam';

export interface TeamEditorProps {
  team: TeamDetail;
  players: Player[];
  terms: SportTerms;
  /** The whole league's. Undefined in a sport that is played by teams. */
  competitors?: Competitor[];
}

interface TeamEditorScreenProps {
  title: string | ((terms: SportTerms) => string);
  children: (props: TeamEditorProps) => ReactNode;
}

function EditorContent({
  team,
  players,
  children,
}: Pick<TeamEditorProps, 'team' | 'players'> & Pick<TeamEditorScreenProps, 'children'>): ReactNode {
  const { terms, hasCompetitors } = getSportRules(team.league.sport);
  const query = useCompetitors(team.league);
  if (!hasCompetitors) return children({ team, players, terms });
  return (
    <QueryBoundary query={query}>{({ competitors }) => children({ team, players, terms, competitors })}</QueryBoundary>
  );
}

/** The frame of a route under /team/:teamId that only staff and that team's captains can use. */
export function TeamEditorScreen({ title, children }: TeamEditorScreenProps): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  const teamQuery = useTeam(teamId);
  const rosterQuery = useRoster(teamId);
  const titleText =
    typeof title === 'string' ? title : teamQuery.data && title(getSportRules(teamQuery.data.league.sport).terms);

  return (
    <Screen avoidsKeyboard header={<Header title={titleText ?? ''} />}>
      <QueryBoundary query={teamQuery} notFound={{ title: 'Team not found' }}>
        {(team) => (
          <AccessBoundary
            isAllowed={(user) => isStaffOrCaptain(user, team.leagueId, [teamId])}
            message={`Only league staff or its captains can edit ${team.name}.`}
          >
            <QueryBoundary query={rosterQuery}>
              {({ players }) => (
                <EditorContent team={team} players={players}>
                  {children}
                </EditorContent>
              )}
            </QueryBoundary>
          </AccessBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
