import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { ApiClient } from '../backend/ApiClient.ts';
import { getDevelopmentDatabaseUrl } from '../backend/databases.ts';
import { DEVELOPMENT_ENVIRONMENT, startBackend, startTemporaryBackend, type Backend } from '../backend/startBackend.ts';
import { prepareDatabase } from '../launcher/prepareDatabase.ts';
import { isEventSeason, loadEventSeason } from '../seasons/eventSeason.ts';
import { loadTableSeason } from '../seasons/tableSeason.ts';
import { TEST_LOGINS } from '../testLogins.ts';

async function startDevelopmentBackend(): Promise<Backend> {
  const environment = { ...DEVELOPMENT_ENVIRONMENT, DATABASE_URL: getDevelopmentDatabaseUrl() };
  await prepareDatabase(environment);
  return startBackend(environment);
}

function reportError(error: unknown, prefix = ''): void {
  console.error(prefix + (error instanceof z.ZodError ? z.prettifyError(error) : String(error)));
  process.exitCode = 1;
}

async function loadSeasonFile(staff: ApiClient, filePath: string): Promise<void> {
  const fileContent: unknown = JSON.parse(await readFile(filePath, 'utf8'));
  const loadSeason = isEventSeason(fileContent) ? loadEventSeason : loadTableSeason;
  const { summary, differences } = await loadSeason(staff, fileContent);
  console.log(`${summary}, ${differences.length === 0 ? 'all as expected' : `${differences.length} different`}`);
  for (const difference of differences) console.log(`  ${difference}`);
  if (differences.length > 0) process.exitCode = 1;
}

async function loadSeasonFiles(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { temporary: { type: 'boolean' } }, allowPositionals: true });
  if (positionals.length === 0) return reportError('Usage: npm run dev:load-season -- [--temporary] FILE...');
  const backend = await (values.temporary ? startTemporaryBackend() : startDevelopmentBackend());
  try {
    const staff = await backend.signIn(TEST_LOGINS.staff);
    for (const filePath of positionals) {
      await loadSeasonFile(staff, filePath).catch((error) => reportError(error, `${filePath}: `));
    }
  } finally {
    await backend.close();
  }
}

await loadSeasonFiles().catch(reportError);
