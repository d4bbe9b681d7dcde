import sql from 'sql-template-tag';
import { FINAL_SLOT } from '@homestand/domain/brackets/slots';
import { IS_UNPLAYED } from '../games/deletion.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

/** Assigns the competitor's unplayed bouts and undecided brackets to the academy teamId. */
export async function transferBouts(
  { transaction, league, updatedAt }: LeagueWrite,
  playerId: string,
  teamId: string,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE games SET updated_at = ${updatedAt},
      home_team_id = CASE home_player_id WHEN ${playerId} THEN ${teamId} ELSE home_team_id END,
      away_team_id = CASE away_player_id WHEN ${playerId} THEN ${teamId} ELSE away_team_id END
    WHERE season_id = ${league.currentSeasonId} AND ${playerId} IN (home_player_id, away_player_id) AND ${IS_UNPLAYED}`);
  await transaction.execute(sql`
    UPDATE bracket_entrants SET team_id = ${teamId} FROM brackets
    WHERE brackets.id = bracket_id AND season_id = ${league.currentSeasonId} AND player_id = ${playerId} AND (
      SELECT every(status = 'final') FROM games WHERE games.bracket_id = brackets.id AND bracket_slot = ${FINAL_SLOT}
    ) IS NOT TRUE`);
}
