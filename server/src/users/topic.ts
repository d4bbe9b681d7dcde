import { getUserTopic } from '@homestand/domain/api/socketMessages';
import { allowSignedIn } from '../access/policies.ts';
import { listInboxAlerts } from '../alerts/inboxQueries.ts';
import { createForbiddenError } from '../http/errors.ts';
import type { Topic } from '../realtime/topic.ts';

/** A new alert, or the path of the GET endpoint whose response changed for this user. */
type UserChange = { alertId: string } | { endpointPath: string };

/** Keeps one user's devices in step. Only that user may subscribe. */
export const userTopic: Topic<UserChange> = {
  prefix: 'user',
  async authorize(userId, token, context) {
    const { session } = await allowSignedIn.authorize({ token, params: {} }, context);
    if (session.userId !== userId) throw createForbiddenError('Only this user can subscribe.');
    return {};
  },
  async loadMessages(userId, change, { database }) {
    const topic = getUserTopic(userId);
    if ('endpointPath' in change) return [{ type: 'user.updated', topic, ...change }];
    const alerts = await listInboxAlerts(database, userId, change.alertId);
    return alerts.map((alert) => ({ type: 'alert.created', topic, alert }));
  },
};
