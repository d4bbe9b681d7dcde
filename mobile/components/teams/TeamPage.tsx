import type { ReactNode } from 'react';
import { capitalizeText } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { TabbedPages, type TabbedPage } from '@/components/ui/TabbedPages';
import { useTeam } from '@/hooks/useTeam';
import { TeamGames } from './TeamGames';
import { TeamHeader } from './TeamHeader';
import { TeamRoster } from './TeamRoster';

function buildPages(team: TeamDetail): TabbedPage[] {
  const { terms } = getSportRules(team.league.sport);
  return [
    { key: 'games', title: capitalizeText(terms.games), content: <TeamGames team={team} /> },
    { key: 'roster', title: 'Roster', content: <TeamRoster team={team} /> },
  ];
}

export function TeamPage({ teamId, initialTab }: { teamId: string; initialTab?: string }): ReactNode {
  const query = useTeam(teamId);
  const header = query.data ? <TeamHeader team={query.data} actions={null} /> : <Header title="Team" />;
  return (
    <Screen header={header}>
      <QueryBoundary query={query} notFound={{ title: 'Team not found' }}>
        {(team) => <TabbedPages pages={buildPages(team)} initialKey={initialTab} />}
      </QueryBoundary>
    </Screen>
  );
}
