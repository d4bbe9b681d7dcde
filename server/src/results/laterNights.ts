import type { Game } from '@homestand/domain/games/game';
import { pickGameResult } from '@homestand/domain/results/gameResult';
import { listRevisedLines, reviseNightResult, type RevisedLine } from '@homestand/domain/sports/bowling/averageChanges';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { StatLine } from '@homestand/domain/statistics/statLine';
import { listGamesByIds } from '../games/queries.ts';
import { getGameSettings, type LeagueWrite } from '../leagues/writeLeague.ts';
import {
  getLinesBySeasonId,
  getVoidedResultsByGameId,
  listLinePlayerIds,
  updateRevisedLines,
  updateVoidedResults,
} from './nightQueries.ts';
import { insertAuditEntries, updateGameResults } from './queries.ts';

export interface ChangedGame {
  id: string;
  /** The game's new lines, when it gets any. They are saved as they are. */
  statLines?: StatLine[];
}

async function saveRevisedLines(write: LeagueWrite, revisedLines: RevisedLine[]): Promise<Game[]> {
  const { transaction, league } = write;
  const rules = getSportRules(league.sport).results;
  const gameIds = [...new Set(revisedLines.map(({ gameId }) => gameId))];
  const games = await listGamesByIds(transaction, gameIds);
  const voidedResultsByGameId = await getVoidedResultsByGameId(transaction, gameIds);
  const changes = games.map((game) => {
    const previousResult = voidedResultsByGameId.get(game.id) ?? pickGameResult(game);
    const result = reviseNightResult({ ...game, ...previousResult }, revisedLines, getGameSettings(write, game));
    return { gameId: game.id, previousResult, result, outcome: rules.getOutcome(result) };
  });
  const finalChanges = changes.filter(({ gameId }) => !voidedResultsByGameId.has(gameId));

  await updateRevisedLines(transaction, revisedLines);
  await updateVoidedResults(
    transaction,
    changes.filter(({ gameId }) => voidedResultsByGameId.has(gameId)),
  );
  await updateGameResults(
    write,
    finalChanges.map(({ gameId, result, outcome }) => ({ ...result, gameId, outcome })),
  );
  await insertAuditEntries(write, { userId: null, source: 'averageChange' }, finalChanges);
  return games;
}

/**
 * Runs saveChanges, which changes the results or dates of `games`, or deletes them. In a sport with averages it then
 * revises the handicaps, absent scores, pins and points that depend on them. Returns the revised games.
 */
export async function reviseLaterNights(
  write: LeagueWrite,
  games: ChangedGame[],
  saveChanges: () => Promise<void>,
): Promise<Game[]> {
  const { transaction, league } = write;
  const playerIds = getSportRules(league.sport).events.requiresAverages
    ? [
        ...(await listLinePlayerIds(
          transaction,
          games.map(({ id }) => id),
        )),
        ...games.flatMap(({ statLines = [] }) => statLines.map(({ playerId }) => playerId)),
      ]
    : [];
  if (playerIds.length === 0) {
    await saveChanges();
    return [];
  }

  const previousLinesBySeasonId = await getLinesBySeasonId(transaction, playerIds);
  await saveChanges();
  const enteredGameIds = new Set(games.flatMap(({ id, statLines }) => (statLines ? id : [])));
  const revisedLines = [...(await getLinesBySeasonId(transaction, playerIds))]
    .flatMap(([seasonId, lines]) =>
      listRevisedLines(previousLinesBySeasonId.get(seasonId) ?? [], lines, getGameSettings(write, { seasonId })),
    )
    .filter(({ gameId }) => !enteredGameIds.has(gameId));
  return revisedLines.length > 0 ? saveRevisedLines(write, revisedLines) : [];
}
