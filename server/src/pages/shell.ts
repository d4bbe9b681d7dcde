import { html, type SafeHtml } from '@remix-run/html-template';
import { LEGAL_LINKS } from '@homestand/domain/api/legalPages';
import appLinks from '@homestand/domain/links/appLinks.json' with { type: 'json' };
import type { ServerContext } from '../context.ts';
import { RawResponse } from '../http/RawResponse.ts';
import { getPreviewPath, PREVIEW_HEIGHT, PREVIEW_WIDTH, type Preview } from '../previews/preview.ts';
import type { Settings } from '../settings.ts';
import { getAssetPath, type BundleName, type PageAssets } from './assets.ts';

export interface Page {
  title: string;
  content: SafeHtml;
  /** The page's own path, when the app has the same route. It adds "Open in the app". */
  appPath?: string;
  /** Adds Open Graph tags. Requires appPath. */
  preview?: Preview;
  /** Search engines skip a page by default. */
  isIndexed?: boolean;
  /** How often the browser replaces the elements that have an id and `data-region`. */
  refreshSeconds?: number;
  extraBundle?: BundleName;
}

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  // YouTube refuses to play for a page that sends no Referer. This policy sends it the origin and never the path.
  'Referrer-Policy': 'strict-origin-when-cross-origin',
  'Content-Security-Policy': [
    "default-src 'self'",
    "img-src 'self' https://i.ytimg.com",
    'frame-src https://www.youtube.com',
    // Team colours are style attributes.
    "style-src-attr 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'self'",
  ].join('; '),
};

function renderOpenGraphTags({ title, description, card }: Preview, appPath: string, publicUrl: string): SafeHtml {
  const properties = {
    type: 'website',
    site_name: 'Homestand',
    title,
    description,
    url: publicUrl + appPath,
    image: publicUrl + getPreviewPath(appPath, card),
    'image:width': PREVIEW_WIDTH,
    'image:height': PREVIEW_HEIGHT,
    'image:alt': title,
  };
  return html`${Object.entries(properties).map(([name, value]) => html`<meta property="og:${name}" content="${value}" />`)}
    <meta name="description" content="${description}" />
    <meta name="twitter:card" content="summary_large_image" />`;
}

function renderStoreLinks({ appStoreUrl, playStoreUrl }: Settings): SafeHtml {
  return html`<p class="row">
    ${appStoreUrl && html`<a class="button" href="${appStoreUrl}">Get it for iPhone</a>`}
    ${playStoreUrl && html`<a class="button" href="${playStoreUrl}">Get it for Android</a>`}
  </p>`;
}

function renderBundleTags(pageAssets: PageAssets, name: BundleName): SafeHtml {
  return html`<link rel="stylesheet" href="${getAssetPath(pageAssets, name, '.css')}" />
    <script defer src="${getAssetPath(pageAssets, name, '.js')}"></script>`;
}

/** The frame of every HTML page that the server sends. */
export function renderPage(page: Page, { settings, pageAssets }: ServerContext, status = 200): RawResponse {
  const { title, content, appPath, preview, isIndexed, refreshSeconds, extraBundle } = page;
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Homestand</title>
        ${preview && appPath && renderOpenGraphTags(preview, appPath, settings.publicUrl)}
        ${isIndexed ? null : html`<meta name="robots" content="noindex" />`}
        <link rel="icon" href="${getAssetPath(pageAssets, 'icon', '.png')}" />
        ${renderBundleTags(pageAssets, 'page')}${extraBundle && renderBundleTags(pageAssets, extraBundle)}
      </head>
      <body data-refresh-seconds="${refreshSeconds}">
        <header class="row bar">
          <a class="row" href="/"><span class="wordmark" role="img" aria-label="Homestand"></span></a>
          ${appPath && html`<a class="button primary" href="${appLinks.scheme}:/${appPath}">Open in the app</a>`}
        </header>
        <main>${content}</main>
        <footer>
          <small>Live scores, tables and alerts for your league.</small>${renderStoreLinks(settings)}
          <nav class="row" aria-label="About">
            ${LEGAL_LINKS.map(({ label, path }) => html`<a href="${path}">${label}</a>`)}
          </nav>
        </footer>
        <p id="offline" role="status" hidden>Offline · scores may be out of date</p>
      </body>
    </html>`;
  // The templates' indentation would be a third of the bytes.
  return new RawResponse(document.replace(/\n\s+/g, '\n'), PAGE_HEADERS, status);
}
