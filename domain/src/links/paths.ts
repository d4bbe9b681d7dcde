import { buildRequest, type EndpointQuery } from '../api/endpoint.ts';
import { pagesApi } from '../api/pages.ts';
import { findPastSeasonId, type LeagueDetail } from '../leagues/league.ts';

export function getGamePath(gameId: string): string {
  return buildRequest(pagesApi.getGamePage, { params: { gameId } }).url;
}

export function getBoardPath(gameId: string): string {
  return buildRequest(pagesApi.getBoardPage, { params: { gameId } }).url;
}

export function getTeamPath(teamId: string): string {
  return buildRequest(pagesApi.getTeamPage, { params: { teamId } }).url;
}

export function getPlayerPath(playerId: string): string {
  return buildRequest(pagesApi.getPlayerPage, { params: { playerId } }).url;
}

export function getLeaguePath(leagueId: string, query: EndpointQuery<typeof pagesApi.getLeaguePage> = {}): string {
  return buildRequest(pagesApi.getLeaguePage, { params: { leagueId }, query }).url;
}

export function getStandingsPath(leagueId: string, divisionId?: string): string {
  return buildRequest(pagesApi.getStandingsPage, { params: { leagueId }, query: { divisionId } }).url;
}

/** The standings of the season that `league` was loaded for. A division identifies a past season. */
export function getSeasonStandingsPath(league: LeagueDetail): string {
  return getStandingsPath(league.id, findPastSeasonId(league) && league.divisions[0]?.id);
}

export type LeadersLocation = EndpointQuery<typeof pagesApi.getLeadersPage>;

export function getLeadersPath(leagueId: string, query: LeadersLocation): string {
  return buildRequest(pagesApi.getLeadersPage, { params: { leagueId }, query }).url;
}

export type BracketLocation = EndpointQuery<typeof pagesApi.getBracketPage>;

export function getBracketPath(leagueId: string, query: BracketLocation = {}): string {
  return buildRequest(pagesApi.getBracketPage, { params: { leagueId }, query }).url;
}

export function getJoinPath(code: string): string {
  return buildRequest(pagesApi.getJoinPage, { params: { code } }).url;
}

/** A route of the app only: a group has no public page. */
export function getGroupPath(groupId: string): string {
  return `/pickup/${groupId}`;
}

export function getChatPath(channelId: string): string {
  return `/chat/${channelId}`;
}

/** The moderation screen of a league or, for null, of operators. */
export function getReportsPath(leagueId: string | null): string {
  return leagueId === null
    ? pagesApi.getOperatorReportsPage.path
    : buildRequest(pagesApi.getLeagueReportsPage, { params: { leagueId } }).url;
}
