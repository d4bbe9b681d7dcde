import sql from 'sql-template-tag';
import type { Game } from '@homestand/domain/games/game';
import type { Database } from '../database/database.ts';
import { SELECT_GAMES } from '../games/queries.ts';

export function listTeamGames(database: Database, teamId: string, seasonId: string): Promise<Game[]> {
  return database.queryRows(sql`
    ${SELECT_GAMES}
    WHERE (games.home_team_id = ${teamId} OR games.away_team_id = ${teamId}) AND games.season_id = ${seasonId}
    ORDER BY games.start_at, games.id`);
}
