import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from '@homestand/server/database/database';

const TEAM_COUNT = 20;
const GAME_COUNT = 400;

function listInsertStatements(templateLeagueId: string, leagueCount: number): Sql[] {
  return [
    sql`CREATE TEMPORARY TABLE bulk_leagues ON COMMIT DROP AS
      SELECT number, gen_random_uuid() AS league_id, gen_random_uuid() AS season_id, gen_random_uuid() AS division_id,
        gen_random_uuid() AS venue_id, array_agg(gen_random_uuid()) AS team_ids
      FROM generate_series(1, ${leagueCount}::integer) number, generate_series(1, ${TEAM_COUNT}::integer) GROUP BY number`,
    // A team's captain (a user) and its scorer (a player) have the team's id.
    sql`CREATE TEMPORARY TABLE bulk_teams ON COMMIT DROP AS
      SELECT league_id, season_id, division_id, unnest(team_ids) AS id FROM bulk_leagues`,
    // Ordered by date, so that the leagues' rows are interleaved on disk as in production.
    sql`CREATE TEMPORARY TABLE bulk_games ON COMMIT DROP AS
      SELECT gen_random_uuid() AS id, league_id, season_id, division_id, venue_id, index / 10 + 1 AS matchday,
        team_ids[index % 10 + 1] AS home_team_id, team_ids[(index + index / 10) % 10 + 11] AS away_team_id
      FROM bulk_leagues, generate_series(0, ${GAME_COUNT}::integer - 1) index ORDER BY index`,
    sql`INSERT INTO leagues (id, name, search_name, sport, time_zone, current_season_id, updated_at)
      SELECT league_id, 'Bulk ' || number, 'bulk ' || number, 'football', 'UTC', season_id, now() FROM bulk_leagues`,
    sql`INSERT INTO seasons (id, league_id, name, settings, standings_rules, created_at)
      SELECT season_id, bulk_leagues.league_id, name, settings, standings_rules, now()
      FROM bulk_leagues JOIN seasons ON seasons.league_id = ${templateLeagueId}`,
    sql`INSERT INTO divisions (id, league_id, season_id, name, search_name, sort_index)
      SELECT division_id, league_id, season_id, 'First', 'first', 0 FROM bulk_leagues`,
    sql`INSERT INTO venues (id, league_id, name, search_name, updated_at)
      SELECT venue_id, league_id, 'Park', 'park', now() FROM bulk_leagues`,
    sql`INSERT INTO teams (id, league_id, name, search_name, color, updated_at)
      SELECT id, league_id, id, id, '#224466', now() FROM bulk_teams`,
    sql`INSERT INTO division_entries (season_id, team_id, division_id) SELECT season_id, id, division_id FROM bulk_teams`,
    sql`INSERT INTO players (id, league_id, team_id, name, search_name) SELECT id, league_id, id, id, id FROM bulk_teams`,
    sql`INSERT INTO users (id, email, created_at) SELECT id, id || '@homestand.test', now() FROM bulk_teams`,
    sql`INSERT INTO sessions (user_id, expires_at) SELECT id, now() + interval '30 days' FROM bulk_teams`,
    sql`INSERT INTO league_members (league_id, user_id, role) SELECT league_id, id, 'leagueMember' FROM bulk_teams`,
    sql`INSERT INTO team_members (team_id, user_id, role) SELECT id, id, 'captain' FROM bulk_teams`,
    sql`INSERT INTO messages (id, channel_id, sender_id, text, sent_at) SELECT id, id, id, 'Hello', now() FROM bulk_teams`,
    sql`INSERT INTO posts (league_id, title, body, published_at) SELECT league_id, 'News', 'Text', now() FROM bulk_teams`,
    sql`INSERT INTO follows (user_id, team_id, sort_index) SELECT id, id, 0 FROM bulk_teams`,
    sql`INSERT INTO sanctions (team_id, player_id, reason, effective_at, created_at)
      SELECT id, id, 'Dissent', now(), now() FROM bulk_teams`,
    // The trigger would queue an alert for each game.
    sql`ALTER TABLE games DISABLE TRIGGER USER`,
    sql`INSERT INTO games (id, league_id, season_id, division_id, away_division_id, venue_id, home_team_id, away_team_id,
        matchday, start_at, utc_offset_minutes, status, outcome, updated_at)
      SELECT id, league_id, season_id, division_id, division_id, venue_id, home_team_id, away_team_id,
        matchday, now() + (matchday - 30.5) * interval '7 days', 0,
        CASE WHEN matchday <= 30 THEN 'final' ELSE 'scheduled' END, CASE WHEN matchday <= 30 THEN 'draw' END, now()
      FROM bulk_games`,
    sql`ALTER TABLE games ENABLE TRIGGER USER`,
    sql`DELETE FROM bulk_games WHERE matchday > 3`,
    sql`INSERT INTO stat_lines (game_id, player_id, team_id, sort_index, stats)
      SELECT id, home_team_id, home_team_id, 0, '{}' FROM bulk_games`,
    sql`INSERT INTO game_events (game_id, id, status, event, received_at) SELECT id, id, 'applied', '{}', now() FROM bulk_games`,
    sql`INSERT INTO audit_entries (game_id, user_id, source, created_at) SELECT id, home_team_id, 'form', now() FROM bulk_games`,
    sql`INSERT INTO videos (game_id, youtube_id, title, kind, start_seconds, sort_index, created_at)
      SELECT id, 'aaaaaaaaaaa', 'Goals', 'clip', 0, 0, now() FROM bulk_games`,
  ];
}

/**
 * Inserts leagueCount football leagues of 20 teams and 400 games, with the season settings of templateLeagueId.
 * The rows give the tables their size and statistics, and are not meant to be displayed.
 */
export async function insertBulkLeagues(
  database: Database,
  templateLeagueId: string,
  leagueCount: number,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    // Creating foreign keys and indexes after the load is several times faster than maintaining them per row.
    const schemaObjects = await transaction.queryRows<{ drop: string; create: string }>(sql`
      SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS drop,
        format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS create
      FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace
      UNION ALL
      SELECT format('DROP INDEX %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
      FROM pg_index WHERE indrelid = 'games'::regclass AND NOT indisunique`);
    for (const { drop } of schemaObjects) await transaction.execute(raw(drop));
    for (const statement of listInsertStatements(templateLeagueId, leagueCount)) await transaction.execute(statement);
    for (const { create } of schemaObjects) await transaction.execute(raw(create));
  });
  await database.execute(sql`VACUUM ANALYZE`);
}
