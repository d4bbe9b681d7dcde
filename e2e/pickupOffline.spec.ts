import { gamesApi } from '@homestand/domain/api/games';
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
