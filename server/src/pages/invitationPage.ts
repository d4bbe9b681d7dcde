import { html, type SafeHtml } from '@remix-run/html-template';
import { pagesApi } from '@homestand/domain/api/pages';
import { CLOSED_INVITATION_MESSAGES, type InvitationRole } from '@homestand/domain/members/invitation';
import { describeInvitation, getInvitationOwner, ROLE_TEXTS } from '@homestand/domain/members/roleTexts';
import { getInvitationPreview } from '../invitations/service.ts';
import { createInvitationPage } from './components/invitation.ts';
import { defineSecretPage } from './definePage.ts';

function renderInstructions(role: InvitationRole): SafeHtml {
  return html`<section class="card">
      <small class="label">You will be able to</small>
      <ul>
        ${ROLE_TEXTS[role].permissions.map((permission) => html`<li>${permission}</li>`)}
      </ul>
    </section>
    <small
      >To accept, tap Open in the app. If you don't have Homestand yet, install it and open this link again.</small
    >`;
}

export const invitationPageRoutes = defineSecretPage(pagesApi.getInvitationPage, async ({ params }, context) => {
  const invitation = await getInvitationPreview(context, params.token);
  const { league, team, status, role } = invitation;
  const owner = getInvitationOwner(invitation);
  const title = `Invitation to ${owner.name}`;
  const description = status === 'open' ? describeInvitation(invitation) : CLOSED_INVITATION_MESSAGES[status];
  return createInvitationPage(
    owner,
    { title, description, footer: (league ?? owner).name },
    html`${team && league && html`<small>${league.name}</small>`}
      <p>${description}</p>
      ${status === 'open' ? renderInstructions(role) : null}`,
  );
});
