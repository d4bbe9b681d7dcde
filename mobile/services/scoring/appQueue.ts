import AsyncStorage from '@react-native-async-storage/async-storage';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { selectIsOffline, useConnectivity } from '@/store/connectivity';
import { getServerNowMs } from '@/store/serverTime';
import { subscribeToSignOut, useSession } from '@/store/session';
import { BACKGROUND_CALL_OPTIONS, callApi } from '../apiClient';
import { applyGameUpdate } from '../liveUpdates';
import { queryStorage } from '../queryStorage';
import { runAfterPaint } from '../runAfterPaint';
import { showToast } from '../toasts';
import { createUuid } from '../uuid';
import { EventQueue } from './EventQueue';
import { watchScorableGames } from './logPrefetch';

const RETRY_INTERVAL_MS = 5_000;

const visibleConsoleGameIds = new Set<string>();

/** A visible console shows its rejected and held items itself. Returns the function that allows their toast again. */
export function suppressQueueToasts(gameId: string): () => void {
  visibleConsoleGameIds.add(gameId);
  return () => visibleConsoleGameIds.delete(gameId);
}

export const eventQueue = new EventQueue({
  storage: AsyncStorage,
  freeStorage: () => queryStorage.clear(),
  callApi: (endpoint, input) => callApi(endpoint, input, BACKGROUND_CALL_OPTIONS),
  getUserId: () => useSession.getState().user?.id ?? null,
  getNowMs: getServerNowMs,
  createUuid,
  scheduleFlush: runAfterPaint,
  onGameChange: applyGameUpdate,
  onUnappliedItems(game) {
    if (!visibleConsoleGameIds.has(game.id)) {
      showToast(`${formatMatchup(game)}: not everything you entered was counted.`, 'error');
    }
  },
});

/** Loads the queue and keeps sending it, whichever screen is open. Returns the functions that stop doing so. */
export async function startEventQueue(): Promise<(() => void)[]> {
  await eventQueue.load();
  const flushQueue = (): void => void eventQueue.flush();
  const timer = setInterval(flushQueue, RETRY_INTERVAL_MS);
  flushQueue();
  return [
    () => clearInterval(timer),
    ...watchScorableGames(eventQueue),
    useConnectivity.subscribe((state) => {
      if (!selectIsOffline(state)) flushQueue();
    }),
    subscribeToSignOut(() => void eventQueue.evictEmptyRecords(0)),
    useSession.subscribe(flushQueue),
  ];
}
