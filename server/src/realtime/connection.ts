import type { IncomingMessage } from 'node:http';
import type { WebSocket } from 'ws';
import {
  clientMessageSchema,
  INVALID_TOKEN_CLOSE_CODE,
  TOKEN_PROTOCOL_PREFIX,
  type ClientMessage,
} from '@homestand/domain/api/socketMessages';
import { authenticateToken, readBearerToken } from '../auth/tokens.ts';
import type { ServerContext } from '../context.ts';
import { sendMessage, type Connection, type SubscriptionHub } from './SubscriptionHub.ts';

const MAX_PENDING_MESSAGES = 500;

function readHandshakeToken(request: IncomingMessage): string | null {
  const protocols = request.headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? [];
  const tokenProtocol = protocols.find((protocol) => protocol.startsWith(TOKEN_PROTOCOL_PREFIX));
  return tokenProtocol?.slice(TOKEN_PROTOCOL_PREFIX.length) ?? readBearerToken(request);
}

function parseClientMessage(data: Buffer): ClientMessage | null {
  try {
    return clientMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

/** Authenticates a new socket, then handles its messages one at a time, in arrival order. */
export function openConnection(
  socket: WebSocket,
  request: IncomingMessage,
  hub: SubscriptionHub,
  context: ServerContext,
): Connection {
  const connection: Connection = { socket, token: readHandshakeToken(request), userId: null, topicNames: new Set() };
  let lastTask = Promise.resolve();
  let pendingCount = 0;

  function enqueueTask(task: () => Promise<void>): void {
    if (++pendingCount > MAX_PENDING_MESSAGES) return socket.terminate();
    lastTask = lastTask
      .then(() => (socket.readyState === socket.OPEN ? task() : undefined))
      .catch((error: unknown) => {
        context.logger.error(error, 'Socket message failed');
        socket.terminate();
      })
      .finally(() => pendingCount--);
  }

  async function authenticateConnection(): Promise<void> {
    if (connection.token === null) return;
    const session = await authenticateToken(context, connection.token);
    if (session) connection.userId = session.userId;
    else socket.close(INVALID_TOKEN_CLOSE_CODE);
  }

  async function handleMessage(message: ClientMessage | null): Promise<void> {
    switch (message?.type) {
      case 'subscribe':
        return hub.subscribe(connection, message.topic);
      case 'unsubscribe':
        return hub.unsubscribe(connection, message.topic);
      case 'ping':
        return sendMessage(connection, { type: 'pong' });
      default:
        return sendMessage(connection, {
          type: 'error',
          code: 'invalid_input',
          message: 'Expected JSON with type "subscribe", "unsubscribe" or "ping".',
        });
    }
  }

  enqueueTask(authenticateConnection);
  socket.on('message', (data: Buffer) => enqueueTask(() => handleMessage(parseClientMessage(data))));
  // ws closes the socket after a bad or oversized frame; without a listener it would also end the process.
  socket.on('error', (error) => context.logger.debug(error, 'Socket error'));
  socket.on('close', () => connection.topicNames.forEach((topicName) => hub.unsubscribe(connection, topicName)));
  return connection;
}
