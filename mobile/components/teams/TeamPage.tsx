import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { capitalizeText } from '@homestand/domain/common/text';
import { getGroupPath } from '@homestand/domain/links/paths';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { TeamDiscipline } from '@/components/discipline/TeamDiscipline';
import { FollowButton } from '@/components/following/FollowButton';
import { TeamAlertsButton } from '@/components/following/TeamAlertsButton';
import { TeamCalendarButton } from '@/components/following/TeamCalendarButton';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { ShareButton } from '@/components/sharing/ShareButton';
import { TeamStatistics } from '@/components/statistics/TeamStatistics';
import { ManageTeamButton } from '@/components/teamEditing/ManageTeamButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { TabbedPages, type TabbedPage } from '@/components/ui/TabbedPages';
import { TeamVideos } from '@/components/videos/TeamVideos';
import { useDefaultLeague } from '@/hooks/useDefaultLeague';
import { useTeam } from '@/hooks/useTeam';
import { TeamGames } from './TeamGames';
import { TeamHeader } from './TeamHeader';
import { TeamRoster } from './TeamRoster';
import { TeamStandingBar } from './TeamStandingBar';

function buildPages(team: TeamDetail): TabbedPage[] {
  const { terms } = getSportRules(team.league.sport);
  const pages = [
    { key: 'games', title: capitalizeText(terms.games), content: <TeamGames team={team} /> },
    { key: 'roster', title: 'Roster', content: <TeamRoster team={team} /> },
    { key: 'stats', title: 'Stats', content: <TeamStatistics teamId={team.id} /> },
    { key: 'videos', title: 'Videos', content: <TeamVideos teamId={team.id} /> },
  ];
  if (team.league.kind !== 'league') return pages;
  return [...pages, { key: 'discipline', title: 'Discipline', content: <TeamDiscipline team={team} /> }];
}

function TeamActions({ team }: { team: TeamDetail }): ReactNode {
  return (
    <>
      <ManageTeamButton team={team} />
      <TeamAlertsButton teamId={team.id} color="white" />
      <TeamCalendarButton teamId={team.id} color="white" />
      <ShareButton subject={{ type: 'team', team }} color="white" />
      <FollowButton team={team} color="white" />
    </>
  );
}

export function TeamPage({ teamId, initialTab }: { teamId: string; initialTab?: string }): ReactNode {
  const query = useTeam(teamId);
  useDefaultLeague(query.data?.league);
  // A pickup group's two sides have no page of their own.
  if (query.data?.league.kind === 'pickup') return <Redirect href={getGroupPath(query.data.leagueId)} />;
  const header = query.data ? (
    <TeamHeader team={query.data} actions={<TeamActions team={query.data} />} />
  ) : (
    <Header title="Team" />
  );
  return (
    <Screen isWide header={header}>
      <QueryBoundary query={query} notFound={{ title: 'Team not found' }}>
        {(team) => (
          <>
            <TeamStandingBar standing={team.standing} />
            <TabbedPages pages={buildPages(team)} initialKey={initialTab} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
