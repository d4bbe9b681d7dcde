import { hasScore, type Game } from '@homestand/domain/games/game';
import { EMPTY_RESULT, pickGameResult } from '@homestand/domain/results/gameResult';
import { clearEventLog } from '../events/queries.ts';
import { getGame } from '../games/queries.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { deleteSheet } from '../sheets/queries.ts';
import { propagateChanges } from './propagateChanges.ts';
import { insertAuditEntries, updateGameResults } from './queries.ts';
import { replaceStatLines } from './statLines.ts';

/** Makes a live or final game unplayed again. Only its audit entries remain. */
export async function resetGame(write: LeagueWrite, gameId: string, userId: string): Promise<Game> {
  const game = await getGame(write.transaction, gameId);
  if (!hasScore(game)) return game;
  await propagateChanges(write, [game], async () => {
    await updateGameResults(write, [{ ...EMPTY_RESULT, gameId, outcome: null }]);
    await replaceStatLines(write, [{ game, statLines: [] }]);
  });
  await clearEventLog(write.transaction, gameId);
  await deleteSheet(write, gameId);
  await insertAuditEntries(write, { userId, source: 'reset' }, [
    { gameId, previousResult: pickGameResult(game), result: null },
  ]);
  return getGame(write.transaction, gameId);
}
