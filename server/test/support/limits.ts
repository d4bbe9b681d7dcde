import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { WebSocket } from 'ws';
import { authApi } from '@homestand/domain/api/auth';
import { ApiError } from '@homestand/domain/api/errors';
import { eventsApi } from '@homestand/domain/api/events';
import { importsApi } from '@homestand/domain/api/imports';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { pagesApi } from '@homestand/domain/api/pages';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { teamLogoApi, teamsApi } from '@homestand/domain/api/teams';
import { findSignInCode } from '../../../dev/backend/mailbox.ts';
import { ROUTES } from '../../src/features.ts';
import { createDirectChat } from './chat.ts';
import { createScorer } from './events.ts';
import { createWorkbook } from './imports.ts';
import { createEmail, createTestLeague } from './leagues.ts';
import { redirectClient } from './production.ts';
import { SAMPLE_IMAGE } from './sampleLeagues.ts';
import { getSampleKind, prepareRequest } from './sampleRequests.ts';

export const MEGABYTE = 1024 * 1024;
const MAX_HEAP_MEGABYTES = 192;
// The heap limit does not cover buffers and decoded images.
export const MAX_RESIDENT_MEGABYTES = 512;
const PRINT_USAGE_ON_EXIT = "process.on('exit', () => console.log(JSON.stringify(process.resourceUsage())))";

/** The server trusts X-Forwarded-For, so that a case can exhaust the limit of an IP address of its own. */
export function startCappedServer(deployment, environment = {}) {
  return deployment.startServer({ TRUST_PROXY: '1', ...environment }, [
    process.execPath,
    `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
    `--import=data:text/javascript,${PRINT_USAGE_ON_EXIT}`,
    'server/dist/main.js',
  ]);
}

/** Returns the server's peak resident memory in megabytes. */
export async function stopCappedServer(backend) {
  const exitCode = await backend.sendSignal('SIGTERM');
  if (exitCode !== 0) throw new Error(`exitCode is ${exitCode}, expected 0`);
  while (!backend.logEntries.at(-1).maxRSS) await sleep(10);
  return backend.logEntries.at(-1).maxRSS / 1024;
}

export function createImage(width, height, channels = 3) {
  return sharp({ create: { width, height, channels, background: 'teal' } });
}

export async function createLogoUploader(backend) {
  const { staff, teams } = await createTestLeague(backend, { teamNames: ['Alpha'] });
  const params = { teamId: teams.Alpha.id };
  const uploadLogo = (content) => staff.call(teamLogoApi.uploadImage, { params, file: new Blob([content]) });
  return { staff, params, uploadLogo };
}

/** A workbook whose one sheet holds rowsXml. */
export async function createRawWorkbook(rowsXml) {
  const entries = unzipSync(await createWorkbook({ Sheet: [['a']] }));
  const sheet = Buffer.from(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
  return zipSync({ ...entries, 'xl/worksheets/sheet1.xml': sheet }, { level: 1 });
}

const isJson = ({ body, upload, isHtmlForm }) => body && !upload && !isHtmlForm;
const isImport = (endpoint) => Object.values(importsApi).includes(endpoint);
const isImageUpload = (endpoint) => endpoint.upload && !isImport(endpoint);

/** `selector` is an endpoint or a predicate. Each selected route gets its sample request with createFields' result. */
function defineRouteRequests(selector, createFields) {
  const routes = ROUTES.filter(({ endpoint }) =>
    typeof selector === 'function' ? selector(endpoint) : selector === endpoint,
  );
  return async (backend, samplesByKind, maxRouteCount) => {
    const fields = await createFields();
    const requests = [];
    for (const route of routes.slice(0, maxRouteCount)) {
      const { endpoint } = route;
      const { client, input } = await prepareRequest(backend, samplesByKind[getSampleKind(endpoint)], route);
      requests.push({ path: endpoint.path, sendRequest: () => client.call(endpoint, { ...input, ...fields }) });
    }
    return requests;
  };
}

const defineBodies = (selector, createBody) => defineRouteRequests(selector, () => ({ body: createBody() }));
const defineUploads = (selector, createContent) =>
  defineRouteRequests(selector, async () => ({ file: new Blob([await createContent()]) }));
const defineLogo = (image) => defineUploads(teamLogoApi.uploadImage, () => image.toBuffer());
const defineRoster = (createContent) => defineUploads(importsApi.importRosters, createContent);
const defineWorkbook = (rowsXml) => defineRoster(() => createRawWorkbook(rowsXml));
const defineEmptyItems = (endpoint, field, count) => defineBodies(endpoint, () => ({ [field]: Array(count).fill({}) }));
const defineRequest = (createSender) => async (backend) => [{ sendRequest: await createSender(backend) }];

function createCompressedBodySender(backend) {
  const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
  const body = new Blob(Array(600).fill(gzipSync(Buffer.alloc(MEGABYTE, ' '))));
  return async () => {
    const response = await fetch(`${backend.url}/auth/code`, { method: 'POST', headers, body });
    if (!response.ok) throw new ApiError(response.status, (await response.json()).error);
  };
}

async function createEventsSender(backend) {
  const { staff, addGame } = await createTestLeague(backend, { sport: 'basketball' });
  const { addEvents } = createScorer(staff, await addGame('Alpha', 'Bravo'));
  return () => addEvents(...Array(501).fill({ type: 'point', side: 'home', value: 1 }));
}

/** The error's status is the socket's close code. */
function createSocketMessageSender(backend) {
  return async () => {
    const socket = new WebSocket(`${backend.url.replace('http', 'ws')}/ws`);
    await once(socket, 'open');
    socket.send('{"type":"ping"}'.padEnd(16 * 1024 + 1));
    const [status] = await once(socket, 'close');
    throw Object.assign(new Error('Socket closed'), { status });
  };
}

async function createLongMessageSender(backend) {
  const { sender, channelId } = await createDirectChat(backend);
  return () => sender.sendMessage(channelId, 'a'.repeat(2_001));
}

async function createSignInCodeSender(backend) {
  const input = { body: { email: createEmail() } };
  const requestCode = () => backend.guest.call(authApi.requestCode, input);
  await Promise.all(Array.from({ length: 10 }, requestCode));
  return requestCode;
}

async function createGroupCodeSender(backend) {
  const user = await backend.signIn(createEmail());
  const joinGroup = () => user.call(pickupGroupsApi.joinGroup, { body: { code: 'NOPE00' } });
  await Promise.allSettled(Array.from({ length: 20 }, joinGroup));
  return joinGroup;
}

/** Sets the count of each rate limit that `key`, a user id or an IP address, has started to use. */
function setRateLimitCounts({ context }, key, count) {
  return context.database.execute(sql`UPDATE rate_limits SET points = ${count} WHERE key LIKE ${`%:${key}`}`);
}

async function createFrequentMessageSender(backend) {
  const { sender, channelId } = await createDirectChat(backend);
  await sender.sendMessage(channelId, 'First');
  await setRateLimitCounts(backend, sender.userId, 120);
  return () => sender.sendMessage(channelId, 'Again');
}

async function createFrequentUploadSender(backend) {
  const { staff, uploadLogo } = await createLogoUploader(backend);
  await uploadLogo(SAMPLE_IMAGE);
  await setRateLimitCounts(backend, staff.userId, 300);
  return () => uploadLogo(SAMPLE_IMAGE);
}

/**
 * One account exhausts ipAddress's limit, and the request is a second account's. createSender resolves to a new
 * account's `client`, and a sendRequest that counts once.
 */
function defineAddressLimit(ipAddress, maxCount, createSender) {
  return defineRequest(async (backend) => {
    const [first, second] = [await createSender(backend), await createSender(backend)];
    first.client.headers.set('X-Forwarded-For', ipAddress);
    await first.sendRequest();
    await setRateLimitCounts(backend, ipAddress, maxCount - 1);
    // The last request within the limit is accepted, and so is one from another address.
    await first.sendRequest();
    await second.sendRequest();
    second.client.headers.set('X-Forwarded-For', ipAddress);
    return second.sendRequest;
  });
}

async function ignoreErrorCode(request, expectedCode) {
  await request.catch((error) => {
    if (error.code !== expectedCode) throw error;
  });
}

function createCodeRequester(backend) {
  const client = redirectClient(backend.guest, backend);
  return { client, sendRequest: () => client.call(authApi.requestCode, { body: { email: createEmail() } }) };
}

async function createCodeGuesser(backend) {
  const client = redirectClient(backend.guest, backend);
  const email = createEmail();
  await client.call(authApi.requestCode, { body: { email } });
  const code = (await findSignInCode(backend.mailbox.messages, email)) === '000000' ? '111111' : '000000';
  const verifyCode = () => client.call(authApi.verifyCode, { body: { email, code } });
  return { client, sendRequest: () => ignoreErrorCode(verifyCode(), 'code_incorrect') };
}

async function createGroupCodeGuesser(backend) {
  const client = await backend.signIn(createEmail());
  const joinGroup = () => client.call(pickupGroupsApi.joinGroup, { body: { code: 'NOPE00' } });
  return { client, sendRequest: () => ignoreErrorCode(joinGroup(), 'not_found') };
}

/** The error's message is the page's HTML. */
function createJoinPageVisitor(backend) {
  const client = redirectClient(backend.guest, backend);
  async function sendRequest() {
    const response = await client.sendRequest(pagesApi.getJoinPage, { params: { code: 'NOPE00' } });
    const page = await response.text();
    if (response.status !== 404) throw Object.assign(new Error(page), { status: response.status });
  }
  return { client, sendRequest };
}

async function createMessageSender(backend) {
  const { sender, channelId } = await createDirectChat(backend);
  return { client: sender, sendRequest: () => sender.sendMessage(channelId, 'Hello') };
}

async function createUploadSender(backend) {
  const { staff, uploadLogo } = await createLogoUploader(backend);
  return { client: staff, sendRequest: () => uploadLogo(SAMPLE_IMAGE) };
}

const createOversizedArchive = () =>
  zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(51 * MEGABYTE) }, { level: 1 });
const createOversizedPng = () => createImage(11_000, 10_001, 4).png({ compressionLevel: 1 }).toBuffer();

/**
 * The tests check these refusals and the benchmark times them. prepareRequests(backend, samplesByKind, maxRouteCount?)
 * resolves to one `{ path?, sendRequest }` per route. sendRequest is repeatable, and rejects with `status` and expectedText.
 */
export const REFUSAL_CASES = [
  ['JSON over 1 MB', 413, '1 MB', defineBodies(isJson, () => ({ name: 'x'.repeat(MEGABYTE) }))],
  ['Compressed JSON of 600 MB', 413, '1 MB', defineRequest(createCompressedBodySender)],
  ['340,000 empty teams', 413, '50,000', defineEmptyItems(leagueSetupApi.createTeams, 'teams', 340_000)],
  ['340,000 empty events', 413, '50,000', defineEmptyItems(eventsApi.addEvents, 'events', 340_000)],
  ['49,000 empty teams', 400, 'teams', defineEmptyItems(leagueSetupApi.createTeams, 'teams', 49_000)],
  ['49,000 empty events', 413, '500 events', defineEmptyItems(eventsApi.addEvents, 'events', 49_000)],
  ['501 events', 413, '500 events', defineRequest(createEventsSender)],
  ['Image over 20 MB', 413, '20 MB', defineUploads(isImageUpload, () => Buffer.alloc(20 * MEGABYTE + 1))],
  ['Image over 110 megapixels', 413, '110 megapixels', defineUploads(isImageUpload, createOversizedPng)],
  ['Large progressive JPEG', 413, '25 megapixels', defineLogo(createImage(5_001, 5_000).jpeg({ progressive: true }))],
  [
    'Large lossless WebP',
    413,
    '25 megapixels',
    defineLogo(createImage(5_001, 5_000).webp({ lossless: true, effort: 0 })),
  ],
  [
    'Large transparent WebP',
    413,
    '25 megapixels',
    defineLogo(createImage(5_001, 5_000).ensureAlpha(0.5).webp({ effort: 0 })),
  ],
  ['Large AVIF', 413, '13 megapixels', defineLogo(createImage(4_000, 3_300).avif({ effort: 0 }))],
  ['Image 20,001 pixels wide', 413, '20,000 pixels wide', defineLogo(createImage(20_001, 10).png())],
  ['Import over 5 MB', 413, '5 MB', defineUploads(isImport, () => Buffer.alloc(5 * MEGABYTE + 1, 'a'))],
  ['Import over 50 MB unpacked', 413, '50 MB', defineUploads(isImport, createOversizedArchive)],
  ['CSV of 20,001 rows', 413, '20,000 rows', defineRoster(() => `Team,Name\n${'a,b\n'.repeat(20_001)}`)],
  ['CSV of 1,200,000 rows', 413, '20,000 rows', defineRoster(() => `Team,Name\n${'a,b\n'.repeat(1_200_000)}`)],
  ['CSV of 5,000,000 blank lines', 413, '20,000 rows', defineRoster(() => '\n'.repeat(5_000_000))],
  ['CSV of 2,500,000 columns', 413, '702 columns', defineRoster(() => 'a,'.repeat(2_500_000))],
  ['CSV of 2,100,000 cells', 413, '2,000,000 cells', defineRoster(() => `a${','.repeat(700)}\n`.repeat(3_000))],
  [
    'Workbook with cell ZZ20000',
    413,
    '2,000,000 cells',
    defineWorkbook('<row r="20000"><c r="ZZ20000"><v>1</v></c></row>'),
  ],
  [
    'Workbook with cell ZZ1 in row 20,000',
    413,
    '2,000,000 cells',
    defineWorkbook("<row r='20000'><c t='n' r = 'ZZ1'><v>1</v></c></row>"),
  ],
  ['Workbook with row 999,999,999', 413, '20,000 rows', defineWorkbook('<row r="999999999"/>')],
  ['Workbook of 1,100,000 rows', 413, '20,000 rows', defineWorkbook('<row/>'.repeat(1_100_000))],
  ['Workbook with row 1e9', 400, "can't be read", defineWorkbook('<row r="1e9"/>')],
  ['Socket message over 16 KB', 1009, 'closed', defineRequest(createSocketMessageSender)],
  ['Chat message of 2,001 characters', 413, '2000 characters', defineRequest(createLongMessageSender)],
  [
    'Name of 81 characters',
    413,
    '80 characters',
    defineBodies(teamsApi.createPlayer, () => ({ name: 'a'.repeat(81) })),
  ],
  ['11th sign-in code in an hour', 429, '10 codes', defineRequest(createSignInCodeSender)],
  ['21st group code in an hour', 429, '20 group codes', defineRequest(createGroupCodeSender)],
  ['121st chat message in a minute', 429, '120 messages', defineRequest(createFrequentMessageSender)],
  ['301st upload in an hour', 429, '300 uploads', defineRequest(createFrequentUploadSender)],
  [
    '1,001st sign-in code from one IP address',
    429,
    '1000 codes from one network',
    defineAddressLimit('192.0.2.1', 1_000, createCodeRequester),
  ],
  [
    '2,001st sign-in attempt from one IP address',
    429,
    '2000 sign-in attempts from one network',
    defineAddressLimit('192.0.2.2', 2_000, createCodeGuesser),
  ],
  [
    '1,001st group code from one IP address',
    429,
    '1000 group codes from one network',
    defineAddressLimit('192.0.2.3', 1_000, createGroupCodeGuesser),
  ],
  [
    '1,001st join page from one IP address',
    429,
    '1000 group codes from one network',
    defineAddressLimit('192.0.2.4', 1_000, createJoinPageVisitor),
  ],
  [
    '3,001st chat message from one IP address',
    429,
    '3000 messages from one network',
    defineAddressLimit('192.0.2.5', 3_000, createMessageSender),
  ],
  [
    '2,001st upload from one IP address',
    429,
    '2000 uploads from one network',
    defineAddressLimit('192.0.2.6', 2_000, createUploadSender),
  ],
].map(([name, status, expectedText, prepareRequests]) => ({ name, status, expectedText, prepareRequests }));
