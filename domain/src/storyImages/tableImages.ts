import { formatOmittedTies, truncateRanking, type Ranking } from '../common/rankings.ts';
import { joinDetails } from '../common/text.ts';
import { listMedalColumns, MEDAL_ORDERING_NOTES, type MedalTable } from '../competitors/medals.ts';
import type { LeagueDetail } from '../leagues/league.ts';
import { findDivisionLabel, findPastSeasonName } from '../links/linkTexts.ts';
import type { LeadersLocation } from '../links/paths.ts';
import { getSportRules } from '../sports/registry.ts';
import { formatColumnValue, listStandingsColumns } from '../standings/columns.ts';
import { listCriteria } from '../standings/criteria.ts';
import type { DivisionStandings } from '../standings/standings.ts';
import { ZONE_COLORS } from '../standings/zoneColors.ts';
import { findZone } from '../standings/zones.ts';
import type { LeaderTable } from '../statistics/leaders.ts';
import { buildIdentity, type TableImage } from './storyImage.ts';

const MAX_TEAM_ROWS = 20;
/** A player's row has a second line for the team. */
const MAX_PLAYER_ROWS = 10;
const MAX_LEADER_ROWS = 8;
/** Besides losses, without which wins and draws would mislead. */
const MAX_COLUMN_COUNT = 6;

function formatOmission(ranking: Ranking, totalCount: number): string | null {
  const shownCount = ranking.rows.length;
  return formatOmittedTies(ranking) ?? (shownCount < totalCount ? `Top ${shownCount} of ${totalCount}` : null);
}

export function buildStandingsImage(league: LeagueDetail, division: DivisionStandings): TableImage {
  const { standings, hasCompetitors } = getSportRules(league.sport);
  const ranking = truncateRanking(division, hasCompetitors ? MAX_PLAYER_ROWS : MAX_TEAM_ROWS);
  const { rows } = ranking;
  const hasResults = rows.some(({ gamesPlayed }) => gamesPlayed > 0);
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
    hasSoleLeader: rows[1]?.rank !== 1 && hasResults,
    footnote: joinDetails([
      formatOmission(hasResults ? ranking : { rows }, division.rows.length),
      division.adjustments.length > 0 && 'Includes points adjustments',
    ]),
  };
}

export function buildMedalsImage(league: LeagueDetail, table: MedalTable): TableImage {
  const ranking = truncateRanking(table, MAX_TEAM_ROWS);
  const { rows } = ranking;
  const columns = listMedalColumns(table).map(({ key, heading, isEmphasized }) => ({
    heading,
    values: rows.map((row) => String(row[key])),
    isPrimary: isEmphasized,
  }));
  return {
    type: 'table',
    title: 'Medal table',
    subtitle: joinDetails([getSportRules(league.sport).name, findPastSeasonName(league)]),
    league,
    sponsors: league.sponsors,
    rows: rows.map(({ rank, team }) => ({ ...buildIdentity(team), rank })),
    columns,
    keyColumns: columns,
    hasSoleLeader: rows[1]?.rank !== 1,
    footnote: formatOmission(ranking, table.rows.length) ?? MEDAL_ORDERING_NOTES[table.ordering],
  };
}

export function buildLeadersImage(league: LeagueDetail, location: LeadersLocation, table: LeaderTable): TableImage {
  const ranking = truncateRanking(table, MAX_LEADER_ROWS);
  const { rows } = ranking;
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
    footnote: joinDetails([formatOmission(ranking, table.rowCount), table.note]),
  };
}
