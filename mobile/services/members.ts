import { invitationsApi } from '@homestand/domain/api/invitations';
import { membersApi } from '@homestand/domain/api/members';
import type { Invitation } from '@homestand/domain/members/invitation';
import type { MemberRole, MemberScope } from '@homestand/domain/members/member';
import { sendMutation } from './mutations';

export function createInvitation({ leagueId, teamId }: MemberScope, role: MemberRole): Promise<Invitation> {
  return teamId === null || role === 'staff'
    ? sendMutation(invitationsApi.createLeagueInvitation, { params: { leagueId } })
    : sendMutation(invitationsApi.createTeamInvitation, { params: { teamId }, body: { role } });
}

export function revokeInvitation({ leagueId, teamId }: MemberScope, invitationId: string): Promise<void> {
  return teamId === null
    ? sendMutation(invitationsApi.revokeLeagueInvitation, { params: { leagueId, invitationId } })
    : sendMutation(invitationsApi.revokeTeamInvitation, { params: { teamId, invitationId } });
}

export function removeMember({ leagueId, teamId }: MemberScope, userId: string): Promise<void> {
  return teamId === null
    ? sendMutation(membersApi.removeLeagueMember, { params: { leagueId, userId } })
    : sendMutation(membersApi.removeTeamMember, { params: { teamId, userId } });
}
