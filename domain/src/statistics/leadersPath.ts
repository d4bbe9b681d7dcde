import { buildRequest, type EndpointQuery } from '../api/endpoint.ts';
import { pagesApi } from '../api/pages.ts';

export type LeadersLocation = EndpointQuery<typeof pagesApi.getLeadersPage>;

/** The app route, and shared link, of the leader tables or of one of them. It takes the API's query parameters. */
export function getLeadersPath(leagueId: string, query: LeadersLocation): string {
  return buildRequest(pagesApi.getLeadersPage, { params: { leagueId }, query }).url;
}
