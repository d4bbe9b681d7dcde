import sql, { type Sql } from 'sql-template-tag';
import type { Game } from '@homestand/domain/games/game';
import type { ResultInput } from '@homestand/domain/results/resultInput';
import type { ScoreSheet } from '@homestand/domain/sheets/sheet';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import { SELECT_GAMES } from '../games/queries.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

export interface StoredSheet extends Pick<ScoreSheet, 'leagueId' | 'status' | 'parsedResult' | 'reading' | 'failure'> {
  gameId: string;
  uploadId: string;
  photoUrl: string;
  confirmedInput: ResultInput | null;
  confirmedBy: string | null;
  earlierSheet: StoredSheet | null;
}

const SHEET_COLUMNS = sql`
  games.league_id AS "leagueId", games.sheet_status AS status, upload_id AS "uploadId",
  parsed_result AS "parsedResult", reading, failure`;
const IS_PROPOSAL = sql`games.sheet_status = 'scoring' AND confirmed_input IS NOT NULL`;

export function getSheet(database: Database, gameId: string): Promise<ScoreSheet> {
  return database.queryRow(sql`
    SELECT ${SHEET_COLUMNS}, md5(photo_url) AS "photoKey", earlier_sheet IS NOT NULL AS "hasEarlierSheet",
      CASE WHEN ${IS_PROPOSAL} THEN json_build_object(
        'input', confirmed_input, 'userName', (SELECT nullif(display_name, '') FROM users WHERE id = confirmed_by)
      ) END AS proposal
    FROM games LEFT JOIN game_sheets ON game_id = games.id WHERE games.id = ${gameId}`);
}

function findSheetWhere(database: Database, condition: Sql): Promise<StoredSheet | undefined> {
  return database.queryOptionalRow(sql`
    SELECT ${SHEET_COLUMNS}, game_id AS "gameId", photo_url AS "photoUrl",
      confirmed_input AS "confirmedInput", confirmed_by AS "confirmedBy", earlier_sheet AS "earlierSheet"
    FROM games JOIN game_sheets ON game_id = games.id WHERE ${condition}`);
}

export function findGameSheet(database: Database, gameId: string): Promise<StoredSheet | undefined> {
  return findSheetWhere(database, sql`game_id = ${gameId}`);
}

/** Returns undefined when the upload has been replaced or deleted. */
export function findUploadedSheet(database: Database, uploadId: string): Promise<StoredSheet | undefined> {
  return findSheetWhere(database, sql`upload_id = ${uploadId}`);
}

async function updateSheetStatus(
  { transaction, updatedAt }: LeagueWrite,
  gameId: string,
  status: ScoreSheet['status'],
): Promise<void> {
  await transaction.execute(
    sql`UPDATE games SET sheet_status = ${status}, updated_at = ${updatedAt} WHERE id = ${gameId}`,
  );
}

/** Replaces the game's sheet. An omitted field becomes null. */
export async function saveSheet(
  write: LeagueWrite,
  sheet: Pick<StoredSheet, 'gameId' | 'uploadId' | 'photoUrl' | 'status'> & Partial<StoredSheet>,
): Promise<void> {
  await write.transaction.execute(sql`
    INSERT INTO game_sheets (
      game_id, upload_id, photo_url, parsed_result, reading, failure, confirmed_input, confirmed_by, earlier_sheet
    )
    SELECT * FROM jsonb_to_record(${toJsonb(sheet)}) AS sheet (
      "gameId" uuid, "uploadId" uuid, "photoUrl" text, "parsedResult" jsonb, reading jsonb, failure jsonb,
      "confirmedInput" jsonb, "confirmedBy" uuid, "earlierSheet" jsonb
    )
    ON CONFLICT (game_id) DO UPDATE SET upload_id = excluded.upload_id, photo_url = excluded.photo_url,
      parsed_result = excluded.parsed_result, reading = excluded.reading, failure = excluded.failure,
      confirmed_input = excluded.confirmed_input, confirmed_by = excluded.confirmed_by,
      earlier_sheet = excluded.earlier_sheet`);
  await updateSheetStatus(write, sheet.gameId, sheet.status);
}

export async function deleteSheet(write: LeagueWrite, gameId: string): Promise<void> {
  await write.transaction.execute(sql`DELETE FROM game_sheets WHERE game_id = ${gameId}`);
  await updateSheetStatus(write, gameId, 'none');
}

export function listGamesWithProposals(database: Database, leagueId: string): Promise<Game[]> {
  return database.queryRows(sql`
    ${SELECT_GAMES} JOIN game_sheets ON game_sheets.game_id = games.id
    WHERE games.league_id = ${leagueId} AND ${IS_PROPOSAL} ORDER BY games.start_at, games.id`);
}

export async function listStaffUserIds(database: Database, leagueId: string): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT user_id AS id FROM league_members WHERE league_id = ${leagueId} AND role = 'staff'`);
  return rows.map((row) => row.id);
}
