import { joinDetails } from '../common/text.ts';
import type { LeagueDetail } from '../leagues/league.ts';
import { findDivisionLabel, findPastSeasonName } from '../links/linkTexts.ts';
import { getSportRules } from '../sports/registry.ts';
import { formatColumnValue, listStandingsColumns } from '../standings/columns.ts';
import { listCriteria } from '../standings/criteria.ts';
import type { DivisionStandings } from '../standings/standings.ts';
import { ZONE_COLORS } from '../standings/zoneColors.ts';
import { findZone } from '../standings/zones.ts';
import type { LeaderTable } from '../statistics/leaders.ts';
import type { LeadersLocation } from '../statistics/leadersPath.ts';
import { buildIdentity, type TableImage } from './storyImage.ts';

const MAX_TEAM_ROWS = 20;
/** A player's row has a second line for the team. */
const MAX_PLAYER_ROWS = 10;
const MAX_LEADER_ROWS = 8;
/** Besides losses, without which wins and draws would mislead. */
const MAX_COLUMN_COUNT = 6;

function formatOmission(shownCount: number, totalCount: number): string | null {
  return shownCount < totalCount ? `Top ${shownCount} of ${totalCount}` : null;
}

export function buildStandingsImage(league: LeagueDetail, division: DivisionStandings): TableImage {
  const { standings, hasCompetitors } = getSportRules(league.sport);
  const rows = division.rows.slice(0, hasCompetitors ? MAX_PLAYER_ROWS : MAX_TEAM_ROWS);
  const columns = listStandingsColumns(league.sport, rows).map(({ key, heading }) => ({
    key,
    heading,
    values: rows.map((row) => formatColumnValue(key, row)),
    isPrimary: key === standings.primaryCriterion,
  }));
  // The record already shows the wins.
  const [primaryColumn, tiebreakColumn] = listCriteria(league).flatMap(({ metricKey, isHeadToHead }) =>
    columns.filter(({ key, isPrimary }) => key === metricKey && !isHeadToHead && (isPrimary || key !== 'wins')),
  );
  const recordColumn = {
    heading: 'Record',
    values: rows.map(({ record }) => record),
    isPrimary: Boolean(hasCompetitors),
  };

  return {
    type: 'table',
    title: hasCompetitors ? 'Records' : 'Standings',
    subtitle: joinDetails([findDivisionLabel(league, division.divisionId), findPastSeasonName(league)]),
    league,
    sponsors: league.sponsors,
    rows: rows.map(({ rank, team, player }, index) => {
      const zone = findZone(division.zones, index + 1);
      return { ...buildIdentity(team, player), rank, zoneColor: zone && ZONE_COLORS[zone.kind] };
    }),
    columns: columns.filter(({ key }, index) => index < MAX_COLUMN_COUNT || key === 'losses'),
    keyColumns: hasCompetitors
      ? [recordColumn]
      : [recordColumn, tiebreakColumn, primaryColumn].filter((column) => column !== undefined),
    hasSoleLeader: rows[1]?.rank !== 1 && rows.some(({ gamesPlayed }) => gamesPlayed > 0),
    footnote: joinDetails([
      formatOmission(rows.length, division.rows.length),
      division.adjustments.length > 0 && 'Includes points adjustments',
    ]),
  };
}

export function buildLeadersImage(league: LeagueDetail, location: LeadersLocation, table: LeaderTable): TableImage {
  const rows = table.rows.slice(0, MAX_LEADER_ROWS);
  const valueColumn = { heading: '', values: rows.map(({ text }) => text), isPrimary: true };
  const playedColumn = { heading: 'Played', values: rows.map((row) => String(row.appearanceCount)), isPrimary: false };
  return {
    type: 'table',
    title: table.label,
    subtitle: joinDetails([
      location.stage === 'knockout' ? 'Playoff leaders' : 'Leaders',
      findDivisionLabel(league, location.divisionId),
      findPastSeasonName(league),
    ]),
    league,
    sponsors: league.sponsors,
    rows: rows.map(({ rank, team, player }) => ({ ...buildIdentity(team, player), rank })),
    columns: table.isManual ? [valueColumn] : [playedColumn, valueColumn],
    keyColumns: [valueColumn],
    hasSoleLeader: rows[1]?.rank !== 1,
    footnote: joinDetails([formatOmission(rows.length, table.rowCount), table.note]),
  };
}
