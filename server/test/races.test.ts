import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { followingApi } from '@homestand/domain/api/following';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { teamsApi } from '@homestand/domain/api/teams';
import { startProductionBackend } from './support/backend.ts';
import { holdLocks, waitForBlockedQueries } from './support/faults.ts';
import { createTestLeague } from './support/leagues.ts';
import { fetchTable } from './support/standings.ts';

const backend = await startProductionBackend();
const { database } = backend.context;

test('a write whose parent row is deleted at the same moment is a 409', async () => {
  const { staff, teams } = await createTestLeague(backend);
  let pendingResponse;
  await holdLocks(database, sql`DELETE FROM teams WHERE id = ${teams.Alpha.id}`, async () => {
    pendingResponse = staff.sendRequest(followingApi.followTeam, { params: { teamId: teams.Alpha.id } });
    await waitForBlockedQueries(database, 1);
  });
  expect((await pendingResponse).status).toBe(409);
});

test('the victim of a deadlock is retried', async () => {
  const { staff, league, teams } = await createTestLeague(backend);
  const params = { teamId: teams.Alpha.id };
  let pendingResponse;
  await holdLocks(database, sql`SELECT FROM teams WHERE id = ${params.teamId} FOR UPDATE`, async (transaction) => {
    let pendingLock;
    // PostgreSQL checks each wait for a deadlock once, after deadlock_timeout. The table lock delays the request
    // until this transaction's check has passed, so the request closes the cycle and is the victim.
    await holdLocks(database, sql`LOCK teams IN SHARE MODE`, async () => {
      pendingResponse = staff.sendRequest(teamsApi.updateTeam, { params, body: { name: 'Renamed' } });
      await waitForBlockedQueries(database, 1);
      pendingLock = transaction.execute(sql`SELECT FROM leagues WHERE id = ${league.id} FOR UPDATE`);
      await database.execute(sql`SELECT pg_sleep_for(2 * current_setting('deadlock_timeout')::interval)`);
    });
    await pendingLock;
  });
  expect((await pendingResponse).status).toBe(200);
});

test('a create that is repeated with its Idempotency-Key, also concurrently, takes effect once', async () => {
  const testLeague = await createTestLeague(backend);
  const addPoints = (points, idempotencyKey) =>
    testLeague.staff.call(
      tableSettingsApi.createAdjustment,
      { params: { teamId: testLeague.teams.Alpha.id }, body: { points, reason: 'Bonus' } },
      idempotencyKey,
    );
  const key = randomUUID();
  // More requests than the pool has connections.
  const adjustments = await Promise.all(Array.from({ length: 20 }, () => addPoints(1, key)));
  expect(adjustments).toEqual(Array(20).fill(await addPoints(1, key)));
  expect((await fetchTable(testLeague)).rows[0].points).toBe(1);

  await Promise.all([addPoints(10, key), addPoints(1, randomUUID()), addPoints(1)]);
  expect((await fetchTable(testLeague)).rows[0].points).toBe(13);
});

test("an Idempotency-Key replays neither a refusal nor another user's response, and stores no secret", async () => {
  const [first, second] = await Promise.all([createTestLeague(backend), createTestLeague(backend)]);
  const key = randomUUID();
  const leagueInput = { body: { name: 'Second League', sport: 'padel', timeZone: 'UTC' } };
  const { id } = await first.staff.call(leaguesApi.createLeague, leagueInput, key);
  expect((await second.staff.call(leaguesApi.createLeague, leagueInput, key)).id).not.toBe(id);

  const divisionInput = { params: first.params, body: { name: first.division.name } };
  expect((await first.staff.sendRequest(leaguesApi.createDivision, divisionInput, key)).status).toBe(409);
  await database.execute(sql`DELETE FROM divisions WHERE id = ${first.division.id}`);
  expect((await first.staff.sendRequest(leaguesApi.createDivision, divisionInput, key)).status).toBe(201);

  const { token } = await first.staff.call(invitationsApi.createLeagueInvitation, { params: first.params }, key);
  expect(JSON.stringify(await database.queryRows(sql`SELECT response FROM idempotent_requests`))).not.toContain(token);
});
