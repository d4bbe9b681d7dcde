import { expect, test } from 'vitest';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { startTestBackend } from './support/backend.ts';
import { createTestGroup, listUserAlertBodies } from './support/pickup.ts';

const backend = await startTestBackend();

async function createChargedGroup(chargeFields) {
  const { organiser, group, addMember } = await createTestGroup(backend);
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(addMember));
  const body = { period: 'January', playerIds: [ana, ben, organiser].map(({ playerId }) => playerId), ...chargeFields };
  const { id: chargeId } = await organiser.call(pickupChargesApi.createCharge, {
    params: { leagueId: group.id },
    body,
  });
  const params = { leagueId: group.id, chargeId, playerId: ana.playerId };
  const listPayments = async (client) =>
    (await client.call(pickupChargesApi.listCharges, { params })).charges.flatMap(({ payments }) => payments);
  return { organiser, ana, ben, body, params, listPayments };
}

test('100 split three ways adds up to 100, and a member sees only their share', async () => {
  const { organiser, ben, listPayments } = await createChargedGroup({ amount: '100', isSplit: true });
  expect((await listPayments(organiser)).map(({ amount }) => amount).sort()).toEqual(['33.33', '33.33', '33.34']);
  expect(await listPayments(ben)).toMatchObject([{ playerId: ben.playerId, amount: '33.33', paid: false }]);
});

test('a correction keeps what was paid', async () => {
  const { organiser, ana, ben, body, params, listPayments } = await createChargedGroup({ amount: '12,50' });
  const updateCharge = (fields) =>
    organiser.call(pickupChargesApi.updateCharge, { params, body: { ...body, ...fields } });
  await organiser.call(pickupChargesApi.markPayment, { params, body: { paid: true } });
  expect(await listPayments(ana)).toMatchObject([{ amount: '12.50', owedMinor: 0, paid: true }]);
  await updateCharge({ amount: '15' });
  await expect(updateCharge({ playerIds: [ben.playerId] })).rejects.toMatchObject({
    fieldErrors: { playerIds: expect.stringContaining('Ana has paid') },
  });
  await expect(updateCharge({ amount: '1,500' })).rejects.toMatchObject({
    fieldErrors: { amount: expect.stringContaining('two ways') },
  });
  expect(await listPayments(ana)).toMatchObject([{ amount: '15.00', owedMinor: 250, paid: false }]);
  await updateCharge({ amount: '10' });
  expect(await listPayments(ana)).toMatchObject([{ amount: '10.00', overpaidMinor: 250, paid: true }]);
});

test('a settlement pays the listed charges, and a reminder states the total of the rest', async () => {
  const { organiser, ana, ben, body, params } = await createChargedGroup({ amount: '12,50' });
  const addCharge = (amount) => organiser.call(pickupChargesApi.createCharge, { params, body: { ...body, amount } });
  const chargeIds = [params.chargeId, (await addCharge('4.25')).id, (await addCharge('3')).id];
  await organiser.call(pickupChargesApi.settlePayments, { params, body: { chargeIds: chargeIds.slice(2) } });
  await organiser.call(pickupChargesApi.settlePayments, {
    params: { ...params, playerId: ben.playerId },
    body: { chargeIds },
  });
  expect(await organiser.call(pickupChargesApi.sendReminders, { params })).toEqual({ recipientCount: 1 });
  expect((await listUserAlertBodies(backend, ana)).at(-1)).toBe('Reminder: you owe €16.75.');
});

test('the currency is fixed while there are charges', async () => {
  const { organiser, params } = await createChargedGroup({ amount: '5' });
  const changeCurrency = () =>
    organiser.sendRequest(pickupGroupsApi.updateGroup, { params, body: { currency: 'JPY' } });
  expect((await changeCurrency()).status).toBe(400);
  await organiser.call(pickupChargesApi.deleteCharge, { params });
  expect((await changeCurrency()).status).toBe(204);
});

test("another group's organiser cannot change a charge", async () => {
  const { params } = await createChargedGroup({ amount: '5' });
  const other = await createChargedGroup({ amount: '5' });
  const input = {
    params: { ...params, leagueId: other.params.leagueId },
    body: { ...other.body, paid: true, chargeIds: [params.chargeId] },
  };
  for (const endpoint of [
    pickupChargesApi.updateCharge,
    pickupChargesApi.markPayment,
    pickupChargesApi.settlePayments,
    pickupChargesApi.deleteCharge,
  ]) {
    expect((await other.organiser.sendRequest(endpoint, input)).status).toBe(404);
  }
});
