import type { UseQueryResult } from '@tanstack/react-query';
import { sanctionsApi, type SanctionList } from '@homestand/domain/api/sanctions';
import { getTeamSide } from '@homestand/domain/games/game';
import { useApiQuery } from './useApiQuery';

export function useLeagueSanctions(leagueId: string): UseQueryResult<SanctionList> {
  return useApiQuery(sanctionsApi.listLeagueSanctions, { params: { leagueId } });
}

/** A red card shows while its game is still in play. */
export function useTeamSanctions(teamId: string): UseQueryResult<SanctionList> {
  return useApiQuery(
    sanctionsApi.listTeamSanctions,
    { params: { teamId } },
    { meta: { isAffectedByGame: (game) => getTeamSide(game, teamId) !== null } },
  );
}

export function usePlayerSanctions(playerId: string): UseQueryResult<SanctionList> {
  return useApiQuery(sanctionsApi.listPlayerSanctions, { params: { playerId } });
}
