import { isSheetProcessing } from '@homestand/domain/sheets/sheet';
import type { ServerContext } from '../context.ts';
import { encodeImage } from '../images/encodeImage.ts';
import { findImage, insertImage } from '../images/queries.ts';
import type { Job } from '../jobs/job.ts';
import { getStoredResult } from '../results/service.ts';
import { describeReadFailure, READER_ERROR } from './failures.ts';
import { findUploadedSheet, saveSheet, type StoredSheet } from './queries.ts';
import { writeUnfinishedSheet } from './writeSheet.ts';

async function readSheet(context: ServerContext, sheet: StoredSheet, photo: Buffer): Promise<void> {
  const { database, sheetReader, logger } = context;

  async function updateSheet(changes: Partial<StoredSheet>, newPhoto?: Buffer): Promise<void> {
    const image = newPhoto && (await encodeImage(newPhoto, 'document'));
    await writeUnfinishedSheet(context, sheet, async (write, current) => {
      const photoUrl = image ? await insertImage(write.transaction, image, { isPrivate: true }) : current.photoUrl;
      await saveSheet(write, { ...current, ...changes, photoUrl });
    });
  }

  // Someone is waiting, so a crash or timeout of the reader is reported at once. A database error retries the job.
  async function reportReaderError(error: Error): Promise<undefined> {
    logger.error(`Reading upload ${sheet.uploadId} failed: ${error.message}`);
    await updateSheet({ status: 'failed', failure: READER_ERROR });
  }

  await updateSheet({ status: 'reading' });
  const page = await sheetReader.straightenPhoto(photo).catch(reportReaderError);
  if (!page) return;

  await updateSheet({ status: 'scoring' });
  const { game, settings } = await getStoredResult(database, sheet.gameId);
  const output = await sheetReader.readScore({ page, game, settings }).catch(reportReaderError);
  if (!output) return;
  if ('failureCode' in output)
    await updateSheet({ status: 'failed', failure: await describeReadFailure(context, game, output) });
  else await updateSheet({ parsedResult: output.parsedResult, reading: output.reading }, output.image);
}

export const readSheetJob: Job<{ uploadId: string }> = {
  name: 'read_sheet',
  // A matchday's sheets arrive together, and alerts must not wait behind them.
  priority: 1,
  async run({ uploadId }, context) {
    const sheet = await findUploadedSheet(context.database, uploadId);
    if (!sheet || !isSheetProcessing(sheet) || sheet.status === 'applying') return;
    const photo = await findImage(context.database, sheet.photoUrl, 'large', context.clock.now());
    if (photo) await readSheet(context, sheet, photo.data);
  },
};
