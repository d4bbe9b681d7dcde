import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { authApi } from '@homestand/domain/api/auth';
import { eventsApi } from '@homestand/domain/api/events';
import { importsApi } from '@homestand/domain/api/imports';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { ROUTES } from '../src/features.ts';
import { createDirectChat } from './support/chat.ts';
import { createScorer } from './support/events.ts';
import { waitUntil } from './support/faults.ts';
import { createEmptyLeague } from './support/imports.ts';
import { createEmail, createTestLeague } from './support/leagues.ts';
import { createDeployment } from './support/production.ts';
import { createSamplesByKind } from './support/sampleLeagues.ts';
import { getSampleKind, prepareRequest } from './support/sampleRequests.ts';
import { openTestSocket } from './support/sockets.ts';

const MEGABYTE = 1024 * 1024;
const MAX_HEAP_MEGABYTES = 192;
// The heap limit does not cover buffers and decoded images.
const MAX_RESIDENT_MEGABYTES = 512;
const PRINT_USAGE_ON_EXIT = "process.on('exit', () => console.log(JSON.stringify(process.resourceUsage())))";

const deployment = await createDeployment();
afterAll(deployment.close);
const backend = await deployment.startServer({}, [
  process.execPath,
  `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
  `--import=data:text/javascript,${PRINT_USAGE_ON_EXIT}`,
  'server/dist/main.js',
]);
let samplesByKind;
beforeAll(async () => {
  samplesByKind = await createSamplesByKind(backend);
});

function expectRefusal(request, status, expectedText, description) {
  return expect(request, description).rejects.toMatchObject({ status, message: expect.stringContaining(expectedText) });
}

async function expectRoutesToRefuse(isSelected, inputFields, expectedText) {
  const routes = ROUTES.filter(({ endpoint }) => isSelected(endpoint));
  expect(routes).not.toEqual([]);
  for (const route of routes) {
    const { endpoint } = route;
    const { client, input } = await prepareRequest(backend, samplesByKind[getSampleKind(endpoint)], route);
    await expectRefusal(client.call(endpoint, { ...input, ...inputFields }), 413, expectedText, endpoint.path);
  }
}

const isImport = (endpoint) => Object.values(importsApi).includes(endpoint);
const isImageUpload = (endpoint) => endpoint.upload && !isImport(endpoint);

test('every JSON route refuses a body over 1 MB, also when it is compressed', async () => {
  const isJson = ({ body, upload, isHtmlForm }) => body && !upload && !isHtmlForm;
  await expectRoutesToRefuse(isJson, { body: { name: 'x'.repeat(MEGABYTE) } }, '1 MB');

  const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
  const body = new Blob(Array(600).fill(gzipSync(Buffer.alloc(MEGABYTE, ' '))));
  expect((await fetch(`${backend.url}/auth/code`, { method: 'POST', headers, body })).status).toBe(413);
});

test('a body under 1 MB with hundreds of thousands of values is refused before validation', async () => {
  const { staff, ids: params } = samplesByKind.league;
  const items = Array(340_000).fill({});
  await expectRefusal(staff.call(leagueSetupApi.createTeams, { params, body: { teams: items } }), 413, '50,000');
  await expectRefusal(staff.call(eventsApi.addEvents, { params, body: { events: items } }), 413, '50,000');

  const fewerItems = items.slice(0, 49_000);
  await expectRefusal(staff.call(leagueSetupApi.createTeams, { params, body: { teams: fewerItems } }), 400, 'teams');
  await expectRefusal(staff.call(eventsApi.addEvents, { params, body: { events: fewerItems } }), 413, '500 events');
});

test('every image upload refuses more than 20 MB or 110 megapixels', async () => {
  await expectRoutesToRefuse(isImageUpload, { file: new Blob([Buffer.alloc(20 * MEGABYTE + 1)]) }, '20 MB');
  const create = { width: 11_000, height: 10_001, channels: 4, background: 'white' };
  const file = new Blob([await sharp({ create }).png({ compressionLevel: 1 }).toBuffer()]);
  await expectRoutesToRefuse(isImageUpload, { file }, '110 megapixels');
});

test('an import refuses more than 5 MB, 50 MB unpacked or 20,000 rows', async () => {
  await expectRoutesToRefuse(isImport, { file: new Blob([Buffer.alloc(5 * MEGABYTE + 1, 'a')]) }, '5 MB');
  const archive = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(51 * MEGABYTE) }, { level: 1 });
  await expectRoutesToRefuse(isImport, { file: new Blob([archive]) }, '50 MB');

  const { importRosters } = await createEmptyLeague(backend);
  for (const rowCount of [20_001, 1_200_000]) {
    await expectRefusal(importRosters(`Team,Name\n${'a,b\n'.repeat(rowCount)}`), 413, '20,000 rows');
  }
  await expectRefusal(importRosters('a,'.repeat(2_500_000)), 413, '702 columns');
});

test('a request takes 500 events and refuses 501', async () => {
  const { staff, addGame } = await createTestLeague(backend, { sport: 'basketball' });
  const { addEvents } = createScorer(staff, await addGame('Alpha', 'Bravo'));
  const events = Array(501).fill({ type: 'point', side: 'home', value: 1 });
  await expectRefusal(addEvents(...events), 413, '500 events');
  expect((await addEvents(...events.slice(1))).homeScore).toBe(500);
});

test('a socket takes a message of 16 KB and closes with 1009 on a larger one', async () => {
  const { socket, closeCode, takeMessage } = await openTestSocket(backend.url);
  socket.send('{"type":"ping"}'.padEnd(16 * 1024));
  await takeMessage('pong');
  socket.send('{"type":"ping"}'.padEnd(16 * 1024 + 1));
  expect(await closeCode).toBe(1009);
});

test('a chat message takes 2,000 characters and a name 80', async () => {
  const { sender, channelId } = await createDirectChat(backend);
  await sender.sendMessage(channelId, 'a'.repeat(2_000));
  await expectRefusal(sender.sendMessage(channelId, 'a'.repeat(2_001)), 400, '2000 characters');

  const { addPlayer } = await createTestLeague(backend);
  await addPlayer('Alpha', 'a'.repeat(80));
  await expectRefusal(addPlayer('Alpha', 'a'.repeat(81)), 400, '80 characters');
});

test('200 people sign in at once from one IP address, and an email address gets 10 codes an hour', async () => {
  const users = await Promise.all(Array.from({ length: 200 }, () => backend.signIn(createEmail())));
  expect(new Set(users.map(({ userId }) => userId)).size).toBe(200);

  const input = { body: { email: createEmail() } };
  await Promise.all(Array.from({ length: 10 }, () => backend.guest.call(authApi.requestCode, input)));
  await expectRefusal(backend.guest.call(authApi.requestCode, input), 429, '10 codes');
});

test(`the server has stayed under ${MAX_RESIDENT_MEGABYTES} MB throughout`, async () => {
  expect(await backend.sendSignal('SIGTERM')).toBe(0);
  await waitUntil(() => expect(backend.logEntries.at(-1)).toHaveProperty('maxRSS'));
  console.log(backend.logEntries.at(-1).maxRSS);
  expect(backend.logEntries.at(-1).maxRSS / 1024).toBeLessThan(MAX_RESIDENT_MEGABYTES);
});
