import { createScorer } from '../server/test/support/events.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';

test("a card follows a live game's score, period and clock without a refresh", async ({ openApp, backend }) => {
  const { league, staff, addGame } = await createTestLeague(backend);
  const game = await addGame('Alpha', 'Bravo');
  const { addEvents, finishGame } = createScorer(staff, game);
  const page = await openApp({ leagueId: league.id });
  const card = page.getByRole('button', { name: /^Alpha .* Bravo/ });
  await expect(card).toBeVisible();

  await addEvents({ type: 'clockStart', ageMs: 20 * 60_000 }, { type: 'goal', teamId: game.homeTeamId });
  await expect(card).toHaveAccessibleName(/Alpha 1–0 Bravo, Live/);
  await expect(card).toContainText('1st half');
  const clock = card.getByRole('timer');
  await expect(clock).toHaveText(/^20:\d\d$/);
  await expect(clock).not.toHaveText(await clock.innerText());

  await addEvents({ type: 'periodEnd' });
  await expect(card).toContainText('Half-time');
  await expect(clock).toBeHidden();
  await finishGame();
  await expect(card).toContainText('Final');
});
