import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { createTestGroup, getLocalStartAt, sendRsvp } from '../server/test/support/pickup.ts';
import { getButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

test('an organiser merges a guest into a member, sends a reminder, and records and corrects payments', async ({
  backend,
  openApp,
}) => {
  const { organiser, group, params, addMember, addGuest } = await createTestGroup(backend);
  for (const [period, amount, playerId] of [
    ['January', '12,50', (await addGuest('Dave')).id],
    ['February', '4.25', (await addMember('David')).playerId],
  ]) {
    await organiser.call(pickupChargesApi.createCharge, { params, body: { period, amount, playerIds: [playerId] } });
  }
  const page = await openApp({ path: `/pickup/${group.id}?tab=payments`, user: organiser });
  for (const name of ['Members', 'Manage Dave']) await getButton(page, name).click();
  await page.getByRole('button', { name: "They've joined the group" }).click();
  await page.getByRole('radio', { name: 'David' }).click();
  await getButton(page, 'Merge').click();
  await expect(page.getByText('Merged')).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('radio', { name: 'By person' }).click();
  await getButton(page, 'Remind 1').click();
  await expect(page.getByText('Sent to 1 member')).toBeVisible();
  await expect(page.getByRole('button', { name: /David Owes €16.75 · 2 costs/ })).toBeVisible();
  await page.getByRole('button', { name: 'Mark paid' }).click();
  await page.getByRole('button', { name: /David Nothing to pay/ }).click();
  for (const name of ['Remove the €4.25 payment', 'Remove']) await getButton(page, name).click();
  await expect(page.getByRole('group', { name: 'Owes €4.25' })).toBeVisible();

  await getButton(page, 'Record a payment').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('10');
  await getButton(page, 'Save payment').click();
  await expect(page.getByRole('group', { name: 'Credit €5.75' })).toBeVisible();
  for (const name of ['Record a refund', 'Save refund']) await getButton(page, name).click();
  await expect(page.getByRole('group', { name: 'Owes €0.00' })).toBeVisible();

  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'By cost' }).click();
  await page.getByRole('button', { name: /^February/ }).click();
  await page.getByRole('checkbox', { name: 'David €4.25 from credit' }).click();
  await expect(getButton(page, 'Remove the €10.00 payment')).toBeVisible();
});

test('a member sees their debt on the schedule, and that a late yes left them without a team', async ({
  backend,
  openApp,
}) => {
  const { organiser, group, params, addMember, addDate, saveLineups } = await createTestGroup(backend);
  const ana = await addMember('Ana');
  const gameId = await addDate();
  await saveLineups(gameId, [organiser], []);
  await sendRsvp(ana, gameId);
  await organiser.call(pickupChargesApi.createCharge, {
    params,
    body: { period: 'January', amount: '8', playerIds: [ana.playerId] },
  });
  const page = await openApp({ path: `/pickup/${group.id}`, user: ana });
  await expect(page.getByText('You have €8.00 to pay.')).toBeVisible();
  await getButton(page, 'See costs').click();
  await expect(page.getByRole('group', { name: 'You owe €8.00' })).toBeInViewport();
  await page.goto(`/game/${gameId}`);
  await expect(page.getByText('In, but not on a team yet: Ana.')).toBeVisible();
});

test('a past date without a score offers to split its cost, and asks for no answer', async ({ backend, openApp }) => {
  const { organiser, addDate } = await createTestGroup(backend);
  const gameId = await addDate({ localStartAt: getLocalStartAt(-2) });
  const page = await openApp({ path: `/game/${gameId}`, user: organiser });
  await expect(getButton(page, 'Split the cost')).toBeVisible();
  await expect(page.getByRole('radio', { name: "Yes, I'm in" })).toBeHidden();
});
