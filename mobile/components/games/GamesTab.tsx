import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isGameInDivision } from '@homestand/domain/games/gameLists';
import { getDivisionLabel, type LeagueDetail } from '@homestand/domain/leagues/league';
import { LeagueTitle } from '@/components/leagues/LeagueTitle';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SectionHeading } from '@/components/ui/Section';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { layout, SPACING } from '@/constants/theme';
import { useLeagueGames } from '@/hooks/useLeague';
import { useMatchdayList, type MatchdayListItem } from '@/hooks/useMatchdayList';
import { useRefresh } from '@/hooks/useRefresh';
import { GameCard, GameCardSkeletons } from './GameCard';
import { GamesShortcuts } from './GamesShortcuts';
import { MatchdayNavigator } from './MatchdayNavigator';

const ALL_DIVISIONS = { value: 'all', label: 'All' };

export function GamesTab({ league }: { league: LeagueDetail }): ReactNode {
  const query = useLeagueGames(league.id);
  const [filter, setFilter] = useState(ALL_DIVISIONS.value);
  const divisionOptions = league.divisions.map((division) => ({
    value: division.id,
    label: getDivisionLabel(division, league.divisions),
  }));
  const hasSeveralDivisions = divisionOptions.length > 1;
  const isFiltered = filter !== ALL_DIVISIONS.value;

  const allGames = query.data?.games;
  const games = useMemo(
    () => allGames?.filter((game) => !isFiltered || isGameInDivision(game, filter)) ?? [],
    [allGames, isFiltered, filter],
  );
  const { matchdays, selectedIndex, selectMatchday, items } = useMatchdayList(games);

  function renderItem({ item }: { item: MatchdayListItem }): ReactElement {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionHeading title={item.title} detail={item.detail} />
        </View>
      );
    }
    const division =
      hasSeveralDivisions && !isFiltered
        ? divisionOptions.find(({ value }) => value === item.game.divisionId)
        : undefined;
    return (
      <View style={styles.item}>
        <GameCard game={item.game} caption={division?.label} />
      </View>
    );
  }

  return (
    <ScreenList
      refresh={useRefresh(query)}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={layout.tightStack}>
          <LeagueTitle league={league} />
          <GamesShortcuts />
          {hasSeveralDivisions && (
            <SelectorStrip
              label="Division"
              options={[ALL_DIVISIONS, ...divisionOptions]}
              value={filter}
              onChange={setFilter}
            />
          )}
          <MatchdayNavigator matchdays={matchdays} selectedIndex={selectedIndex} onSelect={selectMatchday} />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.item}>
          <QueryBoundary query={query} skeleton={<GameCardSkeletons />}>
            {() => (
              <EmptyState
                icon="calendar-outline"
                title="No games scheduled"
                message="Games appear here as soon as the league publishes them."
              />
            )}
          </QueryBoundary>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ item: { paddingTop: SPACING.gutter }, heading: { paddingTop: SPACING.section } });
