import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pino from 'pino';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';
import { chatApi } from '@homestand/domain/api/chat';
import { gamesApi } from '@homestand/domain/api/games';
import { imagesApi } from '@homestand/domain/api/images';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { standingsApi } from '@homestand/domain/api/standings';
import { storiesApi } from '@homestand/domain/api/stories';
import { usersApi } from '@homestand/domain/api/users';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { fillDatabase, stopFilledServer } from '../releases/fillDatabase.ts';
import { dumpDatabase, FIXTURES_DIRECTORY, getFixturePaths, restoreDatabase } from '../releases/releaseFixtures.ts';
import { createScorer } from '../support/events.ts';
import { createTestDeployment, waitForJobs } from '../support/faults.ts';
import { redirectClient } from '../support/production.ts';
import { createScoringPhone } from '../support/scoringPhone.ts';
import { fetchTable } from '../support/standings.ts';
import { listStoredRows, listTableNames } from '../support/tables.ts';

const COMPARED_ENDPOINTS = [
  usersApi.getCurrentUser,
  standingsApi.getStandings,
  chatApi.listMessages,
  imagesApi.getImage,
  storiesApi.getStoryImage,
  sheetsApi.getSheetPhoto,
];

function fetchBodies(client, params) {
  return Promise.all(
    COMPARED_ENDPOINTS.map(async (endpoint) => {
      const response = await client.sendRequest(endpoint, { params });
      expect(response.status, endpoint.path).toBe(200);
      return Buffer.from(await response.arrayBuffer());
    }),
  );
}

test('a pg_dump restores into a working server, with its images and sessions', async () => {
  const [original, copy] = await Promise.all([createTestDeployment(), createTestDeployment()]);
  const directory = await mkdtemp(path.join(os.tmpdir(), 'homestand-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = path.join(directory, 'database.dump');
  const server = await original.startServer();
  const samplesByKind = await fillDatabase(server);
  const { staff, ids } = samplesByKind.league;
  const expectedBodies = await fetchBodies(staff, ids);
  await stopFilledServer(server, samplesByKind);

  await dumpDatabase(original.databaseUrl, dumpPath);
  await restoreDatabase(copy.databaseUrl, dumpPath);
  const client = redirectClient(staff, await copy.startServer());
  expect(await fetchBodies(client, ids)).toEqual(expectedBodies);
  const game = await createScorer(client, { id: ids.gameId }).addEvents({ type: 'goal', teamId: ids.teamId });
  expect(game).toMatchObject({ status: 'live', homeScore: 1 });
  await waitForJobs(copy.database);
});

test.each(await readdir(FIXTURES_DIRECTORY))(
  "the dump of release %s migrates without losing a row, and takes that release's unsent goal",
  async (version) => {
    const { dumpPath, snapshotPath } = getFixturePaths(version);
    const { database, databaseUrl, startServer } = await createTestDeployment();
    await restoreDatabase(databaseUrl, dumpPath);
    const oldRows = await listStoredRows(database);
    await migrateDatabase(databaseUrl, pino({ level: 'silent' }));
    const newRows = await listStoredRows(database);
    for (const name of await listTableNames(database)) {
      const countRows = (rows) => rows.filter(({ tableName }) => tableName === name).length;
      expect(countRows(newRows), name).toBeGreaterThanOrEqual(countRows(oldRows));
    }

    const snapshot = JSON.parse(await readFile(snapshotPath, 'utf8'));
    const { user } = JSON.parse(snapshot['store:session']).state;
    const gameId = Object.keys(snapshot)
      .find((key) => key.includes(`:${user.id}:`))
      .split(':')
      .at(-1);
    const server = await startServer();
    const staff = await server.signIn(user.email);
    const phone = await createScoringPhone(staff, { id: gameId }, new Map(Object.entries(snapshot)));
    await phone.finishGame();
    await phone.reconnect();

    const game = await staff.call(gamesApi.getGame, { params: { gameId } });
    expect(game).toMatchObject({ status: 'final', homeScore: 1, awayScore: 0 });
    expect((await fetchTable({ staff, params: game })).rows[0].teamId).toBe(game.homeTeamId);
    const logo = await (await fetch(server.url + game.homeTeam.logoUrl)).arrayBuffer();
    expect(await sharp(logo).metadata()).toMatchObject({ format: 'webp' });
    await waitForJobs(database);
  },
);

test.each(await readdir(FIXTURES_DIRECTORY))(
  'the dump of release %s migrates to the schema of a new database',
  async (version) => {
    const deployments = await Promise.all([createTestDeployment(), createTestDeployment()]);
    await restoreDatabase(deployments[0].databaseUrl, getFixturePaths(version).dumpPath);
    const [migratedColumns, expectedColumns] = await Promise.all(
      deployments.map(async ({ database, databaseUrl }) => {
        await migrateDatabase(databaseUrl, pino({ level: 'silent' }));
        return database.queryRows(sql`
        SELECT table_name, column_name, data_type, is_nullable, column_default
        FROM information_schema.columns WHERE table_schema = 'public' ORDER BY 1, 2`);
      }),
    );
    expect(migratedColumns).toEqual(expectedColumns);
  },
);
