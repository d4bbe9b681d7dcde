import { once } from 'node:events';
import net from 'node:net';

/**
 * A loopback TCP proxy between one device and the API. Unlike Playwright's setOffline it also cuts open sockets, and
 * the app's own files still load, as they do on a phone.
 */
export async function startNetworkProxy(apiUrl) {
  const sockets = new Set();
  let isOffline = false;

  const server = net.createServer({ noDelay: true }, (client) => {
    if (isOffline) return client.resetAndDestroy();
    const upstream = net.connect({ host: '127.0.0.1', port: Number(new URL(apiUrl).port), noDelay: true });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket
        .on('error', () => peer.destroy())
        .on('close', () => sockets.delete(socket))
        .pipe(peer);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setOffline(value) {
    isOffline = value;
    if (isOffline) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    setOffline,
    close() {
      setOffline(true);
      server.close();
    },
  };
}
