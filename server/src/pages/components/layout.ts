import { html, type SafeHtml } from '@remix-run/html-template';
import { capitalizeText, joinDetails } from '@homestand/domain/common/text';
import {
  findPastSeasonId,
  getDivisionLabel,
  type LeagueDetail,
  type LeagueSummary,
} from '@homestand/domain/leagues/league';
import { findPastSeasonName } from '@homestand/domain/links/linkTexts';
import {
  getBracketPath,
  getLeadersPath,
  getLeaguePath,
  getSeasonStandingsPath,
  getStandingsPath,
} from '@homestand/domain/links/paths';
import { getSportRules } from '@homestand/domain/sports/registry';
import { renderHero } from './identity.ts';

type LeagueTab = 'games' | 'standings' | 'leaders' | 'bracket';

/** Returns null without content. */
export function renderSection(title: string, content: SafeHtml | null): SafeHtml | null {
  return (
    content &&
    html`<section>
      <h2>${title}</h2>
      ${content}
    </section>`
  );
}

/** Returns null without rows. */
export function renderPanel(rows: SafeHtml[]): SafeHtml | null {
  return rows.length > 0 ? html`<div class="panel">${rows}</div>` : null;
}

export function renderEmptyState(title: string, message: string): SafeHtml {
  return html`<section class="message">
    <h2>${title}</h2>
    <p>${message}</p>
  </section>`;
}

function renderNavigationLink(label: string, path: string, isCurrent: boolean): SafeHtml {
  return html`<a class="row" href="${path}" aria-current="${isCurrent}">${label}</a>`;
}

/** The tabs stay in the season that a LeagueDetail was loaded for. */
function renderLeagueTabs(league: LeagueSummary | LeagueDetail, divisionId?: string, tab?: LeagueTab): SafeHtml {
  const { games } = getSportRules(league.sport).terms;
  const isDetail = 'divisions' in league;
  const filters = { seasonId: isDetail ? findPastSeasonId(league) : undefined, divisionId };
  const standingsPath =
    isDetail && !divisionId ? getSeasonStandingsPath(league) : getStandingsPath(league.id, divisionId);
  const bracketId = isDetail ? league.brackets[0]?.id : undefined;
  return html`<nav class="${tab ? 'tabs' : 'shortcuts'}" aria-label="League">
    ${renderNavigationLink(capitalizeText(games), getLeaguePath(league.id, filters), tab === 'games')}
    ${renderNavigationLink('Standings', standingsPath, tab === 'standings')}
    ${renderNavigationLink('Leaders', getLeadersPath(league.id, filters), tab === 'leaders')}
    ${bracketId && renderNavigationLink('Bracket', getBracketPath(league.id, { bracketId }), tab === 'bracket')}
  </nav>`;
}

/** Leads from a team's or a player's page to its league. */
export function renderLeagueLinks(league: LeagueSummary, divisionId?: string): SafeHtml | null {
  return league.kind === 'league' ? renderSection(league.name, renderLeagueTabs(league, divisionId)) : null;
}

/** Returns null for a single option. */
export function renderFilter<Id>(
  name: string,
  options: readonly { id: Id; name: string }[],
  selectedId: Id,
  getPath: (id: Id) => string,
): SafeHtml | null {
  const links = options.map((option) =>
    renderNavigationLink(option.name, getPath(option.id), option.id === selectedId),
  );
  return options.length > 1 ? html`<nav class="pills" aria-label="${name}">${links}</nav>` : null;
}

/** The league's name and its tabs. getDivisionPath adds the division filter. */
export function renderLeagueHeader(
  league: LeagueDetail,
  tab: LeagueTab,
  divisionId?: string,
  getDivisionPath?: (divisionId?: string) => string,
): SafeHtml {
  const { divisions } = league;
  const options = [
    ...(tab !== 'standings' && divisions.length > 1 ? [{ id: undefined, name: 'All' }] : []),
    ...divisions.map((division) => ({ id: division.id, name: getDivisionLabel(division, divisions) })),
  ];
  return html`<section>
    ${renderHero(league, joinDetails([getSportRules(league.sport).name, findPastSeasonName(league)]))}
    ${findPastSeasonId(league) && html`<a class="row link" href="${getLeaguePath(league.id)}">Go to the current season</a>`}
    ${renderLeagueTabs(league, divisionId, tab)}
    ${getDivisionPath && renderFilter('Division', options, divisionId, getDivisionPath)}
  </section>`;
}
