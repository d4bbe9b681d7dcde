import { NEXT_MATCHDAY } from '../../dev/demo/createDemoLeague.ts';
import { getVisibleText } from '../support/actions.ts';
import { createTestLeague } from '../support/fixtures.ts';
import { chooseGameAction, fillScores, submitResult } from '../support/resultForm.ts';
import { captureScreen, test } from '../support/screenshots.ts';

const LONG_TEAM_NAMES = ['Royal Oak & Railway Tavern Social Club B', 'Ironworks FC'];

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name }).evaluate((element) => element.scrollIntoView());

async function openDemoGame(openApp, demo, sport, matchday, subpath) {
  const game = demo.getLeague(sport).games.find((candidate) => candidate.matchday === matchday);
  return {
    game,
    page: await openApp({ path: `/game/${game.id}${subpath}`, user: demo.staff, leagueId: game.leagueId }),
  };
}

test('results: innings, sets and bowling', async ({ openApp, demo }) => {
  const baseball = await openDemoGame(openApp, demo, 'baseball', 2, '/result');
  await scrollToHeading(baseball.page, 'Innings');
  await captureScreen(baseball.page, 'result-innings');

  const volleyball = await openDemoGame(openApp, demo, 'volleyball', NEXT_MATCHDAY + 1, '/result');
  await fillScores(volleyball.page, volleyball.game, { 'Set 1': [25, 24], 'Set 2': [25, 19] });
  await submitResult(volleyball.page);
  await captureScreen(volleyball.page, 'result-sets-error');

  const { page, game } = await openDemoGame(openApp, demo, 'bowling', 4, '/result');
  await scrollToHeading(page, game.homeTeam.name);
  await captureScreen(page, 'result-bowling');
  await scrollToHeading(page, 'Team pins');
  await captureScreen(page, 'result-bowling-points');
  page.network.setOffline(true);
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'result-offline');
});

test('results: football, forfeit and history', async ({ openApp, backend }) => {
  const { staff, addResult, addPlayer } = await createTestLeague(backend, { teamNames: LONG_TEAM_NAMES });
  const { id: playerId, teamId } = await addPlayer(LONG_TEAM_NAMES[0], 'Ana Ruiz', 9);
  const game = await addResult(...LONG_TEAM_NAMES, 2, 1, {
    isKnockout: true,
    statLines: [{ playerId, teamId, stats: { goals: 2 } }],
  });
  const page = await openApp({ path: `/game/${game.id}`, user: staff });
  await page.getByRole('button', { name: 'Correct result' }).click();
  await page.getByRole('radio', { name: 'Forfeit' }).click();
  await page.getByRole('radio', { name: /^Ironworks/ }).click();
  await captureScreen(page, 'result-forfeit');
  await page.getByRole('radio', { name: 'Played' }).click();
  await fillScores(page, game, { 'Final score': [1, 1], Penalties: [4, 3] });
  await captureScreen(page, 'result-football');
  await submitResult(page);
  await page.getByRole('button', { name: 'Correct result' }).waitFor();
  await captureScreen(page, 'result-mismatch');
  await chooseGameAction(page, 'Result history');
  await getVisibleText(page, /^Corrected by/).waitFor();
  await captureScreen(page, 'result-history');
});

test('results: schedule changes', async ({ openApp, demo }) => {
  const { page } = await openDemoGame(openApp, demo, 'football', NEXT_MATCHDAY + 1, '');
  await page.getByRole('button', { name: 'Manage game' }).click();
  await captureScreen(page, 'game-actions');
  await page.getByRole('button', { name: 'Postpone' }).click();
  await page.getByRole('radio', { name: 'New date' }).click();
  await captureScreen(page, 'game-postpone');
  await page.getByRole('button', { name: /^Date:/ }).click();
  await captureScreen(page, 'date-picker');
  await page.getByRole('radio', { name: /^15 / }).click();
  await page.getByRole('button', { name: /^Start time:/ }).click();
  await captureScreen(page, 'time-picker');
});
