import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { capitalizeText } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { SeasonGames } from '@/components/games/GamesTab';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { LeagueStandings } from '@/components/standings/StandingsTab';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { TabbedPages } from '@/components/ui/TabbedPages';
import { layout } from '@/constants/theme';
import { useDivisionSelection } from '@/hooks/useDivisionSelection';
import { useLeague } from '@/hooks/useLeague';

function SeasonStandings({ league }: { league: LeagueDetail }): ReactNode {
  return <LeagueStandings league={league} selection={useDivisionSelection(league)} />;
}

function SeasonPages({ leagueId, seasonId }: { leagueId: string; seasonId: string }): ReactNode {
  return (
    <QueryBoundary query={useLeague(leagueId, seasonId)}>
      {(league) => (
        <TabbedPages
          pages={[
            { key: 'standings', title: 'Standings', content: <SeasonStandings league={league} /> },
            {
              key: 'games',
              title: capitalizeText(getSportRules(league.sport).terms.games),
              content: <SeasonGames league={league} seasonId={seasonId} />,
            },
          ]}
        />
      )}
    </QueryBoundary>
  );
}

export function PastSeasonsScreen({ leagueId }: { leagueId: string }): ReactNode {
  const [pickedId, setPickedId] = useState<string>();
  return (
    <Screen header={<Header title="Past seasons" />}>
      <QueryBoundary query={useLeague(leagueId)} notFound={{ title: 'League not found' }}>
        {({ seasons, currentSeasonId }) => {
          const options = seasons
            .filter(({ id }) => id !== currentSeasonId)
            .map(({ id, name }) => ({ value: id, label: name }));
          const seasonId = (options.find(({ value }) => value === pickedId) ?? options[0])?.value;
          return seasonId ? (
            <>
              <View style={layout.gutter}>
                <SelectorStrip label="Season" options={options} value={seasonId} onChange={setPickedId} />
              </View>
              <SeasonPages key={seasonId} leagueId={leagueId} seasonId={seasonId} />
            </>
          ) : (
            <EmptyState
              icon="archive-outline"
              title="No past seasons"
              message="This season appears here once the next one starts."
            />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
