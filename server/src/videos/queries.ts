import sql from 'sql-template-tag';
import type { Game } from '@homestand/domain/games/game';
import type { Video, VideoWithGame } from '@homestand/domain/videos/video';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import { SELECT_GAMES } from '../games/queries.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

const VIDEO_COLUMNS = sql`
  videos.id, game_id AS "gameId", youtube_id AS "videoId", videos.title, videos.kind, start_seconds AS "startSeconds",
  period_start_seconds AS "periodStartSeconds", event_seconds AS "eventSeconds"`;

export interface VideoKey {
  gameId: string;
  gameVideoId: string;
}

export function listGameVideos(database: Database, gameId: string): Promise<Video[]> {
  return database.queryRows(sql`SELECT ${VIDEO_COLUMNS} FROM videos WHERE game_id = ${gameId} ORDER BY sort_index`);
}

export function getVideo(database: Database, { gameId, gameVideoId }: VideoKey): Promise<Video> {
  return database.queryRow(sql`SELECT ${VIDEO_COLUMNS} FROM videos WHERE game_id = ${gameId} AND id = ${gameVideoId}`);
}

/** The videos of these teams' games, most recently added first, in one statement. The caller has checked access. */
export async function listNewestVideos(
  database: Database,
  teamIds: string[],
  limit?: number,
): Promise<VideoWithGame[]> {
  const rows = await database.queryRows<Game & { video: Video }>(sql`
    SELECT game.*, to_jsonb(newest) - 'created_at' AS video
    FROM (
      SELECT ${VIDEO_COLUMNS}, videos.created_at FROM videos JOIN games ON games.id = game_id
      WHERE home_team_id = ANY(${teamIds}) OR away_team_id = ANY(${teamIds})
      ORDER BY videos.created_at DESC LIMIT ${limit ?? null}
    ) newest, LATERAL (${SELECT_GAMES} WHERE games.id = newest."gameId") game
    ORDER BY newest.created_at DESC`);
  return rows.map(({ video, ...game }) => ({ ...video, game }));
}

export function insertVideo(
  { transaction, updatedAt }: LeagueWrite,
  video: Omit<Video, 'id' | 'periodStartSeconds' | 'eventSeconds'>,
): Promise<Video> {
  return transaction.queryRow(sql`
    INSERT INTO videos (game_id, youtube_id, title, kind, start_seconds, sort_index, created_at)
    VALUES (
      ${video.gameId}, ${video.videoId}, ${video.title}, ${video.kind}, ${video.startSeconds},
      (SELECT coalesce(max(sort_index), 0) + 1 FROM videos WHERE game_id = ${video.gameId}), ${updatedAt}
    ) RETURNING ${VIDEO_COLUMNS}`);
}

export function saveVideo(transaction: Database, video: Video): Promise<Video> {
  return transaction.queryRow(sql`
    UPDATE videos SET youtube_id = ${video.videoId}, title = ${video.title}, kind = ${video.kind},
      start_seconds = ${video.startSeconds}, period_start_seconds = ${toJsonb(video.periodStartSeconds)},
      event_seconds = ${toJsonb(video.eventSeconds)}
    WHERE id = ${video.id} RETURNING ${VIDEO_COLUMNS}`);
}

export async function saveVideoOrder(transaction: Database, gameId: string, ids: string[]): Promise<void> {
  await transaction.execute(sql`
    UPDATE videos SET sort_index = ordered.sort_index
    FROM (
      SELECT id, row_number() OVER (ORDER BY array_position(${ids}::uuid[], id), sort_index) AS sort_index
      FROM videos WHERE game_id = ${gameId}
    ) ordered
    WHERE videos.id = ordered.id`);
}

export async function deleteVideo(transaction: Database, { gameId, gameVideoId }: VideoKey): Promise<void> {
  await transaction.queryRow(sql`DELETE FROM videos WHERE game_id = ${gameId} AND id = ${gameVideoId} RETURNING id`);
}

/** Derives games.video_ids and marks the game as changed, so subscribers and `since` requests see it. */
export async function refreshGameVideoIds({ transaction, updatedAt }: LeagueWrite, gameId: string): Promise<void> {
  await transaction.execute(sql`
    UPDATE games SET updated_at = ${updatedAt},
      video_ids = to_jsonb(ARRAY(
        SELECT youtube_id FROM videos WHERE game_id = games.id GROUP BY youtube_id ORDER BY min(sort_index)
      ))
    WHERE id = ${gameId}`);
}
