import http from 'node:http';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDeployment, holdLocks, waitForBlockedQueries } from '../support/faults.ts';
import { createFollower } from '../support/follows.ts';
import { createTestLeague } from '../support/leagues.ts';
import { openTestSocket } from '../support/sockets.ts';

const GOING_AWAY_CLOSE_CODE = 1001;

test('SIGTERM closes sockets, finishes the running request and job, and exits with 0', async () => {
  const { database, startServer } = await createTestDeployment();
  const server = await startServer();
  const { teams, addResult, addPlayer } = await createTestLeague(server);
  await createFollower(server, teams.Alpha);
  const socket = await openTestSocket(server.url);

  let pendingPlayer;
  await holdLocks(database, sql`LOCK inbox_alerts`, async (transaction) => {
    await addResult('Alpha', 'Bravo', 1, 0);
    await waitForBlockedQueries(database, 1);
    await transaction.execute(sql`LOCK players`);
    pendingPlayer = addPlayer('Alpha', 'Ana');
    await waitForBlockedQueries(database, 2);
    server.sendSignal('SIGTERM');
    expect(await socket.closeCode).toBe(GOING_AWAY_CLOSE_CODE);
    // npm forwards a signal that the process group has already received.
    server.sendSignal('SIGTERM');
  });

  expect(await pendingPlayer).toMatchObject({ name: 'Ana' });
  expect(await server.exitCode).toBe(0);
  expect(await database.execute(sql`SELECT FROM inbox_alerts`)).toBe(1);
  expect(await database.execute(sql`SELECT FROM graphile_worker.jobs WHERE locked_by IS NOT NULL`)).toBe(0);
});

test("SIGTERM ends a proxy's keep-alive connection that is never idle", async () => {
  const { database, startServer } = await createTestDeployment();
  const server = await startServer();
  const socket = await openTestSocket(server.url);
  const agent = new http.Agent({ keepAlive: true });
  onTestFinished(() => agent.destroy());

  let pendingResponse;
  await holdLocks(database, sql`LOCK leagues`, async () => {
    pendingResponse = new Promise((resolve) => http.get(`${server.url}/leagues`, { agent }, resolve));
    await waitForBlockedQueries(database, 1);
    server.sendSignal('SIGTERM');
    await socket.closeCode;
  });

  const { statusCode, headers } = (await pendingResponse).resume();
  expect([statusCode, headers.connection]).toEqual([200, 'close']);
  expect(await server.exitCode).toBe(0);
});

test('SIGTERM to "npm start" reaches the server', async () => {
  const { startServer } = await createTestDeployment();
  const server = await startServer({}, ['npm', 'start', '--silent', '--no-update-notifier']);
  const exitCode = await server.sendSignal('SIGTERM');
  // Also ends the server if it outlived npm.
  expect(() => process.kill(server.logEntries[0].pid, 'SIGKILL')).toThrow('ESRCH');
  expect(exitCode).toBe(0);
});
