import pino from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/backend/databases.ts';
import { createPool } from '../src/database/pool.ts';

async function createTestPool(startupOptions) {
  const database = await createTemporaryDatabase();
  const url = new URL(database.url);
  if (startupOptions) url.searchParams.set('options', startupOptions);
  const pool = createPool(url.href, pino({ level: 'silent' }), 30_000);
  onTestFinished(() => pool.end().then(database.drop));
  return pool;
}

test('a session gets its settings after it connects, so a pooler sees no startup parameter', async () => {
  const pool = await createTestPool();
  const { rows } = await pool.query(`SELECT name, setting FROM pg_settings WHERE source = 'session'`);
  expect(Object.fromEntries(rows.map(({ name, setting }) => [name, setting]))).toEqual({
    TimeZone: 'UTC',
    idle_in_transaction_session_timeout: '30000',
    jit: 'off',
    random_page_cost: '1.1',
  });
});

test("instants in JSON values do not depend on PostgreSQL's time zone", async () => {
  const pool = await createTestPool('-c timezone=Europe/Madrid');
  const { rows } = await pool.query(`SELECT to_json('2027-07-01T18:00:00Z'::timestamptz) AS instant`);
  expect(rows).toEqual([{ instant: '2027-07-01T18:00:00+00:00' }]);
});
