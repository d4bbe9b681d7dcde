import { html, type SafeHtml } from '@remix-run/html-template';
import { pagesApi } from '@homestand/domain/api/pages';
import { getEntrantName } from '@homestand/domain/brackets/bracket';
import { joinDetails } from '@homestand/domain/common/text';
import { listMedalColumns, MEDAL_ORDERING_NOTES, type MedalTable } from '@homestand/domain/competitors/medals';
import type { League } from '@homestand/domain/leagues/league';
import {
  findDivisionLabel,
  formatLeagueSeason,
  formatStandingsTitle,
  summarizeStandings,
} from '@homestand/domain/links/linkTexts';
import { getStandingsPath } from '@homestand/domain/links/paths';
import { formatColumnValue, listStandingsColumns } from '@homestand/domain/standings/columns';
import { listFootnotes } from '@homestand/domain/standings/footnotes';
import { describeRankingOrder } from '@homestand/domain/standings/labels';
import type { DivisionStandings } from '@homestand/domain/standings/standings';
import { ZONE_COLORS } from '@homestand/domain/standings/zoneColors';
import { findZone, formatRankSpan } from '@homestand/domain/standings/zones';
import { resolveSeasonId } from '../divisions/queries.ts';
import { getLeagueDetail } from '../leagues/service.ts';
import { PREVIEW_ROW_COUNT } from '../previews/preview.ts';
import { getLeagueStandings } from '../standings/service.ts';
import { renderDetails } from './components/games.ts';
import { renderEmptyState, renderLeagueHeader, renderSection } from './components/layout.ts';
import { renderSponsors } from './components/sponsors.ts';
import { renderTeamTable } from './components/teamTable.ts';
import { defineLeaguePage } from './definePage.ts';

const REFRESH_SECONDS = 30;

function renderDivision(league: League, division: DivisionStandings): SafeHtml {
  const { rows, zones } = division;
  const columns = listStandingsColumns(league.sport, rows).map((column, index) => ({
    ...column,
    isEmphasized: index === 0,
  }));
  const teamRows = rows.map((row, index) => {
    const zone = findZone(zones, index + 1);
    return {
      ...row,
      zoneColor: zone && ZONE_COLORS[zone.kind],
      hasAdjustment: division.adjustments.some(({ teamId }) => teamId === row.teamId),
      values: columns.map(({ key }) => formatColumnValue(key, row)),
    };
  });
  return html`${renderTeamTable('Standings', columns, teamRows)}
  ${zones.map(({ kind, name, firstRank, lastRank }) => html`<small class="zone" style="--zone:var(--${ZONE_COLORS[kind]})">${name} (${formatRankSpan(firstRank, lastRank)})</small>`)}
  ${renderDetails([...listFootnotes(division), joinDetails(columns.map(({ heading, name }) => `${heading.toUpperCase()} ${name}`)), describeRankingOrder(league)])}`;
}

function renderMedalTable(table: MedalTable | undefined): SafeHtml | null {
  if (!table?.rows.length) return null;
  const columns = listMedalColumns(table).map((column) => ({ ...column, name: column.key }));
  const rows = table.rows.map((row) => ({ ...row, values: columns.map(({ key }) => String(row[key])) }));
  return renderSection(
    'Medal table',
    html`${renderTeamTable('Medal table', columns, rows)}${renderDetails([MEDAL_ORDERING_NOTES[table.ordering]])}`,
  );
}

export const standingsPageRoutes = defineLeaguePage(
  pagesApi.getStandingsPage,
  async ({ query, scope }, { database }) => {
    const seasonId = await resolveSeasonId(database, scope, query);
    const [league, { divisions, medalTable }] = await Promise.all([
      getLeagueDetail(database, scope.leagueId, seasonId),
      getLeagueStandings(database, scope, { seasonId }),
    ]);
    const division = divisions.find(({ divisionId }) => divisionId === query.divisionId) ?? divisions[0];
    const rows = division?.rows ?? [];
    const divisionLabel = findDivisionLabel(league, division?.divisionId);
    const title = formatStandingsTitle(league, division?.divisionId);
    const [column] = listStandingsColumns(league.sport, rows);
    return {
      title,
      preview: {
        title,
        description: joinDetails(summarizeStandings(league.sport, rows)) || 'No results yet',
        card: {
          layout: 'ranking',
          footer: formatLeagueSeason(league),
          owner: league,
          overline: 'Standings',
          title: divisionLabel ?? league.name,
          rows: rows.slice(0, PREVIEW_ROW_COUNT).map((row) => ({
            rank: row.rank,
            team: row.team,
            name: getEntrantName(row),
            detail: row.record,
            value: column ? formatColumnValue(column.key, row) : '',
            unit: column?.heading,
          })),
        },
      },
      refreshSeconds: REFRESH_SECONDS,
      content: html`${renderLeagueHeader(league, 'standings', division?.divisionId, (id) => getStandingsPath(league.id, id))}
        <section id="table" data-region>
          ${division?.rows.length ? renderDivision(league, division) : renderEmptyState('No table yet', 'It appears here as soon as the league has entrants.')}
          ${renderMedalTable(medalTable)}
        </section>
        ${renderSponsors(league.sponsors, 'standings')}`,
    };
  },
);
