import sql, { type Sql } from 'sql-template-tag';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { reviseLaterNights } from '../results/laterNights.ts';
import { deleteGames } from './queries.ts';

/** False also for a game whose result a withdrawal voided, since reinstating the team restores it. */
export const IS_UNPLAYED: Sql = sql`(
  games.status NOT IN ('live', 'final')
  AND NOT EXISTS (SELECT FROM withdrawn_games WHERE game_id = games.id AND original_state ->> 'status' = 'final')
)`;

/** Deletes the league's games for which `condition` holds. After deleting played games, call reconcileBrackets. */
export async function deleteMatchingGames(write: LeagueWrite, condition: Sql): Promise<void> {
  const { gameIds } = await write.transaction.queryRow<{ gameIds: string[] }>(sql`
    SELECT ARRAY(SELECT id FROM games WHERE league_id = ${write.league.id} AND (${condition})) AS "gameIds"`);
  await reviseLaterNights(
    write,
    gameIds.map((id) => ({ id })),
    () => deleteGames(write, gameIds),
  );
}
