const PLAYER_PAGE = `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: #234">
  <button onclick="document.body.requestFullscreen()">Full screen</button>`;

/** Answers YouTube's pages locally, and records the URL of each player load in page.playerUrls. Use it as `prepare`. */
export async function routeYouTube(page) {
  page.playerUrls = [];
  await page.context().route('https://i.ytimg.com/**', (route) => route.abort());
  await page.context().route('https://www.youtube.com/**', (route) => {
    if (route.request().isNavigationRequest()) page.playerUrls.push(new URL(route.request().url()));
    return route.fulfill({ contentType: 'text/html', body: PLAYER_PAGE });
  });
}

export function getPlayer(page) {
  return page.getByTitle('YouTube video player');
}

/** Waits until the player's page has loaded, and returns its only control. */
export async function waitForPlayer(page) {
  const fullScreenButton = getPlayer(page).contentFrame().getByRole('button', { name: 'Full screen' });
  await fullScreenButton.waitFor();
  return fullScreenButton;
}
