import { gamesApi } from '@homestand/domain/api/games';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { createTestGroup } from '../server/test/support/pickup.ts';
import { getVisibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test('answers given offline survive a restart, and are sent although an earlier one is refused', async ({
  backend,
  openApp,
}) => {
  const { organiser, group, params, addGuest, addDate } = await createTestGroup(backend);
  const guest = await addGuest('Dave');
  const deletedGameId = await addDate({ weekCount: 2 });
  const page = await openApp({ path: `/pickup/${group.id}`, user: organiser });
  const yesOptions = page.getByRole('radio', { name: "Yes, I'm in" });
  await expect(yesOptions).toHaveCount(2);

  page.network.setOffline(true);
  await yesOptions.first().click();
  await page.getByRole('radio', { name: "No, I'm out" }).last().click();
  await yesOptions.last().click();
  await page.restartApp(`/pickup/${group.id}`);
  await expect(yesOptions.last()).toBeChecked();
  await expect(getVisibleText(page, 'Saved on this phone')).toHaveCount(2);
  await page.getByRole('button', { name: /1 in/ }).last().click();
  await page.getByRole('button', { name: 'Dave' }).click();
  await page.getByRole('radio', { name: 'In', exact: true }).click();
  await expect(page.getByRole('group', { name: 'In', exact: true })).toContainText('Dave');

  await organiser.call(gamesApi.deleteGame, { params: { gameId: deletedGameId } });
  page.network.setOffline(false);
  await expect(page.getByText("An answer for a pickup date wasn't saved.")).toBeVisible();
  await expect
    .poll(async () => (await organiser.call(pickupGamesApi.listAttendances, { params })).attendances[0].rsvps)
    .toMatchObject([organiser.playerId, guest.id].map((playerId) => ({ playerId, status: 'in' })));
  await expect(getVisibleText(page, 'Saved on this phone')).toHaveCount(0);

  await page.restartApp(`/pickup/${group.id}`);
  const refusal = page.getByText(/^Your “yes” for .*, 19:00 wasn't saved. .* deleted/);
  await expect(refusal).toBeVisible();
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(refusal).toBeHidden();
});

test('payments marked offline are listed as not saved, also after a restart, until the ledger has them', async ({
  backend,
  openApp,
}) => {
  const { organiser, group, params, addGuest } = await createTestGroup(backend);
  const playerIds = [(await addGuest('Ana')).id, (await addGuest('Ben')).id];
  const { id: chargeId } = await organiser.call(pickupChargesApi.createCharge, {
    params,
    body: { period: 'January', amount: '8', playerIds },
  });
  const path = `/pickup/${group.id}?tab=payments`;
  const page = await openApp({ path, user: organiser });
  const checkbox = page.getByRole('checkbox', { name: /^Ana/ });
  const notice = getVisibleText(page, /^Not saved/);
  await checkbox.waitFor();

  page.network.setOffline(true);
  await checkbox.click();
  await page.getByRole('radio', { name: 'By person' }).click();
  await page.getByRole('button', { name: 'Mark paid: everything Ben owes' }).click();
  await page.restartApp(path);
  await expect(notice).toContainText('Not saved: Ana paid (January), Ben paid (January).');
  await expect(checkbox).not.toBeChecked();

  page.network.setOffline(false);
  await checkbox.click();
  await expect(notice).toContainText('Not saved: Ben paid (January).');
  await organiser.call(pickupChargesApi.markPayment, {
    params: { ...params, chargeId, playerId: playerIds[1] },
    body: { paid: true },
  });
  await getVisibleText(page, '2 of 2 paid').waitFor();
  await expect(notice).toBeHidden();
  expect((await organiser.call(pickupChargesApi.listReceipts, { params })).receipts).toHaveLength(2);
});
