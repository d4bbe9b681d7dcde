import { html } from '@remix-run/html-template';
import { pagesApi } from '@homestand/domain/api/pages';
import { getReportsPath } from '@homestand/domain/links/paths';
import { allowAnyone } from '../access/policies.ts';
import type { ServerContext } from '../context.ts';
import type { RawResponse } from '../http/RawResponse.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { createMessagePage } from './document.ts';
import { renderPage } from './shell.ts';

const REPORTS_PAGE = createMessagePage('Reports', html`<p>To review reports, open this link on your phone.</p>`);

/** The target of a report email's link. It reads no data. */
function renderReportsPage(leagueId: string | null, context: ServerContext): Promise<RawResponse> {
  return Promise.resolve(renderPage({ ...REPORTS_PAGE, appPath: getReportsPath(leagueId) }, context));
}

export const reportsPageRoutes: Route[] = [
  defineRoute(pagesApi.getLeagueReportsPage, allowAnyone, ({ params }, context) =>
    renderReportsPage(params.leagueId, context),
  ),
  defineRoute(pagesApi.getOperatorReportsPage, allowAnyone, (_input, context) => renderReportsPage(null, context)),
];
