import { importsApi } from '@homestand/domain/api/imports';
import { allowRoles } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { processUpload } from '../http/uploads.ts';
import { consumeUploadLimit } from '../images/service.ts';
import { createGameImporter } from './games/gameImporter.ts';
import { createRosterImporter } from './rosterImporter.ts';
import { runImport } from './service.ts';

export const importRoutes: Route[] = [
  defineRoute(importsApi.importGames, allowRoles('staff'), async (input, context) => {
    await consumeUploadLimit(context, input);
    const importer = createGameImporter(input.body, input.session.userId);
    return processUpload(input.file, (file) => runImport(context, { ...input, file }, importer));
  }),
  defineRoute(importsApi.importRosters, allowRoles('staff'), async (input, context) => {
    await consumeUploadLimit(context, input);
    const importer = createRosterImporter(input.body);
    return processUpload(input.file, (file) => runImport(context, { ...input, file }, importer));
  }),
];
