import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from '@homestand/server/database/database';

const TEAM_COUNT = 20;
const GAME_COUNT = 400;

/** Tables that get one row per league. `id` identifies a team, its captain, its scorer and each new row. No row is due for a job. */
const VALUES_BY_MINOR_TABLE = {
  blocks: 'id, away_team_id',
  'brackets (id, league_id, season_id, name, entrant_count, rounds, game_minutes, created_at)':
    "id, league_id, season_id, 'Cup', 2, '[]', 60, now()",
  bracket_entrants: 'id, 1, id, id',
  channel_states: 'id, id',
  charges: "id, league_id, game_id, 'May', 500, false, now()",
  competitor_entries: 'id, division_id',
  deleted_games: 'id, league_id, now()',
  deleted_messages: 'game_id, id, now()',
  'posts (id, league_id, title, body, is_pinned, published_at)': "id, league_id, 'Notice', 'Text', true, now()",
  dismissals: 'id, id',
  game_scorers: 'game_id, id, id, now()',
  game_snapshots: "game_id, '{}', '{}', 1",
  generated_schedules: "id, season_id, '{}', ARRAY[game_id], now()",
  idempotent_requests: "id, uuid_send(id), '{}', now()",
  images: "'/images/' || id, 'large', '', false, now() + interval '1 day'",
  invitations: "id, uuid_send(id), league_id, id, 'captain', 'open', id, now() + interval '1 day'",
  lineups: 'game_id, id, id',
  manual_statistics: "id, league_id, 'Saves', 'saves', false",
  manual_values: 'id, season_id, id, id, 1',
  pickup_groups: "league_id, id, 'EUR', id, away_team_id",
  pickup_players: 'id, league_id, id, true, now()',
  points_adjustments: "id, season_id, id, 1, 'Fair play', now()",
  receipts: 'id, id, id, 500, now()',
  removed_bracket_games: "id, 1, 1, '{}', '{}', '[]'",
  reports: "id, 'message', id, id, league_id, 'Chat', 'Hello', NULL, away_team_id, 'Spam', 'dismiss', now()",
  rsvps: "game_id, id, 'in', now()",
  shares: 'id, id, 500',
  sign_in_codes: "id || '@homestand.test', '', 0, now() + interval '1 day'",
  sponsors: "id, league_id, 'Bakery', NULL, NULL, '{games}', now()",
  standalone_team_grants: 'id',
  stories: "id, id, league_id, 'football', '/images/' || id, '', now(), now() + interval '1 day'",
  story_likes: 'id, id',
  tie_decisions: "id, division_id, ARRAY[id, away_team_id], 'Coin toss', now()",
  unannounced_game_changes: 'game_id, league_id, NULL, now()',
};

/** Tables that get a row for each game of the first matchdays. */
const VALUES_BY_GAME_TABLE = {
  game_sheets: "id, id, '/images/' || id",
  inbox_alerts: "id, home_team_id, 'Final', 'Text', '/', false, now()",
  outgoing_alerts: "id, home_team_id, id, 'Final', 'Text', '/', NULL, '{push}', now()",
  pickup_games: 'id, id',
  withdrawn_games: "id, '{}', 'cancelled'",
};

function listRowStatements(valuesByTable: Record<string, string>, sourceTable: string): Sql[] {
  return Object.entries(valuesByTable).map(([table, values]) =>
    raw(`INSERT INTO ${table} SELECT ${values} FROM ${sourceTable}`),
  );
}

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
      SELECT id, league_id, left(id::text, 13), left(id::text, 13), '#224466', now() FROM bulk_teams`,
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
    sql`CREATE TEMPORARY TABLE bulk_ids ON COMMIT DROP AS
      SELECT DISTINCT ON (league_id) league_id, season_id, division_id, id AS game_id, home_team_id AS id, away_team_id
      FROM bulk_games`,
    ...listRowStatements(VALUES_BY_MINOR_TABLE, 'bulk_ids'),
    ...listRowStatements(VALUES_BY_GAME_TABLE, 'bulk_games'),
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
      FROM pg_index WHERE indrelid IN ('games'::regclass, 'teams'::regclass) AND NOT indisunique`);
    for (const { drop } of schemaObjects) await transaction.execute(raw(drop));
    for (const statement of listInsertStatements(templateLeagueId, leagueCount)) await transaction.execute(statement);
    for (const { create } of schemaObjects) await transaction.execute(raw(create));
  });
  await database.execute(sql`VACUUM ANALYZE`);
}
