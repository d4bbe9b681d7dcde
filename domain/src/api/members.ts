import { z } from 'zod';
import { invitationSchema } from '../members/invitation.ts';
import { memberSchema } from '../members/member.ts';
import { defineEndpoint } from './endpoint.ts';

const memberListSchema = z.object({
  leagueId: z.string(),
  members: z.array(memberSchema),
  invitations: z.array(invitationSchema).describe('Open invitations that the caller may revoke'),
});
export type MemberList = z.infer<typeof memberListSchema>;

export const membersApi = {
  listLeagueMembers: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/members',
    summary: "List a league's staff and captains, with their open invitations.",
    response: memberListSchema,
  }),
  removeLeagueMember: defineEndpoint({
    method: 'DELETE',
    path: '/leagues/:leagueId/members/:userId',
    summary: 'Remove a staff member and revoke their invitations. The last one cannot be removed.',
  }),
  listTeamMembers: defineEndpoint({
    method: 'GET',
    path: '/teams/:teamId/members',
    summary: "List a team's captains and members, with their open invitations.",
    response: memberListSchema,
  }),
  removeTeamMember: defineEndpoint({
    method: 'DELETE',
    path: '/teams/:teamId/members/:userId',
    summary: "Leave a team, or remove someone from it and revoke the team's link. Only staff remove a captain.",
  }),
};
