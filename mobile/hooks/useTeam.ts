import type { UseQueryResult } from '@tanstack/react-query';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import { teamsApi } from '@homestand/domain/api/teams';
import { getTeamSide } from '@homestand/domain/games/game';
import type { Team } from '@homestand/domain/teams/team';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { GAME_INDEPENDENT_META } from '@/services/queryClient';
import { findCachedTeam, findCachedTeamGames } from '@/services/teams';
import { useApiQuery } from './useApiQuery';

export function useTeam(teamId: string): UseQueryResult<TeamDetail> {
  return useApiQuery(
    teamsApi.getTeam,
    { params: { teamId } },
    { initialData: () => findCachedTeam(teamId), initialDataUpdatedAt: 0 },
  );
}

/** The team's games of one season (default: the current one), in schedule order. */
export function useTeamGames(
  team: Team,
  seasonId?: string,
): UseQueryResult<EndpointResponse<typeof teamsApi.listTeamGames>> {
  return useApiQuery(
    teamsApi.listTeamGames,
    { params: { teamId: team.id }, query: { seasonId } },
    {
      initialData: () => (seasonId === undefined ? findCachedTeamGames(team) : undefined),
      initialDataUpdatedAt: 0,
      meta: { isAffectedByGame: (game) => game.status !== 'live' && getTeamSide(game, team.id) !== null },
    },
  );
}

export function useRoster(
  teamId: string,
  pickupGameId?: string,
): UseQueryResult<EndpointResponse<typeof teamsApi.listPlayers>> {
  return useApiQuery(
    teamsApi.listPlayers,
    { params: { teamId }, query: pickupGameId ? { pickupGameId } : undefined },
    { meta: GAME_INDEPENDENT_META },
  );
}
