import sql from 'sql-template-tag';
import { createDatabaseIfMissing } from '../backend/databases.ts';
import { startBackend } from '../backend/startBackend.ts';
import { loadDemoData } from '../demo/loadDemoData.ts';
import { LaunchError } from './launchSettings.ts';

/** Creates and migrates the database, and loads the demo data when it has no users. */
export async function prepareDatabase(environment: { DATABASE_URL: string; PUBLIC_URL: string }): Promise<void> {
  await createDatabaseIfMissing(environment.DATABASE_URL).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new LaunchError(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST/DATABASE.`,
    );
  });

  const backend = await startBackend(environment);
  try {
    const users = await backend.context.database.queryRows(sql`SELECT id FROM users LIMIT 1`);
    if (users.length > 0) return;
    console.log('Loading demo data into the empty database...');
    await loadDemoData(backend);
  } finally {
    await backend.close();
  }
}
