import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import type { resultsApi, StoredResult } from '@homestand/domain/api/results';
import { formatScorePair } from '@homestand/domain/results/resultLabels';
import { getScorePair, isSameScore } from '@homestand/domain/results/scores';
import { findStatMismatches } from '@homestand/domain/statistics/validateStatLines';
import type { Database } from '../database/database.ts';
import { findLoggedScore } from '../events/logResults.ts';
import { getGame } from '../games/queries.ts';
import { getLeague } from '../leagues/queries.ts';
import { listAuditEntries } from './queries.ts';
import { listGameStatLines } from './statLines.ts';

export async function getStoredResult(database: Database, gameId: string): Promise<StoredResult> {
  const game = await getGame(database, gameId);
  const { settings } = await getLeague(database, game.leagueId, game.seasonId);
  return { game, settings, statLines: await listGameStatLines(database, gameId) };
}

/** Sentences for staff about the events and stat lines that do not add up to a final result. */
async function listMismatches(database: Database, { game, statLines }: StoredResult): Promise<string[]> {
  if (game.status !== 'final' || game.forfeitedBy) return [];
  const statMismatches = findStatMismatches(game, statLines);
  const score = getScorePair(game);
  const loggedScore = await findLoggedScore(database, game.id);
  if (loggedScore === null || isSameScore(loggedScore, score)) return statMismatches;
  return [
    `The timeline adds up to ${formatScorePair(loggedScore, game.sport)}, but the result is ${formatScorePair(score, game.sport)}.`,
    ...statMismatches,
  ];
}

export async function getResultHistory(
  database: Database,
  gameId: string,
): Promise<EndpointResponse<typeof resultsApi.getResultHistory>> {
  const storedResult = await getStoredResult(database, gameId);
  return {
    leagueId: storedResult.game.leagueId,
    mismatches: await listMismatches(database, storedResult),
    entries: await listAuditEntries(database, gameId),
  };
}
