import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const FIXTURES_DIRECTORY = path.resolve(import.meta.dirname, '../../../fixtures');
export const runCommand = promisify(execFile);

export function getFixturePaths(version) {
  return {
    dumpPath: path.join(FIXTURES_DIRECTORY, version, 'database.dump'),
    snapshotPath: path.join(FIXTURES_DIRECTORY, version, 'phone-storage.json'),
  };
}

/** This command and restoreDatabase's are those of docs/deployment.md. */
export function dumpDatabase(databaseUrl, dumpPath) {
  return runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
}

export function restoreDatabase(databaseUrl, dumpPath) {
  return runCommand('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`, dumpPath]);
}
