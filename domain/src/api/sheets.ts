import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { idSchema } from '../common/schemas.ts';
import { gameSchema } from '../games/game.ts';
import { resultInputSchema } from '../results/resultInput.ts';
import { paperSizeSchema } from '../sheets/paperSize.ts';
import { sheetSchema } from '../sheets/sheet.ts';
import { defineEndpoint } from './endpoint.ts';

const MAX_PRINTED_SHEET_COUNT = 200;

const upload = { maxBytes: LIMITS.imageBytes };
const reviewQuerySchema = z.object({
  uploadId: idSchema.optional().describe('Answers 409 when another upload has replaced this one'),
});
const printQuerySchema = z.object({ paperSize: paperSizeSchema.default('a4') });

export const sheetsApi = {
  previewSheet: defineEndpoint({
    method: 'POST',
    path: '/games/:gameId/sheet/preview',
    summary: 'Straighten a photo of a score sheet. Nothing is stored.',
    upload,
    download: { type: 'image/jpeg' },
  }),
  uploadSheet: defineEndpoint({
    method: 'POST',
    path: '/games/:gameId/sheet',
    summary: "Replace the game's score sheet and start reading it. The score does not change.",
    upload,
    response: sheetSchema,
    status: 202,
  }),
  getSheet: defineEndpoint({
    method: 'GET',
    path: '/games/:gameId/sheet',
    summary: "Get the score sheet's status and what was read from it.",
    response: sheetSchema,
  }),
  getSheetPhoto: defineEndpoint({
    method: 'GET',
    path: '/games/:gameId/sheet/photo',
    summary: "Get the score sheet's photo.",
    download: { type: 'image/webp' },
  }),
  confirmSheet: defineEndpoint({
    method: 'POST',
    path: '/games/:gameId/sheet/confirm',
    summary:
      "Apply the sheet's result, as read or as typed. A captain's change to a final game becomes a proposal, which staff approve with this call.",
    query: reviewQuerySchema,
    body: resultInputSchema,
    response: sheetSchema,
  }),
  rejectProposal: defineEndpoint({
    method: 'POST',
    path: '/games/:gameId/sheet/reject',
    summary: "Decline a captain's proposal. The result and the photo stay.",
    query: reviewQuerySchema,
    response: sheetSchema,
  }),
  deleteSheet: defineEndpoint({
    method: 'DELETE',
    path: '/games/:gameId/sheet',
    summary:
      'Delete the score sheet and its photo. The result stays. Only staff can delete the sheet that it came from.',
  }),
  listProposals: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/sheet-proposals',
    summary: 'List the games whose score sheet awaits approval.',
    response: z.object({ games: z.array(gameSchema) }),
  }),
  printSheet: defineEndpoint({
    method: 'GET',
    path: '/games/:gameId/sheet.pdf',
    summary: "Get the game's blank score sheet.",
    query: printQuerySchema,
    download: { type: 'application/pdf' },
  }),
  printSheets: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/sheets.pdf',
    summary: 'Get blank score sheets, one page per game, in schedule order.',
    query: printQuerySchema,
    body: z.object({
      gameIds: z
        .array(idSchema)
        .min(1, 'Choose at least one game.')
        .max(MAX_PRINTED_SHEET_COUNT, `Print at most ${MAX_PRINTED_SHEET_COUNT} sheets at a time.`),
    }),
    download: { type: 'application/pdf' },
  }),
};
