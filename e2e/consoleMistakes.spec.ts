import { createScorer } from '../server/test/support/events.ts';
import { createConsoleGame, enterEvent, expectScore, finishGame, pickPlayers } from './support/console.ts';
import { confirmDialog, getButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

test('offline, a scorer restores two undone goals, opens the board and withdraws Finish', async ({
  openApp,
  backend,
}) => {
  const { game, staff, players, appOptions } = await createConsoleGame(backend);
  const page = await openApp(appOptions);
  await getButton(page, 'Undo').waitFor();
  page.network.setOffline(true);
  await enterEvent(page, 'Goal, Bravo', 'Bea');
  await enterEvent(page, 'Goal, Alpha', 'Ana');
  await enterEvent(page, 'Assist: Abe');
  for (const score of ['0–1', '0–0']) {
    await enterEvent(page, 'Undo');
    await expectScore(page, score);
  }
  await page.getByRole('button', { name: /Removed: Bea, Goal, Bravo/ }).click();
  await page.getByRole('button', { name: /Removed: Ana, Goal · Assist: Abe, Alpha/ }).click();
  await expectScore(page, '1–1');

  await getButton(page, 'Board').click();
  await expect(page.getByRole('group', { name: 'Board: Alpha 1–1 Bravo' })).toContainText(players.Ana.name);
  await page.goBack();

  await finishGame(page);
  await getButton(page, 'Keep scoring').click();
  await enterEvent(page, 'Goal, Alpha', 'Abe');
  page.network.setOffline(false);
  await expect(page.getByText('All sent')).toBeVisible();
  expect(await createScorer(staff, game).getGameLog()).toMatchObject({ status: 'live', homeScore: 2, awayScore: 1 });
});

test('a sheet asks before it drops input, and an edit asks before it moves later points', async ({
  openApp,
  backend,
}) => {
  const { game, staff, appOptions } = await createConsoleGame(backend, { sport: 'volleyball' });
  await createScorer(staff, game).addEvents(
    ...[{ variant: 'ace' }, { value: 24 }, {}].map((fields) => ({ type: 'point', side: 'home', ...fields })),
  );
  const page = await openApp(appOptions);
  await getButton(page, 'Take over').click();
  await confirmDialog(page, 'Take over');

  await getButton(page, 'Dig, Alpha').click();
  await getButton(page, 'Add player').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Zoë');
  await getButton(page, 'Back to the roster').click();
  await confirmDialog(page, 'Keep editing');
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await page.mouse.click(100, 100);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Zoë');
  await getButton(page, 'Close').click();
  await confirmDialog(page, 'Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('button', { name: /^Edit Ace/ }).click();
  await page.getByRole('radio', { name: 'Bravo' }).click();
  await getButton(page, 'Close').click();
  await confirmDialog(page, 'Keep editing');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alertdialog')).toContainText('from Set 2 to Set 1');
  await confirmDialog(page, 'Save');
  await expect(page.getByText('Sets: 25–1')).toBeVisible();
});

test('a phone that cannot take over offline keeps score, and its events are held', async ({ openApp, backend }) => {
  const { game, staff, appOptions, addTeamMember } = await createConsoleGame(backend);
  await createScorer(staff, game).addEvents({ type: 'clockStart' });
  const page = await openApp({ ...appOptions, user: await addTeamMember('Alpha') });
  await getButton(page, 'Take over').click();
  page.network.setOffline(true);
  await confirmDialog(page, 'Take over');
  await confirmDialog(page, 'Keep score');
  await enterEvent(page, 'Goal, Alpha', 'Ana');
  await page.restartApp(appOptions.path);
  await enterEvent(page, 'Goal, Alpha', 'Abe');
  page.network.setOffline(false);
  await expect(page.getByText('2 events are held for staff to review.')).toBeVisible();
  await expectScore(page, '0–0');
});

test('a double tap on End does not start the next period', async ({ openApp, backend }) => {
  const { appOptions } = await createConsoleGame(backend);
  const page = await openApp({ ...appOptions, prepare: ({ clock }) => clock.install() });
  await enterEvent(page, 'Start 1st half');
  await getButton(page, 'End 1st half').waitFor();
  // With timers paused, the second tap is within the double-tap interval however slow the machine is.
  await page.clock.pauseAt(Date.now() + 60_000);
  await getButton(page, 'End 1st half').click();
  await page.getByText('Half-time').waitFor();
  await page.clock.runFor(100);
  await getButton(page, 'Start 2nd half').click({ force: true });
  await page.clock.resume();
  await enterEvent(page, 'Undo');
  await expect(page.getByText(/^Removed: Half-time/)).toBeVisible();
});

test('a key that is tapped before it has been redrawn acts on the newest score', async ({ openApp, backend }) => {
  const { appOptions } = await createConsoleGame(backend);
  const page = await openApp({ ...appOptions, prepare: ({ clock }) => clock.install() });
  await enterEvent(page, 'Goal, Alpha', 'Ana');
  await enterEvent(page, 'Goal, Bravo', 'Bea');
  await expect(page.getByText('All sent')).toBeVisible();
  // With timers paused, the controls' deferred render never starts.
  await page.clock.pauseAt(Date.now() + 60_000);
  await getButton(page, 'Undo').click();
  await expectScore(page, '1–0');
  await getButton(page, 'Undo').click();
  await expectScore(page, '0–0');
});

test('padel: the pair that retires loses, even while ahead', async ({ openApp, backend }) => {
  const page = await openApp((await createConsoleGame(backend, { sport: 'padel' })).appOptions);
  await enterEvent(page, 'Game, Alpha');
  await enterEvent(page, 'Retired, Alpha');
  await finishGame(page);
  await expect(page.getByRole('heading', { name: 'Result published' })).toBeVisible();
  await expectScore(page, '0–2');
});

test('bowling: an absent bowler without an average needs a score, which counts for the team', async ({
  openApp,
  backend,
}) => {
  const page = await openApp((await createConsoleGame(backend, { sport: 'bowling' })).appOptions);
  await enterEvent(page, 'Choose the bowler', 'Abe');
  await getButton(page, 'Absent').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('This bowler has no average yet. Enter the absent score.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Score per game' }).fill('120');
  await pickPlayers(page, 'Save');
  await enterEvent(page, 'Choose the bowler', 'Ana');
  await enterEvent(page, '7 pins');
  await expect(page.getByText('127–0')).toBeVisible();
});

test('bowling: a forgotten ball is inserted mid-game, and Undo removes that ball', async ({ openApp, backend }) => {
  const page = await openApp((await createConsoleGame(backend, { sport: 'bowling' })).appOptions);
  await enterEvent(page, 'Choose the bowler', 'Ana');
  for (const keyName of ['4 pins', '2 pins']) await enterEvent(page, keyName);
  await page.getByRole('button', { name: /^Edit .*4 pins/ }).click();
  await getButton(page.getByRole('dialog'), 'Strike').click();
  await getButton(page, 'Save').click();
  await confirmDialog(page, 'Save');
  await expect(page.getByText('22–0')).toBeVisible();
  await expect(page.getByText('All sent')).toBeVisible();
  await page.reload();
  await expect(page.getByText('22–0')).toBeVisible();
  await enterEvent(page, 'Undo');
  await expect(page.getByText('6–0')).toBeVisible();
});
