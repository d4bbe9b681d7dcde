import { createScorer } from '../server/test/support/events.ts';
import { createConsoleGame, enterEvent } from './support/console.ts';
import { getButton } from './support/controls.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';

async function startGame(backend) {
  const { staff, teams, addGame, addPlayer } = await createTestLeague(backend);
  const { id: playerId } = await addPlayer('Alpha', '<b>Ana</b>');
  const game = await addGame('Alpha', 'Bravo');
  const scorer = createScorer(staff, game);
  await scorer.addEvents({ type: 'clockStart', elapsedMs: 20 * 60_000 });
  return { game, addGoal: () => scorer.addEvents({ type: 'goal', teamId: teams.Alpha.id, playerId, minute: 18 }) };
}

async function expectRunningClock(page) {
  const clock = page.getByRole('timer');
  await expect(clock).toHaveText(/^2\d:\d\d$/);
  await expect(clock).not.toHaveText(await clock.textContent());
}

test('board mode is landscape and live, explains mirroring, and restores portrait', async ({ openApp, backend }) => {
  const { game, addGoal } = await startGame(backend);
  const page = await openApp({ path: `/game/${game.id}` });
  await page.getByRole('button', { name: 'Board mode' }).click();
  await expect(page.locator('html')).toHaveAttribute('data-orientation', 'landscape');
  await expectRunningClock(page);
  await addGoal();
  await expect(page.getByRole('group', { name: 'Board: Alpha 1–0 Bravo' })).toContainText("<b>Ana</b>18'");

  await page.getByRole('button', { name: 'Show controls' }).click();
  await page.getByRole('button', { name: 'Show on a TV' }).click();
  const sheet = page.getByRole('dialog', { name: 'Show on a TV' });
  await expect(sheet).toContainText(new RegExp(`AirPlay.*Chromecast.*/game/${game.id}/board`));
  await sheet.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Close board' }).click();
  await expect(page.locator('html')).toHaveAttribute('data-orientation', 'portrait');
});

test("the board's web page shows a goal over the socket, and the right clock on a device whose own is wrong", async ({
  page,
  backend,
}) => {
  const { game, addGoal } = await startGame(backend);
  await page.clock.install({ time: Date.now() + 3_600_000 });
  await page.goto(`${backend.url}/game/${game.id}`);
  await page.getByRole('link', { name: 'Board mode' }).click();
  await expectRunningClock(page);
  // Stops the periodic refresh, so only the socket can deliver the goal.
  await page.clock.pauseAt(Date.now() + 7_200_000);
  await addGoal();
  await expect(page.locator('#board')).toContainText("<b>Ana</b> 18'");
  await addGoal();
  await expect(page.locator('.board-score')).toHaveText(['2', '0']);
});

test("the scorer's board includes a goal that is not sent yet", async ({ openApp, backend }) => {
  const page = await openApp((await createConsoleGame(backend)).appOptions);
  await getButton(page, 'Start 1st half').waitFor();
  page.network.setOffline(true);
  await enterEvent(page, 'Start 1st half');
  await enterEvent(page, 'Goal, Alpha', 'Ana');
  await getButton(page, 'Board').click();
  await expect(page.getByRole('group', { name: 'Board: Alpha 1–0 Bravo' })).toContainText('Ana');
});
