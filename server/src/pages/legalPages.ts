import { html, type SafeHtml } from '@remix-run/html-template';
import { accountDeletionApi } from '@homestand/domain/api/accountDeletion';
import type { Endpoint } from '@homestand/domain/api/endpoint';
import { legalPagesApi } from '@homestand/domain/api/legalPages';
import { COMMUNITY_RULES } from '@homestand/domain/safety/communityRules';
import { DELETION_EFFECTS } from '@homestand/domain/safety/deletionEffects';
import { allowAnyone } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import type { Settings } from '../settings.ts';
import { createDocumentPage, renderList } from './document.ts';
import { renderPage } from './shell.ts';

const DELETION_PARAGRAPH = html`<p>
  You can delete your account at any time, under Account in the app or
  <a href="${accountDeletionApi.getDeletionPage.path}">on this website</a>.
</p>`;

function renderEmailLink({ contactEmail }: Settings): SafeHtml {
  return html`<a href="mailto:${contactEmail}">${contactEmail}</a>`;
}

function renderTerms(settings: Settings): SafeHtml {
  return html`<p>
      This Homestand service is run by ${settings.operatorName}. You accept these terms before you first post.
    </p>
    <h2>Community rules</h2>
    ${renderList(COMMUNITY_RULES)}
    <h2>Your content</h2>
    <p>
      What you post stays yours, and you are responsible for it. You allow us to store it and show it to the people you
      posted it for. If you run a league or a team, publish only names and photos that you have permission to publish.
    </p>
    <h2>Reports and suspension</h2>
    <p>
      You can report any message, story or user, and block any user. Reports are reviewed within 24 hours. We may remove
      content and suspend accounts that break these rules. To appeal, write to ${renderEmailLink(settings)}.
    </p>
    <h2>The service</h2>
    <p>
      Leagues and their volunteers enter the schedules and scores, so these can be wrong or late. Nothing is sold in the
      app: any fee is between you and your league or group.
    </p>
    <h2>Leaving</h2>
    ${DELETION_PARAGRAPH}`;
}

function renderPrivacyPolicy(settings: Settings): SafeHtml {
  return html`<p>
      ${settings.operatorName} is responsible for your data on this Homestand service. It is used only to run the
      service, and is never sold or used to track you.
    </p>
    <h2>What we store</h2>
    ${renderList([
      'Your email address, to sign you in and to send the alerts that you choose.',
      'Your name, username, settings, roles, followed teams and blocks.',
      'What you post or enter: messages, stories, likes, reports, scores, photos, attendance and payment marks.',
      'Your IP address, briefly, to limit abuse.',
    ])}
    <h2>Who sees it</h2>
    ${renderList([
      "Leagues' schedules, results, rosters and stories are public. Other users never see your email address.",
      'Chats and pickup groups are visible to their members only. They are not end-to-end encrypted.',
      "A reported message is shown to us and, unless it is a direct message, to the league's staff or the group's organiser. The rest of the chat is not.",
      'Location data is removed from every photo that you upload.',
      'Videos and their thumbnails load from YouTube, which then sees your IP address.',
    ])}
    <h2>How long we keep it</h2>
    <p>
      Stories are deleted after 24 hours and alerts after 60 days. The rest stays until it or your account is deleted.
    </p>
    <h2>Deleting your account</h2>
    ${DELETION_PARAGRAPH} ${renderList(DELETION_EFFECTS)}
    <p>
      If your account is suspended, we keep its username and a hash of its email address until the suspension is lifted.
    </p>
    <h2>Questions and requests</h2>
    <p>To get a copy of your data or have it corrected, write to ${renderEmailLink(settings)}.</p>`;
}

function renderContactDetails(settings: Settings): SafeHtml {
  return html`<div class="card">
      <small class="label">Run by</small>
      <p><strong>${settings.operatorName}</strong></p>
      ${settings.operatorAddress && html`<p>${settings.operatorAddress}</p>`}
      <p>Write to ${renderEmailLink(settings)}.</p>
    </div>
    <p>For a wrong score, roster or schedule, ask your league's staff: they can correct it at once.</p>
    <p>To report a message, press and hold it in the app.</p>
    ${DELETION_PARAGRAPH}`;
}

function defineLegalPage(endpoint: Endpoint, title: string, renderBody: (settings: Settings) => SafeHtml): Route {
  return defineRoute(endpoint, allowAnyone, (_input, context) =>
    Promise.resolve(
      renderPage({ ...createDocumentPage(title, renderBody(context.settings)), isIndexed: true }, context),
    ),
  );
}

export const legalPageRoutes: Route[] = [
  defineLegalPage(legalPagesApi.getTermsPage, 'Terms of use', renderTerms),
  defineLegalPage(legalPagesApi.getPrivacyPage, 'Privacy policy', renderPrivacyPolicy),
  defineLegalPage(legalPagesApi.getContactPage, 'Contact', renderContactDetails),
];
