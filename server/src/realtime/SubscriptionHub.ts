import { setImmediate } from 'node:timers/promises';
import type { WebSocket } from 'ws';
import { ApiError } from '@homestand/domain/api/errors';
import { INVALID_TOKEN_CLOSE_CODE, parseTopic, type ServerMessage } from '@homestand/domain/api/socketMessages';
import { idSchema } from '@homestand/domain/common/schemas';
import { authenticateToken } from '../auth/tokens.ts';
import type { ServerContext } from '../context.ts';
import { createNotFoundError, createTooLargeError } from '../http/errors.ts';
import type { SubscriptionDetails, Topic } from './topic.ts';

const MAX_TOPICS_PER_CONNECTION = 200;
const MAX_BUFFERED_BYTES = 1024 * 1024;
/** A broadcast yields to the event loop after this many sockets, so HTTP requests are answered meanwhile. */
const BROADCAST_BATCH_SIZE = 250;

export interface Connection {
  socket: WebSocket;
  token: string | null;
  userId: string | null;
  topicNames: Set<string>;
}

export function sendMessage({ socket }: Connection, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

/** Tracks which connections of this process receive which topics. */
export class SubscriptionHub {
  private readonly subscribersByTopic = new Map<string, Set<Connection>>();

  constructor(
    private readonly topics: Topic[],
    private readonly context: ServerContext,
  ) {}

  async subscribe(connection: Connection, topicName: string): Promise<void> {
    const details = await this.authorizeSubscription(connection, topicName);
    if (!details || connection.socket.readyState !== connection.socket.OPEN) return;
    connection.topicNames.add(topicName);
    this.subscribersByTopic.set(topicName, (this.subscribersByTopic.get(topicName) ?? new Set()).add(connection));
    sendMessage(connection, { type: 'subscribed', topic: topicName, ...details });
  }

  unsubscribe(connection: Connection, topicName: string): void {
    connection.topicNames.delete(topicName);
    const subscribers = this.subscribersByTopic.get(topicName);
    subscribers?.delete(connection);
    if (subscribers?.size === 0) this.subscribersByTopic.delete(topicName);
  }

  /** Closes the connection if its token was revoked, and drops the topics that it may no longer read. */
  async reauthorizeConnection(connection: Connection): Promise<void> {
    if (connection.token !== null && !(await authenticateToken(this.context, connection.token))) {
      return connection.socket.close(INVALID_TOKEN_CLOSE_CODE);
    }
    for (const topicName of connection.topicNames) {
      if (!(await this.authorizeSubscription(connection, topicName))) this.unsubscribe(connection, topicName);
    }
  }

  async broadcastChange(topicName: string, change: unknown): Promise<void> {
    const subscribers = this.subscribersByTopic.get(topicName);
    if (!subscribers) return;
    const { topic, id } = this.resolveTopic(topicName);
    const [messages, excludedUserIds] = await Promise.all([
      topic.loadMessages(id, change, this.context),
      topic.listExcludedUserIds?.(change, this.context),
    ]).catch((error: unknown) => {
      // Subscribers would miss this change; reconnecting makes them catch up.
      for (const { socket } of subscribers) socket.terminate();
      throw error;
    });
    let sentCount = 0;
    for (const message of messages) {
      const frame = Buffer.from(JSON.stringify(message));
      for (const { socket, userId } of subscribers) {
        if (userId && excludedUserIds?.includes(userId)) continue;
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
        else socket.send(frame, { binary: false });
        if (++sentCount % BROADCAST_BATCH_SIZE === 0) await setImmediate();
      }
    }
  }

  private resolveTopic(topicName: string): { topic: Topic; id: string } {
    const { prefix, id } = parseTopic(topicName);
    const topic = this.topics.find((candidate) => candidate.prefix === prefix);
    if (!topic || idSchema.safeParse(id).data !== id) throw createNotFoundError('Topic');
    return { topic, id };
  }

  /** Sends the reason to the client when it returns null. */
  private async authorizeSubscription(connection: Connection, topicName: string): Promise<SubscriptionDetails | null> {
    try {
      if (!connection.topicNames.has(topicName) && connection.topicNames.size >= MAX_TOPICS_PER_CONNECTION) {
        throw createTooLargeError(`A connection can subscribe to at most ${MAX_TOPICS_PER_CONNECTION} topics.`);
      }
      const { topic, id } = this.resolveTopic(topicName);
      return await topic.authorize(id, connection.token, this.context);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      sendMessage(connection, { type: 'error', topic: topicName, code: error.code, message: error.message });
      return null;
    }
  }
}
