import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import sql from 'sql-template-tag';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import type { ResultInput } from '@homestand/domain/results/resultInput';
import { canRemoveSheet, isSheetProcessing, SHEET_REPLACED_MESSAGE } from '@homestand/domain/sheets/sheet';
import type { LeagueGrant } from '../access/policies.ts';
import { enqueueAlerts } from '../alerts/enqueueAlerts.ts';
import { getGame } from '../games/queries.ts';
import { createConflictError, createForbiddenError } from '../http/errors.ts';
import type { EncodedImage } from '../images/encodeImage.ts';
import { insertImage } from '../images/queries.ts';
import { enqueueJob } from '../jobs/job.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { recordGameResult } from '../results/recordGameResult.ts';
import { applySheetJob, getLockedResult } from './applySheetJob.ts';
import { deleteSheet, findGameSheet, getSheet, listStaffUserIds, saveSheet, type StoredSheet } from './queries.ts';
import { readSheetJob } from './readSheetJob.ts';

interface SheetReference {
  gameId: string;
  /** The upload that the user saw. Default: the current one. */
  uploadId?: string;
}

async function getReviewedSheet(
  { transaction }: LeagueWrite,
  { gameId, uploadId }: SheetReference,
): Promise<StoredSheet> {
  const sheet = await findGameSheet(transaction, gameId);
  if (!sheet) throw createConflictError('no_sheet', 'There is no score sheet to confirm. Upload one first.');
  if (uploadId && uploadId !== sheet.uploadId) {
    throw createConflictError('sheet_replaced', SHEET_REPLACED_MESSAGE);
  }
  if (isSheetProcessing(sheet))
    throw createConflictError('sheet_busy', "The sheet isn't ready yet. Try again in a moment.");
  return sheet;
}

/** Returns the game as `input` would leave it, or throws what recording it would throw. It changes nothing. */
async function simulateResult(write: LeagueWrite, gameId: string, input: ResultInput): Promise<Game> {
  await write.transaction.execute(sql`SAVEPOINT simulation`);
  const game = await recordGameResult(write, { gameId, input, userId: null });
  await write.transaction.execute(sql`ROLLBACK TO SAVEPOINT simulation`);
  return game;
}

function enqueueSheetAlert(
  { transaction, now, updatedAt }: LeagueWrite,
  gameId: string,
  alert: { userIds: string[]; title: string; body: string },
): Promise<void> {
  return enqueueAlerts(
    transaction,
    [{ ...alert, path: `/game/${gameId}/sheet`, dedupeKey: `sheet:${gameId}:${updatedAt}` }],
    now,
  );
}

function hasProposal(sheet: StoredSheet): boolean {
  return sheet.status === 'scoring' && sheet.confirmedInput !== null;
}

/** The sheet that the saved result came from, which a replacement or a proposal must keep. */
function getAppliedSheet(sheet: StoredSheet | undefined): StoredSheet | null {
  return sheet?.earlierSheet ?? (sheet?.status === 'done' ? { ...sheet, confirmedBy: null } : null);
}

/** Call before userId overwrites or deletes the sheet: a pending proposal's author would otherwise keep waiting. */
async function alertProposalAuthor(write: LeagueWrite, gameId: string, userId: string): Promise<void> {
  const sheet = await findGameSheet(write.transaction, gameId);
  if (!sheet?.confirmedBy || sheet.confirmedBy === userId || !hasProposal(sheet)) return;
  const matchup = formatMatchup(await getGame(write.transaction, gameId));
  await enqueueSheetAlert(write, gameId, {
    userIds: [sheet.confirmedBy],
    title: 'Score change withdrawn',
    body: `Someone replaced or removed your sheet before league staff approved it. ${matchup} stands.`,
  });
}

async function startReading(
  write: LeagueWrite,
  { gameId, photoUrl, earlierSheet }: Pick<StoredSheet, 'gameId' | 'photoUrl' | 'earlierSheet'>,
): Promise<void> {
  const uploadId = randomUUID();
  await saveSheet(write, { gameId, uploadId, photoUrl, earlierSheet, status: 'uploading' });
  await enqueueJob(write.transaction, readSheetJob, { uploadId });
}

/** Call it after the game's teams or sides changed, because a reading names sides. */
export async function rereadSheet(write: LeagueWrite, gameId: string): Promise<void> {
  const sheet = await findGameSheet(write.transaction, gameId);
  if (sheet) await startReading(write, sheet);
}

export async function replaceSheet(
  write: LeagueWrite,
  { session }: LeagueGrant,
  gameId: string,
  image: EncodedImage,
): Promise<void> {
  await alertProposalAuthor(write, gameId, session.userId);
  const sheet = await findGameSheet(write.transaction, gameId);
  await startReading(write, {
    gameId,
    photoUrl: await insertImage(write.transaction, image, { isPrivate: true }),
    earlierSheet: getAppliedSheet(sheet),
  });
}

/** Returns to the applied sheet that this one replaced, if there is one. */
export async function removeSheet(write: LeagueWrite, { session, roles }: LeagueGrant, gameId: string): Promise<void> {
  if (!canRemoveSheet(await getSheet(write.transaction, gameId), roles.includes('staff'))) {
    throw createForbiddenError('Only league staff can remove the sheet that a result came from.');
  }
  await alertProposalAuthor(write, gameId, session.userId);
  const earlierSheet = (await findGameSheet(write.transaction, gameId))?.earlierSheet;
  await (earlierSheet ? saveSheet(write, earlierSheet) : deleteSheet(write, gameId));
}

export async function confirmSheet(
  write: LeagueWrite,
  { session, roles }: LeagueGrant,
  reference: SheetReference,
  input: ResultInput,
): Promise<void> {
  const { transaction, isConfirmed } = write;
  const sheet = await getReviewedSheet(write, reference);
  if (sheet.failure?.code === 'other_game') throw createConflictError('other_game', sheet.failure.message);
  const lockedResult = getLockedResult(await getGame(transaction, sheet.gameId));
  const canRecord = roles.includes('staff') || lockedResult === null;
  // A proposal's effect on a bracket is put to the staff member who approves it.
  const newGame = await simulateResult({ ...write, isConfirmed: isConfirmed || !canRecord }, sheet.gameId, input);
  const { homeScore, awayScore, periodScores, shootoutScore } = newGame;
  const confirmedSheet = {
    ...sheet,
    parsedResult: { homeScore, awayScore, periodScores, shootoutScore },
    failure: null,
    confirmedBy: session.userId,
  };
  if (!roles.includes('staff')) await alertProposalAuthor(write, sheet.gameId, session.userId);

  const isChange = input.statLines !== undefined || !isDeepStrictEqual(getLockedResult(newGame), lockedResult);
  if (canRecord || !isChange) {
    await saveSheet(write, { ...confirmedSheet, status: 'applying', confirmedInput: isChange ? input : null });
    return enqueueJob(transaction, applySheetJob, {
      uploadId: sheet.uploadId,
      expectedResult: lockedResult,
      isConfirmed,
    });
  }
  await saveSheet(write, {
    ...confirmedSheet,
    status: 'scoring',
    confirmedInput: input,
    earlierSheet: getAppliedSheet(sheet),
  });
  await enqueueSheetAlert(write, sheet.gameId, {
    userIds: await listStaffUserIds(transaction, sheet.leagueId),
    title: 'Score sheet to approve',
    body: `A captain's sheet says ${formatMatchup(newGame)}.`,
  });
}

export async function rejectProposal(write: LeagueWrite, reference: SheetReference): Promise<void> {
  const sheet = await getReviewedSheet(write, reference);
  if (!hasProposal(sheet)) {
    throw createConflictError('no_proposal', "This sheet isn't waiting for approval any more.");
  }
  const failure = { code: 'rejected', message: 'League staff looked at this sheet and kept the result.' } as const;
  const { earlierSheet } = sheet;
  const isSameUpload = earlierSheet?.uploadId === sheet.uploadId;
  await saveSheet(write, isSameUpload ? earlierSheet : { ...sheet, status: 'failed', failure, confirmedInput: null });
  await enqueueSheetAlert(write, sheet.gameId, {
    userIds: sheet.confirmedBy === null ? [] : [sheet.confirmedBy],
    title: 'Score sheet declined',
    body: `League staff kept ${formatMatchup(await getGame(write.transaction, sheet.gameId))}.`,
  });
}
