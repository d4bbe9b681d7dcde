import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { getTeamSide, type Game } from '@homestand/domain/games/game';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { Team } from '@homestand/domain/teams/team';
import { findTeamDetail, type TeamDetail } from '@homestand/domain/teams/teamDetail';
import { getCachedFeed } from './followingFeed';
import type { LeagueGames } from './leagueGames';
import { getQueryKey, queryClient } from './queryClient';

// A team's page draws from its league's cached data or the Following feed before its own requests answer, and offline.

export function findCachedTeam(teamId: string): TeamDetail | undefined {
  const leagueTeam = queryClient
    .getQueriesData<LeagueDetail>({ queryKey: [leaguesApi.getLeague.path] })
    .map(([, league]) => league && findTeamDetail(league, teamId))
    .find((team) => team && team.division?.seasonId === team.currentSeasonId);
  return getCachedFeed().teams.find(({ id }) => id === teamId) ?? leagueTeam;
}

export function findCachedTeamGames({ id, leagueId }: Team): { leagueId: string; games: Game[] } | undefined {
  const feed = getCachedFeed();
  const cached =
    queryClient.getQueryData<LeagueGames>(getQueryKey(gamesApi.listLeagueGames, { params: { leagueId } })) ??
    (feed.teams.some((team) => team.id === id) ? feed : undefined);
  return cached && { leagueId, games: cached.games.filter((game) => getTeamSide(game, id) !== null) };
}
