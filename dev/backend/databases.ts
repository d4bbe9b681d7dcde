import { randomUUID } from 'node:crypto';
import os from 'node:os';
import pg from 'pg';

const DATABASE_MISSING_CODE = '3D000';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(os.userInfo().username)}@localhost/homestand_dev`;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

async function executeStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === DATABASE_MISSING_CODE)) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await executeStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`,
    );
  }
}

/** An empty database on the server at DATABASE_URL, for one test file or benchmark. */
export async function createTemporaryDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const databaseName = `homestand_test_${randomUUID().replaceAll('-', '')}`;
  const maintenanceUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), 'postgres');
  await executeStatement(maintenanceUrl, `CREATE DATABASE ${databaseName}`);
  return {
    url: replaceDatabaseName(maintenanceUrl, databaseName),
    drop: () => executeStatement(maintenanceUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
