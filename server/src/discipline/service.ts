import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { sanctionsApi } from '@homestand/domain/api/sanctions';
import { listSuspendedPlayerIds, type Sanction } from '@homestand/domain/discipline/sanction';
import type { Game } from '@homestand/domain/games/game';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Player } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';
import { createConflictError, createValidationError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import type { GameStatLines } from '../results/statLines.ts';
import {
  deleteSanction,
  getSanction,
  insertSanction,
  listPlayerSanctions,
  replaceGameSanctions,
  type SanctionKey,
} from './queries.ts';

/** Runs on every write of stat lines, whether they come from the event log or from a typed result. */
export async function deriveSanctions(write: LeagueWrite, entries: GameStatLines[]): Promise<void> {
  const { getSanctionReason } = getSportRules(write.league.sport).statistics;
  if (!getSanctionReason || write.league.kind !== 'league') return;
  const gameIds = entries.map(({ game }) => game.id);
  const sanctions = entries.flatMap(({ game, statLines }) =>
    statLines.flatMap(({ playerId, teamId, stats }) => {
      const reason = getSanctionReason(stats);
      return reason === null ? [] : { gameId: game.id, playerId, teamId, reason };
    }),
  );
  await replaceGameSanctions(write, gameIds, sanctions);
}

export async function createSanction(
  write: LeagueWrite,
  teamId: string,
  input: EndpointBody<typeof sanctionsApi.createSanction>,
): Promise<Sanction> {
  const row = await insertSanction(write, teamId, input);
  if (!row) throw createValidationError({ playerId: "Choose one of this team's players." });
  return getSanction(write.transaction, { teamId, sanctionId: row.id });
}

export async function removeSanction(write: LeagueWrite, key: SanctionKey): Promise<void> {
  const { id, gameId } = await getSanction(write.transaction, key);
  if (gameId !== null) {
    throw createConflictError('sanction_from_card', 'Lift this sanction, or remove the red card from its game.');
  }
  await deleteSanction(write, id);
}

/** Those of `players` who must miss `game`. Empty for a final game. */
export async function findSuspendedPlayerIds(database: Database, game: Game, players: Player[]): Promise<string[]> {
  if (game.status === 'final') return [];
  const playerIds = players.map(({ id }) => id);
  const sanctions = await listPlayerSanctions(database, playerIds);
  return listSuspendedPlayerIds(sanctions.filter(({ gameId }) => gameId !== game.id));
}
