import { sanctionsApi } from '@homestand/domain/api/sanctions';
import { createScorer } from '../server/test/support/events.ts';
import { getVisibleText } from './support/actions.ts';
import { createConsoleGame } from './support/console.ts';
import { getButton } from './support/controls.ts';
import { createTestLeague, expect, getInstantFromNow, test } from './support/fixtures.ts';

test('a red card shows on the team page, and staff lengthen, lift, add and delete sanctions', async ({
  openApp,
  backend,
}) => {
  const { staff, teams, addGame, addPlayer, addResult } = await createTestLeague(backend);
  const teamId = teams.Alpha.id;
  const { id: playerId } = await addPlayer('Alpha', 'Ana Ruiz');
  const page = await openApp({ path: `/team/${teamId}`, user: staff });
  const clickButton = (name) => getButton(page, name).click();
  await page.getByRole('tab', { name: 'Discipline' }).click();
  await expect(page.getByRole('heading', { name: 'Clean record' })).toBeVisible();

  const scorer = createScorer(staff, await addGame('Alpha', 'Bravo'));
  await scorer.addEvents({ type: 'card', card: 'red', teamId, playerId });
  await expect(getVisibleText(page, '1 game left')).toBeVisible();
  await scorer.finishGame();

  for (const name of ['Edit sanction: Ana Ruiz, Red card', /^Sent off against Bravo/]) await clickButton(name);
  await getButton(page, 'Correct result').waitFor();
  await clickButton('Back');
  await expect(page.getByRole('group', { name: 'Suspended', exact: true })).toBeVisible();

  await clickButton('Edit sanction: Ana Ruiz, Red card');
  await clickButton('Increase Games suspended');
  await expect(getVisibleText(page, 'Misses the next 2 games.')).toBeVisible();
  await clickButton('Save sanction');
  await expect(getVisibleText(page, '2 games left')).toBeVisible();
  await addResult('Alpha', 'Delta', 1, 0, { startAt: getInstantFromNow(7) });
  await expect(getVisibleText(page, '1 game left')).toBeVisible();

  await clickButton('Edit sanction: Ana Ruiz, Red card');
  await page.getByRole('switch', { name: 'Lift sanction' }).click();
  await clickButton('Save sanction');
  await expect(page.getByRole('group', { name: 'History' })).toContainText('Lifted');

  await clickButton('Add sanction');
  await clickButton('Player: not chosen');
  await page.getByRole('radio', { name: 'Ana Ruiz' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Dissent');
  await clickButton('Save sanction');
  await page
    .getByRole('group', { name: 'Suspended' })
    .getByRole('button', { name: /^Ana Ruiz/ })
    .click();
  const playerSanctions = page.getByRole('group', { name: 'Discipline' });
  await expect(playerSanctions).toContainText('Dissent');
  await clickButton('Edit sanction: Ana Ruiz, Dissent');
  await clickButton('Delete sanction');
  await clickButton('Delete');
  await expect(playerSanctions).not.toContainText('Dissent');
});

test('the console names the suspended players', async ({ openApp, backend }) => {
  const { staff, players, appOptions } = await createConsoleGame(backend);
  const { id: playerId, teamId } = players.Ana;
  await staff.call(sanctionsApi.createSanction, { params: { teamId }, body: { playerId, reason: 'Dissent' } });
  const page = await openApp(appOptions);
  await expect(getVisibleText(page, 'Suspended: Ana')).toBeVisible();
  await getButton(page, 'Goal, Alpha').click();
  await expect(getButton(page, 'Ana, number 7, Suspended')).toBeVisible();
});
