import { html } from '@remix-run/html-template';
import type { ApiError } from '@homestand/domain/api/errors';
import appLinks from '@homestand/domain/links/appLinks.json' with { type: 'json' };
import type { ServerContext } from '../context.ts';
import type { RawResponse } from '../http/RawResponse.ts';
import { createMessagePage } from './document.ts';
import { renderPage, type Page } from './shell.ts';

/** An error under one of these path prefixes is answered with a page. */
const RESOURCE_NAMES_BY_PREFIX = {
  '/game/': 'Game',
  '/team/': 'Team',
  '/player/': 'Player',
  '/league/': 'Page',
  '/invite/': 'Invitation',
  '/join/': 'Code',
  '/unsubscribe/': 'Page',
  '/previews/': 'Image',
};

/** Returns undefined for a URL of the JSON API. */
export function findPageResourceName(url: string): string | undefined {
  return Object.entries(RESOURCE_NAMES_BY_PREFIX).find(([prefix]) => url.startsWith(prefix))?.[1];
}

type PageError = Pick<ApiError, 'status' | 'message'>;

function createErrorPage({ status, message }: PageError, url: string): Page {
  if (status === 429) return createMessagePage('Too many tries', html`<p>${message}</p>`);
  if (status >= 500) return createMessagePage('Something went wrong', html`<p>Reload the page in a moment.</p>`);
  return createMessagePage(
    `${findPageResourceName(url) ?? 'Page'} not found`,
    html`<p>The link may be incomplete, or what it led to is private or was removed. Ask for it again.</p>`,
  );
}

/** A private league's page is the same 404 as an unknown one. Its members get there with "Open in the app". */
export function renderErrorPage(error: PageError, url: string, context: ServerContext): RawResponse {
  const page = createErrorPage(error, url);
  const isAppPath = appLinks.pathPrefixes.some((prefix) => url.startsWith(prefix));
  return renderPage({ ...page, appPath: isAppPath ? url : undefined }, context, error.status);
}
