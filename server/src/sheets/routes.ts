import { sheetsApi } from '@homestand/domain/api/sheets';
import { getSourceEdge } from '@homestand/domain/images/image';
import type { ScoreSheet } from '@homestand/domain/sheets/sheet';
import { allowRoles, type LeagueGrant } from '../access/policies.ts';
import type { ServerContext } from '../context.ts';
import { createNotFoundError } from '../http/errors.ts';
import { createFileResponse } from '../http/RawResponse.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { processUpload } from '../http/uploads.ts';
import { decodeImage, encodeUploadedImage } from '../images/encodeImage.ts';
import { findImage } from '../images/queries.ts';
import { consumeUploadLimit, createImageResponse } from '../images/service.ts';
import { writeLeague, type LeagueWrite } from '../leagues/writeLeague.ts';
import { printSheets } from './printing/printSheets.ts';
import { findGameSheet, getSheet, listGamesWithProposals } from './queries.ts';
import { confirmSheet, rejectProposal, removeSheet, replaceSheet } from './service.ts';

const allowScorers = allowRoles('staff', 'captain');

/** Returns the sheet as `callback` leaves it. */
function changeSheet(
  context: ServerContext,
  { scope, params }: LeagueGrant & { params: { gameId: string } },
  callback: (write: LeagueWrite) => Promise<void>,
): Promise<ScoreSheet> {
  return writeLeague(context, scope.leagueId, async (write) => {
    await callback(write);
    return getSheet(write.transaction, params.gameId);
  });
}

export const sheetRoutes: Route[] = [
  defineRoute(sheetsApi.previewSheet, allowScorers, async (input, context) => {
    await consumeUploadLimit(context, input);
    const photo = await processUpload(input.file, async (content) => {
      const image = await decodeImage(content, getSourceEdge('document'));
      return image.flatten({ background: '#ffffff' }).jpeg({ quality: 95 }).toBuffer();
    });
    const page = await context.sheetReader.straightenPhoto(photo);
    return createFileResponse(page.image, sheetsApi.previewSheet);
  }),
  defineRoute(sheetsApi.uploadSheet, allowScorers, async (input, context) => {
    await consumeUploadLimit(context, input);
    const image = await encodeUploadedImage(input.file, 'document');
    return changeSheet(context, input, (write) => replaceSheet(write, input, input.params.gameId, image));
  }),
  defineRoute(sheetsApi.getSheet, allowScorers, ({ params }, { database }) => getSheet(database, params.gameId)),
  defineRoute(sheetsApi.getSheetPhoto, allowScorers, async ({ params }, { database, clock }) => {
    const sheet = await findGameSheet(database, params.gameId);
    const image = sheet && (await findImage(database, sheet.photoUrl, 'large', clock.now()));
    if (!image) throw createNotFoundError('Score sheet');
    return createImageResponse(image, clock.now());
  }),
  defineRoute(sheetsApi.confirmSheet, allowScorers, (input, context) =>
    changeSheet(context, input, (write) => confirmSheet(write, input, { ...input.params, ...input.query }, input.body)),
  ),
  defineRoute(sheetsApi.rejectProposal, allowRoles('staff'), (input, context) =>
    changeSheet(context, input, (write) => rejectProposal(write, { ...input.params, ...input.query })),
  ),
  defineRoute(sheetsApi.deleteSheet, allowScorers, (input, context) =>
    writeLeague(context, input.scope.leagueId, (write) => removeSheet(write, input, input.params.gameId)),
  ),
  defineRoute(sheetsApi.listProposals, allowRoles('staff'), async ({ scope }, { database }) => ({
    games: await listGamesWithProposals(database, scope.leagueId),
  })),
  defineRoute(sheetsApi.printSheet, allowScorers, async ({ scope, params, query }, { database }) =>
    createFileResponse(
      await printSheets(database, scope.leagueId, [params.gameId], query.paperSize),
      sheetsApi.printSheet,
    ),
  ),
  defineRoute(sheetsApi.printSheets, allowRoles('staff'), async ({ scope, query, body }, { database }) =>
    createFileResponse(
      await printSheets(database, scope.leagueId, body.gameIds, query.paperSize),
      sheetsApi.printSheets,
    ),
  ),
];
