import { z } from 'zod';
import { sideSchema } from '../common/sides.ts';
import { gameSchema } from '../games/game.ts';
import { gameResultSchema } from '../results/gameResult.ts';
import { resultInputSchema } from '../results/resultInput.ts';

const rectangleSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
export type Rectangle = z.infer<typeof rectangleSchema>;

const sheetCellSchema = z.object({
  path: z.string().describe('"score", "periodScores.<index>", "periodTotal" or "shootoutScore"'),
  side: sideSchema,
  region: rectangleSchema.describe('In pixels of the photo'),
  isDoubtful: z.boolean(),
  isLegible: z.boolean().describe('True also for a number that is doubtful only because no sum or rule checks it'),
});
export type SheetCell = z.infer<typeof sheetCellSchema>;

/** Whether another photo could give a better reading. */
export function isMostlyIllegible(cells: readonly SheetCell[]): boolean {
  return cells.filter(({ isLegible }) => !isLegible).length > cells.length / 2;
}

const parsedResultSchema = gameResultSchema.pick({
  homeScore: true,
  awayScore: true,
  periodScores: true,
  shootoutScore: true,
});
export type ParsedResult = z.infer<typeof parsedResultSchema>;

const sheetReadingSchema = z.object({
  source: z
    .enum(['printedSheet', 'unidentifiedSheet', 'otherTable'])
    .describe('"unidentifiedSheet" is a printed sheet whose QR code is unreadable'),
  photoWidth: z.number(),
  photoHeight: z.number(),
  cells: z.array(sheetCellSchema),
});
export type SheetReading = z.infer<typeof sheetReadingSchema>;

const sheetFailureSchema = z.object({
  code: z.enum([
    'blank',
    'cropped',
    'no_table',
    'other_game',
    'attachment_only',
    'reader_error',
    'not_applied',
    'rejected',
  ]),
  message: z.string(),
});
export type SheetFailure = z.infer<typeof sheetFailureSchema>;

export const sheetSchema = z
  .object({
    leagueId: z.string(),
    status: gameSchema.shape.sheetStatus.describe('"scoring" with a parsedResult awaits confirmation'),
    uploadId: z.string().nullable(),
    photoKey: z.string().nullable().describe('Changes whenever the photo does'),
    hasEarlierSheet: z.boolean().describe('It replaced an applied sheet, which deleting it brings back'),
    parsedResult: parsedResultSchema.nullable(),
    reading: sheetReadingSchema.nullable(),
    failure: sheetFailureSchema.nullable(),
    proposal: z
      .object({ input: resultInputSchema, userName: z.string().nullable() })
      .nullable()
      .describe("A captain's change to a final result, awaiting staff"),
  })
  .meta({ id: 'ScoreSheet' });
export type ScoreSheet = z.infer<typeof sheetSchema>;

export const SHEET_REPLACED_MESSAGE = 'Someone has uploaded a newer sheet. Check that one instead.';

/** True while the server is working on the sheet. */
export function isSheetProcessing({ status, parsedResult }: Pick<ScoreSheet, 'status' | 'parsedResult'>): boolean {
  return status === 'scoring' ? parsedResult === null : ['uploading', 'reading', 'applying'].includes(status);
}

/** The photo that a result came from is the league's evidence, so only staff can remove it. */
export function canRemoveSheet({ status, hasEarlierSheet }: ScoreSheet, isStaff: boolean): boolean {
  return isStaff || status !== 'done' || hasEarlierSheet;
}
