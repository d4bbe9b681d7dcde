import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import pino from 'pino';
import { ApiClient } from '../../../dev/backend/ApiClient.ts';
import { createTemporaryDatabase } from '../../../dev/backend/databases.ts';
import { findSignInCode, startMailbox } from '../../../dev/backend/mailbox.ts';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/backend/startBackend.ts';
import { createDatabase } from '../../src/database/database.ts';
import { createPool } from '../../src/database/pool.ts';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
/** Distinguishes the servers' connections from the test's own in pg_stat_activity. */
export const SERVER_APPLICATION_NAME = 'homestand-server';

/** Runs the built server. `started` resolves to its first log entry, which has `port` unless the start failed. */
export function spawnServer(environment, [command, ...parameters] = [process.execPath, 'server/dist/main.js']) {
  const child = spawn(command, parameters, {
    cwd: ROOT_DIRECTORY,
    env: { PATH: process.env.PATH, PGAPPNAME: SERVER_APPLICATION_NAME, ...DEVELOPMENT_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const logEntries = [];
  const lines = createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));
  const exitCode = once(child, 'exit').then(([code]) => code);
  return {
    logEntries,
    exitCode,
    started: Promise.race([once(lines, 'line'), once(lines, 'close')]).then(() => logEntries[0]),
    /** Resolves to the exit code, which is null when the signal ended the process. */
    sendSignal(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** An empty database and a mailbox, shared by any number of production servers. */
export async function createDeployment() {
  const [temporaryDatabase, mailbox] = await Promise.all([createTemporaryDatabase(), startMailbox()]);
  const pool = createPool(temporaryDatabase.url, pino({ level: 'silent' }));
  const database = createDatabase(pool);
  const servers = [];

  /** The result can be passed to the helpers that take a backend, such as createTestLeague. */
  async function startServer(environment = {}, command = undefined) {
    const server = spawnServer(
      { DATABASE_URL: temporaryDatabase.url, SMTP_URL: mailbox.smtpUrl, ...environment },
      command,
    );
    servers.push(server);
    const firstLogEntry = await server.started;
    if (!firstLogEntry?.port) throw new Error(`The server did not start: ${firstLogEntry?.msg}`);
    const guest = new ApiClient(`http://127.0.0.1:${firstLogEntry.port}`);
    const signIn = (email) => guest.signIn(email, () => findSignInCode(mailbox.messages, email));
    return { ...server, url: guest.baseUrl, guest, signIn, mailbox, context: { database } };
  }

  async function close() {
    await Promise.all(servers.map((server) => server.sendSignal('SIGKILL')));
    await Promise.all([pool.end(), mailbox.close()]);
    await temporaryDatabase.drop();
  }

  return { databaseUrl: temporaryDatabase.url, database, mailbox, startServer, close };
}

/** The same user's client for another server or proxy. */
export function redirectClient({ token, userId }, { url }) {
  return new ApiClient(url, token, userId);
}
