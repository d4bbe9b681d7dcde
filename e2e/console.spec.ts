import { authApi } from '@homestand/domain/api/auth';
import { gamesApi } from '@homestand/domain/api/games';
import { rostersApi } from '@homestand/domain/api/rosters';
import { usersApi } from '@homestand/domain/api/users';
import { createScorer } from '../server/test/support/events.ts';
import { getVisibleText, submitSignInForm } from './support/actions.ts';
import { createConsoleGame, enterEvent, expectScore, finishGame, pickPlayers } from './support/console.ts';
import { confirmDialog, getButton } from './support/controls.ts';
import { expect, getInstantFromNow, test } from './support/fixtures.ts';

test('acceptance 5: staff start the clock, add a goal with an assist and finish; a second device shows final', async ({
  openApp,
  backend,
}) => {
  const { game, staff } = await createConsoleGame(backend);
  const fanPage = await openApp({ path: `/game/${game.id}` });
  const page = await openApp({ path: `/game/${game.id}`, user: staff });
  await getButton(page, 'Score live').click();
  await enterEvent(page, 'Start 1st half');
  await enterEvent(page, 'Goal, Alpha', 'Ana');
  await getButton(page, 'Assist: Abe').click();
  await expect(getVisibleText(fanPage, 'Goal · Assist: Abe')).toBeVisible();
  await expect(getButton(fanPage, 'Score live')).toBeHidden();

  await finishGame(page);
  await expect(fanPage.getByRole('group', { name: 'Alpha 1–0 Bravo' })).toContainText('Final', { timeout: 5_000 });
  await expect(page.getByRole('heading', { name: 'Result published' })).toBeVisible();
});

test('a half scored offline survives a restart and arrives once, with its minutes, while the console is closed', async ({
  openApp,
  backend,
}) => {
  const { game, staff, appOptions } = await createConsoleGame(backend);
  const page = await openApp({ ...appOptions, path: `/game/${game.id}`, prepare: ({ clock }) => clock.install() });
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.startsWith('scoring:v')));
  page.network.setOffline(true);
  await page.restartApp(`/game/${game.id}`);
  await getButton(page, 'Score live').click();
  const advanceClock = async (minutes) =>
    page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);

  await enterEvent(page, 'Start 1st half');
  await advanceClock(11);
  await enterEvent(page, 'Goal, Alpha', 'Ana');
  await advanceClock(19);
  await getButton(page, 'Yellow card, Bravo').click();
  await getButton(page, 'Add player').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Late Arrival');
  await pickPlayers(page, 'Add and choose');
  await advanceClock(16);
  await enterEvent(page, 'Goal, Bravo', 'Late Arrival');
  await enterEvent(page, 'End 1st half');
  await expect(page.getByText('6 unsent')).toBeVisible();

  await page.restartApp(appOptions.path);
  await expect(page.getByText('6 unsent')).toBeVisible();
  await expectScore(page, '1–1');
  await page.restartApp('/games');
  page.network.setOffline(false);
  await expect(page.getByRole('button', { name: /^Alpha 1–1 Bravo/ })).toContainText('Half-time');
  const { timeline } = await staff.call(gamesApi.getGame, { params: { gameId: game.id } });
  expect(timeline.map(({ timeLabel, title }) => [timeLabel, title])).toEqual([
    ["12'", 'Ana'],
    ["31'", 'Late Arrival'],
    ["45+2'", 'Late Arrival'],
    [null, 'Half-time'],
  ]);
});

test("a captain without a signal scores a game that they never opened, with the roster's latest player", async ({
  openApp,
  backend,
}) => {
  const { appOptions, addTeamMember, addPlayer } = await createConsoleGame(backend, { startAt: getInstantFromNow(0) });
  const page = await openApp({ ...appOptions, user: await addTeamMember('Alpha'), path: '/games' });
  const waitForStoredPlayer = (name) =>
    page.waitForFunction(
      (text) =>
        Object.entries(localStorage).some(([key, value]) => key.startsWith('scoring:v') && value.includes(text)),
      name,
    );
  await waitForStoredPlayer('Ana');
  await addPlayer('Alpha', 'Newcomer', 12);
  await waitForStoredPlayer('Newcomer');
  page.network.setOffline(true);
  await page.restartApp('/games');
  await page.getByRole('button', { name: /^Alpha vs Bravo/ }).click();
  await getButton(page, 'Score live').click();
  await enterEvent(page, 'Start 1st half');
  await enterEvent(page, 'Goal, Alpha', 'Newcomer');
  await expectScore(page, '1–0');

  await page.restartApp('/games');
  const notice = page.getByText('Your score for Alpha vs Bravo is only on this phone.');
  await expect(notice).toBeVisible();
  for (const name of ['Account', 'Sign out']) await getButton(page, name).click();
  await expect(page.getByRole('alertdialog')).toContainText("won't be sent until you sign in again");
  await confirmDialog(page, 'Cancel');
  page.network.setOffline(false);
  await expect(notice).toHaveCount(0);
});

test('a scorer undoes, edits and removes events, and corrects a rejected one after signing in again', async ({
  openApp,
  backend,
}) => {
  const { game, staff, staffEmail, players, appOptions } = await createConsoleGame(backend);
  const user = await backend.signIn(staffEmail);
  const page = await openApp({ ...appOptions, user });
  await enterEvent(page, 'Start 1st half');
  for (const name of ['Ana', 'Abe', 'No player']) await enterEvent(page, 'Goal, Alpha', name);
  await enterEvent(page, 'Undo');
  await expectScore(page, '2–0');
  await page.getByRole('button', { name: /^Edit .*Ana/ }).click();
  await page.getByRole('radio', { name: 'Bravo' }).click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('99');
  await getButton(page, 'Save').click();
  await expect(page.getByText("This period's clock runs from 0:00 to 75:00.")).toBeVisible();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('9');
  await pickPlayers(page, 'Save');
  await expect(getButton(page, "Edit 10', Goal, Bravo")).toBeVisible();
  await page.getByRole('button', { name: /^Edit .*Abe/ }).click();
  await getButton(page, 'Remove').click();
  await confirmDialog(page, 'Remove');
  await expectScore(page, '0–1');
  await expect(page.getByText('All sent')).toBeVisible();

  page.network.setOffline(true);
  await enterEvent(page, 'Goal, Alpha', 'Ana');
  await staff.call(rostersApi.removePlayer, { params: { playerId: players.Ana.id } });
  await user.call(authApi.signOut, {});
  page.network.setOffline(false);
  const signInButton = page.getByRole('button', { name: /You're signed out/ });
  await signInButton.waitFor();
  await page.restartApp(appOptions.path);
  await enterEvent(page, 'Goal, Bravo', 'Bea');
  await signInButton.click();
  await submitSignInForm(page, backend, staffEmail);
  await page.getByRole('button', { name: /1 entry was not accepted/ }).click();
  await expect(page.getByText("Choose one of this team's players.")).toBeVisible();
  await expectScore(page, '0–2');
  await pickPlayers(page, 'Fix and resend', '.*Scorer', 'Abe', 'Save');
  await expect.poll(createScorer(staff, game).getGameLog).toMatchObject({ homeScore: 1, awayScore: 2 });
});

test("after a take-over, the first phone's offline goals are held, and staff keep only the missing one", async ({
  openApp,
  backend,
}) => {
  const { appOptions, addTeamMember } = await createConsoleGame(backend);
  const captain = await addTeamMember('Alpha');
  await captain.call(usersApi.updateCurrentUser, { body: { displayName: 'Cleo' } });
  const captainPage = await openApp({ ...appOptions, user: captain });
  const staffPage = await openApp(appOptions);
  await enterEvent(captainPage, 'Start 1st half');
  await expect(staffPage.getByRole('heading', { name: 'Cleo is scoring' })).toBeVisible();
  captainPage.network.setOffline(true);
  await enterEvent(captainPage, 'Goal, Alpha', 'Ana');
  await enterEvent(captainPage, 'Goal, Bravo', 'Bea');

  await getButton(staffPage, 'Take over').click();
  await confirmDialog(staffPage, 'Take over');
  await enterEvent(staffPage, 'Goal, Alpha', 'Ana');
  captainPage.network.setOffline(false);
  await expect(captainPage.getByText('2 events are held for staff to review.')).toBeVisible();
  await expectScore(captainPage, '1–0');

  await staffPage.getByRole('button', { name: /Review/ }).click();
  await getButton(staffPage.getByRole('listitem').filter({ hasText: 'May already be counted' }), 'Dismiss').click();
  await confirmDialog(staffPage, 'Dismiss');
  await getButton(staffPage.getByRole('listitem').filter({ hasText: 'Bea' }), 'Accept').click();
  await expect(staffPage.getByRole('heading', { name: 'Nothing to review' })).toBeVisible();
  await expectScore(captainPage, '1–1');
});

test("staff change a final game's events, and the history says who changed what", async ({ openApp, backend }) => {
  const { game, staff } = await createConsoleGame(backend);
  const scorer = createScorer(staff, game);
  await scorer.addEvents({ type: 'goal', teamId: game.homeTeamId, minute: 50 });
  await scorer.finishGame();
  const page = await openApp({ path: `/game/${game.id}`, user: staff });
  await enterEvent(page, 'Manage game', 'Edit timeline');
  await getButton(page, "Edit 50', Goal, Alpha").click();
  await page.getByRole('radio', { name: 'Bravo' }).click();
  await pickPlayers(page, '.*Scorer', 'Bea', 'Save');
  await getButton(page, 'Save changes').click();
  await expect(page).toHaveURL(`/game/${game.id}`);
  await expect(page.getByRole('group', { name: "50', Bea, Goal, Bravo, 0–1" })).toBeVisible();
  await enterEvent(page, 'Manage game', 'Result history');
  await expect(page.getByText(/^Timeline edited by/)).toBeVisible();
  await expect(page.getByText("2nd half, 50', Bea, Goal, Bravo")).toBeVisible();
  await expect(page.getByText("Was: 2nd half, 50', Goal, Alpha")).toBeVisible();
});

test('a live clock is right on a phone whose own time is wrong', async ({ openApp, backend }) => {
  const { game, staff } = await createConsoleGame(backend);
  await createScorer(staff, game).addEvents({ type: 'clockStart', ageMs: 20 * 60_000 });
  const prepare = ({ clock }) => clock.install({ time: Date.now() + 17 * 60_000 });
  const page = await openApp({ path: `/game/${game.id}`, prepare });
  await expect(page.getByRole('timer')).toHaveText(/^2[0-2]:\d\d$/);
});
