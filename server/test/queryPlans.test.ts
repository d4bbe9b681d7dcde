import pg from 'pg';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { followingApi } from '@homestand/domain/api/following';
import { insertBulkLeagues } from '../../dev/backend/insertBulkLeagues.ts';
import { startTemporaryBackend } from '../../dev/backend/startBackend.ts';
import { createPool } from '../src/database/pool.ts';
import { ROUTES } from '../src/features.ts';
import { createTestLeague } from './support/leagues.ts';
import { createSamplesByKind, SAMPLE_FACTORIES } from './support/sampleLeagues.ts';
import { getSampleKind, prepareRequest } from './support/sampleRequests.ts';

const LEAGUE_COUNT = 1_000;
/** A table with one row per league fills so few pages that a sequential scan can be its cheapest plan. */
const MIN_LARGE_TABLE_ROWS = 10_000;
const SETUP_TIMEOUT_MS = 300_000;

const querySpy = vi.spyOn(pg.Client.prototype, 'query');
const backend = await startTemporaryBackend();
const { database, logger, settings } = backend.context;
// From createPool, so that it has the server's planner settings.
const planPool = createPool(settings.databaseUrl, logger);
const planClient = await planPool.connect();
const explainedTexts = new Set();
let samplesByKind, largeTableIndexes;

beforeAll(async () => {
  await insertBulkLeagues(database, (await createTestLeague(backend)).league.id, LEAGUE_COUNT);
  largeTableIndexes = await database.queryRows(sql`
    SELECT relname AS "tableName", indexrelid::regclass::text AS name, pg_get_indexdef(indexrelid, 1, false) AS "firstColumn"
    FROM pg_index JOIN pg_class ON pg_class.oid = indrelid WHERE reltuples >= ${MIN_LARGE_TABLE_ROWS} AND indpred IS NULL`);
  await planClient.query('SET plan_cache_mode = force_generic_plan');
  querySpy.mockClear();
  samplesByKind = await createSamplesByKind(backend);
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  planClient.release();
  await planPool.end();
  await backend.close();
});

/** Scans of a large table that have no condition on the first column of an index. */
function listFullScans(node) {
  const isFullScan = largeTableIndexes.some(({ tableName, name, firstColumn }) =>
    node['Node Type'] === 'Seq Scan'
      ? tableName === node['Relation Name']
      : name === node['Index Name'] && !node['Index Cond']?.includes(`(${firstColumn} `),
  );
  return [
    ...(isFullScan ? [`${node['Node Type']} on ${node['Index Name'] ?? node['Relation Name']}`] : []),
    ...(node.Plans ?? []).flatMap(listFullScans),
  ];
}

async function explainStatement(text, values) {
  return (await planClient.query(`EXPLAIN (FORMAT JSON) ${text}`, values)).rows[0]['QUERY PLAN'][0].Plan;
}

/** The plan for `values`, and the generic plan when its cost is low enough for PostgreSQL to switch to it. */
async function listPlans({ name, text, values }) {
  const customPlan = await explainStatement(text, values);
  if (values.length === 0) return [customPlan];
  await planClient.query(`PREPARE ${name} AS ${text}`);
  const genericPlan = await explainStatement(`EXECUTE ${name}(${values.map(() => 'NULL').join()})`);
  return genericPlan['Total Cost'] < customPlan['Total Cost'] * 2 ? [customPlan, genericPlan] : [customPlan];
}

test('every foreign key has an index, so a delete scans no referencing table', async () => {
  const unindexedKeys = await database.queryRows(sql`
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND connamespace = 'public'::regnamespace
      AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`);
  expect(unindexedKeys).toEqual([]);
});

// With no text, the team search reads the start of an index, which a plan does not tell from a full scan.
const SCOPED_ROUTES = ROUTES.filter(({ endpoint }) => endpoint !== followingApi.searchTeams);

test.each(SCOPED_ROUTES.map((route) => [`${route.endpoint.method} ${route.endpoint.path}`, route]))(
  '%s scans no large table',
  async (_routeName, route) => {
    const kind = getSampleKind(route.endpoint);
    await database.execute(sql`DELETE FROM rate_limits`);
    const sample = route.endpoint.method === 'GET' ? samplesByKind[kind] : await SAMPLE_FACTORIES[kind](backend);
    const { client, input } = await prepareRequest(backend, sample, route);
    const response = await client.sendRequest(route.endpoint, input);
    expect(response.status, await response.text()).toBeLessThan(500);

    // Includes the statements that created the sample, and those of the jobs that have run since.
    const statements = querySpy.mock.calls
      .map(([config]) => config)
      .filter(({ name }) => name?.startsWith('statement_'));
    querySpy.mockClear();
    for (const statement of statements) {
      if (explainedTexts.has(statement.text) || /SAVEPOINT|^SET /.test(statement.text)) continue;
      explainedTexts.add(statement.text);
      expect.soft((await listPlans(statement)).flatMap(listFullScans), statement.text).toEqual([]);
    }
  },
);
