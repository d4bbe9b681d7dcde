import { isDeepStrictEqual } from 'node:util';
import type { Game } from '@homestand/domain/games/game';
import { pickGameResult } from '@homestand/domain/results/gameResult';
import { resolveResult, type ResultInput } from '@homestand/domain/results/resultInput';
import { getSportRules } from '@homestand/domain/sports/registry';
import { getGame } from '../games/queries.ts';
import { createValidationError } from '../http/errors.ts';
import { getGameSettings, type LeagueWrite } from '../leagues/writeLeague.ts';
import { propagateChanges } from './propagateChanges.ts';
import { insertAuditEntries, updateGameResults, type ResultAuthor } from './queries.ts';
import { replaceStatLines } from './statLines.ts';

export interface ResultEntry {
  /** As read inside the same write. */
  game: Game;
  input: ResultInput;
}

/** The one path by which games become final. The query count does not depend on the number of entries. */
export async function recordGameResults(
  write: LeagueWrite,
  author: ResultAuthor,
  entries: ResultEntry[],
): Promise<void> {
  const rules = getSportRules(write.league.sport).results;
  const changes = entries.map(({ game, input }) => {
    const settings = getGameSettings(write, game);
    const { result, fieldErrors } = resolveResult(rules, game, input, { settings, isKnockout: game.isKnockout });
    if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
    const previousResult = game.status === 'final' ? pickGameResult(game) : null;
    return { game, previousResult, result, statLines: result.forfeitedBy ? [] : input.statLines };
  });

  await insertAuditEntries(
    write,
    author,
    changes
      .filter(({ previousResult, result }) => !isDeepStrictEqual(previousResult, result))
      .map(({ game, previousResult, result }) => ({ gameId: game.id, previousResult, result })),
  );
  const changedGames = changes.map(({ game: { id, bracketId }, statLines }) => ({ id, bracketId, statLines }));
  await propagateChanges(write, changedGames, async () => {
    await updateGameResults(
      write,
      changes.map(({ game, result }) => ({ ...result, gameId: game.id, outcome: rules.getOutcome(result) })),
    );
    await replaceStatLines(
      write,
      changes.flatMap(({ game, statLines }) => (statLines ? [{ game, statLines }] : [])),
    );
  });
}

/** Returns the game, now final. The caller has checked that the user may change it. */
export async function recordGameResult(
  write: LeagueWrite,
  { gameId, input, ...author }: ResultAuthor & { gameId: string; input: ResultInput },
): Promise<Game> {
  await recordGameResults(write, author, [{ game: await getGame(write.transaction, gameId), input }]);
  return getGame(write.transaction, gameId);
}
