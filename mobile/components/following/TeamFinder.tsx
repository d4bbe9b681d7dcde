import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '@homestand/domain/common/text';
import { SearchField } from '@/components/forms/SearchField';
import { TeamRow } from '@/components/teams/TeamRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Separator } from '@/components/ui/Surfaces';
import { layout, SPACING } from '@/constants/theme';
import { useTeamSuggestions } from '@/hooks/useTeamSuggestions';
import { openTeam } from '@/services/navigation';
import { FollowButton } from './FollowButton';

/** Offers teams to follow, with a search across all leagues. `introduction` scrolls above the search field. */
export function TeamFinder({ introduction }: { introduction?: ReactNode }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const { query, teams } = useTeamSuggestions(searchText);
  return (
    <ScreenList
      data={teams}
      keyExtractor={(team) => team.id}
      ItemSeparatorComponent={Separator}
      renderItem={({ item: team }) => (
        <TeamRow
          team={team}
          subtitle={joinDetails([team.division?.name, team.league.name])}
          onPress={() => openTeam(team.id)}
          control={<FollowButton team={team} />}
        />
      )}
      ListHeaderComponent={
        <View style={[layout.stack, styles.header]}>
          {introduction}
          <SearchField label="Search teams in any league" value={searchText} onChangeText={setSearchText} />
        </View>
      }
      ListEmptyComponent={
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon="search-outline"
              title="No teams found"
              message="Search by the name of the team or of its league."
            />
          )}
        </QueryBoundary>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.tight } });
