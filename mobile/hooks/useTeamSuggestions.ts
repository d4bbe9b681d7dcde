import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { followingApi } from '@homestand/domain/api/following';
import { leaguesApi } from '@homestand/domain/api/leagues';
import type { ListedTeam } from '@homestand/domain/following/feed';
import { findTeamDetail } from '@homestand/domain/teams/teamDetail';
import { listActiveTeams } from '@homestand/domain/teams/teamGroups';
import { usePreferences } from '@/store/preferences';
import { SEARCH_QUERY_OPTIONS, useApiQuery } from './useApiQuery';
import { useDebouncedValue } from './useDebouncedValue';

/** Teams of any league that match searchText. Without one, the chosen league's teams, which are available offline. */
export function useTeamSuggestions(searchText: string): { query: UseQueryResult<unknown>; teams: ListedTeam[] } {
  const leagueId = usePreferences((state) => state.leagueId) ?? '';
  const debouncedText = useDebouncedValue(searchText.trim());
  const isSearch = debouncedText !== '' || leagueId === '';
  const searchQuery = useApiQuery(
    followingApi.searchTeams,
    { query: { query: debouncedText } },
    { ...SEARCH_QUERY_OPTIONS, enabled: isSearch },
  );
  const leagueQuery = useApiQuery(leaguesApi.getLeague, { params: { leagueId } }, { enabled: !isSearch });
  const league = leagueQuery.data;
  const leagueTeams = useMemo(
    () => (league ? listActiveTeams(league).flatMap(({ id }) => findTeamDetail(league, id) ?? []) : []),
    [league],
  );
  return isSearch
    ? { query: searchQuery, teams: searchQuery.data?.teams ?? [] }
    : { query: leagueQuery, teams: leagueTeams };
}
