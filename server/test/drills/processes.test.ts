import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { alertsApi } from '@homestand/domain/api/alerts';
import { authApi } from '@homestand/domain/api/auth';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { INVALID_TOKEN_CLOSE_CODE } from '@homestand/domain/api/socketMessages';
import { createTeamChat } from '../support/chat.ts';
import { createTestDeployment, holdLocks, waitForBlockedQueries, waitForJobs, waitUntil } from '../support/faults.ts';
import { createFollower } from '../support/follows.ts';
import { createTestLeague, getInstantFromNow } from '../support/leagues.ts';
import { redirectClient } from '../support/production.ts';
import { openTestSocket } from '../support/sockets.ts';
import { fetchTable } from '../support/standings.ts';

/** Both start at once, so both try to migrate the empty database. */
async function startTwoServers() {
  const deployment = await createTestDeployment();
  return { ...deployment, servers: await Promise.all([deployment.startServer(), deployment.startServer()]) };
}

test("a result, a message and a sign-out on one process reach the other's sockets and cache", async () => {
  const [writer, reader] = (await startTwoServers()).servers;
  const { league, params, sender, recipient, channelId, addGame, recordResult } = await createTeamChat(writer);
  const game = await addGame('Alpha', 'Bravo');
  const socket = await openTestSocket(reader.url, recipient.token);
  await socket.subscribe(`league:${league.id}`);
  await socket.subscribe(`channel:${channelId}`);
  const fetchLeader = async () => (await fetchTable({ staff: reader.guest, params })).rows[0];
  expect(await fetchLeader()).toMatchObject({ points: 0 });

  await recordResult(game, { homeScore: 0, awayScore: 2 });
  expect(await fetchLeader()).toMatchObject({ teamName: 'Bravo', points: 3 });
  expect((await socket.takeMessage('game.updated')).game).toMatchObject({ id: game.id, awayScore: 2 });

  const message = await sender.sendMessage(channelId, 'Well played');
  await waitUntil(() => expect(socket.messages).toContainEqual(expect.objectContaining({ message })));

  await recipient.call(authApi.signOut, {});
  expect(await socket.closeCode).toBe(INVALID_TOKEN_CLOSE_CODE);
});

test('with both workers running jobs, each alert reaches the inbox, each socket and the mailbox once', async () => {
  const { database, mailbox, servers } = await startTwoServers();
  // One job for each worker slot of the two processes.
  const testLeagues = await Promise.all(Array.from({ length: 6 }, () => createTestLeague(servers[0])));
  const games = await Promise.all(
    testLeagues.map(({ addGame }) => addGame('Alpha', 'Bravo', { startAt: getInstantFromNow(2) })),
  );
  const follower = await createFollower(servers[0], ...testLeagues.map(({ teams }) => teams.Alpha));
  const sockets = await Promise.all(servers.map(({ url }) => openTestSocket(url, follower.token)));
  for (const socket of sockets) await socket.subscribe(`user:${follower.userId}`);
  mailbox.messages.length = 0;

  await holdLocks(database, sql`LOCK inbox_alerts`, async () => {
    for (const [index, { staff }] of testLeagues.entries()) {
      const input = { params: { gameId: games[index].id }, body: { status: 'cancelled' } };
      await redirectClient(staff, servers[index % 2]).call(scheduleApi.updateGame, input);
    }
    await waitForBlockedQueries(database, games.length);
  });
  await waitForJobs(database);

  const expectedPaths = games.map(({ id }) => `/game/${id}`).sort();
  const { alerts } = await follower.call(alertsApi.listAlerts, {});
  expect(alerts.map(({ path }) => path).sort()).toEqual(expectedPaths);
  expect(mailbox.messages.map(({ text }) => /\/game\/\S+/.exec(text)[0]).sort()).toEqual(expectedPaths);
  for (const { messages } of sockets) {
    await waitUntil(() => expect(messages.flatMap(({ alert }) => alert?.path ?? []).sort()).toEqual(expectedPaths));
  }
});
