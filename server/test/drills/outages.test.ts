import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { alertsApi } from '@homestand/domain/api/alerts';
import { authApi } from '@homestand/domain/api/auth';
import { gamesApi } from '@homestand/domain/api/games';
import { healthApi } from '@homestand/domain/api/health';
import { pagesApi } from '@homestand/domain/api/pages';
import { scheduleApi } from '@homestand/domain/api/schedule';
import {
  createTestDeployment,
  holdLocks,
  startTestProxy,
  waitForBlockedQueries,
  waitForJobs,
  waitUntil,
} from '../support/faults.ts';
import { createFollower } from '../support/follows.ts';
import { createEmail, createTestLeague, getInstantFromNow } from '../support/leagues.ts';
import { openTestSocket } from '../support/sockets.ts';
import { fetchTable, formatPoints } from '../support/standings.ts';

const POSTGRESQL_PORT = 5432;
const DATABASE_UNAVAILABLE = { status: 503, code: 'database_unavailable' };

async function startProxiedServer(environment = {}) {
  const { databaseUrl, database, startServer } = await createTestDeployment();
  const proxy = await startTestProxy(databaseUrl, POSTGRESQL_PORT);
  const server = await startServer({ DATABASE_URL: proxy.url, ...environment });
  const testLeague = await createTestLeague(server);
  return { ...testLeague, database, proxy, server, game: await testLeague.addGame('Alpha', 'Bravo') };
}

test('without PostgreSQL requests get a 503; then requests, sockets and interrupted jobs recover', async () => {
  const { database, proxy, server, league, teams, game, addGame, recordResult } = await startProxiedServer();
  const follower = await createFollower(server, teams.Alpha);
  const socket = await openTestSocket(server.url);
  await socket.subscribe(`league:${league.id}`);
  const params = { gameId: game.id };

  await holdLocks(database, sql`LOCK inbox_alerts`, async () => {
    await recordResult(game, { homeScore: 2, awayScore: 1 });
    await socket.takeMessage('game.updated');
    await waitForBlockedQueries(database, 1);
    proxy.setOffline(true);
  });
  await waitUntil(() => expect(JSON.stringify(server.logEntries)).toContain('Failed task'));
  for (const sendRequest of [
    () => server.guest.call(healthApi.getHealth, {}),
    () => server.guest.call(gamesApi.getGame, { params }),
    () => server.signIn(createEmail()),
    () => addGame('Alpha', 'Delta'),
  ]) {
    await expect(sendRequest()).rejects.toMatchObject(DATABASE_UNAVAILABLE);
  }
  expect((await server.guest.sendRequest(pagesApi.getGamePage, { params })).status).toBe(503);

  proxy.setOffline(false);
  await socket.takeMessage('subscribed');
  const nextGame = await addGame('Charlie', 'Delta');
  expect((await socket.takeMessage('game.updated')).game.id).toBe(nextGame.id);
  await waitForJobs(database);
  expect((await follower.call(alertsApi.listAlerts, {})).alerts).toMatchObject([{ path: `/game/${game.id}` }]);
  expect(await server.sendSignal('SIGTERM')).toBe(0);
});

test('connections that stop answering time out with a 503 and are replaced', async () => {
  const { proxy, server, league, game, recordResult } = await startProxiedServer({ QUERY_TIMEOUT_SECONDS: '5' });
  const socket = await openTestSocket(server.url);
  await socket.subscribe(`league:${league.id}`);
  const result = { homeScore: 1, awayScore: 0 };

  proxy.stallConnections();
  await expect(recordResult(game, result)).rejects.toMatchObject(DATABASE_UNAVAILABLE);
  await waitUntil(() => recordResult(game, result));
  await waitUntil(() => socket.takeMessage('subscribed'));
});

test('SIGTERM ends a server that cannot reach PostgreSQL', async () => {
  const { proxy, server } = await startProxiedServer();
  proxy.setOffline(true);
  await waitUntil(() => expect(JSON.stringify(server.logEntries)).toContain('Restarting the job worker failed'));
  expect(await server.sendSignal('SIGTERM')).toBe(0);
});

test('without SMTP, sign-in says so, the rest works, and an alert email is sent once afterwards', async () => {
  const { database, mailbox, startServer } = await createTestDeployment();
  const proxy = await startTestProxy(mailbox.smtpUrl);
  const server = await startServer({ SMTP_URL: proxy.url });
  const testLeague = await createTestLeague(server, { teamNames: ['Alpha', 'Bravo', 'Charlie'] });
  const game = await testLeague.addGame('Alpha', 'Bravo', { startAt: getInstantFromNow(2) });
  const follower = await createFollower(server, testLeague.teams.Alpha);
  mailbox.messages.length = 0;

  proxy.setOffline(true);
  await expect(server.guest.call(authApi.requestCode, { body: { email: createEmail() } })).rejects.toMatchObject({
    status: 503,
    message: expect.stringContaining("can't send email"),
  });
  await testLeague.addResult('Bravo', 'Charlie', 1, 0);
  expect(formatPoints(await fetchTable(testLeague))).toBe('Bravo 3, Alpha 0, Charlie 0');
  await testLeague.staff.call(scheduleApi.updateGame, { params: { gameId: game.id }, body: { status: 'cancelled' } });
  await waitUntil(async () => expect((await follower.call(alertsApi.listAlerts, {})).alerts).toHaveLength(1));
  await waitUntil(() => expect(JSON.stringify(server.logEntries)).toContain('Failed task'));

  proxy.setOffline(false);
  await waitForJobs(database);
  expect(mailbox.messages.map(({ to }) => to)).toEqual([follower.email]);
  await server.signIn(createEmail());
});
