import { html, type SafeHtml } from '@remix-run/html-template';
import { defineEndpoint } from '@homestand/domain/api/endpoint';
import { LEAGUE_SEARCH_LIMIT, leaguesApi } from '@homestand/domain/api/leagues';
import { LIMITS } from '@homestand/domain/common/limits';
import type { LeagueSummary } from '@homestand/domain/leagues/league';
import { getLeaguePath } from '@homestand/domain/links/paths';
import { getSportRules } from '@homestand/domain/sports/registry';
import { allowAnyone } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { searchLeagues } from '../leagues/queries.ts';
import { renderCrest } from './components/identity.ts';
import { renderEmptyState } from './components/layout.ts';
import { createDocumentPage } from './document.ts';
import { renderPage } from './shell.ts';

const homePageEndpoint = defineEndpoint({
  method: 'GET',
  path: '/',
  summary: 'The HTML page that finds a league.',
  query: leaguesApi.searchLeagues.query.pick({ query: true }),
});

function renderLeague(league: LeagueSummary): SafeHtml {
  return html`<a class="card row" href="${getLeaguePath(league.id)}">
    ${renderCrest(league, 40)}
    <p class="fill">${league.name}<small>${getSportRules(league.sport).name}</small></p>
  </a>`;
}

/** The address that story images print. */
export const homePageRoute: Route = defineRoute(
  homePageEndpoint,
  allowAnyone,
  async ({ query: { query } }, context) => {
    const leagues = await searchLeagues(context.database, { query });
    const emptyState = query
      ? renderEmptyState('No league found', 'Check the spelling, or try one word of its name.')
      : renderEmptyState('No leagues yet', 'Create the first one in the app.');
    const page = createDocumentPage(
      'Find your league',
      html`<form role="search">
          <label
            >League name <input type="search" name="query" value="${query}" maxlength="${LIMITS.nameLength}"
          /></label>
          <button class="button primary">Search</button>
        </form>
        ${leagues.length > 0 ? leagues.map(renderLeague) : emptyState}
        ${leagues.length === LEAGUE_SEARCH_LIMIT ? html`<small class="center">Search by name to see more.</small>` : null}`,
    );
    return renderPage({ ...page, isIndexed: !query }, context);
  },
);
