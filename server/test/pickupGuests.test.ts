import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { eventsApi } from '@homestand/domain/api/events';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { startTestBackend } from './support/backend.ts';
import { createTestGroup, sendRsvp } from './support/pickup.ts';

const backend = await startTestBackend();

/** The guest Dave has since joined as the member David. */
async function createGroupWithGuest() {
  const testGroup = await createTestGroup(backend);
  const { organiser, addDate, saveLineups } = testGroup;
  const guest = { playerId: (await testGroup.addGuest('Dave')).id };
  const member = await testGroup.addMember('David');
  const params = { ...testGroup.params, ...guest };

  async function recordWin(winner, scorer) {
    const gameParams = { gameId: await addDate() };
    await saveLineups(gameParams.gameId, [winner, organiser], []);
    const { homeTeamId: teamId } = await organiser.call(eventsApi.getGameLog, { params: gameParams });
    const events = [{ id: randomUUID(), type: 'goal', teamId, playerId: scorer.playerId }];
    await organiser.call(eventsApi.addEvents, { params: gameParams, body: { events } });
    await organiser.call(eventsApi.finishGame, { params: gameParams, body: {} });
  }

  const addCharge = (...payers) =>
    organiser.call(pickupChargesApi.createCharge, {
      params,
      body: { period: 'January', amount: '5', playerIds: payers.map(({ playerId }) => playerId) },
    });
  const mergeGuest = (memberPlayerId = member.playerId) =>
    organiser.call(pickupGroupsApi.mergeGuest, { params, body: { memberPlayerId } });
  return { ...testGroup, guest, member, params, recordWin, addCharge, mergeGuest };
}

test.each(['guest', 'member'])(
  'a merge keeps results, debts and the earlier RSVP when the %s has statistics',
  async (scorerRole) => {
    const testGroup = await createGroupWithGuest();
    const { organiser, guest, member, params, recordWin } = testGroup;
    for (const winner of [guest, member])
      await recordWin(winner, winner === testGroup[scorerRole] ? winner : organiser);
    await testGroup.addCharge(guest);
    const gameId = await testGroup.addDate({ capacity: 2 });
    await organiser.call(pickupGamesApi.setPlayerRsvp, { params: { gameId, ...guest }, body: { answer: 'yes' } });
    for (const user of [member, organiser]) await sendRsvp(user, gameId);
    await testGroup.mergeGuest();

    const { id: playerId } = (await testGroup.getGroup()).players.find(({ userId }) => userId === member.userId);
    expect((await member.call(pickupGroupsApi.getStandings, { params })).rows).toMatchObject([
      { playerName: 'David', points: 6 },
      { playerName: 'Olga', points: 6 },
    ]);
    expect((await member.call(pickupChargesApi.listCharges, { params })).charges).toMatchObject([
      { payments: [{ playerId, owedMinor: 500 }] },
    ]);
    expect((await member.call(pickupGamesApi.getAttendance, { params: { gameId } })).rsvps).toMatchObject([
      { playerId, status: 'in' },
      { playerId: organiser.playerId, status: 'in' },
    ]);
  },
);

test("a merge refuses another group's member, two players with statistics, and two shares of one charge", async () => {
  const { guest, member, recordWin, addCharge, mergeGuest } = await createGroupWithGuest();
  await expect(mergeGuest((await createTestGroup(backend)).organiser.playerId)).rejects.toMatchObject({ status: 404 });
  for (const player of [guest, member]) await recordWin(player, player);
  await expect(mergeGuest()).rejects.toMatchObject({ code: 'player_has_statistics' });
  await addCharge(guest, member);
  await expect(mergeGuest()).rejects.toMatchObject({ code: 'players_overlap' });
});

test("a guest cannot be renamed to another player's name", async () => {
  const { organiser, params } = await createGroupWithGuest();
  const renameGuest = (name) => organiser.sendRequest(pickupGroupsApi.renameGuest, { params, body: { name } });
  expect((await renameGuest('dávid')).status).toBe(409);
  expect((await renameGuest('DAVE')).status).toBe(204);
});
