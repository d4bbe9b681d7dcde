import { once } from 'node:events';
import net from 'node:net';

/**
 * A loopback TCP proxy in front of the API, PostgreSQL or SMTP; `url` is targetUrl with the proxy's address. Unlike
 * Playwright's setOffline it also cuts open sockets, and the app's own files still load, as they do on a phone.
 */
export async function startNetworkProxy(targetUrl, defaultPort) {
  const sockets = new Set();
  let target = new URL(targetUrl);
  let isOffline = false;

  const server = net.createServer({ noDelay: true }, (client) => {
    if (isOffline) return client.resetAndDestroy();
    const upstream = net.connect({ host: target.hostname, port: Number(target.port || defaultPort), noDelay: true });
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
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href.replace(/\/$/, ''),
    setOffline,
    setTarget(url) {
      target = new URL(url);
    },
    /** The open connections stay open and carry nothing more, as after a failover. New ones work. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
    close() {
      setOffline(true);
      server.close();
    },
  };
}
