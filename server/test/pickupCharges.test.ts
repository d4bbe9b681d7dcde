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
  const updateCharge = (fields) =>
    organiser.call(pickupChargesApi.updateCharge, { params, body: { ...body, ...fields } });
  const markPayment = (paid, id = chargeId) =>
    organiser.call(pickupChargesApi.markPayment, { params: { ...params, chargeId: id }, body: { paid } });
  const addReceipt = (amount, isRefund) =>
    organiser.call(pickupChargesApi.createReceipt, { params, body: { amount, isRefund } });
  const getBalanceMinor = async () =>
    (await ana.call(pickupChargesApi.listCharges, { params })).balances[0].balanceMinor;
  const listReceiptAmounts = async (client = ana) =>
    (await client.call(pickupChargesApi.listReceipts, { params, query: { playerId: ana.playerId } })).receipts.map(
      ({ amountMinor }) => amountMinor,
    );
  return {
    organiser,
    ana,
    ben,
    body,
    params,
    listPayments,
    updateCharge,
    markPayment,
    addReceipt,
    getBalanceMinor,
    listReceiptAmounts,
  };
}

test('100 split three ways adds up to 100, and a member sees only their share', async () => {
  const { organiser, ben, listPayments } = await createChargedGroup({ amount: '100', isSplit: true });
  expect((await listPayments(organiser)).map(({ amount }) => amount).sort()).toEqual(['33.33', '33.33', '33.34']);
  expect(await listPayments(ben)).toMatchObject([{ playerId: ben.playerId, amount: '33.33', paid: false }]);
});

test('marking a share as unpaid undoes only its latest receipt, however often it is sent', async () => {
  const { ana, listPayments, updateCharge, markPayment, listReceiptAmounts } = await createChargedGroup({
    amount: '12,50',
  });
  await markPayment(true);
  await expect(updateCharge({ amount: '1,500' })).rejects.toMatchObject({
    fieldErrors: { amount: expect.stringContaining('two ways') },
  });
  await updateCharge({ amount: '15' });
  await Promise.all([markPayment(true), markPayment(true)]);
  expect(await listReceiptAmounts()).toEqual([250, 1250]);
  await Promise.all([markPayment(false), markPayment(false)]);
  expect(await listPayments(ana)).toMatchObject([{ amount: '15.00', owedMinor: 250, paid: false }]);
  expect(await listReceiptAmounts()).toEqual([1250]);
});

test('an overpayment is credit, which lowers the next share and the reminder', async () => {
  const { organiser, ana, body, params, listPayments, updateCharge, markPayment, getBalanceMinor, listReceiptAmounts } =
    await createChargedGroup({ amount: '12,50' });
  await markPayment(true);
  await updateCharge({ amount: '10' });
  await expect(markPayment(false)).rejects.toMatchObject({ code: 'payment_amount_mismatch' });
  expect(await getBalanceMinor()).toBe(-250);

  const { id } = await organiser.call(pickupChargesApi.createCharge, { params, body: { ...body, amount: '8' } });
  expect(await listPayments(ana)).toMatchObject([{ owedMinor: 550, creditMinor: 250 }, { paid: true }]);
  await organiser.call(pickupChargesApi.sendReminders, { params });
  expect((await listUserAlertBodies(backend, ana)).at(-1)).toBe('Reminder: you owe €5.50.');
  await markPayment(true, id);
  expect(await listReceiptAmounts()).toEqual([550, 1250]);
  expect(await getBalanceMinor()).toBe(0);
});

test('a receipt outlives the removal of its payer from the charge, and the charge', async () => {
  const { organiser, ben, params, updateCharge, markPayment, getBalanceMinor } = await createChargedGroup({
    amount: '5',
  });
  await markPayment(true);
  await updateCharge({ playerIds: [ben.playerId] });
  expect(await getBalanceMinor()).toBe(-500);
  await updateCharge({});
  expect(await getBalanceMinor()).toBe(0);
  await organiser.call(pickupChargesApi.deleteCharge, { params });
  expect(await getBalanceMinor()).toBe(-500);
});

test('any amount can be paid, a refund is limited to the credit, and another member sees neither', async () => {
  const { organiser, ana, ben, params, listPayments, addReceipt, getBalanceMinor, listReceiptAmounts } =
    await createChargedGroup({ amount: '5' });
  await addReceipt('2');
  expect(await listPayments(ana)).toMatchObject([{ owedMinor: 300 }]);
  const { id: receiptId } = await addReceipt('20');
  await expect(addReceipt('17.01', true)).rejects.toMatchObject({
    fieldErrors: { amount: 'Their credit is only €17.00.' },
  });
  await addReceipt('17', true);
  await expect(
    organiser.call(pickupChargesApi.deleteReceipt, { params: { ...params, receiptId } }),
  ).rejects.toMatchObject({ code: 'receipt_refunded' });
  expect(await getBalanceMinor()).toBe(0);
  expect(await listReceiptAmounts(organiser)).toEqual([-1700, 2000, 200]);
  expect(await listReceiptAmounts(ben)).toEqual([]);
  expect((await ben.call(pickupChargesApi.listCharges, { params })).balances).toEqual([
    { playerId: ben.playerId, balanceMinor: 500 },
  ]);
});

test("an edit that lists the payers in the response's order moves no remainder", async () => {
  const { organiser, listPayments, updateCharge } = await createChargedGroup({ amount: '100', isSplit: true });
  const payments = await listPayments(organiser);
  await updateCharge({ period: 'Pitch', playerIds: payments.map(({ playerId }) => playerId) });
  expect(await listPayments(organiser)).toEqual(expect.arrayContaining(payments));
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

test('the currency is fixed while there are charges or receipts', async () => {
  const { organiser, params, addReceipt } = await createChargedGroup({ amount: '5' });
  const changeCurrency = () =>
    organiser.sendRequest(pickupGroupsApi.updateGroup, { params, body: { currency: 'JPY' } });
  expect((await changeCurrency()).status).toBe(400);
  const { id: receiptId } = await addReceipt('5');
  await organiser.call(pickupChargesApi.deleteCharge, { params });
  expect((await changeCurrency()).status).toBe(400);
  await organiser.call(pickupChargesApi.deleteReceipt, { params: { ...params, receiptId } });
  expect((await changeCurrency()).status).toBe(204);
});

test("another group's organiser cannot change a charge or a receipt", async () => {
  const { params, addReceipt } = await createChargedGroup({ amount: '5' });
  const other = await createChargedGroup({ amount: '5' });
  const input = {
    params: { ...params, leagueId: other.params.leagueId, receiptId: (await addReceipt('1')).id },
    body: { ...other.body, paid: true, chargeIds: [params.chargeId] },
  };
  for (const endpoint of [
    pickupChargesApi.updateCharge,
    pickupChargesApi.markPayment,
    pickupChargesApi.settlePayments,
    pickupChargesApi.deleteCharge,
    pickupChargesApi.createReceipt,
    pickupChargesApi.deleteReceipt,
  ]) {
    expect((await other.organiser.sendRequest(endpoint, input)).status).toBe(404);
  }
});
