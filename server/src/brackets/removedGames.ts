import sql from 'sql-template-tag';
import { hasScore, type Game } from '@homestand/domain/games/game';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { refreshGameVideoIds } from '../videos/queries.ts';
import { pickSchedule, type Schedule, type SlotPlanner } from './slotPlans.ts';

/** What a removed game leaves for the next game with its slot and number, in the same write or a later one. */
export interface RemovedGame {
  slot: number;
  gameNumber: number;
  schedule: Schedule;
  plannedSchedule: Schedule;
}

/** Call it before deleting `games`. The videos of a game that has begun show that game, so they are not kept. */
export async function saveRemovedGames(transaction: Database, games: Game[], planSlot: SlotPlanner): Promise<void> {
  if (games.length === 0) return;
  const rows = games.map((game) => ({
    id: game.id,
    schedule: pickSchedule(game),
    plannedSchedule: pickSchedule(planSlot(game.bracketSlot ?? 0, game.seriesGameNumber ?? 1)),
    keepsVideos: !hasScore(game),
  }));
  await transaction.execute(sql`
    INSERT INTO removed_bracket_games (bracket_id, bracket_slot, series_game_number, schedule, planned_schedule, videos)
    SELECT bracket_id, bracket_slot, series_game_number, schedule, "plannedSchedule",
      to_jsonb(ARRAY(SELECT videos FROM videos WHERE game_id = games.id AND "keepsVideos"))
    FROM jsonb_to_recordset(${toJsonb(rows)}) AS removed (id uuid, schedule jsonb, "plannedSchedule" jsonb, "keepsVideos" boolean)
    JOIN games USING (id) WHERE games.id = ANY(${games.map(({ id }) => id)})`);
}

export function listRemovedGames(database: Database, bracketId: string): Promise<RemovedGame[]> {
  return database.queryRows(sql`
    SELECT bracket_slot AS slot, series_game_number AS "gameNumber", schedule, planned_schedule AS "plannedSchedule"
    FROM removed_bracket_games WHERE bracket_id = ${bracketId}`);
}

/** Moves the videos of removed games to those of the new games that replace them, and deletes their records. */
export async function restoreRemovedVideos(write: LeagueWrite, newGameIds: string[]): Promise<void> {
  const videos = await write.transaction.queryRows<{ gameId: string }>(sql`
    WITH replaced AS (
      DELETE FROM removed_bracket_games AS removed USING games
      WHERE games.id = ANY(${newGameIds}) AND (removed.bracket_id, removed.bracket_slot, removed.series_game_number)
        = (games.bracket_id, games.bracket_slot, games.series_game_number)
      RETURNING games.id, removed.videos
    )
    INSERT INTO videos
    SELECT restored.* FROM replaced, jsonb_array_elements(replaced.videos) AS video,
      jsonb_populate_record(NULL::videos, video || jsonb_build_object('game_id', replaced.id)) AS restored
    RETURNING game_id AS "gameId"`);
  for (const gameId of new Set(videos.map((video) => video.gameId))) await refreshGameVideoIds(write, gameId);
}
