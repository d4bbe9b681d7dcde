import { exportsApi } from '@homestand/domain/api/exports';
import { allowRoles } from '../access/policies.ts';
import { createFileResponse } from '../http/RawResponse.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { getLeagueDetail } from '../leagues/service.ts';
import { writeWorkbook, type Worksheet } from './workbook.ts';
import {
  buildGamesWorksheet,
  buildRostersWorksheet,
  buildStandingsWorksheet,
  type ExportSource,
} from './worksheets.ts';

function defineExportRoute(
  endpoint: (typeof exportsApi)[keyof typeof exportsApi],
  buildWorksheet: (source: ExportSource) => Promise<Worksheet>,
): Route {
  return defineRoute(
    endpoint,
    allowRoles('staff'),
    async ({ scope, query: { seasonId = scope.currentSeasonId } }, { database }) => {
      const league = await getLeagueDetail(database, scope.leagueId, seasonId);
      const worksheet = await buildWorksheet({ database, league, seasonId });
      return createFileResponse(await writeWorkbook(worksheet), endpoint, `${worksheet.name}.xlsx`);
    },
  );
}

export const exportRoutes: Route[] = [
  defineExportRoute(exportsApi.exportGames, buildGamesWorksheet),
  defineExportRoute(exportsApi.exportStandings, buildStandingsWorksheet),
  defineExportRoute(exportsApi.exportRosters, buildRostersWorksheet),
];
