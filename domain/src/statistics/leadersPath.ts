import { buildRequest, type EndpointQuery } from '../api/endpoint.ts';
import { statisticsApi } from '../api/statistics.ts';

export type LeadersLocation = EndpointQuery<typeof statisticsApi.getLeaders>;

/** The app route, and shared link, of the leader tables or of one of them. It takes the API's query parameters. */
export function getLeadersPath(leagueId: string, query: LeadersLocation): string {
  return buildRequest(
    { ...statisticsApi.getLeaders, path: '/league/:leagueId/leaders' },
    { params: { leagueId }, query },
  ).url;
}
