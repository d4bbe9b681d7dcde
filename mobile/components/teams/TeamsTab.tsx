import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAYER_SEARCH_LIMIT } from '@homestand/domain/api/rosters';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { listCategories } from '@homestand/domain/teams/teamSearch';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { CategoryBracketLink } from '@/components/brackets/BracketLinks';
import { FollowButton } from '@/components/following/FollowButton';
import { SearchField } from '@/components/forms/SearchField';
import { LeagueTitle } from '@/components/leagues/LeagueTitle';
import { createAddEntrantsAction } from '@/components/leagueSetup/setupSteps';
import { PinnedPost } from '@/components/posts/PinnedPost';
import { SponsorBanner } from '@/components/sponsors/SponsorBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenGrid } from '@/components/ui/Lists';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/Section';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Separator } from '@/components/ui/Surfaces';
import { layout, SPACING } from '@/constants/theme';
import { useLeague } from '@/hooks/useLeague';
import { useRefresh } from '@/hooks/useRefresh';
import { useTeamSearch, type TeamSearchItem } from '@/hooks/useTeamSearch';
import { openTeam } from '@/services/navigation';
import { useCurrentUser } from '@/store/session';
import { PlayerRow } from './PlayerRow';
import { TeamRow } from './TeamRow';

function renderItem({ item }: { item: TeamSearchItem }): ReactElement {
  if (item.type === 'player') return <PlayerRow player={item.player} subtitle={item.teamName} />;
  if (item.type === 'team') {
    const { team } = item;
    return <TeamRow team={team} control={<FollowButton team={team} />} onPress={() => openTeam(team.id)} />;
  }
  return (
    <View style={styles.block}>
      <SectionHeading title={item.title} detail={item.detail} />
    </View>
  );
}

function RowSeparator({
  leadingItem,
  trailingItem,
}: Record<'leadingItem' | 'trailingItem', TeamSearchItem>): ReactNode {
  return leadingItem.type === trailingItem.type && <Separator />;
}

export function TeamsTab({ league }: { league: LeagueDetail }): ReactNode {
  const isStaff = isLeagueStaff(useCurrentUser(), league.id);
  const { terms, hasCompetitors } = getSportRules(league.sport);
  const playersTerm = `${terms.player}s`;
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<string>();
  const { items, playerCount, playerStatus } = useTeamSearch(league, searchText, category);
  const categoryOptions = listCategories(league).map((name) => ({ value: name, label: name }));
  const hasCategoryFilter =
    !hasCompetitors && league.divisions.some((division) => division.category !== league.divisions[0]?.category);

  function renderFooter(): ReactNode {
    if (playerStatus === 'error') {
      return <Notice message={`Only ${terms.teams} were searched. Finding ${playersTerm} needs a connection.`} />;
    }
    if (playerCount === PLAYER_SEARCH_LIMIT)
      return <Notice message={`There are more ${playersTerm}. Type more of the name.`} />;
    if (items.length > 0) return null;
    if (playerStatus === 'pending') return <SkeletonRows count={3} />;
    return playerStatus === 'idle' ? (
      <EmptyState
        icon="shirt-outline"
        title={`No ${terms.teams} yet`}
        message="They appear here as soon as the league adds them."
        action={isStaff ? createAddEntrantsAction(league) : undefined}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message="Check the spelling, or type only part of the name."
        action={category ? { label: 'Search all categories', onPress: () => setCategory(undefined) } : undefined}
      />
    );
  }

  return (
    <ScreenGrid
      refresh={useRefresh(useLeague(league.id))}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      isFullWidth={(item) => item.type === 'heading'}
      renderItem={renderItem}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <View style={layout.tightStack}>
          <LeagueTitle league={league} />
          {league.pinnedPost && <PinnedPost leagueId={league.id} post={league.pinnedPost} />}
          <SearchField
            label={`Search ${terms.teams} and ${playersTerm}`}
            value={searchText}
            onChangeText={setSearchText}
          />
          {hasCategoryFilter && (
            <SelectorStrip
              label="Category"
              options={[{ value: undefined, label: 'All' }, ...categoryOptions]}
              value={category}
              onChange={setCategory}
            />
          )}
          {searchText === '' && <CategoryBracketLink league={league} category={category} />}
          {searchText === '' && <SponsorBanner sponsors={league.sponsors} placement="teams" style={styles.sponsor} />}
        </View>
      }
      ListFooterComponent={<View style={styles.block}>{renderFooter()}</View>}
    />
  );
}

const styles = StyleSheet.create({ sponsor: { marginTop: SPACING.tight }, block: { paddingTop: SPACING.gutter } });
