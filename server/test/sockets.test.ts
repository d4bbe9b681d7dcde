import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';
import { authApi } from '@homestand/domain/api/auth';
import { gamesApi } from '@homestand/domain/api/games';
import { getLeagueTopic } from '@homestand/domain/api/socketMessages';
import { startBackend } from '../../dev/backend/startBackend.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague } from './support/leagues.ts';
import { openTestSocket } from './support/sockets.ts';

const backend = await startTestBackend();

async function subscribeToLeague(league, baseUrl = backend.url, token = null) {
  const client = await openTestSocket(baseUrl, token);
  const topic = getLeagueTopic(league.id);
  expect(await client.subscribe(topic)).toMatchObject({ type: 'subscribed', topic });
  return client;
}

test("a guest receives the subscribed league's games and no other league's", async () => {
  const [{ league, addGame }, other] = [await createTestLeague(backend), await createTestLeague(backend)];
  const client = await subscribeToLeague(league);
  await other.addGame('Alpha', 'Bravo');
  const game = await addGame('Alpha', 'Bravo');
  expect(await client.takeMessage('game.updated')).toMatchObject({ game, updatedAt: game.updatedAt });
  expect(client.messages).toEqual([]);
});

test("the reply to a subscription has the time of the league's last change", async () => {
  const { league, addGame } = await createTestLeague(backend);
  const { updatedAt } = await addGame('Alpha', 'Bravo');
  const topic = getLeagueTopic(league.id);
  const client = await openTestSocket(backend.url, null);
  expect(await client.subscribe(topic)).toEqual({ type: 'subscribed', topic, updatedAt });
});

test('a deletion tells subscribers to fetch again', async () => {
  const { staff, league, addGame } = await createTestLeague(backend);
  const client = await subscribeToLeague(league);
  const game = await addGame('Alpha', 'Bravo');
  await client.takeMessage('game.updated');
  await staff.call(gamesApi.deleteGame, { params: { gameId: game.id } });
  expect((await client.takeMessage('league.updated')).updatedAt > game.updatedAt).toBe(true);
});

test('a write on one server reaches sockets on another that shares the database', async () => {
  const secondBackend = await startBackend({ DATABASE_URL: backend.context.settings.databaseUrl });
  onTestFinished(() => secondBackend.close());
  const { league, addGame } = await createTestLeague(backend);
  const client = await subscribeToLeague(league, secondBackend.url);
  const game = await addGame('Alpha', 'Bravo');
  expect((await client.takeMessage('game.updated')).game).toEqual(game);
});

test('after the LISTEN connection drops, clients are told to catch up and updates resume', async () => {
  const { league, addGame } = await createTestLeague(backend);
  const client = await subscribeToLeague(league);
  await backend.context.database.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query = 'LISTEN homestand_changes'`);
  await client.takeMessage('subscribed');
  const game = await addGame('Alpha', 'Bravo');
  expect((await client.takeMessage('game.updated')).game.id).toBe(game.id);
});

test('an invalid token and a sign-out both close the socket with code 4401', async () => {
  expect(await (await openTestSocket(backend.url, 'invalid')).closeCode).toBe(4401);
  const { staff, league } = await createTestLeague(backend);
  const client = await subscribeToLeague(league, backend.url, staff.token);
  await staff.call(authApi.signOut, {});
  expect(await client.closeCode).toBe(4401);
});

test('bad messages get an error, and an oversized one closes the socket', async () => {
  const client = await openTestSocket(backend.url);
  client.socket.send('{');
  expect(await client.takeMessage('error')).toMatchObject({ code: 'invalid_input' });
  for (const topic of ['league:1', 'unknown', getLeagueTopic(randomUUID())]) {
    expect(await client.subscribe(topic)).toMatchObject({ code: 'not_found', topic });
  }
  client.socket.send('x'.repeat(17_000));
  expect(await client.closeCode).toBe(1009);
});
