import { expect } from '@playwright/test';
import { routeYouTube } from '../youtube.ts';

const STABLE_FRAME_COUNT = 3;
/** A story's progress bar changes the DOM on every frame. */
const MAX_FRAME_COUNT = 40;
/** A screen keeps its skeleton while it asks for sign-in. */
const LOADING_SELECTOR =
  'body:not(:has([aria-label="Sign in to continue"])) [aria-label="Loading"]:not([aria-hidden="true"] *):visible';

/** Waits until the DOM is unchanged for STABLE_FRAME_COUNT frames. Lists and sheets measure themselves over several. */
export function waitForFrames(page) {
  return page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      let remainingCount = stableFrameCount;
      const observer = new MutationObserver(() => (remainingCount = stableFrameCount));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      for (let frameCount = 0; remainingCount-- > 0 && frameCount < maxFrameCount; frameCount++)
        await new Promise(requestAnimationFrame);
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

/** Use it as `prepare`. Records the API requests in flight, for waitUntilLoaded. */
export async function trackRequests(page) {
  page.pendingRequests = new Set();
  page.on(
    'request',
    (request) => ['xhr', 'fetch'].includes(request.resourceType()) && page.pendingRequests.add(request),
  );
  for (const eventName of ['requestfinished', 'requestfailed'])
    page.on(eventName, (request) => page.pendingRequests.delete(request));
  await routeYouTube(page);
}

export async function waitUntilLoaded(page) {
  await expect(async () => {
    expect(page.pendingRequests.size).toBe(0);
    await waitForFrames(page);
    expect(page.pendingRequests.size).toBe(0);
    expect(await page.locator(LOADING_SELECTOR).count()).toBe(0);
  }).toPass({ intervals: [20], timeout: 30_000 });
}

/** Replaces the navigation state with `url`'s through the router's history listener, without a cold start. */
export async function navigateInApp(page, url) {
  await page.evaluate((nextUrl) => {
    history.replaceState(null, '', nextUrl);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  await waitUntilLoaded(page);
}
