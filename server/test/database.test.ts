import pino from 'pino';
import sql from 'sql-template-tag';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/backend/databases.ts';
import { createDatabase } from '../src/database/database.ts';
import { createPool } from '../src/database/pool.ts';

const temporaryDatabase = await createTemporaryDatabase();
const pool = createPool(temporaryDatabase.url, pino({ level: 'silent' }));
afterAll(() => pool.end().then(temporaryDatabase.drop));
const database = createDatabase(pool);

test("concurrent statements in a transaction do not trigger pg's warning about overlapping queries", async () => {
  const emitWarning = vi.spyOn(process, 'emitWarning');
  onTestFinished(() => emitWarning.mockRestore());
  const rows = await database.runTransaction((transaction) =>
    Promise.all([1, 2, 3].map((value) => transaction.queryRow(sql`SELECT ${value}::int AS value`))),
  );
  expect(rows).toEqual([{ value: 1 }, { value: 2 }, { value: 3 }]);
  expect(emitWarning).not.toHaveBeenCalled();
});

test('statements that are still queued when a transaction fails are rolled back with it', async () => {
  await database.execute(sql`CREATE TABLE numbers (value int)`);
  const insertions = [];
  const result = database.runTransaction((transaction) => {
    insertions.push(...[1, 2, 3].map((value) => transaction.execute(sql`INSERT INTO numbers VALUES (${value})`)));
    return Promise.reject(new Error('Callback failed'));
  });
  await expect(result).rejects.toThrow('Callback failed');
  await Promise.allSettled(insertions);
  expect(await database.queryRows(sql`SELECT value FROM numbers`)).toEqual([]);
});
