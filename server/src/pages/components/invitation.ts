import { html, type SafeHtml } from '@remix-run/html-template';
import type { CrestOwner } from '@homestand/domain/teams/identity';
import { createProfilePreview } from '../../previews/preview.ts';
import type { SharedPage } from '../definePage.ts';
import { renderCrest } from './identity.ts';

interface InvitationTexts {
  title: string;
  description: string;
  /** Of the preview image. */
  footer?: string;
}

/** The page of a link that invites its holder to `owner`. */
export function createInvitationPage(
  owner: CrestOwner,
  { title, description, footer = description }: InvitationTexts,
  body: SafeHtml,
): SharedPage {
  return {
    title,
    preview: createProfilePreview(title, description, { owner, overline: "You're invited", footer }),
    content: html`<section class="message">
      ${renderCrest(owner, 80)}
      <h1>${owner.name}</h1>
      ${body}
    </section>`,
  };
}
