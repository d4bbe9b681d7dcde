import { html, type SafeHtml } from '@remix-run/html-template';
import { capitalizeText, joinDetails } from '@homestand/domain/common/text';
import { getDivisionLabel, type LeagueDetail, type LeagueSummary } from '@homestand/domain/leagues/league';
import { findPastSeasonName } from '@homestand/domain/links/linkTexts';
import { getLeaguePath, getStandingsPath } from '@homestand/domain/links/paths';
import { getSportRules } from '@homestand/domain/sports/registry';
import { getLeadersPath } from '@homestand/domain/statistics/leadersPath';
import { renderHero } from './identity.ts';

type LeagueTab = 'games' | 'standings' | 'leaders';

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

function renderLeagueTabs({ id, sport }: LeagueSummary, divisionId?: string, tab?: LeagueTab): SafeHtml {
  const { games } = getSportRules(sport).terms;
  return html`<nav class="${tab ? 'tabs' : 'shortcuts'}" aria-label="League">
    ${renderNavigationLink(capitalizeText(games), getLeaguePath(id, { divisionId }), tab === 'games')}
    ${renderNavigationLink('Standings', getStandingsPath(id, divisionId), tab === 'standings')}
    ${renderNavigationLink('Leaders', getLeadersPath(id, { divisionId }), tab === 'leaders')}
  </nav>`;
}

/** Leads from a team's or a player's page to its league. */
export function renderLeagueLinks(league: LeagueSummary, divisionId?: string): SafeHtml | null {
  return league.kind === 'league' ? renderSection(league.name, renderLeagueTabs(league, divisionId)) : null;
}

/** The league's name, its tabs and its division filter. */
export function renderLeagueHeader(
  league: LeagueDetail,
  tab: LeagueTab,
  divisionId: string | undefined,
  getDivisionPath: (divisionId?: string) => string,
): SafeHtml {
  const { divisions } = league;
  const options = [
    ...(tab === 'standings' ? [] : [{ id: undefined, label: 'All' }]),
    ...divisions.map((division) => ({ id: division.id, label: getDivisionLabel(division, divisions) })),
  ];
  const links = options.map(({ id, label }) => renderNavigationLink(label, getDivisionPath(id), id === divisionId));
  return html`<section>
    ${renderHero(league, joinDetails([getSportRules(league.sport).name, findPastSeasonName(league)]))}
    ${renderLeagueTabs(league, divisionId, tab)}
    ${divisions.length > 1 ? html`<nav class="pills" aria-label="Division">${links}</nav>` : null}
  </section>`;
}
