const REQUEST_TIMEOUT_MS = 10_000;

let refreshTimer: number | undefined;
let lastRefresh = Promise.resolve();

/** Replaces only the regions that changed. The video player is outside them, so it keeps playing. */
function applyPage(page: Document): void {
  document.title = page.title;
  document.body.dataset.refreshSeconds = page.body.dataset.refreshSeconds;
  for (const region of document.querySelectorAll('[data-region]')) {
    const newRegion = page.getElementById(region.id);
    if (newRegion && !newRegion.isEqualNode(region)) region.replaceChildren(...newRegion.childNodes);
  }
}

async function fetchPage(): Promise<void> {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (response.status === 404) location.reload();
  else if (response.ok) applyPage(new DOMParser().parseFromString(await response.text(), 'text/html'));
  else throw new Error(`Refresh returned status ${response.status}`);
}

async function refreshPage(): Promise<void> {
  if (document.hidden || !document.body.dataset.refreshSeconds) return;
  const [result] = await Promise.allSettled([fetchPage()]);
  document.getElementById('offline')?.toggleAttribute('hidden', result.status === 'fulfilled');
  scheduleRefresh();
}

/** Refreshes run in sequence, so an older response never replaces a newer one. */
function enqueueRefresh(): void {
  lastRefresh = lastRefresh.then(refreshPage);
}

function scheduleRefresh(): void {
  clearTimeout(refreshTimer);
  const delaySeconds = Number(document.body.dataset.refreshSeconds);
  if (delaySeconds > 0) refreshTimer = setTimeout(enqueueRefresh, delaySeconds * 1000);
}

/** Without this script, a video's link opens YouTube. */
function playVideo(event: MouseEvent): void {
  const template = (event.target as Element).closest('[data-video]')?.querySelector('template');
  const player = document.getElementById('player');
  if (!template || !player) return;
  event.preventDefault();
  delete player.dataset.region;
  player.replaceChildren(template.content.cloneNode(true));
  document.body.classList.add('playing');
}

document.addEventListener('click', playVideo);
document.addEventListener('visibilitychange', enqueueRefresh);
document.addEventListener('pagechange', enqueueRefresh);
scheduleRefresh();
