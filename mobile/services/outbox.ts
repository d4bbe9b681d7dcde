import { subscribeToSignOut } from '@/store/session';
import { isPermanentFailure } from './apiClient';
import { socketClient } from './SocketClient';

const RETRY_INTERVAL_MS = 10_000;

interface OutboxOptions<Item> {
  /** The oldest item that can be sent now. */
  findNextItem: () => Item | undefined;
  /** Sends the item and removes it from its store. A repeat must be harmless. */
  deliverItem: (item: Item) => Promise<void>;
  /** For a failure that no retry can overcome. Afterwards findNextItem must not return the item. */
  rejectItem: (item: Item, error: unknown) => void;
  clearItems: () => void;
}

interface Outbox {
  /** Sends the waiting items one at a time, in order, and stops at a temporary failure. */
  flushItems: () => Promise<void>;
  /** Retries in the background. Returns the functions that stop doing so. */
  watchItems: () => (() => void)[];
}

/** Sends the writes that a persisted store holds for the signed-in user. */
export function createOutbox<Item>({ findNextItem, deliverItem, rejectItem, clearItems }: OutboxOptions<Item>): Outbox {
  let isFlushing = false;

  async function flushItems(): Promise<void> {
    const item = findNextItem();
    if (isFlushing || item === undefined) return;
    isFlushing = true;
    try {
      await deliverItem(item);
    } catch (error) {
      if (!isPermanentFailure(error)) return;
      rejectItem(item, error);
    } finally {
      isFlushing = false;
    }
    await flushItems();
  }

  function watchItems(): (() => void)[] {
    const retryTimer = setInterval(() => void flushItems(), RETRY_INTERVAL_MS);
    return [
      () => clearInterval(retryTimer),
      // Every start, sign-in and reconnect subscribes again.
      socketClient.addListener(({ type }) => {
        if (type === 'subscribed') void flushItems();
      }),
      subscribeToSignOut(clearItems),
    ];
  }

  return { flushItems, watchItems };
}
