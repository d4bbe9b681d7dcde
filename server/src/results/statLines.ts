import sql from 'sql-template-tag';
import { getTeamSide, type Game } from '@homestand/domain/games/game';
import type { StatLine } from '@homestand/domain/statistics/statLine';
import { validateStatLines } from '@homestand/domain/statistics/validateStatLines';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import { deriveSanctions } from '../discipline/service.ts';
import { createValidationError } from '../http/errors.ts';
import { getGameSettings, type LeagueWrite } from '../leagues/writeLeague.ts';

export interface GameStatLines {
  game: Pick<Game, 'id' | 'seasonId' | 'homeTeamId' | 'awayTeamId'>;
  statLines: StatLine[];
}

export function listGameStatLines(database: Database, gameId: string): Promise<StatLine[]> {
  return database.queryRows(sql`
    SELECT player_id AS "playerId", team_id AS "teamId", stats FROM stat_lines WHERE game_id = ${gameId} ORDER BY sort_index`);
}

// A player need not be on the team's roster now: a correction can follow a transfer.
async function requireValidStatLines(write: LeagueWrite, entries: GameStatLines[]): Promise<void> {
  const { transaction, league } = write;
  const playerIds = entries.flatMap(({ statLines }) => statLines.map((line) => line.playerId));
  const players = await transaction.queryRows<{ id: string }>(sql`
    SELECT id FROM players WHERE league_id = ${league.id} AND id = ANY(${playerIds})`);
  const leaguePlayerIds = new Set(players.map((player) => player.id));

  for (const { game, statLines } of entries) {
    const fieldErrors = validateStatLines(league.sport, getGameSettings(write, game), statLines);
    if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
    for (const [index, { playerId, teamId }] of statLines.entries()) {
      if (!getTeamSide(game, teamId))
        throw createValidationError({ [`statLines.${index}.teamId`]: 'Choose one of the two teams.' });
      if (!leaguePlayerIds.has(playerId))
        throw createValidationError({ [`statLines.${index}.playerId`]: "Choose one of this league's players." });
      if (statLines.findIndex((line) => line.playerId === playerId) < index) {
        throw createValidationError({ [`statLines.${index}.playerId`]: 'This player is listed twice.' });
      }
    }
  }
}

/** Replaces all stat lines of each listed game. */
export async function replaceStatLines(write: LeagueWrite, entries: GameStatLines[]): Promise<void> {
  if (entries.length === 0) return;
  await requireValidStatLines(write, entries);
  await writeStatLines(write, entries);
}

/** As replaceStatLines, without validation. */
export async function writeStatLines(write: LeagueWrite, entries: GameStatLines[]): Promise<void> {
  const rows = entries.flatMap(({ game, statLines }) =>
    statLines.map((line, sortIndex) => ({ ...line, gameId: game.id, sortIndex })),
  );
  await write.transaction.execute(
    sql`DELETE FROM stat_lines WHERE game_id = ANY(${entries.map(({ game }) => game.id)})`,
  );
  await write.transaction.execute(sql`
    INSERT INTO stat_lines (game_id, player_id, team_id, sort_index, stats)
    SELECT * FROM jsonb_to_recordset(${toJsonb(rows)})
      AS lines ("gameId" uuid, "playerId" uuid, "teamId" uuid, "sortIndex" integer, stats jsonb)`);
  await deriveSanctions(write, entries);
}
