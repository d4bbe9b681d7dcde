import { createPersistedStore } from './createPersistedStore';

/** offsetMs is the server's clock minus the phone's. It is stored, so that it also holds after an offline start. */
export const useServerTime = createPersistedStore({ offsetMs: 0 }, { name: 'serverTime', version: 1 });

export function getServerNowMs(): number {
  return Date.now() + useServerTime.getState().offsetMs;
}

/**
 * The server read serverMs between the phone's sentMs and receivedMs. The offset moves only as far as that requires,
 * so a slow response does not disturb it.
 */
export function recordServerTime(serverMs: number, sentMs: number, receivedMs: number): void {
  const { offsetMs } = useServerTime.getState();
  if (offsetMs < serverMs - receivedMs) useServerTime.setState({ offsetMs: serverMs - receivedMs });
  else if (offsetMs > serverMs - sentMs) useServerTime.setState({ offsetMs: serverMs - sentMs });
}
