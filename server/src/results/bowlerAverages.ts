import sql from 'sql-template-tag';
import { getVenueDate } from '@homestand/domain/common/venueTime';
import type { Game } from '@homestand/domain/games/game';
import type { Bowler } from '@homestand/domain/sports/bowling/bowler';
import { computeSeasonAverage, type BowlerStats } from '@homestand/domain/sports/bowling/night';
import type { Player } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';
import { buildGamePlayerColumns, buildGameTeamId } from '../players/queries.ts';

/** A game's date in league time. A game without one is later than all others. */
export const NIGHT_DATE = sql`
  coalesce((start_at AT TIME ZONE 'UTC') + make_interval(mins => utc_offset_minutes), 'infinity')::date`;

/** Both rosters and anyone else with a line in the game, each with the season's average before the game's date. */
export async function listBowlerAverages(database: Database, game: Game): Promise<Bowler[]> {
  const nightDate = game.startAt === null ? 'infinity' : getVenueDate(game.startAt, game.utcOffsetMinutes);
  const rows = await database.queryRows<Player & { earlierStats: BowlerStats[] }>(sql`
    SELECT ${buildGamePlayerColumns(game)}, ARRAY(
      SELECT stats FROM stat_lines JOIN games ON games.id = game_id
      WHERE player_id = players.id AND games.id <> ${game.id} AND season_id = ${game.seasonId} AND status = 'final'
        AND ${NIGHT_DATE} < ${nightDate}::date
    ) AS "earlierStats"
    FROM players
    WHERE ${buildGameTeamId(game)} IN (${game.homeTeamId}, ${game.awayTeamId})
      OR id = ANY(ARRAY(SELECT player_id FROM stat_lines WHERE game_id = ${game.id}))
    ORDER BY number, search_name, id`);
  return rows.map(({ earlierStats, ...player }) => ({ ...player, average: computeSeasonAverage(earlierStats) }));
}
