import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import {
  clientMessageSchema,
  INVALID_TOKEN_CLOSE_CODE,
  SOCKET_PATH,
  TOKEN_PROTOCOL_PREFIX,
  type ClientMessage,
  type ServerMessage,
} from '@homestand/domain/api/socketMessages';

export interface FakeConnection {
  socket: WebSocket;
  token: string | null;
  topics: Set<string>;
  messages: ClientMessage[];
}

/** An in-process stand-in for /ws with the same message shapes and no database, for tests of the app's client. */
export class FakeSocketServer {
  /** Every connection so far, oldest first, closed ones included. */
  readonly connections: FakeConnection[] = [];
  readonly revokedTokens = new Set<string>();
  /** False imitates a dead link: sockets stay open and get no reply. */
  isReplying = true;
  private readonly server = new WebSocketServer({ host: '127.0.0.1', port: 0, path: SOCKET_PATH });

  static async start(): Promise<FakeSocketServer> {
    const fakeServer = new FakeSocketServer();
    fakeServer.server.on('connection', (socket, { headers }) => {
      fakeServer.acceptConnection(socket, headers['sec-websocket-protocol']?.split(TOKEN_PROTOCOL_PREFIX)[1] ?? null);
    });
    await once(fakeServer.server, 'listening');
    return fakeServer;
  }

  get apiUrl(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  publishMessage(message: ServerMessage & { topic: string }): void {
    for (const { socket, topics } of this.connections) {
      if (topics.has(message.topic)) socket.send(JSON.stringify(message));
    }
  }

  dropConnections(): void {
    for (const socket of this.server.clients) socket.terminate();
  }

  async close(): Promise<void> {
    this.dropConnections();
    await new Promise((resolve) => this.server.close(resolve));
  }

  private acceptConnection(socket: WebSocket, token: string | null): void {
    const connection: FakeConnection = { socket, token, topics: new Set(), messages: [] };
    this.connections.push(connection);
    if (token !== null && this.revokedTokens.has(token)) return socket.close(INVALID_TOKEN_CLOSE_CODE);
    socket.on('message', (data: Buffer) => {
      const reply = this.handleMessage(connection, clientMessageSchema.parse(JSON.parse(data.toString())));
      if (reply && this.isReplying) socket.send(JSON.stringify(reply));
    });
  }

  private handleMessage({ topics, messages }: FakeConnection, message: ClientMessage): ServerMessage | null {
    messages.push(message);
    switch (message.type) {
      case 'ping':
        return { type: 'pong' };
      case 'subscribe':
        topics.add(message.topic);
        return { type: 'subscribed', topic: message.topic };
      case 'unsubscribe':
        topics.delete(message.topic);
        return null;
    }
  }
}
