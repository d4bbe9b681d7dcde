import { html, type SafeHtml } from '@remix-run/html-template';
import { pagesApi } from '@homestand/domain/api/pages';
import { formatOmittedTies } from '@homestand/domain/common/rankings';
import { joinDetails } from '@homestand/domain/common/text';
import { findPastSeasonId } from '@homestand/domain/leagues/league';
import {
  findDivisionLabel,
  formatLeadersTitle,
  formatLeagueSeason,
  summarizeLeaders,
} from '@homestand/domain/links/linkTexts';
import { getLeadersPath, getPlayerPath } from '@homestand/domain/links/paths';
import type { LeaderRow, LeaderTable } from '@homestand/domain/statistics/leaders';
import { getLeagueDetail } from '../leagues/service.ts';
import { PREVIEW_ROW_COUNT } from '../previews/preview.ts';
import { getLeaders } from '../statistics/service.ts';
import { renderDetails } from './components/games.ts';
import { renderCrest } from './components/identity.ts';
import { renderEmptyState, renderLeagueHeader } from './components/layout.ts';
import { defineLeaguePage } from './definePage.ts';

const MAX_ROW_COUNT = 50;

function renderLeader({ rank, player, team, text }: LeaderRow): SafeHtml {
  return html`<a class="card row" href="${getPlayerPath(player.id)}">
    <b class="rank">${rank}</b>${renderCrest(team, 40, player.photoUrl)}
    <p class="fill">${player.name}<small>${team.name}</small></p>
    <b class="value">${text}</b>
  </a>`;
}

function renderLeaderTable(table: LeaderTable, link: { label: string; path: string }): SafeHtml {
  const { label, note, rows } = table;
  return html`<section>
    <div class="row">
      <h2 class="fill">${label}</h2>
      <a class="row link" href="${link.path}">${link.label}</a>
    </div>
    ${rows.slice(0, MAX_ROW_COUNT).map(renderLeader)}
    ${renderDetails([formatOmittedTies(table), note, rows.length > MAX_ROW_COUNT ? `The app lists all ${rows.length}.` : null])}
  </section>`;
}

export const leadersPageRoutes = defineLeaguePage(pagesApi.getLeadersPage, async ({ query, scope }, { database }) => {
  const leaders = await getLeaders(database, scope, query);
  const league = await getLeagueDetail(database, scope.leagueId, leaders.seasonId);
  const tables = leaders.tables.filter(({ rowCount }) => rowCount > 0);
  const [firstTable] = tables;
  const divisionLabel = findDivisionLabel(league, query.divisionId);
  const title = formatLeadersTitle(league, query.divisionId, query.statistic ? firstTable : undefined);
  const sections = tables.map((table) => {
    const [label, statistic] = query.statistic ? ['All leaders', undefined] : ['See all', table.key];
    return renderLeaderTable(table, { label, path: getLeadersPath(league.id, { ...query, statistic }) });
  });
  const emptyState =
    query.statistic && leaders.tables.length === 0
      ? renderEmptyState('Statistic not found', 'The league may have deleted it.')
      : renderEmptyState('No leaders yet', "They appear as soon as a result is entered with its players' numbers.");
  return {
    title,
    preview: {
      title,
      description: firstTable
        ? joinDetails([!query.statistic && firstTable.label, ...summarizeLeaders(firstTable)])
        : 'No leaders yet',
      card: {
        layout: 'ranking',
        footer: joinDetails([formatLeagueSeason(league), divisionLabel]),
        owner: league,
        overline: 'Leaders',
        title: firstTable?.label ?? league.name,
        rows: (firstTable?.rows ?? [])
          .slice(0, PREVIEW_ROW_COUNT)
          .map(({ rank, team, player, text }) => ({ rank, team, name: player.name, detail: team.name, value: text })),
      },
    },
    content: html`${renderLeagueHeader(league, 'leaders', query.divisionId, (divisionId) => getLeadersPath(league.id, { ...query, seasonId: findPastSeasonId(league), divisionId }))}
    ${firstTable ? html`<div class="columns">${sections}</div>` : emptyState}`,
  };
});
