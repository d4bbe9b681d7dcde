import type { UseQueryResult } from '@tanstack/react-query';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { membersApi, type MemberList } from '@homestand/domain/api/members';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import type { InvitationPreview } from '@homestand/domain/members/invitation';
import { GAME_INDEPENDENT_META, UNSTORED_META } from '@/services/queryClient';
import { useApiQuery } from './useApiQuery';

/** These queries hold invitation tokens, so they are never stored on the phone. */
const QUERY_OPTIONS = {
  staleTime: 0,
  meta: { ...UNSTORED_META, ...GAME_INDEPENDENT_META },
};

export function useLeagueMembers(leagueId: string): UseQueryResult<MemberList> {
  return useApiQuery(membersApi.listLeagueMembers, { params: { leagueId } }, QUERY_OPTIONS);
}

export function useTeamMembers(teamId: string): UseQueryResult<MemberList> {
  return useApiQuery(membersApi.listTeamMembers, { params: { teamId } }, QUERY_OPTIONS);
}

export function useInvitation(token: string): UseQueryResult<InvitationPreview> {
  return useApiQuery(invitationsApi.getInvitation, { params: { token } }, QUERY_OPTIONS);
}

export function useTeamAdminInvitations(): UseQueryResult<Pick<MemberList, 'invitations'>> {
  return useApiQuery(standaloneTeamsApi.listInvitations, {}, QUERY_OPTIONS);
}
