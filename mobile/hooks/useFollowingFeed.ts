import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { followingApi } from '@homestand/domain/api/following';
import { teamsApi } from '@homestand/domain/api/teams';
import { involvesAnyTeam } from '@homestand/domain/following/agenda';
import type { FeedTeam, FollowingFeed } from '@homestand/domain/following/feed';
import { estimateGameMinutes } from '@homestand/domain/games/gameDuration';
import { mergeGames } from '@homestand/domain/games/gameLists';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { fetchFeed, isFeedAffectedByGame } from '@/services/followingFeed';
import { findCachedGames } from '@/services/leagueGames';
import { getQueryKey, queryClient } from '@/services/queryClient';
import { findCachedTeam } from '@/services/teams';
import { useMyTeamIds } from '@/store/follows';
import { useApiQuery } from './useApiQuery';

export type FeedContent = Omit<FollowingFeed, 'leagueIds'>;

function findCachedFeedTeam(teamId: string): FeedTeam | undefined {
  const team =
    queryClient.getQueryData<TeamDetail>(getQueryKey(teamsApi.getTeam, { params: { teamId } })) ??
    findCachedTeam(teamId);
  return team && { ...team, gameMinutes: estimateGameMinutes(team.league.sport) };
}

/** Drops teams that were unfollowed since the feed was fetched, and fills in newly followed ones from other caches. */
function selectFeedContent(feed: FollowingFeed | undefined, teamIds: string[]): FeedContent {
  const { teams = [], games = [], videos = [] } = feed ?? {};
  const teamsById = new Map(teams.map((team) => [team.id, team]));
  const missingTeamIds = teamIds.filter((teamId) => !teamsById.has(teamId));
  return {
    teams: teamIds.flatMap((teamId) => teamsById.get(teamId) ?? findCachedFeedTeam(teamId) ?? []),
    games: mergeGames(
      games.filter((game) => involvesAnyTeam(game, teamIds)),
      missingTeamIds.length > 0 ? findCachedGames((game) => involvesAnyTeam(game, missingTeamIds)) : [],
    ),
    videos: videos.filter(({ game }) => involvesAnyTeam(game, teamIds)),
  };
}

/** The user's followed and own teams in the user's order, with their games in schedule order. */
export function useFollowingFeed(): FeedContent & { query: UseQueryResult<FollowingFeed> } {
  const teamIds = useMyTeamIds();
  const query = useApiQuery(
    followingApi.getFeed,
    {},
    { queryFn: fetchFeed, meta: { isAffectedByGame: isFeedAffectedByGame } },
  );
  const content = useMemo(() => selectFeedContent(query.data, teamIds), [query.data, teamIds]);
  return { ...content, query };
}
