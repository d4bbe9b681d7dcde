import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { EndpointQuery, EndpointResponse } from '@homestand/domain/api/endpoint';
import { statisticsApi } from '@homestand/domain/api/statistics';
import { GAME_INDEPENDENT_META, UNSTORED_META } from '@/services/queryClient';
import { useApiQuery } from './useApiQuery';

type Api = typeof statisticsApi;
export type TeamStatisticsData = EndpointResponse<Api['getTeamStatistics']>;
export type PlayerStatisticsData = EndpointResponse<Api['getPlayerStatistics']>;

/** The screen stays in place while another season or stage loads. */
const KEEP_PREVIOUS = { placeholderData: keepPreviousData };

export function useLeaders(
  leagueId: string,
  query: EndpointQuery<Api['getLeaders']>,
): UseQueryResult<EndpointResponse<Api['getLeaders']>> {
  return useApiQuery(statisticsApi.getLeaders, { params: { leagueId }, query });
}

export function useNightSummary(
  leagueId: string,
  divisionId: string,
): UseQueryResult<EndpointResponse<Api['getNightSummary']>> {
  return useApiQuery(statisticsApi.getNightSummary, { params: { leagueId }, query: { divisionId } });
}

export function useTeamStatistics(
  teamId: string,
  query: EndpointQuery<Api['getTeamStatistics']>,
): UseQueryResult<TeamStatisticsData> {
  return useApiQuery(statisticsApi.getTeamStatistics, { params: { teamId }, query }, KEEP_PREVIOUS);
}

export function usePlayerStatistics(
  playerId: string,
  query: EndpointQuery<Api['getPlayerStatistics']> = {},
): UseQueryResult<PlayerStatisticsData> {
  return useApiQuery(statisticsApi.getPlayerStatistics, { params: { playerId }, query }, KEEP_PREVIOUS);
}

/** A manual statistic's whole table. Only its form reads it, so it is not cached. */
export function useEditableTable(
  leagueId: string,
  statisticId: string,
  seasonId: string | undefined,
): UseQueryResult<EndpointResponse<Api['getManualStatistic']>> {
  return useApiQuery(
    statisticsApi.getManualStatistic,
    { params: { leagueId, statisticId }, query: { seasonId } },
    { gcTime: 0, meta: { ...UNSTORED_META, ...GAME_INDEPENDENT_META } },
  );
}
