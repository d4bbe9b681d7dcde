import { once } from 'node:events';
import { getReconnectDelayMs, HEARTBEAT_INTERVAL_MS, SocketClient } from '@/services/SocketClient';
import { getResumption, PAUSE_DURATION_MS, pauseBackgroundWork } from '@/store/backgroundWork';
import { FakeSocketServer } from '../../dev/backend/FakeSocketServer';
import { waitUntil } from './support/waitUntil';

let server;
let client;
let options;
let stopClient;
let setTimeoutSpy;

beforeEach(async () => {
  server = await FakeSocketServer.start();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  client = new SocketClient();
  options = { apiUrl: server.apiUrl, getToken: jest.fn(() => null), onOpen: jest.fn(), onTokenRejected: jest.fn() };
});

afterEach(async () => {
  stopClient?.();
  await server.close();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function waitForMessage(type) {
  return new Promise((resolve) => client.addListener((message) => message.type === type && resolve(message)));
}

async function startSubscribed(topic) {
  const unsubscribe = client.subscribe(topic);
  stopClient = client.start(options);
  await waitForMessage('subscribed');
  return unsubscribe;
}

async function advanceReconnectTimer(expectedDelayMs) {
  await waitUntil(() => expect(setTimeoutSpy).toHaveBeenCalledWith(expect.any(Function), expectedDelayMs));
  setTimeoutSpy.mockClear();
  jest.advanceTimersByTime(expectedDelayMs);
}

test('the reconnect delay is spread by jitter and never passes 15 seconds', () => {
  expect([0, 1].map((jitter) => getReconnectDelayMs(0, jitter))).toEqual([250, 500]);
  expect([0, 1].map((jitter) => getReconnectDelayMs(5_000, jitter))).toEqual([7_500, 15_000]);
});

test('the delay doubles with each failure and starts over after a message arrives', async () => {
  server.isReplying = false;
  client.subscribe('league:1');
  stopClient = client.start(options);
  for (const [index, expectedDelayMs] of [250, 500, 1_000].entries()) {
    await waitUntil(() => expect(server.connections[index].messages).toHaveLength(1));
    server.dropConnections();
    await advanceReconnectTimer(expectedDelayMs);
  }

  server.isReplying = true;
  await waitForMessage('subscribed');
  server.dropConnections();
  await advanceReconnectTimer(250);
});

test('a new connection subscribes to the topics that are still held', async () => {
  const unsubscribe = await startSubscribed('league:released');
  server.dropConnections();
  unsubscribe();
  client.subscribe('league:held');

  await advanceReconnectTimer(250);
  await waitForMessage('subscribed');
  expect(server.connections[1].messages).toEqual([{ type: 'subscribe', topic: 'league:held' }]);
});

test('a topic stays subscribed until its last holder releases it', async () => {
  const releaseFirst = await startSubscribed('league:1');
  const releaseSecond = client.subscribe('league:1');
  releaseFirst();
  client.subscribe('league:2');
  releaseSecond();

  await waitUntil(() =>
    expect(server.connections[0].messages).toEqual([
      { type: 'subscribe', topic: 'league:1' },
      { type: 'subscribe', topic: 'league:2' },
      { type: 'unsubscribe', topic: 'league:1' },
    ]),
  );
});

test('a quiet socket is kept while it answers pings, and replaced when it does not', async () => {
  await startSubscribed('league:1');
  for (let pingCount = 0; pingCount < 3; pingCount++) {
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await waitForMessage('pong');
  }
  expect(server.connections).toHaveLength(1);

  server.isReplying = false;
  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);
  await waitUntil(() => expect([...server.connections[1].topics]).toEqual(['league:1']));
});

describe('messages that arrive during a pause', () => {
  const MESSAGES = ['1', '2'].map((updatedAt) => ({ type: 'league.updated', topic: 'league:1', updatedAt }));

  async function receiveMessagesWhilePaused() {
    options.getResumption = getResumption;
    await startSubscribed('league:1');
    const listener = jest.fn();
    client.addListener(listener);
    pauseBackgroundWork();
    for (const message of MESSAGES) server.publishMessage(message);
    // The client answers a protocol ping only after it has read the messages.
    server.connections[0].socket.ping();
    await once(server.connections[0].socket, 'pong');
    return listener;
  }

  test('are delivered after it, in order', async () => {
    const listener = await receiveMessagesWhilePaused();
    expect(listener).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(2 * PAUSE_DURATION_MS);
    expect(listener.mock.calls.flat()).toEqual(MESSAGES);
  });

  test('are dropped if their socket has been closed', async () => {
    const listener = await receiveMessagesWhilePaused();
    stopClient();
    await jest.advanceTimersByTimeAsync(2 * PAUSE_DURATION_MS);
    expect(listener).not.toHaveBeenCalled();
  });
});

test('close code 4401 reports the rejected token, and the client carries on as a guest', async () => {
  server.revokedTokens.add('revoked');
  options.getToken.mockReturnValueOnce('revoked');
  client.subscribe('league:1');
  stopClient = client.start(options);

  await advanceReconnectTimer(250);
  await waitForMessage('subscribed');
  expect(options.onTokenRejected.mock.calls).toEqual([['revoked']]);
  expect(server.connections.map(({ token }) => token)).toEqual(['revoked', null]);
});
