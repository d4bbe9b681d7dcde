import { importsApi } from '@homestand/domain/api/imports';
import { allowRoles } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { consumeUploadLimit } from '../images/service.ts';
import { createGameImporter } from './games/gameImporter.ts';
import { createRosterImporter } from './rosterImporter.ts';
import { runImport } from './service.ts';

export const importRoutes: Route[] = [
  defineRoute(importsApi.importGames, allowRoles('staff'), async (input, context) => {
    await consumeUploadLimit(context, input);
    return runImport(context, input, createGameImporter(input.body, input.session.userId));
  }),
  defineRoute(importsApi.importRosters, allowRoles('staff'), async (input, context) => {
    await consumeUploadLimit(context, input);
    return runImport(context, input, createRosterImporter(input.body));
  }),
];
