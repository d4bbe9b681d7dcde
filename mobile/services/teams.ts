import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { getTeamSide, type Game } from '@homestand/domain/games/game';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { Team } from '@homestand/domain/teams/team';
import { findTeamDetail, type TeamDetail } from '@homestand/domain/teams/teamDetail';
import type { LeagueGames } from './leagueGames';
import { getQueryKey, queryClient } from './queryClient';

// A team's page draws from its league's cached data before its own requests answer, and offline.

export function findCachedTeam(teamId: string): TeamDetail | undefined {
  return queryClient
    .getQueriesData<LeagueDetail>({ queryKey: [leaguesApi.getLeague.path] })
    .map(([, league]) => league && findTeamDetail(league, teamId))
    .find((team) => team && team.division?.seasonId === team.currentSeasonId);
}

export function findCachedTeamGames({ id, leagueId }: Team): { leagueId: string; games: Game[] } | undefined {
  const cached = queryClient.getQueryData<LeagueGames>(getQueryKey(gamesApi.listLeagueGames, { params: { leagueId } }));
  return cached && { leagueId, games: cached.games.filter((game) => getTeamSide(game, id) !== null) };
}
