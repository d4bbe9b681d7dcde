import { getOperator, signInNamedUser } from '../server/test/support/pickup.ts';
import { getVisibleText, openTab } from './support/actions.ts';
import { enterEvent, finishGame } from './support/console.ts';
import { getButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { pickDateNextMonth } from './support/pickup.ts';

test('My team runs from an invitation to a box score, a second season and its deletion', async ({
  backend,
  openApp,
}) => {
  const page = await openApp({ user: await signInNamedUser(backend, 'Ada') });
  await getButton(page, 'My team').click();
  await expect(page.getByText('By invitation, for basketball')).toBeVisible();

  const operatorPage = await openApp({
    path: '/my-team/invitations',
    user: await getOperator(backend),
    permissions: ['clipboard-write'],
  });
  await getButton(operatorPage, 'Invite an administrator').click();
  await page.goto(new URL(await operatorPage.getByText(/\/invite\//).textContent()).pathname);
  await getButton(page, 'Accept invitation').click();
  await expect(page.getByText('basketball only')).toBeVisible();
  await page.getByRole('textbox', { name: 'Team name' }).fill('Herons');
  await getButton(page, 'Create team').click();

  await getButton(page, 'Edit roster').click();
  await page.getByRole('button', { name: /^Paste/ }).click();
  await page.getByRole('textbox').fill('7 Ana Ruiz\n9 Abe Cole');
  await page.getByRole('button', { name: /^Add 2/ }).click();
  await expect(page.getByRole('textbox')).toBeHidden();

  await page.goto('/my-team');
  await getButton(page, 'Schedule a game').click();
  await page.getByRole('textbox', { name: 'Opponent' }).fill('Bears');
  await pickDateNextMonth(page);
  await page.getByRole('textbox', { name: 'Place' }).fill('School Gym');
  await getButton(page, 'Add game').click();

  await getButton(page, 'Score live').click();
  await enterEvent(page, '+3, Herons', 'Ana');
  await enterEvent(page, '+2, Bears');
  await finishGame(page);
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, '1-0', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /Bears/ }).click();
  await expect(page.getByRole('group', { name: 'Herons 3–2 Bears' })).toContainText('Final');
  await expect(page.getByRole('button', { name: /^Ana Ruiz.*points 3/i })).toBeVisible();

  await expect(page.getByRole('tablist', { name: 'Main' }).getByRole('tab')).toHaveText([/Home/, /Following/]);
  await openTab(page, 'Home');
  await page.getByRole('button', { name: /Herons/ }).click();
  await getButton(page, 'Edit team').click();
  for (const name of [/^Team settings/, /^Seasons/, 'Start a new season'])
    await page.getByRole('button', { name }).click();
  await page.getByRole('textbox', { name: 'Season name' }).fill('Spring');
  await getButton(page, 'Start season').click();
  await expect(getButton(page, 'Spring Current season')).toBeVisible();
  for (const name of ['Back', 'Delete team']) await getButton(page, name).click();
  await expect(page.getByText('This also deletes 2 players, 1 game and 1 result.')).toBeVisible();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Pick your sport' })).toBeVisible();
});
