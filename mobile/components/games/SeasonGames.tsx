import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '@homestand/domain/common/text';
import { involvesAnyTeam } from '@homestand/domain/following/agenda';
import { isGameInDivision } from '@homestand/domain/games/gameLists';
import { describeMatchday, type Matchday } from '@homestand/domain/games/matchdays';
import { listDivisionOptions, type LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { SponsorBanner } from '@/components/sponsors/SponsorBanner';
import { ScreenGrid } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SectionHeading } from '@/components/ui/Section';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { layout, SPACING } from '@/constants/theme';
import { useColumnCount } from '@/contexts/contentWidth';
import { useScreenActivity } from '@/contexts/screenActivity';
import { useLeagueGames } from '@/hooks/useLeague';
import { useMatchdayList, type MatchdayListItem } from '@/hooks/useMatchdayList';
import { useNowMs } from '@/hooks/useNowMs';
import { useRefresh } from '@/hooks/useRefresh';
import { useMyTeamIds } from '@/store/follows';
import { GameCard, GameCardSkeletons } from './GameCard';
import { MatchdayNavigator } from './MatchdayNavigator';
import { NoGames } from './NoGames';

const ALL_DIVISIONS = { value: 'all', label: 'All' };
const MY_TEAMS_FILTER = 'myTeams';

const ITEM_BATCH_SIZE = 40;

function MatchdayHeading({ matchday }: { matchday: Matchday }): ReactNode {
  const nowMs = useNowMs();
  return (
    <View style={styles.heading}>
      <SectionHeading {...describeMatchday(matchday, nowMs)} />
    </View>
  );
}

interface SeasonGamesProps {
  /** With the divisions of the season shown. */
  league: LeagueDetail;
  /** Set for a past season. */
  seasonId?: string;
  /** Scrolls with the list, above its filters. */
  children?: ReactNode;
}

export function SeasonGames({ league, seasonId, children }: SeasonGamesProps): ReactNode {
  const query = useLeagueGames(league.id, seasonId);
  const isWide = useColumnCount() > 1;
  const { terms } = getSportRules(league.sport);
  const myTeamIds = useMyTeamIds();
  const [pickedFilter, setPickedFilter] = useState(ALL_DIVISIONS.value);
  const divisionOptions = listDivisionOptions(league);
  const hasSeveralDivisions = divisionOptions.length > 1;
  const myTeamsOption = { value: MY_TEAMS_FILTER, label: `My ${terms.teams}` };
  const filterOptions = [
    ALL_DIVISIONS,
    ...(league.teams.some(({ id }) => myTeamIds.includes(id)) ? [myTeamsOption] : []),
    ...(hasSeveralDivisions ? divisionOptions : []),
  ];
  const filter = filterOptions.find(({ value }) => value === pickedFilter)?.value ?? ALL_DIVISIONS.value;
  const isDivisionFilter = divisionOptions.some(({ value }) => value === filter);

  const allGames = query.data?.games;
  const games = useMemo(() => {
    if (filter === MY_TEAMS_FILTER) return allGames?.filter((game) => involvesAnyTeam(game, myTeamIds)) ?? [];
    return allGames?.filter((game) => !isDivisionFilter || isGameInDivision(game, filter)) ?? [];
  }, [allGames, isDivisionFilter, filter, myTeamIds]);
  const { matchdays, selectedIndex, selectMatchday, items } = useMatchdayList(games);
  // In a browser, the rows of a covered screen have no height, so the list mounts every item that it is given.
  const isActive = useScreenActivity() === 'active';
  const [itemLimit, setItemLimit] = useState(ITEM_BATCH_SIZE);
  const listedItems = useMemo(() => items.slice(0, itemLimit), [items, itemLimit]);

  function renderItem({ item }: { item: MatchdayListItem }): ReactElement {
    if (item.type === 'heading') return <MatchdayHeading matchday={item.matchday} />;
    const division =
      hasSeveralDivisions && !isDivisionFilter
        ? divisionOptions.find(({ value }) => value === item.game.divisionId)
        : undefined;
    return (
      <View style={styles.item}>
        <GameCard
          game={item.game}
          caption={joinDetails([division?.label, item.game.homePlayer && item.game.roundName])}
          style={layout.grow}
        />
      </View>
    );
  }

  return (
    <ScreenGrid
      refresh={useRefresh(query)}
      data={listedItems}
      onEndReached={() => isActive && itemLimit < items.length && setItemLimit(itemLimit + ITEM_BATCH_SIZE)}
      onEndReachedThreshold={1.5}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      isFullWidth={(item) => item.type === 'heading'}
      renderItem={renderItem}
      ListHeaderComponent={
        <View>
          {children}
          {filterOptions.length > 1 && (
            <SelectorStrip label="Division" options={filterOptions} value={filter} onChange={setPickedFilter} />
          )}
          <View style={isWide && styles.columns}>
            <SponsorBanner
              sponsors={league.sponsors}
              placement="games"
              style={[styles.sponsor, isWide && layout.fill]}
            />
            <MatchdayNavigator
              matchdayTerm={terms.matchday}
              matchdays={matchdays}
              selectedIndex={selectedIndex}
              onSelect={selectMatchday}
              style={isWide && layout.fill}
            />
          </View>
        </View>
      }
      ListEmptyComponent={
        <View style={styles.item}>
          <QueryBoundary query={query} skeleton={<GameCardSkeletons />}>
            {() => <NoGames league={league} isPastSeason={seasonId !== undefined} />}
          </QueryBoundary>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row-reverse', alignItems: 'center', gap: SPACING.gutter },
  sponsor: { marginVertical: SPACING.tight / 2 },
  item: { flexGrow: 1, paddingTop: SPACING.tight, paddingBottom: SPACING.inner },
  heading: { paddingTop: SPACING.gutter, paddingBottom: SPACING.inner },
});
