import sql, { type Sql } from 'sql-template-tag';
import type { DivisionSeason, SeasonGame } from '@homestand/domain/standings/divisionSeason';
import type { StandingsConfig } from '@homestand/domain/standings/totals';
import type { Database } from '../database/database.ts';
import { buildAssignments, buildJsonArray, toJsonb } from '../database/fragments.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { buildTeamSummaryJson } from '../teams/queries.ts';

interface SeasonRow extends StandingsConfig {
  divisions: Omit<DivisionSeason, 'config' | 'games'>[];
  games: SeasonGame[];
}

const ENTRIES = buildJsonArray(sql`
  SELECT ${buildTeamSummaryJson('teams')} AS team, withdrawal_mode AS "withdrawalMode"
  FROM division_entries JOIN teams ON teams.id = team_id WHERE division_id = divisions.id`);

const ADJUSTMENTS = buildJsonArray(sql`
  SELECT id, team_id AS "teamId", points, reason, created_at AS "createdAt"
  FROM points_adjustments JOIN division_entries USING (season_id, team_id)
  WHERE division_id = divisions.id ORDER BY created_at`);

const TIE_DECISIONS = buildJsonArray(sql`
  SELECT id, team_ids AS "teamIds", reason, created_at AS "createdAt"
  FROM tie_decisions WHERE division_id = divisions.id ORDER BY created_at DESC`);

const DIVISIONS = buildJsonArray(sql`
  SELECT id, name, zones, is_schedule_complete AS "isScheduleComplete",
    ${ENTRIES} AS entries, ${ADJUSTMENTS} AS adjustments, ${TIE_DECISIONS} AS "tieDecisions"
  FROM divisions WHERE season_id = seasons.id ORDER BY sort_index`);

const GAMES = buildJsonArray(sql`
  SELECT id, leagues.sport, home_team_id AS "homeId", away_team_id AS "awayId", status, outcome,
    home_score AS "homeScore", away_score AS "awayScore", period_scores AS "periodScores",
    forfeited_by AS "forfeitedBy", start_at AS "startAt", utc_offset_minutes AS "utcOffsetMinutes",
    matchday, round_name AS "roundName"
  FROM games WHERE season_id = seasons.id AND NOT is_knockout AND home_player_id IS NULL AND status <> 'cancelled'
  ORDER BY start_at, matchday, id`);

/** A game belongs to the divisions that its teams are in now, so a game across divisions belongs to both. */
function splitSeason({ divisions, games, ...config }: SeasonRow): DivisionSeason[] {
  const divisionSeasons = divisions.map((division): DivisionSeason => ({ ...division, config, games: [] }));
  const entriesByTeamId = new Map(
    divisionSeasons.flatMap((division) => division.entries.map((entry) => [entry.team.id, { ...entry, division }])),
  );
  for (const game of games) {
    const home = entriesByTeamId.get(game.homeId);
    const away = entriesByTeamId.get(game.awayId);
    if (home?.withdrawalMode === 'voidAll' || away?.withdrawalMode === 'voidAll') continue;
    home?.division.games.push(game);
    if (away?.division !== home?.division) away?.division.games.push(game);
  }
  return divisionSeasons;
}

/** One statement, so that a table never mixes data from before and after a write. */
function buildSeasonsQuery(condition: Sql): Sql {
  return sql`
    SELECT sport, settings, standings_rules AS "standingsRules", ${DIVISIONS} AS divisions, ${GAMES} AS games
    FROM seasons JOIN leagues ON leagues.id = seasons.league_id WHERE ${condition}`;
}

/** Throws RowNotFoundError when seasonId is not one of the league's seasons. */
export async function listDivisionSeasons(
  database: Database,
  leagueId: string,
  seasonId: string,
): Promise<DivisionSeason[]> {
  return splitSeason(
    await database.queryRow(buildSeasonsQuery(sql`seasons.id = ${seasonId} AND leagues.id = ${leagueId}`)),
  );
}

/** The divisions that teamIds play in. Without a seasonId, in the current season of each team's league. */
export async function listTeamDivisionSeasons(
  database: Database,
  teamIds: readonly string[],
  seasonId?: string,
): Promise<DivisionSeason[]> {
  const seasons = await database.queryRows<SeasonRow>(
    buildSeasonsQuery(sql`seasons.id IN (
      SELECT coalesce(${seasonId ?? null}, current_season_id)
      FROM teams JOIN leagues ON leagues.id = teams.league_id WHERE teams.id = ANY(${teamIds})
    )`),
  );
  return seasons.flatMap(splitSeason).filter(({ entries }) => entries.some(({ team }) => teamIds.includes(team.id)));
}

/** Throws RowNotFoundError when the division is not the league's. */
export async function updateDivisionTable(
  { transaction, league }: LeagueWrite,
  divisionId: string,
  { zones, isScheduleComplete }: Partial<Pick<DivisionSeason, 'zones' | 'isScheduleComplete'>>,
): Promise<void> {
  await transaction.queryRow(sql`
    UPDATE divisions SET ${buildAssignments({ zones: zones && toJsonb(zones), is_schedule_complete: isScheduleComplete })}
    WHERE id = ${divisionId} AND league_id = ${league.id} RETURNING id`);
}
