import { RawResponse } from '../http/RawResponse.ts';

/** The arguments are inserted unescaped, so they must be constants. */
function renderPage(title: string, contentHtml: string, status = 200): RawResponse {
  const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex">
<title>${title} · Homestand</title>
<style>
  body { max-width: 26rem; margin: 15vh auto; padding: 0 1.25rem; font: 1rem/1.5 system-ui, sans-serif; text-align: center }
  button { min-height: 3rem; padding: 0 1.5rem; border: 0; border-radius: 0.75rem; font: inherit; color: Canvas; background: CanvasText }
</style>
<main><h1>${title}</h1>${contentHtml}</main>
</html>`;
  return new RawResponse(html, { 'Content-Type': 'text/html; charset=utf-8' }, status);
}

export const UNSUBSCRIBE_PAGES = {
  confirmation: renderPage(
    'Stop alert emails?',
    `<p>Homestand will no longer email you, even when a game is moved or called off. You still get sign-in codes, and alerts in the app.</p>
<form method="post"><button>Stop alert emails</button></form>`,
  ),
  success: renderPage('Alert emails are off', '<p>You can turn them back on under Account in the app.</p>'),
  notFound: renderPage('This link no longer works', '<p>You can turn emails off under Account in the app.</p>', 404),
};
