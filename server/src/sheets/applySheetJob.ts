import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@homestand/domain/api/errors';
import type { Game } from '@homestand/domain/games/game';
import { pickGameResult, type GameResult } from '@homestand/domain/results/gameResult';
import { getGame } from '../games/queries.ts';
import { createConflictError } from '../http/errors.ts';
import type { Job } from '../jobs/job.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { recordGameResult } from '../results/recordGameResult.ts';
import { findUploadedSheet, saveSheet, type StoredSheet } from './queries.ts';
import { writeUnfinishedSheet } from './writeSheet.ts';

/** The result of a final or cancelled game, which only staff may change. Null for any other game. */
type LockedResult = (GameResult & Pick<Game, 'status'>) | null;

export function getLockedResult(game: Game): LockedResult {
  return game.status === 'final' || game.status === 'cancelled'
    ? { ...pickGameResult(game), status: game.status }
    : null;
}

async function applySheet(write: LeagueWrite, sheet: StoredSheet, expectedResult: LockedResult): Promise<void> {
  const { gameId, confirmedInput: input, confirmedBy: userId } = sheet;
  if (!isDeepStrictEqual(getLockedResult(await getGame(write.transaction, gameId)), expectedResult)) {
    throw createConflictError(
      'result_changed',
      'Someone changed the result at the same moment. Check it and confirm again.',
    );
  }
  if (input) await recordGameResult(write, { gameId, input, userId, source: 'sheet' });
  await saveSheet(write, {
    ...sheet,
    status: 'done',
    confirmedInput: null,
    earlierSheet: input ? null : sheet.earlierSheet,
  });
}

export const applySheetJob: Job<{ uploadId: string; expectedResult: LockedResult; isConfirmed?: boolean }> = {
  name: 'apply_sheet',
  async run({ uploadId, expectedResult, isConfirmed }, context) {
    const loadedSheet = await findUploadedSheet(context.database, uploadId);
    if (loadedSheet?.status !== 'applying') return;
    try {
      await writeUnfinishedSheet(
        { ...context, isConfirmed, authorId: loadedSheet.confirmedBy ?? undefined },
        loadedSheet,
        (write, sheet) => applySheet(write, sheet, expectedResult),
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const failure = {
        code: 'not_applied',
        message: Object.values(error.fieldErrors ?? {})[0] ?? error.message,
      } as const;
      await writeUnfinishedSheet(context, loadedSheet, (write, sheet) =>
        saveSheet(write, { ...sheet, status: 'failed', failure }),
      );
    }
  },
};
