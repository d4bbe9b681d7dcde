import sql from 'sql-template-tag';
import { mergeReplacedGames, type GameChange } from '@homestand/domain/alerts/gameAlerts';
import type { Game } from '@homestand/domain/games/game';
import type { Database } from '../database/database.ts';
import { SELECT_GAMES } from '../games/queries.ts';

/** Whether the league write with this updatedAt recorded a change. */
export async function hasUnannouncedChanges(database: Database, leagueId: string, updatedAt: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT FROM unannounced_game_changes WHERE league_id = ${leagueId} AND recorded_at = ${updatedAt} LIMIT 1`);
  return rowCount > 0;
}

export interface AnnouncedLeague {
  id: string;
  name: string;
  updatedAt: string;
}

/** Excludes league writes without advancing updated_at. Returns undefined for a deleted league. */
export function lockLeagueForAnnouncement(
  transaction: Database,
  leagueId: string,
): Promise<AnnouncedLeague | undefined> {
  return transaction.queryOptionalRow(sql`
    SELECT id, name, updated_at AS "updatedAt" FROM leagues WHERE id = ${leagueId} FOR NO KEY UPDATE`);
}

/** Maps each changed game's id to the one user who changed it. Call it before takeUnannouncedChanges. */
export async function getChangeAuthorIds(transaction: Database, leagueId: string): Promise<Map<string, string>> {
  const rows = await transaction.queryRows<{ gameId: string; authorId: string }>(sql`
    SELECT game_id AS "gameId", author_id AS "authorId" FROM unannounced_game_changes
    WHERE league_id = ${leagueId} AND author_id IS NOT NULL`);
  return new Map(rows.map(({ gameId, authorId }) => [gameId, authorId]));
}

/** Removes and returns the league's unannounced changes. The caller holds the league's lock. */
export async function takeUnannouncedChanges(transaction: Database, leagueId: string): Promise<GameChange[]> {
  const selectLeagueGames = sql`${SELECT_GAMES} WHERE games.league_id = ${leagueId}`;
  // The CTE shadows the games table, so SELECT_GAMES reads the stored previous rows.
  const previousGames = await transaction.queryRows<Game>(sql`
    WITH games AS (
      SELECT previous.* FROM unannounced_game_changes changes, jsonb_populate_record(NULL::games, previous_row) previous
      WHERE changes.league_id = ${leagueId}
    ) ${selectLeagueGames}`);
  const rows = await transaction.queryRows<{ id: string }>(sql`
    DELETE FROM unannounced_game_changes WHERE league_id = ${leagueId} RETURNING game_id AS id`);
  const gameIds = rows.map((row) => row.id);
  const currentGames = await transaction.queryRows<Game>(sql`${selectLeagueGames} AND games.id = ANY(${gameIds})`);

  const changesByGameId = new Map<string, GameChange>();
  for (const current of currentGames) changesByGameId.set(current.id, { current });
  for (const previous of previousGames)
    changesByGameId.set(previous.id, { ...changesByGameId.get(previous.id), previous });
  return mergeReplacedGames([...changesByGameId.values()]);
}
