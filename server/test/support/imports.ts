import readExcelFile from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';
import { gamesApi } from '@homestand/domain/api/games';
import { importsApi } from '@homestand/domain/api/imports';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { createEmail } from './leagues.ts';

/** Import and export calls for a league that createTestLeague or createEmptyLeague returned. */
export function createImportClient({ staff, params }) {
  const listGames = async () => (await staff.call(gamesApi.listLeagueGames, { params })).games;
  return {
    staff,
    params,
    listGames,
    getLeague: () => staff.call(leaguesApi.getLeague, { params }),
    importGames: (content, body = {}) =>
      staff.call(importsApi.importGames, { params, body, file: new Blob([content]) }),
    importRosters: (content, body = {}) =>
      staff.call(importsApi.importRosters, { params, body, file: new Blob([content]) }),
    downloadExport: async (endpoint) =>
      Buffer.from(await (await staff.sendRequest(endpoint, { params })).arrayBuffer()),
    describeGames: async () =>
      (await listGames()).map(
        (game) =>
          `${game.startAt?.slice(0, 16)} ${game.homeTeam.name} ${game.status === 'final' ? `${game.homeScore}-${game.awayScore}` : game.status} ${game.awayTeam.name}`,
      ),
  };
}

/** A league without divisions or teams. */
export async function createEmptyLeague(backend, fields = {}) {
  const staff = await backend.signIn(createEmail('staff'));
  const league = await staff.call(leaguesApi.createLeague, {
    body: { name: 'Valley League', sport: 'football', timeZone: 'UTC', ...fields },
  });
  return createImportClient({ staff, params: { leagueId: league.id } });
}

export function createWorkbook(rowsBySheetName) {
  return writeExcelFile(
    Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();
}

export async function readFirstSheet(workbook) {
  return (await readExcelFile(workbook))[0].data;
}
