import { mkdtemp, readdir, rm } from 'node:fs/promises';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { authApi } from '@homestand/domain/api/auth';
import { buildRequest } from '@homestand/domain/api/endpoint';
import { eventsApi } from '@homestand/domain/api/events';
import { importsApi } from '@homestand/domain/api/imports';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { teamLogoApi } from '@homestand/domain/api/teams';
import { ROUTES } from '../src/features.ts';
import { createDirectChat } from './support/chat.ts';
import { createScorer } from './support/events.ts';
import { waitUntil } from './support/faults.ts';
import { createEmptyLeague, createWorkbook } from './support/imports.ts';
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
const uploadDirectory = await mkdtemp(path.join(os.tmpdir(), 'homestand-limits-'));
afterAll(() => rm(uploadDirectory, { recursive: true }));
const backend = await deployment.startServer({ TMPDIR: uploadDirectory }, [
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

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

async function createLogoUploader() {
  const { staff, teams } = await createTestLeague(backend, { teamNames: ['Alpha'] });
  const params = { teamId: teams.Alpha.id };
  const uploadLogo = (content) => staff.call(teamLogoApi.uploadImage, { params, file: new Blob([content]) });
  return { staff, params, uploadLogo };
}

/** A workbook whose one sheet holds rowsXml. */
async function createRawWorkbook(rowsXml) {
  const entries = unzipSync(await createWorkbook({ Sheet: [['a']] }));
  const sheet = Buffer.from(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
  return zipSync({ ...entries, 'xl/worksheets/sheet1.xml': sheet }, { level: 1 });
}

test('a small file that would decode into hundreds of megabytes is refused', async () => {
  const { uploadLogo } = await createLogoUploader();
  for (const [image, expectedText] of [
    [createImage(5_001, 5_000).jpeg({ progressive: true }), '25 megapixels'],
    [createImage(4_000, 3_300).avif({ effort: 0 }), '13 megapixels'],
    [createImage(20_001, 10).png(), '20,000 pixels wide'],
  ]) {
    await expectRefusal(uploadLogo(await image.toBuffer()), 413, expectedText);
  }

  const { importRosters } = await createEmptyLeague(backend);
  for (const [rowsXml, status, expectedText] of [
    ['<row r="20000"><c r="ZZ20000"><v>1</v></c></row>', 413, '2,000,000 cells'],
    ["<row r='20000'><c t='n' r = 'ZZ1'><v>1</v></c></row>", 413, '2,000,000 cells'],
    ['<row r="999999999"/>', 413, '20,000 rows'],
    ['<row/>'.repeat(1_100_000), 413, '20,000 rows'],
    ['<row r="1e9"/>', 400, "can't be read"],
  ]) {
    await expectRefusal(importRosters(await createRawWorkbook(rowsXml)), status, expectedText, rowsXml.slice(0, 50));
  }
  await expectRefusal(importRosters(`a${','.repeat(700)}\n`.repeat(3_000)), 413, '2,000,000 cells');
});

test('pictures and imports of the maximum size, sent all at once, are each accepted', async () => {
  const [largestPhoto, progressivePhoto] = await Promise.all(
    [
      createImage(11_000, 10_000).jpeg({ optimiseCoding: false }),
      createImage(5_000, 5_000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }),
    ].map(async (image) => new Blob([Buffer.concat([await image.toBuffer()], 20 * MEGABYTE)])),
  );
  const names = Array.from({ length: 20_000 }, (_value, index) => [`Team ${index % 500}`, `Player ${index}`]);
  const rows = [['Team', 'Name'], ...names];
  const csv = rows.map((cells) => [...cells, 'x'.repeat(235)].join()).join('\n');
  const createCell = (text, address) => `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const workbook = await createRawWorkbook(
    rows
      .map((cells) => [...cells, ...Array(8).fill('x'.repeat(245))])
      .map((cells, rowIndex) => cells.map((text, index) => createCell(text, 'ABCDEFGHIJ'[index] + (rowIndex + 1))))
      .map((cells) => `<row>${cells.join('')}</row>`)
      .join(''),
  );

  const uploaders = [await createLogoUploader(), await createLogoUploader()];
  const importers = await Promise.all([1, 2, 3, 4].map(() => createEmptyLeague(backend)));
  const photos = [...Array(13).fill(largestPhoto), progressivePhoto, progressivePhoto];
  const [logos, reports] = await Promise.all([
    Promise.all(uploaders.flatMap(({ uploadLogo }) => photos.map(uploadLogo))),
    Promise.all(importers.map(({ importRosters }, index) => importRosters(index % 2 ? csv : workbook))),
  ]);
  expect(new Set(logos.map(({ url }) => url)).size).toBe(30);
  expect(reports.map(({ createdCount }) => createdCount)).toEqual(Array(4).fill(20_000));
  expect(await readdir(uploadDirectory)).toEqual([]);
}, 180_000);

test('an account has at most 20 uploads in progress, and aborted ones leave no file and no longer count', async () => {
  const [{ staff, params, uploadLogo }, otherUploader] = [await createLogoUploader(), await createLogoUploader()];
  const logo = await createImage(8, 8).png().toBuffer();
  const { method, url } = buildRequest(teamLogoApi.uploadImage, { params });
  const headers = { Authorization: `Bearer ${staff.token}`, 'Content-Type': 'multipart/form-data; boundary=b' };
  function startUpload(onSent) {
    const request = http.request(backend.url + url, { method, headers, agent: false }).on('error', () => undefined);
    request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc', () =>
      onSent?.(request),
    );
    return request;
  }

  // These end while the server is still authorising them.
  for (let index = 0; index < 20; index++) (await new Promise(startUpload)).destroy();
  await waitUntil(() => uploadLogo(logo));
  await waitUntil(async () => expect(await readdir(uploadDirectory)).toEqual([]));

  const stalledRequests = Array.from({ length: 20 }, () => startUpload());
  await waitUntil(async () => expect(await readdir(uploadDirectory)).toHaveLength(20));
  await expectRefusal(uploadLogo(logo), 429, '20 uploads at a time');
  await otherUploader.uploadLogo(logo);

  for (const request of stalledRequests) request.destroy();
  await waitUntil(async () => expect(await readdir(uploadDirectory)).toEqual([]));
  await uploadLogo(logo);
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
  expect(backend.logEntries.at(-1).maxRSS / 1024).toBeLessThan(MAX_RESIDENT_MEGABYTES);
});
