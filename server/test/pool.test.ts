import pino from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/backend/databases.ts';
import { createPool } from '../src/database/pool.ts';

test('a session gets its settings after it connects, so a pooler sees no startup parameter', async () => {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url, pino({ level: 'silent' }), 30_000);
  onTestFinished(() => pool.end().then(database.drop));
  const { rows } = await pool.query(`SELECT name, setting FROM pg_settings WHERE source = 'session'`);
  expect(Object.fromEntries(rows.map(({ name, setting }) => [name, setting]))).toEqual({
    TimeZone: 'UTC',
    idle_in_transaction_session_timeout: '30000',
    jit: 'off',
    random_page_cost: '1.1',
  });
});
