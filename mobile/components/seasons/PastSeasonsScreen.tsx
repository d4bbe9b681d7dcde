import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { capitalizeText } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { SeasonGames } from '@/components/games/SeasonGames';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { LeagueStandings } from '@/components/standings/LeagueStandings';
import { StandingsShareButton } from '@/components/standings/StandingsShareButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { TabbedPages } from '@/components/ui/TabbedPages';
import { layout } from '@/constants/theme';
import { useDivisionSelection } from '@/hooks/useDivisionSelection';
import { useLeague } from '@/hooks/useLeague';

interface SeasonFrameProps {
  selector?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

function SeasonFrame({ selector, actions, children }: SeasonFrameProps): ReactNode {
  return (
    <Screen header={<Header title="Past seasons" actions={actions} />}>
      <View style={layout.gutter}>{selector}</View>
      {children}
    </Screen>
  );
}

interface SeasonScreenProps {
  currentLeague: LeagueDetail;
  seasonId: string;
  selector: ReactNode;
}

function SeasonScreen({ currentLeague, seasonId, selector }: SeasonScreenProps): ReactNode {
  const query = useLeague(currentLeague.id, seasonId);
  // currentLeague stands in while the season loads, so that the selector stays mounted. Its table is never shown.
  const selection = useDivisionSelection(query.data ?? currentLeague);
  const shareButton = query.data && <StandingsShareButton league={query.data} selection={selection} />;
  return (
    <SeasonFrame selector={selector} actions={shareButton}>
      <QueryBoundary key={seasonId} query={query}>
        {(league) => (
          <TabbedPages
            pages={[
              {
                key: 'standings',
                title: 'Standings',
                content: <LeagueStandings league={league} selection={selection} />,
              },
              {
                key: 'games',
                title: capitalizeText(getSportRules(league.sport).terms.games),
                content: <SeasonGames league={league} seasonId={seasonId} />,
              },
            ]}
          />
        )}
      </QueryBoundary>
    </SeasonFrame>
  );
}

export function PastSeasonsScreen({ leagueId }: { leagueId: string }): ReactNode {
  const [pickedId, setPickedId] = useState<string>();
  const query = useLeague(leagueId);
  const options = (query.data?.seasons ?? [])
    .filter(({ id }) => id !== query.data?.currentSeasonId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const seasonId = (options.find(({ value }) => value === pickedId) ?? options[0])?.value;
  if (query.data && seasonId) {
    const selector = <SelectorStrip label="Season" options={options} value={seasonId} onChange={setPickedId} />;
    return <SeasonScreen currentLeague={query.data} seasonId={seasonId} selector={selector} />;
  }
  return (
    <SeasonFrame>
      <QueryBoundary query={query} notFound={{ title: 'League not found' }}>
        {() => (
          <EmptyState
            icon="archive-outline"
            title="No past seasons"
            message="This season appears here once the next one starts."
          />
        )}
      </QueryBoundary>
    </SeasonFrame>
  );
}
