import sql from 'sql-template-tag';
import { getOpposingSide, SIDES } from '@homestand/domain/common/sides';
import { getTeamSide } from '@homestand/domain/games/game';
import type { Lineups } from '@homestand/domain/pickup/buildTeams';
import type { Player } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import { getGame } from '../games/queries.ts';
import { createConflictError, createNotFoundError } from '../http/errors.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { listPickupGamePlayers } from '../players/queries.ts';
import { listGameStatLines } from '../results/statLines.ts';
import { getAttendance } from './attendanceQueries.ts';
import { getGroup } from './groupQueries.ts';
import { activatePlayer } from './players.ts';

async function insertLineupEntries(
  { transaction }: LeagueWrite,
  gameId: string,
  entries: { playerId: string; teamId: string }[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO lineups (game_id, player_id, team_id)
    SELECT ${gameId}, * FROM jsonb_to_recordset(${toJsonb(entries)}) AS entries ("playerId" uuid, "teamId" uuid)`);
}

/** Also corrects a finished game. A player with a stat line stays on that line's side. */
export async function saveLineups(write: LeagueWrite, gameId: string, lineups: Lineups): Promise<void> {
  const { transaction, league } = write;
  const game = await getGame(transaction, gameId);
  const { players } = await getGroup(transaction, league.id);
  requireKnownIds([...lineups.home, ...lineups.away], players, { lineups: "Choose among this group's players." });
  const entries = SIDES.flatMap((side) =>
    lineups[side].map((playerId) => ({ playerId, teamId: game[`${side}TeamId`] })),
  );
  const movedLine = (await listGameStatLines(transaction, gameId)).find(
    (line) => !entries.some(({ playerId, teamId }) => playerId === line.playerId && teamId === line.teamId),
  );
  const movedPlayer = players.find(({ id }) => id === movedLine?.playerId);
  if (movedPlayer) {
    throw createConflictError(
      'player_has_statistics',
      `${movedPlayer.name} has statistics in this game and can't move. Correct those first.`,
    );
  }
  await transaction.execute(sql`DELETE FROM lineups WHERE game_id = ${gameId}`);
  await insertLineupEntries(write, gameId, entries);
}

/** A player whom the scorer adds during a game becomes a guest of the group. */
export async function addLineupGuest(
  write: LeagueWrite,
  gameId: string,
  teamId: string,
  player: Pick<Player, 'id' | 'name' | 'number'>,
): Promise<void> {
  await activatePlayer(write, player);
  await insertLineupEntries(write, gameId, [{ playerId: player.id, teamId }]);
}

/** The side's line-up or, while it has none, everyone who is not on the other side. */
export async function listSidePlayers(database: Database, gameId: string, teamId: string): Promise<Player[]> {
  const game = await getGame(database, gameId);
  const side = getTeamSide(game, teamId);
  if (!side) throw createNotFoundError('Game');
  const { lineups } = await getAttendance(database, gameId);
  const players = await listPickupGamePlayers(database, game, lineups[side]);
  const hasLineup = players.some((player) => player.teamId === teamId);
  return players.filter(({ id }) =>
    hasLineup ? lineups[side].includes(id) : !lineups[getOpposingSide(side)].includes(id),
  );
}
