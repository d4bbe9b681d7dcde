import sql, { empty, type Sql } from 'sql-template-tag';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import { statisticsApi } from '@homestand/domain/api/statistics';
import { getItemAt } from '@homestand/domain/common/collections';
import type { MedalTable } from '@homestand/domain/competitors/medals';
import {
  buildDivisionRecords,
  buildMedalTable,
  listAcademyStandings,
  type CompetitorSeason,
} from '@homestand/domain/competitors/records';
import type { Game } from '@homestand/domain/games/game';
import { getSportRules } from '@homestand/domain/sports/registry';
import {
  buildTeamStanding,
  getRowEntrantId,
  type DivisionStandings,
  type TeamStanding,
} from '@homestand/domain/standings/standings';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { SELECT_BRACKETS } from '../brackets/queries.ts';
import type { Database } from '../database/database.ts';
import { buildJsonArray } from '../database/fragments.ts';
import { SELECT_GAMES } from '../games/queries.ts';
import { buildPlayerSummaryJson } from '../players/queries.ts';
import { buildTeamSummaryJson } from '../teams/queries.ts';

const ENTRANTS = buildJsonArray(sql`
  SELECT player_id AS id, ${buildTeamSummaryJson('teams')} AS team, ${buildPlayerSummaryJson(sql`player_id`)} AS player
  FROM competitor_entries JOIN players ON players.id = player_id JOIN teams ON teams.id = players.team_id
  WHERE division_id = divisions.id`);

/**
 * One statement, so that records and medals never mix data from before and after a write. divisionIds is a SQL list or
 * subquery that restricts what is loaded.
 */
function listCompetitorSeasons(
  database: Database,
  seasonIds: string[],
  divisionIds?: Sql,
): Promise<CompetitorSeason[]> {
  const restrictDivisions = (column: Sql): Sql => (divisionIds ? sql`AND ${column} IN (${divisionIds})` : empty);
  const divisions = buildJsonArray(sql`
    SELECT id, name, ${ENTRANTS} AS entrants FROM divisions
    WHERE season_id = seasons.id ${restrictDivisions(sql`id`)} ORDER BY sort_index`);
  const brackets = buildJsonArray(
    sql`${SELECT_BRACKETS} WHERE season_id = seasons.id ${restrictDivisions(sql`division_id`)}`,
  );
  const games = buildJsonArray(sql`
    ${SELECT_GAMES}
    WHERE games.season_id = seasons.id AND games.status = 'final' AND games.home_player_id IS NOT NULL ${restrictDivisions(sql`games.division_id`)}
    ORDER BY games.start_at, games.bracket_slot DESC, games.id`);
  return database.queryRows(sql`
    SELECT sport, settings, standings_rules AS "standingsRules", ${divisions} AS divisions, ${games} AS games,
      ${brackets} AS brackets
    FROM seasons JOIN leagues ON leagues.id = seasons.league_id WHERE seasons.id = ANY(${seasonIds})`);
}

/** The caller has checked that the season exists and that the user may see it. */
export async function getSeasonRecords(
  database: Database,
  seasonId: string,
): Promise<{ divisions: DivisionStandings[]; medalTable: MedalTable }> {
  const season = getItemAt(await listCompetitorSeasons(database, [seasonId]), 0);
  return { divisions: buildDivisionRecords(season), medalTable: buildMedalTable(season) };
}

/** By academy id. It runs no query when none of `teams` is an academy. */
export async function getAcademyStandings(
  database: Database,
  teams: Pick<TeamDetail, 'league' | 'currentSeasonId'>[],
): Promise<Map<string, TeamStanding>> {
  const seasonIds = teams
    .filter(({ league }) => getSportRules(league.sport).hasCompetitors)
    .map(({ currentSeasonId }) => currentSeasonId);
  const seasons = seasonIds.length > 0 ? await listCompetitorSeasons(database, seasonIds) : [];
  return new Map(seasons.flatMap(listAcademyStandings).map((standing) => [standing.teamId, standing]));
}

/** The standing of each competitor of a bout's division, by player id. */
export async function getBoutStandings(
  database: Database,
  { seasonId, divisionId }: Game,
): Promise<Map<string, TeamStanding>> {
  const seasons = await listCompetitorSeasons(database, [seasonId], sql`${divisionId}`);
  const [division] = seasons.flatMap(buildDivisionRecords);
  return new Map(division?.rows.map((row) => [getRowEntrantId(row), buildTeamStanding(division, row)]));
}

export async function getCompetitorProfile(
  database: Database,
  playerId: string,
  seasonId: string,
): Promise<Pick<EndpointResponse<typeof statisticsApi.getPlayerStatistics>, 'records' | 'games' | 'gameLogs'>> {
  const isOwnBout = sql`(home_player_id = ${playerId} OR away_player_id = ${playerId})`;
  const [seasons, games] = await Promise.all([
    listCompetitorSeasons(
      database,
      [seasonId],
      sql`SELECT division_id FROM games WHERE ${isOwnBout}
        UNION SELECT division_id FROM competitor_entries WHERE player_id = ${playerId}`,
    ),
    database.queryRows<Game>(sql`
      ${SELECT_GAMES} WHERE ${isOwnBout} AND games.season_id = ${seasonId}
      ORDER BY games.start_at DESC, games.bracket_slot, games.id`),
  ]);
  const records = seasons
    .flatMap(buildDivisionRecords)
    .flatMap(({ divisionId, name, rows }) =>
      rows.filter(({ player }) => player?.id === playerId).map((row) => ({ ...row, divisionId, divisionName: name })),
    );
  return { records, games, gameLogs: [] };
}
