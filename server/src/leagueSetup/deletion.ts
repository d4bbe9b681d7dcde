import sql, { type Sql } from 'sql-template-tag';
import type { DeletionImpact } from '@homestand/domain/leagues/deletion';
import { reconcileBrackets } from '../brackets/reconcileBrackets.ts';
import type { Database } from '../database/database.ts';
import { deleteMatchingGames, IS_UNPLAYED } from '../games/deletion.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

const TABLES = { season: sql`seasons`, division: sql`divisions`, team: sql`teams`, venue: sql`venues` };

/** Ids are UUIDs, so one condition serves a league, season, division, team or venue. */
function buildGameCondition(id: string): Sql {
  return sql`${id} IN (league_id, season_id, division_id, away_division_id, home_team_id, away_team_id, venue_id)`;
}

export function getDeletionImpact(database: Database, leagueId: string, id = leagueId): Promise<DeletionImpact> {
  return database.queryRow(sql`
    SELECT count(*) AS "gameCount", count(*) FILTER (WHERE NOT ${IS_UNPLAYED}) AS "resultCount",
      (SELECT count(*) FROM players WHERE league_id = ${leagueId} AND team_id IS NOT NULL AND ${id} IN (league_id, team_id))
        AS "playerCount",
      (SELECT count(*) FROM teams WHERE league_id = ${leagueId}
        AND (league_id = ${id} OR id IN (SELECT team_id FROM division_entries WHERE division_id = ${id}))) AS "teamCount"
    FROM games WHERE league_id = ${leagueId} AND ${buildGameCondition(id)}`);
}

/** Throws RowNotFoundError when the row is not the league's. */
async function deleteRow({ transaction, league }: LeagueWrite, kind: keyof typeof TABLES, id: string): Promise<void> {
  await transaction.queryRow(
    sql`DELETE FROM ${TABLES[kind]} WHERE id = ${id} AND league_id = ${league.id} RETURNING id`,
  );
}

/** The games go first and explicitly, because a cascade would leave no record for `since` requests. */
export async function deleteWithGames(
  write: LeagueWrite,
  kind: 'season' | 'division' | 'team',
  id: string,
): Promise<void> {
  await deleteMatchingGames(write, buildGameCondition(id));
  await deleteRow(write, kind, id);
  await reconcileBrackets(write);
}

/** A player with statistics for another team stays, off any roster, so that team's history is unchanged. */
export async function deleteTeam(write: LeagueWrite, teamId: string): Promise<void> {
  const { transaction } = write;
  const players = await transaction.queryRows<{ id: string }>(sql`
    UPDATE players SET photo_url = NULL WHERE coalesce(team_id, former_team_id) = ${teamId} AND league_id = ${write.league.id}
    RETURNING id`);
  await deleteWithGames(write, 'team', teamId);
  await transaction.execute(sql`
    DELETE FROM players WHERE id = ANY(${players.map(({ id }) => id)})
      AND NOT EXISTS (SELECT FROM stat_lines WHERE player_id = players.id)
      AND NOT EXISTS (SELECT FROM games WHERE home_player_id = players.id OR away_player_id = players.id)
      AND NOT EXISTS (SELECT FROM manual_values WHERE player_id = players.id)`);
}

export async function deleteVenue(write: LeagueWrite, venueId: string): Promise<void> {
  await write.transaction.execute(sql`
    UPDATE games SET venue_id = NULL, schedule_revision = schedule_revision + 1, updated_at = ${write.updatedAt}
    WHERE venue_id = ${venueId} AND league_id = ${write.league.id}`);
  await deleteRow(write, 'venue', venueId);
}

export async function deleteLeague({ transaction, league }: LeagueWrite): Promise<void> {
  await transaction.execute(sql`DELETE FROM leagues WHERE id = ${league.id}`);
}
