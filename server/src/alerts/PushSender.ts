import type { Clock } from '../context.ts';
import type { Database } from '../database/database.ts';
import { publishChange } from '../realtime/publish.ts';
import { userTopic } from '../users/topic.ts';
import { insertInboxAlert } from './inboxQueries.ts';

export interface PushData {
  /** The same on every attempt, so a sender can ignore a repeat. */
  alertId: string;
  /** The app's route that a tap opens. */
  path: string;
}

export interface PushSender {
  /** `token` is the recipient's user id. A rejection is retried later. */
  send(token: string, title: string, body: string, data: PushData): Promise<void>;
}

/** Stores each alert in the recipient's inbox and delivers it to their open sockets. */
export function createInboxPushSender(database: Database, clock: Clock): PushSender {
  return {
    send: (userId, title, body, { alertId, path }) =>
      database.runTransaction(async (transaction) => {
        const isNew = await insertInboxAlert(transaction, userId, { id: alertId, title, body, path }, clock.now());
        if (isNew) await publishChange(transaction, userTopic, userId, { alertId });
      }),
  };
}
