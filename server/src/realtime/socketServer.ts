import type { Server } from 'node:http';
import type { Pool } from 'pg';
import { WebSocketServer } from 'ws';
import { SOCKET_PATH, SOCKET_PROTOCOL } from '@homestand/domain/api/socketMessages';
import { LIMITS } from '@homestand/domain/common/limits';
import type { ServerContext } from '../context.ts';
import { startChangeListener } from './changeListener.ts';
import { openConnection } from './connection.ts';
import type { ChangeNotification } from './publish.ts';
import { sendMessage, SubscriptionHub, type Connection } from './SubscriptionHub.ts';
import type { Topic } from './topic.ts';

const PING_INTERVAL_MS = 30_000;
const CLOSE_TIMEOUT_MS = 1_000;
const GOING_AWAY_CLOSE_CODE = 1001;

export async function startSocketServer(
  httpServer: Server,
  pool: Pool,
  topics: Topic[],
  context: ServerContext,
): Promise<{ close(): void }> {
  const hub = new SubscriptionHub(topics, context);
  const connections = new Set<Connection>();
  const awaitingPong = new WeakSet<Connection>();

  const server = new WebSocketServer({
    server: httpServer,
    path: SOCKET_PATH,
    maxPayload: LIMITS.socketMessageBytes,
    clientTracking: false,
    handleProtocols: (protocols) => protocols.has(SOCKET_PROTOCOL) && SOCKET_PROTOCOL,
  });
  server.on('error', (error) => context.logger.error(error, 'Socket server error'));
  server.on('connection', (socket, request) => {
    const connection = openConnection(socket, request, hub, context);
    connections.add(connection);
    socket.on('pong', () => awaitingPong.delete(connection));
    socket.on('close', () => connections.delete(connection));
  });

  const pingTimer = setInterval(() => {
    for (const connection of connections) {
      if (awaitingPong.has(connection)) connection.socket.terminate();
      else connection.socket.ping();
      awaitingPong.add(connection);
    }
  }, PING_INTERVAL_MS);

  async function handleNotification(notification: ChangeNotification): Promise<void> {
    if (notification.type === 'topic') return hub.broadcastChange(notification.topicName, notification.change);
    for (const connection of connections) {
      if (connection.userId !== notification.userId) continue;
      await hub.reauthorizeConnection(connection).catch(() => connection.socket.terminate());
    }
  }

  async function resynchronizeConnections(): Promise<void> {
    for (const connection of connections) {
      if (connection.userId) await hub.reauthorizeConnection(connection).catch(() => connection.socket.terminate());
      for (const topic of connection.topicNames) sendMessage(connection, { type: 'subscribed', topic });
    }
  }

  // One queue keeps commit order: a removed member is unsubscribed before any later message is sent.
  let lastTask = Promise.resolve();
  function enqueueTask(task: () => Promise<void>): void {
    lastTask = lastTask.then(task).catch((error: unknown) => context.logger.error(error, 'Broadcast failed'));
  }

  const stopListening = await startChangeListener(pool, {
    onNotification: (notification) => enqueueTask(() => handleNotification(notification)),
    onReconnect: () => enqueueTask(resynchronizeConnections),
  });

  return {
    close() {
      clearInterval(pingTimer);
      stopListening();
      server.close();
      for (const { socket } of connections) socket.close(GOING_AWAY_CLOSE_CODE);
      setTimeout(() => connections.forEach(({ socket }) => socket.terminate()), CLOSE_TIMEOUT_MS).unref();
    },
  };
}
