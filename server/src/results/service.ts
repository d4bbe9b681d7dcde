import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import type { resultsApi, StoredResult } from '@homestand/domain/api/results';
import type { Database } from '../database/database.ts';
import { getGame } from '../games/queries.ts';
import { getLeague } from '../leagues/queries.ts';
import { listAuditEntries } from './queries.ts';
import { listGameStatLines } from './statLines.ts';

export async function getStoredResult(database: Database, gameId: string): Promise<StoredResult> {
  const game = await getGame(database, gameId);
  const { settings } = await getLeague(database, game.leagueId);
  return { game, settings, statLines: await listGameStatLines(database, gameId) };
}

export async function getResultHistory(
  database: Database,
  gameId: string,
): Promise<EndpointResponse<typeof resultsApi.getResultHistory>> {
  const { game } = await getStoredResult(database, gameId);
  return {
    leagueId: game.leagueId,
    entries: await listAuditEntries(database, gameId),
  };
}
