import { invitationsApi } from '@homestand/domain/api/invitations';
import { allowAnyone, allowRoles, allowSignedIn } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { acceptInvitation, createInvitation, getInvitationPreview, revokeInvitation } from './service.ts';

export const invitationRoutes: Route[] = [
  defineRoute(invitationsApi.createLeagueInvitation, allowRoles('staff'), (grant, context) =>
    createInvitation(context, grant, 'staff'),
  ),
  defineRoute(invitationsApi.revokeLeagueInvitation, allowRoles('staff'), ({ params, ...grant }, context) =>
    revokeInvitation(context, grant, params.invitationId),
  ),
  defineRoute(invitationsApi.createTeamInvitation, allowRoles('staff', 'captain'), ({ body, ...grant }, context) =>
    createInvitation(context, grant, body.role),
  ),
  defineRoute(invitationsApi.revokeTeamInvitation, allowRoles('staff', 'captain'), ({ params, ...grant }, context) =>
    revokeInvitation(context, grant, params.invitationId),
  ),
  defineRoute(invitationsApi.getInvitation, allowAnyone, ({ params }, context) =>
    getInvitationPreview(context, params.token),
  ),
  defineRoute(invitationsApi.acceptInvitation, allowSignedIn, ({ params, session }, context) =>
    acceptInvitation(context, params.token, session.userId),
  ),
];
