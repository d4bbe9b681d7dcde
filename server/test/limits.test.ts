import { mkdtemp, readdir, rm } from 'node:fs/promises';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildRequest } from '@homestand/domain/api/endpoint';
import { teamLogoApi } from '@homestand/domain/api/teams';
import { createDirectChat } from './support/chat.ts';
import { createScorer } from './support/events.ts';
import { waitUntil } from './support/faults.ts';
import { createEmptyLeague } from './support/imports.ts';
import { createEmail, createTestLeague } from './support/leagues.ts';
import {
  createImage,
  createLogoUploader,
  createRawWorkbook,
  MAX_RESIDENT_MEGABYTES,
  MEGABYTE,
  REFUSAL_CASES,
  startCappedServer,
  stopCappedServer,
} from './support/limits.ts';
import { createDeployment } from './support/production.ts';
import { createSamplesByKind } from './support/sampleLeagues.ts';
import { openTestSocket } from './support/sockets.ts';

const deployment = await createDeployment();
afterAll(deployment.close);
const uploadDirectory = await mkdtemp(path.join(os.tmpdir(), 'homestand-limits-'));
afterAll(() => rm(uploadDirectory, { recursive: true }));
const backend = await startCappedServer(deployment, { TMPDIR: uploadDirectory });
let samplesByKind;
beforeAll(async () => {
  samplesByKind = await createSamplesByKind(backend);
});

function expectRefusal(request, status, expectedText, description) {
  return expect(request, description).rejects.toMatchObject({ status, message: expect.stringContaining(expectedText) });
}

test.each(REFUSAL_CASES)('$name is refused with $status', async ({ status, expectedText, prepareRequests }) => {
  const requests = await prepareRequests(backend, samplesByKind);
  expect(requests).not.toEqual([]);
  for (const request of requests) await expectRefusal(request.sendRequest(), status, expectedText, request.path);
});

test('pictures and imports of the maximum size, sent all at once, are each accepted', async () => {
  const [largestPhoto, largestWebp, progressivePhoto] = await Promise.all(
    [
      createImage(11_000, 10_000).jpeg({ optimiseCoding: false }),
      createImage(11_000, 10_000).withMetadata({ orientation: 6 }).webp({ effort: 0 }),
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

  const uploaders = [await createLogoUploader(backend), await createLogoUploader(backend)];
  const importers = await Promise.all([1, 2, 3, 4].map(() => createEmptyLeague(backend)));
  const photos = [...Array(11).fill(largestPhoto), largestWebp, largestWebp, progressivePhoto, progressivePhoto];
  const [logos, reports] = await Promise.all([
    Promise.all(uploaders.flatMap(({ uploadLogo }) => photos.map(uploadLogo))),
    Promise.all(importers.map(({ importRosters }, index) => importRosters(index % 2 ? csv : workbook))),
  ]);
  expect(new Set(logos.map(({ url }) => url)).size).toBe(30);
  expect(reports.map(({ createdCount }) => createdCount)).toEqual(Array(4).fill(20_000));
  expect(await readdir(uploadDirectory)).toEqual([]);
}, 180_000);

test('an account has at most 20 uploads in progress, and aborted ones leave no file and no longer count', async () => {
  const [{ staff, params, uploadLogo }, otherUploader] = [
    await createLogoUploader(backend),
    await createLogoUploader(backend),
  ];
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

test('a request takes 500 events', async () => {
  const { staff, addGame } = await createTestLeague(backend, { sport: 'basketball' });
  const { addEvents } = createScorer(staff, await addGame('Alpha', 'Bravo'));
  expect((await addEvents(...Array(500).fill({ type: 'point', side: 'home', value: 1 }))).homeScore).toBe(500);
});

test('a socket takes a message of 16 KB', async () => {
  const { socket, takeMessage } = await openTestSocket(backend.url);
  socket.send('{"type":"ping"}'.padEnd(16 * 1024));
  expect(await takeMessage('pong', 'error')).toMatchObject({ type: 'pong' });
});

test('a chat message takes 2,000 characters and a name 80', async () => {
  const { sender, channelId } = await createDirectChat(backend);
  expect((await sender.sendMessage(channelId, 'a'.repeat(2_000))).text).toHaveLength(2_000);
  const { addPlayer } = await createTestLeague(backend);
  expect((await addPlayer('Alpha', 'a'.repeat(80))).name).toHaveLength(80);
});

test('200 people sign in at once from one IP address', async () => {
  const users = await Promise.all(Array.from({ length: 200 }, () => backend.signIn(createEmail())));
  expect(new Set(users.map(({ userId }) => userId)).size).toBe(200);
});

test('entering games and results counts against no rate limit, so staff can enter 10,000 at full speed', async () => {
  const { staff, addGame, addResult } = await createTestLeague(backend, { sport: 'basketball' });
  await deployment.database.execute(sql`DELETE FROM rate_limits`);
  const games = await Promise.all(Array.from({ length: 50 }, () => addResult('Alpha', 'Bravo', 80, 70)));
  const scorer = createScorer(staff, await addGame('Charlie', 'Delta'));
  await scorer.addEvents({ type: 'point', side: 'home', value: 2 });
  await scorer.finishGame();
  expect(games.map(({ status }) => status)).toEqual(Array(50).fill('final'));
  expect(await deployment.database.queryRows(sql`SELECT key FROM rate_limits`)).toEqual([]);
});

test(`the server has stayed under ${MAX_RESIDENT_MEGABYTES} MB throughout`, async () => {
  expect(await stopCappedServer(backend)).toBeLessThan(MAX_RESIDENT_MEGABYTES);
});
