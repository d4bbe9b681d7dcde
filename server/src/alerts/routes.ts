import { alertsApi } from '@homestand/domain/api/alerts';
import { allowAnyone, allowSignedIn } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { renderPage } from '../pages/shell.ts';
import { publishUserChange } from '../realtime/publish.ts';
import { listInboxAlerts, markInboxAlertsRead } from './inboxQueries.ts';
import { disableAlertEmails } from './outboxQueries.ts';
import { UNSUBSCRIBE_PAGES } from './unsubscribePages.ts';

export const alertRoutes: Route[] = [
  defineRoute(alertsApi.listAlerts, allowSignedIn, async ({ session }, { database }) => ({
    alerts: await listInboxAlerts(database, session.userId),
  })),
  defineRoute(alertsApi.markAlertsRead, allowSignedIn, async ({ session, body }, { database }) => {
    await markInboxAlertsRead(database, session.userId, body.until);
    await publishUserChange(database, session.userId, alertsApi.listAlerts);
  }),
  // Mail scanners open every link, so the GET only asks.
  defineRoute(alertsApi.getUnsubscribePage, allowAnyone, (_input, context) =>
    Promise.resolve(renderPage(UNSUBSCRIBE_PAGES.confirmation, context)),
  ),
  defineRoute(alertsApi.unsubscribeFromEmail, allowAnyone, async ({ params }, context) =>
    (await disableAlertEmails(context.database, params.unsubscribeId))
      ? renderPage(UNSUBSCRIBE_PAGES.success, context)
      : renderPage(UNSUBSCRIBE_PAGES.notFound, context, 404),
  ),
];
