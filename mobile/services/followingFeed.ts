import { followingApi } from '@homestand/domain/api/following';
import { involvesAnyTeam } from '@homestand/domain/following/agenda';
import type { FollowingFeed } from '@homestand/domain/following/feed';
import { MAX_FOLLOWED_TEAMS } from '@homestand/domain/following/follows';
import type { Game } from '@homestand/domain/games/game';
import { teamSummarySchema } from '@homestand/domain/teams/team';
import { getMyTeamIds, useFollows } from '@/store/follows';
import { useSession } from '@/store/session';
import { callApi } from './apiClient';
import { getQueryKey, queryClient } from './queryClient';

const EMPTY_FEED: FollowingFeed = { leagueIds: [], teams: [], games: [], videos: [] };

// The query key omits the team ids, so the stored feed stays usable after following or unfollowing offline.
export function getCachedFeed(): FollowingFeed {
  return queryClient.getQueryData(getQueryKey(followingApi.getFeed, {})) ?? EMPTY_FEED;
}

/** A guest has no account to sync with, so the feed tells the device of renamed and deleted teams. */
function updateGuestFollows(requestedTeamIds: string[], { teams }: FollowingFeed): void {
  if (useSession.getState().cacheOwnerId !== null) return;
  useFollows.setState(({ follows }) => ({
    follows: follows.flatMap((follow) => {
      const team = teams.find(({ id }) => id === follow.team.id);
      if (team) return { ...follow, team: teamSummarySchema.parse(team) };
      return requestedTeamIds.includes(follow.team.id) ? [] : follow;
    }),
  }));
}

export async function fetchFeed(): Promise<FollowingFeed> {
  const teamIds = getMyTeamIds().slice(0, MAX_FOLLOWED_TEAMS);
  if (teamIds.length === 0) return EMPTY_FEED;
  const feed = await callApi(followingApi.getFeed, { query: { teamIds: teamIds.join() } });
  updateGuestFollows(teamIds, feed);
  return feed;
}

/** A live game is patched into the feed, and needs a request only when the feed lacks it or its videos. */
export function isFeedAffectedByGame(game: Game): boolean {
  if (game.status !== 'live') return true;
  const { games, videos } = getCachedFeed();
  const lacksVideos = game.videoIds.length > 0 && !videos.some(({ gameId }) => gameId === game.id);
  return involvesAnyTeam(game, getMyTeamIds()) && (lacksVideos || !games.some(({ id }) => id === game.id));
}
