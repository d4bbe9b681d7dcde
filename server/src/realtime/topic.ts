import type { ServerMessage } from '@homestand/domain/api/socketMessages';
import type { ServerContext } from '../context.ts';

/** What a topic adds to its "subscribed" reply. */
export interface SubscriptionDetails {
  updatedAt?: string;
}

/** A family of socket topics named "<prefix>:<id>". */
export interface Topic<Change = unknown> {
  prefix: string;
  /** Throws an ApiError to refuse the subscription. Runs again after publishAccessChange. */
  authorize(id: string, token: string | null, context: ServerContext): Promise<SubscriptionDetails>;
  /** Runs once per published change in each process that has subscribers. */
  loadMessages(id: string, change: Change, context: ServerContext): Promise<ServerMessage[]>;
  /** Subscribers who do not receive this change. */
  listExcludedUserIds?(change: Change, context: ServerContext): Promise<string[]>;
}
