import { z } from 'zod';
import { invitationPreviewSchema, invitationSchema } from '../members/invitation.ts';
import { memberRoleSchema } from '../members/member.ts';
import { userSchema } from '../users/user.ts';
import { defineEndpoint } from './endpoint.ts';

const createdInvitationSchema = invitationSchema.extend({ url: z.string(), token: z.string() });
export type CreatedInvitation = z.infer<typeof createdInvitationSchema>;

export const invitationsApi = {
  createLeagueInvitation: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/invitations',
    summary: 'Create a single-use link that makes its holder league staff.',
    response: createdInvitationSchema,
    status: 201,
  }),
  revokeLeagueInvitation: defineEndpoint({
    method: 'DELETE',
    path: '/leagues/:leagueId/invitations/:invitationId',
    summary: 'Revoke a staff link.',
  }),
  createTeamInvitation: defineEndpoint({
    method: 'POST',
    path: '/teams/:teamId/invitations',
    summary: "Create a single-use captain link (staff only), or replace the team's multi-use member link.",
    body: z.object({ role: memberRoleSchema.exclude(['staff']) }),
    response: createdInvitationSchema,
    status: 201,
  }),
  revokeTeamInvitation: defineEndpoint({
    method: 'DELETE',
    path: '/teams/:teamId/invitations/:invitationId',
    summary: "Revoke a captain link (staff only) or the team's member link.",
  }),
  getInvitation: defineEndpoint({
    method: 'GET',
    path: '/invitations/:token',
    summary: 'Get what a link grants and whether it still works.',
    response: invitationPreviewSchema,
  }),
  acceptInvitation: defineEndpoint({
    method: 'POST',
    path: '/invitations/:token/accept',
    summary: 'Take the role. A caller who already has it leaves the link unused. A closed link is a 410.',
    response: userSchema,
  }),
};
