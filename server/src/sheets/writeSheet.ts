import { isSheetProcessing } from '@homestand/domain/sheets/sheet';
import type { ServerContext } from '../context.ts';
import { writeLeague, type LeagueWrite } from '../leagues/writeLeague.ts';
import { findUploadedSheet, type StoredSheet } from './queries.ts';

/**
 * A job's write. It is skipped when the sheet has moved on since the job loaded it: replaced, deleted, or finished by
 * another run of the same job.
 */
export function writeUnfinishedSheet(
  context: ServerContext,
  loadedSheet: StoredSheet,
  callback: (write: LeagueWrite, sheet: StoredSheet) => Promise<void>,
): Promise<void> {
  return writeLeague(context, loadedSheet.leagueId, async (write) => {
    const sheet = await findUploadedSheet(write.transaction, loadedSheet.uploadId);
    const isSamePhase = (sheet?.status === 'applying') === (loadedSheet.status === 'applying');
    if (sheet && isSheetProcessing(sheet) && isSamePhase) await callback(write, sheet);
  });
}
