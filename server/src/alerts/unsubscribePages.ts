import { html } from '@remix-run/html-template';
import { createMessagePage } from '../pages/document.ts';

export const UNSUBSCRIBE_PAGES = {
  confirmation: createMessagePage(
    'Stop alert emails?',
    html`<p>
        Homestand will no longer email you, even when a game is moved or called off. You still get sign-in codes, and
        alerts in the app.
      </p>
      <form method="post"><button class="button primary">Stop alert emails</button></form>`,
  ),
  success: createMessagePage('Alert emails are off', html`<p>You can turn them back on under Account in the app.</p>`),
  notFound: createMessagePage(
    'This link no longer works',
    html`<p>You can turn emails off under Account in the app.</p>`,
  ),
};
