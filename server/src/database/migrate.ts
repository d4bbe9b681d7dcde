import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIRECTORY } from '../paths.ts';

export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Processes that start together take turns.
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
  } finally {
    client.release();
  }
}
