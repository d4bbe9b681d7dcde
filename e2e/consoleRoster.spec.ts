import { createConsoleGame, enterEvent, expectScore, pickPlayers } from './support/console.ts';
import { confirmDialog, getButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

async function openRoster(page, keyName) {
  await getButton(page, keyName).click();
  await getButton(page, 'Close').click({ trial: true });
}

async function dragTitle(page, distance) {
  const { x, y } = await page.getByRole('dialog').getByRole('heading').boundingBox();
  await page.mouse.move(x + 150, y);
  await page.mouse.down();
  await page.mouse.move(x + 150, y + distance, { steps: 10 });
  await page.mouse.up();
}

test('the roster closes on a drag or a tap outside it, records nothing, and reopens on the right team', async ({
  openApp,
  backend,
}) => {
  const page = await openApp((await createConsoleGame(backend)).appOptions);
  const sheet = page.getByRole('dialog');
  await openRoster(page, 'Goal, Alpha');
  await dragTitle(page, 40);
  await getButton(page, 'Close').click({ trial: true });
  await dragTitle(page, 150);
  await expect(sheet).toBeHidden();

  await openRoster(page, 'Goal, Bravo');
  await expect(sheet.getByRole('button', { name: /number/ })).toHaveText(['4Bea', '5Ben']);
  await page.mouse.click(100, 100);
  await expect(sheet).toBeHidden();

  await enterEvent(page, 'Goal, Alpha', 'Ana');
  await expectScore(page, '1–0');
});

test('an abandoned prompt leaves no player or typed name in the next one', async ({ openApp, backend }) => {
  const page = await openApp((await createConsoleGame(backend)).appOptions);
  const sheet = page.getByRole('dialog');
  const tiles = sheet.getByRole('button', { name: /number/ });
  await openRoster(page, 'Sub (substitution), Alpha');
  await tiles.first().click();
  await expect(tiles).toHaveText(['9Abe']);
  await getButton(page, 'Add player').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Zoë');
  await getButton(page, 'Close').click();
  await confirmDialog(page, 'Discard');

  await openRoster(page, 'Sub (substitution), Alpha');
  await expect(sheet.getByText('Going off')).toBeVisible();
  await expect(tiles).toHaveText(['7Ana', '9Abe']);
  await getButton(page, 'Add player').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('');
});

test("a typed name survives a switch to the other team's roster, and joins that team", async ({ openApp, backend }) => {
  const page = await openApp((await createConsoleGame(backend)).appOptions);
  const nameInput = page.getByRole('textbox', { name: 'Name' });
  await openRoster(page, 'Goal, Alpha');
  await getButton(page, 'Add player').click();
  await nameInput.fill('Zoë');
  await page.getByRole('radio', { name: 'Own goal' }).click();
  await expect(nameInput).toHaveValue('Zoë');
  await pickPlayers(page, 'Add and choose');
  await expectScore(page, '1–0');

  await openRoster(page, 'Goal, Bravo');
  await expect(getButton(page.getByRole('dialog'), 'Zoë')).toBeVisible();
});

test('a double tap on a key or a scorer records one goal', async ({ openApp, backend }) => {
  const page = await openApp((await createConsoleGame(backend)).appOptions);
  await getButton(page, 'Goal, Alpha').dblclick();
  await pickPlayers(page, 'Ana');
  await getButton(page, 'Goal, Bravo').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Bea/ }).dblclick();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('All sent')).toBeVisible();
  await expectScore(page, '1–1');
});

test('a long roster shows its next question, which a double tap does not answer', async ({ openApp, backend }) => {
  const { appOptions, addPlayer } = await createConsoleGame(backend);
  for (let number = 10; number < 38; number++) await addPlayer('Alpha', `Player ${number}`, number);
  const page = await openApp(appOptions);
  const sheet = page.getByRole('dialog');
  await openRoster(page, 'Sub (substitution), Alpha');
  await sheet.getByRole('button', { name: /^Player 36/ }).dblclick();
  await expect(sheet.getByText('Coming on')).toBeInViewport();
  await pickPlayers(page, 'Ana');
  await expect(page.getByRole('button', { name: /Ana, On for Player 36/ })).toBeVisible();

  await openRoster(page, 'Goal, Bravo');
  await page.getByRole('radio', { name: 'Own goal' }).dblclick();
  await getButton(page, 'Add player').dblclick();
  await getButton(page, 'Back to the roster').dblclick();
  await pickPlayers(page, 'Abe');
  await expect(page.getByRole('button', { name: /Abe, Own goal/ })).toBeVisible();
  await expectScore(page, '0–1');
});
