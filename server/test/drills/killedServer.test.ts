import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { readSheetPhoto, uploadSheet, waitForSheet } from '../../../dev/sheets/uploadSheet.ts';
import { createTestDeployment, waitUntil } from '../support/faults.ts';
import { createTestLeague } from '../support/leagues.ts';
import { redirectClient } from '../support/production.ts';
import { BASKETBALL_ENTRIES, BASKETBALL_RESULT, createSheetPhoto, createTablePhoto } from '../support/sheets.ts';

test('after SIGKILL, the next server resumes the locked job, and the built reader reads both kinds of sheet', async () => {
  const { database, startServer } = await createTestDeployment();
  const killedServer = await startServer();
  const { staff, addGame } = await createTestLeague(killedServer, { sport: 'basketball' });
  const game = await addGame('Alpha', 'Bravo');
  await uploadSheet(staff, game.id, await createSheetPhoto(staff, game, BASKETBALL_ENTRIES));
  await waitUntil(async () =>
    expect((await staff.call(sheetsApi.getSheet, { params: { gameId: game.id } })).status).not.toBe('uploading'),
  );
  await killedServer.sendSignal('SIGKILL');
  expect(
    await database.queryRows(sql`SELECT task_identifier FROM graphile_worker.jobs WHERE locked_by IS NOT NULL`),
  ).toContainEqual({ task_identifier: 'read_sheet' });

  const server = await startServer();
  const client = redirectClient(staff, server);
  expect((await waitForSheet(client, game.id)).parsedResult).toMatchObject(BASKETBALL_RESULT);
  const table = await readSheetPhoto(client, game.id, await createTablePhoto(game, BASKETBALL_ENTRIES, 'grid'));
  expect(table.parsedResult).toMatchObject({ homeScore: 72, awayScore: 68 });
  expect(await server.sendSignal('SIGTERM')).toBe(0);
});
