import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LEAGUE_SEARCH_LIMIT, leaguesApi } from '@homestand/domain/api/leagues';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Sport } from '@homestand/domain/sports/sport';
import { formatTeamCount } from '@homestand/domain/teams/teamGroups';
import { SearchField } from '@/components/forms/SearchField';
import { SPORT_OPTIONS } from '@/components/sports/sportOptions';
import { Crest } from '@/components/teams/Crest';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/Lists';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { Separator } from '@/components/ui/Surfaces';
import { layout } from '@/constants/theme';
import { SEARCH_QUERY_OPTIONS, useApiQuery } from '@/hooks/useApiQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { openLeague } from '@/services/navigation';

const FILTER_OPTIONS = [{ value: undefined, label: 'All' }, ...SPORT_OPTIONS];

export function LeagueFinder({ initialSport }: { initialSport: Sport | undefined }): ReactNode {
  const [sport, setSport] = useState(initialSport);
  const [searchText, setSearchText] = useState('');
  const [isFlashOnly, setIsFlashOnly] = useState(false);
  const searchQuery = useDebouncedValue(searchText.trim());
  const query = useApiQuery(
    leaguesApi.searchLeagues,
    { query: { sport, query: searchQuery, type: isFlashOnly ? 'flash' : undefined } },
    searchQuery ? SEARCH_QUERY_OPTIONS : {},
  );

  return (
    <>
      <View style={[layout.gutter, layout.tightStack]}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <SearchField label="Search leagues" value={searchText} onChangeText={setSearchText} />
          </View>
          <Chip icon="flash" label="Flash" isSelected={isFlashOnly} onPress={() => setIsFlashOnly(!isFlashOnly)} />
        </View>
        <SelectorStrip label="Sport" options={FILTER_OPTIONS} value={sport} onChange={setSport} />
      </View>
      <QueryBoundary query={query}>
        {({ leagues }) => (
          <ScreenList
            data={leagues}
            keyExtractor={(league) => league.id}
            ItemSeparatorComponent={Separator}
            renderItem={({ item: league }) => (
              <ListRow
                leading={<Crest owner={league} size={40} />}
                title={league.name}
                subtitle={`${getSportRules(league.sport).name} · ${formatTeamCount(league.teamCount, league.sport)}`}
                trailing={league.isFlash ? <Badge label="Flash" color="orange" /> : undefined}
                onPress={() => openLeague(league.id)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title={isFlashOnly ? 'No flash tournaments found' : 'No leagues found'}
                message={
                  searchQuery
                    ? 'Check the spelling, or ask your league for its link.'
                    : `No ${isFlashOnly ? 'one-day tournament' : 'league'} has been set up here yet.`
                }
                action={sport && { label: 'Search all sports', onPress: () => setSport(undefined) }}
              />
            }
            ListFooterComponent={
              leagues.length === LEAGUE_SEARCH_LIMIT ? (
                <Notice message="There are more leagues. Search by name to find yours." />
              ) : (
                <>
                  <Button
                    variant={leagues.length === 0 ? 'outlined' : 'text'}
                    icon="add"
                    label="Create a league"
                    onPress={() => router.push({ pathname: '/new-league', params: { sport } })}
                  />
                  <Button
                    variant="text"
                    icon="flash-outline"
                    label="Run a flash tournament"
                    onPress={() => router.push({ pathname: '/new-tournament', params: { sport } })}
                  />
                </>
              )
            }
          />
        )}
      </QueryBoundary>
    </>
  );
}
