import { z } from 'zod';
import { idSchema } from '../common/schemas.ts';
import { defineEndpoint } from './endpoint.ts';

const download = { type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet' };
const query = z.object({ seasonId: idSchema.optional() });

export const exportsApi = {
  exportGames: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/exports/games',
    summary: "Download a season's games and results as .xlsx. The file imports again unchanged.",
    query,
    download,
  }),
  exportStandings: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/exports/standings',
    summary: "Download a season's tables as .xlsx.",
    query,
    download,
  }),
  exportRosters: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/exports/rosters',
    summary: "Download the current rosters of a season's teams as .xlsx.",
    query,
    download,
  }),
};
