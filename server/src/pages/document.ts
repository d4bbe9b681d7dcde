import { html, type SafeHtml } from '@remix-run/html-template';
import type { Page } from './shell.ts';

export function renderList(items: readonly string[]): SafeHtml {
  return html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

function createSectionPage(className: string, title: string, body: SafeHtml): Page {
  return {
    title,
    content: html`<section class="${className}">
      <h1>${title}</h1>
      ${body}
    </section>`,
  };
}

/** A page of running text or a form, in one narrow column. */
export function createDocumentPage(title: string, body: SafeHtml): Page {
  return createSectionPage('document', title, body);
}

/** A page of one centred heading with text or a form beneath it. */
export function createMessagePage(title: string, body: SafeHtml): Page {
  return createSectionPage('message', title, body);
}
