import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** Opens a real socket that is closed when the current test ends. */
export async function openTestSocket(baseUrl, token = null) {
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws`, token ? ['homestand', `bearer.${token}`] : []);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  /** Waits for the oldest unread message of one of these types, and removes it from `messages`. */
  function takeMessage(...types) {
    return vi.waitFor(
      () => {
        const index = messages.findIndex((message) => types.includes(message.type));
        expect(index, `no message of type ${types.join(' or ')}`).toBeGreaterThanOrEqual(0);
        return messages.splice(index, 1)[0];
      },
      { timeout: 15_000, interval: 10 },
    );
  }

  function subscribe(topic) {
    socket.send(JSON.stringify({ type: 'subscribe', topic }));
    return takeMessage('subscribed', 'error');
  }

  return { socket, messages, closeCode, takeMessage, subscribe };
}
