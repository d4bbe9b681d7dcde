import { EventEmitter } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startChangeListener } from '../src/realtime/changeListener.ts';

const MINUTE_MS = 60_000;

/** While `isStalled`, a query stays pending until rejectQuery is called. */
function createFakeClient({ isStalled = false } = {}) {
  const client = Object.assign(new EventEmitter(), {
    isStalled,
    query: vi.fn(
      () => new Promise((resolve, reject) => (client.isStalled ? (client.rejectQuery = reject) : resolve())),
    ),
    release: vi.fn(() => Promise.resolve().then(() => client.emit('end'))),
  });
  return client;
}

/** The pool hands out `clients` in order. */
async function startTestListener(...clients) {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const onReconnect = vi.fn();
  const stopListener = await startChangeListener({ connect: async () => clients.shift() }, { onReconnect });
  return { onReconnect, stopListener };
}

test('a connection that answers is probed every ten seconds until the listener stops', async () => {
  const client = createFakeClient();
  const { stopListener } = await startTestListener(client);
  client.query.mockClear();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  stopListener();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(client.query).toHaveBeenCalledTimes(6);
});

test('no probe overlaps a pending probe, whose timeout replaces the connection', async () => {
  const client = createFakeClient();
  const { onReconnect } = await startTestListener(client, createFakeClient());
  client.query.mockClear();
  client.isStalled = true;
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(client.query).toHaveBeenCalledOnce();

  client.rejectQuery(new Error('Query read timeout'));
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(client.release).toHaveBeenCalledExactlyOnceWith(true);
  expect(onReconnect).toHaveBeenCalledOnce();
});

test('no probe overlaps a pending LISTEN', async () => {
  const [droppedClient, stalledClient] = [createFakeClient(), createFakeClient({ isStalled: true })];
  await startTestListener(droppedClient, stalledClient);
  droppedClient.emit('end');
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(stalledClient.query).toHaveBeenCalledExactlyOnceWith(expect.stringMatching(/^LISTEN /));
});
