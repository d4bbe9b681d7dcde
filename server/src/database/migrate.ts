import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { MIGRATIONS_DIRECTORY } from '../paths.ts';

/** Opens a connection of its own, because a migration can outlast the pool's query timeout. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Processes that start together take turns.
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
}
