import { html, type SafeHtml } from '@remix-run/html-template';
import { accountDeletionApi } from '@homestand/domain/api/accountDeletion';
import { CODE_LENGTH } from '@homestand/domain/api/auth';
import { DELETION_EFFECTS } from '@homestand/domain/safety/deletionEffects';
import { createDocumentPage, createMessagePage, renderList } from '../pages/document.ts';
import type { Page } from '../pages/shell.ts';

const TITLE = 'Delete your account';

function renderError(message: string | undefined): SafeHtml | null {
  return message ? html`<p class="error" role="alert">${message}</p>` : null;
}

function renderCodeForm(email: string, content: SafeHtml): SafeHtml {
  return html`<form method="post" action="${accountDeletionApi.submitCodeForm.path}">
      <input type="hidden" name="email" value="${email}" />${content}
    </form>
    <a class="row link" href="${accountDeletionApi.getDeletionPage.path}">Start again</a>`;
}

export function createEmailPage(email = '', errorMessage?: string): Page {
  return createDocumentPage(
    TITLE,
    html`${renderList(DELETION_EFFECTS)}
      <p>This can't be undone. We email you a code to check that the account is yours.</p>
      <form method="post" action="${accountDeletionApi.submitEmailForm.path}">
        <label>Email <input type="email" name="email" value="${email}" autocomplete="email" required /></label>
        ${renderError(errorMessage)}
        <button class="button primary">Email me a code</button>
      </form>`,
  );
}

export function createCodePage(email: string, errorMessage?: string): Page {
  const content = html`<p>We sent a ${CODE_LENGTH}-digit code to ${email}.</p>
    <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required /></label>
    ${renderError(errorMessage)}
    <button class="button destructive">Delete my account</button>`;
  return createDocumentPage(TITLE, renderCodeForm(email, content));
}

export function createArchivePage({ email, code }: { email: string; code: string }, problem: string): Page {
  const content = html`<input type="hidden" name="code" value="${code}" />
    ${renderError(problem)}
    <p>
      To hand over, add another staff member or organiser in the app, then come back. An archived league or group stays
      readable, but nobody can update it once you have gone.
    </p>
    <button class="button destructive" name="archivesLeagues" value="true">Archive and delete my account</button>`;
  return createDocumentPage(TITLE, renderCodeForm(email, content));
}

export const DELETED_PAGE = createMessagePage(
  'Account deleted',
  html`<p>Homestand holds no account for this email address now.</p>`,
);
