import { beforeAll, expect, test } from 'vitest';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { pagesApi } from '@homestand/domain/api/pages';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { ROUTES } from '../src/features.ts';
import { startProductionBackend } from './support/backend.ts';
import { waitForJobs } from './support/faults.ts';
import { createSamplesByKind, PRIVATE_TEXT, SAMPLE_FACTORIES } from './support/sampleLeagues.ts';
import { analyzeEndpoint, getFieldValues, getSampleKind, prepareRequest } from './support/sampleRequests.ts';
import { listStoredRows } from './support/tables.ts';

const ACCOUNT_DOMAIN = '@homestand.test';
/** Clients generate these UUIDs, so the caller's own rows may store any value. */
const CLIENT_ID_FIELDS = ['id', 'targetId', 'beforeId', 'eventSeconds'];

const backend = await startProductionBackend({ MAIL_FROM: 'contact@operator.test' });
const { database } = backend.context;

function listResourceIds({ ids: { userId, ...ids } }) {
  return Object.entries(ids).flatMap(([name, value]) => (/Ids?$/.test(name) ? value : []));
}

let foreignSamples;
let foreignIds;
beforeAll(async () => {
  foreignSamples = await createSamplesByKind(backend);
  foreignIds = Object.values(foreignSamples).flatMap(listResourceIds);
  await waitForJobs(database);
});

/** Includes any row of another league that refers to one of foreignIds. A rejected event is stored as it was sent. */
async function listForeignRows() {
  const pattern = new RegExp(foreignIds.join('|'));
  return (await listStoredRows(database)).filter(
    ({ tableName, text }) => pattern.test(text) && !(tableName === 'game_events' && text.includes(',rejected,')),
  );
}

const namedRoutes = ROUTES.map((route) => [`${route.endpoint.method} ${route.endpoint.path}`, route]);

/** The first path parameter selects the league, and the policy checks it. A deviceId refers to nothing. */
function listIdFields(fields) {
  return fields.slice(1).filter(({ name, schema }) => schema.format === 'uuid' && name !== 'deviceId');
}

test.each(
  namedRoutes.filter(
    ([, { endpoint }]) => endpoint.path.includes(':') && listIdFields(analyzeEndpoint(endpoint, {}).fields).length > 0,
  ),
)("%s neither reads, changes nor links to another league's resource", async (_routeName, route) => {
  const kind = getSampleKind(route.endpoint);
  const sample = await SAMPLE_FACTORIES[kind](backend);
  const { client, fields } = await prepareRequest(backend, sample, route);
  const foreignValues = getFieldValues(foreignSamples[kind]);
  const expectedRows = await listForeignRows();

  async function sendForeignIds({ name, createInput }) {
    const matchingIds = [foreignValues[name] ?? []].flat();
    for (const id of matchingIds.length > 0 ? matchingIds : listResourceIds(foreignSamples[kind])) {
      const response = await client.sendRequest(route.endpoint, createInput(id));
      const text = await response.text();
      const leakedIds = foreignIds.filter((foreignId) => foreignId !== id && text.includes(foreignId));
      expect.soft(response.status, name).toBeLessThan(500);
      expect.soft(leakedIds, name).toEqual([]);
    }
  }

  const idFields = listIdFields(fields);
  const clientIdFields = idFields.filter(({ name }) => CLIENT_ID_FIELDS.includes(name));
  for (const field of idFields.filter((candidate) => !clientIdFields.includes(candidate))) await sendForeignIds(field);
  expect.soft(await listForeignRows()).toEqual(expectedRows);

  for (const field of clientIdFields) await sendForeignIds(field);
  await sample.staff.call(leagueSetupApi.deleteLeague, { params: sample.ids });
  expect(await listForeignRows()).toEqual(expectedRows);
});

test.each(Object.keys(SAMPLE_FACTORIES))('no read of the %s sample shows an outsider private data', async (kind) => {
  // Whoever holds a group's code may see its name.
  const { code, ...ids } = foreignSamples[kind].ids;
  const values = getFieldValues({ ids });
  // Test accounts are "<prefix>-<8 hexadecimal digits>@homestand.test". The local part alone is private too.
  const privatePattern = new RegExp(
    [
      PRIVATE_TEXT,
      ACCOUNT_DOMAIN,
      '(staff|captain|teammember|user)-[0-9a-f]{8}',
      ...(code ? [`\\b${code}\\b`] : []),
    ].join('|'),
  );
  for (const client of [backend.guest, await backend.signIn(`${kind}@outsider.test`)]) {
    for (const [routeName, { endpoint }] of namedRoutes.filter(([name]) => name.startsWith('GET'))) {
      const { input } = analyzeEndpoint(endpoint, values);
      const searchQueries = [PRIVATE_TEXT.toLowerCase(), 'user', 'ana'].map((query) => ({ query }));
      for (const query of [{ teamIds: values.teamId }, ...(endpoint.query?.shape?.query ? searchQueries : [])]) {
        const response = await client.sendRequest(endpoint, { ...input, query });
        const text = await response.text();
        expect.soft(response.status, routeName).toBeLessThan(500);
        expect.soft(privatePattern.exec(text)?.[0], routeName).toBeUndefined();
        if (!('token' in input.params)) expect.soft(text, routeName).not.toContain(foreignSamples.league.ids.token);
      }
    }
  }
});

test("an outsider can neither read nor change a pickup group's resources through any route", async () => {
  const { staff } = await SAMPLE_FACTORIES.league(backend);
  const { code, ...values } = getFieldValues(foreignSamples.pickup);
  const groupIds = listResourceIds(foreignSamples.pickup);
  const expectedRows = await listForeignRows();
  for (const [routeName, { endpoint }] of namedRoutes) {
    const { input } = analyzeEndpoint(endpoint, values);
    if (!groupIds.some((id) => JSON.stringify(input).includes(id))) continue;
    const { status } = await staff.sendRequest(endpoint, input);
    // The reports page is the same link to the app for any leagueId, and reads no row.
    if (endpoint.method === 'GET' && endpoint !== pagesApi.getLeagueReportsPage)
      expect.soft([403, 404], routeName).toContain(status);
  }
  expect(await listForeignRows()).toEqual(expectedRows);
});

test("a group's member is refused by exactly the routes that do not declare that role", async () => {
  const sample = await SAMPLE_FACTORIES.pickup(backend);
  for (const [routeName, { endpoint, policy }] of namedRoutes) {
    if (!policy.audience.includes('staff') || endpoint === pickupGroupsApi.leaveGroup) continue;
    const { params } = analyzeEndpoint(endpoint, sample.ids).input;
    const { status } = await sample.member.sendRequest(endpoint, { params });
    if (policy.audience.includes('leagueMember')) expect.soft([401, 403, 500], routeName).not.toContain(status);
    else expect.soft(status, routeName).toBe(403);
  }
});
