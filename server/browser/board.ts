import { formatClock, type GameClock } from '@homestand/domain/events/gameClock';

const TICK_INTERVAL_MS = 250;
const RECONNECT_DELAY_MS = 5_000;

const board = document.getElementById('board') as HTMLElement;
const config = board.dataset as Record<'gameId' | 'topic' | 'socketPath' | 'timePath' | 'timeHeader', string>;
/** The server's clock minus this device's, which on a television is often wrong. */
let clockOffsetMs = 0;

function renderClock(): void {
  const element = board.querySelector<HTMLElement>('[data-clock]');
  if (!element?.dataset.clock) return;
  element.textContent = formatClock(JSON.parse(element.dataset.clock) as GameClock, Date.now() + clockOffsetMs);
}

async function measureClockOffset(): Promise<void> {
  const response = await fetch(config.timePath, { cache: 'no-store' });
  if (response.ok) clockOffsetMs = Number(response.headers.get(config.timeHeader)) - Date.now();
}

/** The page's periodic refresh covers a socket that is dead but still looks open. */
function openSocket(): void {
  const socket = new WebSocket(location.origin.replace('http', 'ws') + config.socketPath);
  socket.onopen = () => {
    socket.send(JSON.stringify({ type: 'subscribe', topic: config.topic }));
    void measureClockOffset();
  };
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    const { game } = JSON.parse(data) as { game?: { id: string } };
    if (!game || game.id === config.gameId) document.dispatchEvent(new Event('pagechange'));
  };
  socket.onclose = () => setTimeout(openSocket, RECONNECT_DELAY_MS);
}

/** The browser releases the lock whenever the page is hidden, and may refuse it. */
async function requestWakeLock(): Promise<void> {
  try {
    await navigator.wakeLock.request('screen');
  } catch {
    // The board works without it.
  }
}

new MutationObserver(renderClock).observe(board, { childList: true });
setInterval(renderClock, TICK_INTERVAL_MS);
openSocket();
void requestWakeLock();
document.addEventListener('visibilitychange', () => void requestWakeLock());
document
  .getElementById('fullscreen')
  ?.addEventListener('click', () => void document.documentElement.requestFullscreen());
