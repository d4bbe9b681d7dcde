import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatOrdinal, joinDetails } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { StandingsHistory } from '@homestand/domain/standings/standings';
import { MatchdayNavigator } from '@/components/games/MatchdayNavigator';
import { Crest } from '@/components/teams/Crest';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Panel } from '@/components/ui/Surfaces';
import { layout, SPACING } from '@/constants/theme';
import { useStandings } from '@/hooks/useStandings';
import { useMyTeamIds } from '@/store/follows';
import { DivisionTable } from './DivisionTable';
import { PositionsChart } from './PositionsChart';
import { StandingsSkeleton } from './StandingsSkeleton';

export function getHistoryTitle(pastSeasonId: string | undefined): string {
  return pastSeasonId ? 'Season review' : 'Season so far';
}

interface TableHistoryProps {
  league: LeagueDetail;
  divisionId: string;
  seasonId?: string;
  history: StandingsHistory;
}

/** The positions chart, and the table after any played matchday. */
export function TableHistory({ league, divisionId, seasonId, history }: TableHistoryProps): ReactNode {
  const { matchdays, teams } = history;
  const [chosenIndex, setChosenIndex] = useState(Infinity);
  const [chosenTeamId, setChosenTeamId] = useState<string>();
  const [isTeamListOpen, setIsTeamListOpen] = useState(false);
  const matchdayIndex = Math.min(chosenIndex, matchdays.length - 1);
  const matchday = matchdays[matchdayIndex];
  const pastSeason = league.seasons.find(({ id }) => id === seasonId);
  const query = useStandings(league.id, { seasonId, divisionId, matchdayKey: matchday?.key });
  const [series = teams[0]] = [chosenTeamId, ...useMyTeamIds()].flatMap((id) =>
    teams.filter(({ team }) => team.id === id),
  );
  if (!matchday || !series) {
    return (
      <EmptyState
        icon="analytics-outline"
        title="No results yet"
        message="Positions are charted from the first result."
      />
    );
  }

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <Panel>
        <View style={layout.gutter}>
          <ListRow
            title={series.team.name}
            subtitle={`Highest ${formatOrdinal(Math.min(...series.ranks))} · Lowest ${formatOrdinal(Math.max(...series.ranks))}`}
            leading={<Crest owner={series.team} size={40} />}
            trailing={<Icon name="chevron-down" size={18} color="secondary" />}
            onPress={() => setIsTeamListOpen(true)}
          />
        </View>
        <PositionsChart
          history={history}
          zones={query.data?.divisions[0]?.zones ?? []}
          selectedSeries={series}
          matchdayIndex={matchdayIndex}
        />
      </Panel>
      <MatchdayNavigator matchdays={matchdays} selectedIndex={matchdayIndex} onSelect={setChosenIndex} />
      <QueryBoundary query={query} skeleton={<StandingsSkeleton />}>
        {({ divisions: [division] }) =>
          division && (
            <DivisionTable
              league={league}
              division={division}
              title={joinDetails([division.name, pastSeason?.name])}
              isPlaceholder={query.isPlaceholderData}
            />
          )
        }
      </QueryBoundary>
      <OptionSheet
        label="Show team"
        options={teams.map(({ team }) => ({
          value: team.id,
          label: team.name,
          leading: <Crest owner={team} size={28} />,
        }))}
        value={series.team.id}
        onChange={setChosenTeamId}
        isOpen={isTeamListOpen}
        onClose={() => setIsTeamListOpen(false)}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.gutter, paddingTop: 0 } });
