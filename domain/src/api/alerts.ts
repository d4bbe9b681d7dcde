import { z } from 'zod';
import { inboxAlertSchema } from '../alerts/alert.ts';
import { instantSchema } from '../common/schemas.ts';
import { defineEndpoint } from './endpoint.ts';

export const INBOX_SIZE = 100;

export const alertsApi = {
  listAlerts: defineEndpoint({
    method: 'GET',
    path: '/me/alerts',
    summary: `List the user's newest ${INBOX_SIZE} alerts.`,
    response: z.object({ alerts: z.array(inboxAlertSchema) }),
  }),
  markAlertsRead: defineEndpoint({
    method: 'POST',
    path: '/me/alerts/read',
    summary: 'Mark alerts as read.',
    body: z.object({ until: instantSchema.describe('The createdAt of the newest alert that the user has seen') }),
  }),
  getUnsubscribePage: defineEndpoint({
    method: 'GET',
    path: '/unsubscribe/:unsubscribeId',
    summary: "The HTML page behind an email's unsubscribe link. It changes nothing.",
  }),
  unsubscribeFromEmail: defineEndpoint({
    method: 'POST',
    path: '/unsubscribe/:unsubscribeId',
    summary: 'Turn off alert emails. Also the target of one-click unsubscribing (RFC 8058).',
  }),
};
