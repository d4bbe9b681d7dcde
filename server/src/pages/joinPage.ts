import { html } from '@remix-run/html-template';
import { pagesApi } from '@homestand/domain/api/pages';
import { normalizeJoinCode } from '@homestand/domain/pickup/joinCode';
import { getSportRules } from '@homestand/domain/sports/registry';
import { getGroupByCode, GUESSES_PER_IP } from '../pickup/joinCodes.ts';
import { createInvitationPage } from './components/invitation.ts';
import { defineSecretPage } from './definePage.ts';

/** Shows the holder of a code the group's name and sport, and nothing about its members or games. */
export const joinPageRoutes = defineSecretPage(pagesApi.getJoinPage, async ({ params, ipAddress }, context) => {
  await context.rateLimiter.consume(GUESSES_PER_IP, ipAddress);
  const group = await getGroupByCode(context.database, params.code);
  const description = `${getSportRules(group.sport).name} pickup group`;
  return createInvitationPage(
    { ...group, logoUrl: null },
    { title: `Join ${group.name}`, description },
    html`<small>${description}</small>
      <div class="card center">
        <small class="label center">Group code</small>
        <p class="code center">${normalizeJoinCode(params.code)}</p>
      </div>
      <p>
        Tap Open in the app to join. If you don't have Homestand yet, install it, open Pickup groups and enter this
        code.
      </p>`,
  );
});
