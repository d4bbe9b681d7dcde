import { createTestBracket } from '../server/test/support/brackets.ts';
import { createScorer } from '../server/test/support/events.ts';
import { getVisibleText, openTab } from './support/actions.ts';
import { getButton } from './support/controls.ts';
import { createEmail, createTestLeague, expect, test } from './support/fixtures.ts';
import { chooseGameAction, getScoreInput, submitResult } from './support/resultForm.ts';

const TEAM_NAMES = ['Alpha', 'Bravo', 'Charlie', 'Delta', 'Echo', 'Foxtrot', 'Golf', 'Hotel'];

/** From a game's card or series to its result form. The winner gets 2 goals and the loser 1. */
async function submitWinner(page, cardName, winnerName, loserName) {
  await getButton(page, cardName).first().click();
  await getButton(page, /^(Enter|Correct) result/).click();
  await getScoreInput(page, 'Final score', winnerName).fill('2');
  await getScoreInput(page, 'Final score', loserName).fill('1');
  await submitResult(page);
}

async function leaveFinalGame(page) {
  await getButton(page, 'Correct result').waitFor();
  await getButton(page, 'Back').click();
}

async function recordWinner(page, cardName, winnerName, loserName) {
  await submitWinner(page, cardName, winnerName, loserName);
  await leaveFinalGame(page);
}

test('staff run a 6-team playoff with a best-of-3 final and a corrected semi-final', async ({ openApp, backend }) => {
  test.slow();
  const { staff, league, addResult } = await createTestLeague(backend, { teamNames: TEAM_NAMES.slice(0, 7) });
  await addResult('Golf', 'Foxtrot', 1, 0);
  const page = await openApp({ leagueId: league.id, user: staff });
  await getButton(page, 'Manage').click();
  await getButton(page, /^Brackets/).click();
  await getButton(page, 'New bracket').click();
  await getButton(page, 'Increase qualifiers').click();
  await getButton(page, 'Increase qualifiers').click();
  await getButton(page, 'Move Echo up').click();
  await expect(getVisibleText(page, '6 teams · 2 byes')).toBeVisible();
  await getButton(page, /^Final/).click();
  await page.getByRole('textbox', { name: 'Round name' }).fill('Grand Final');
  await page.getByRole('radio', { name: '3', exact: true }).click();
  await getButton(page, 'Create bracket').click();

  await expect(page.getByRole('group', { name: 'Quarter-finals: Golf (seed 1), Bye' })).toBeVisible();
  await recordWinner(page, /^Quarter-finals: Charlie.*Echo/, 'Charlie', 'Echo');
  await recordWinner(page, /^Quarter-finals: Bravo.*Delta/, 'Delta', 'Bravo');
  await recordWinner(page, /^Semi-finals: Golf.*Charlie/, 'Golf', 'Charlie');
  await recordWinner(page, /^Semi-finals: Alpha.*Delta/, 'Alpha', 'Delta');
  await page.getByRole('tab', { name: 'Semi-finals' }).click();
  await getButton(page, /^Grand Final: Golf.*Alpha/).click();
  await recordWinner(page, /^Alpha vs Golf/, 'Alpha', 'Golf');

  await submitWinner(page, /^Semi-finals: Golf.*Charlie/, 'Charlie', 'Golf');
  await expect(page.getByText('Alpha 2–1 Golf (Grand Final) has already begun')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(getVisibleText(page, 'Nothing was changed.')).toBeVisible();
  await submitResult(page);
  await getButton(page, 'Change bracket').click();
  await leaveFinalGame(page);

  const sheetGames = page.getByRole('dialog').getByRole('button', { name: /Charlie/ });
  for (const gameNumber of [1, 2]) {
    await getButton(page, new RegExp(`^Grand Final: Charlie.*Alpha.*Game ${gameNumber} of 3`)).click();
    await expect(sheetGames).toHaveCount(3);
    await recordWinner(page, gameNumber === 1 ? /^Alpha vs Charlie/ : /^Charlie vs Alpha/, 'Charlie', 'Alpha');
  }
  await page.getByRole('tab', { name: 'Grand Final' }).click();
  await expect(page.getByRole('group', { name: 'Champion: Charlie' })).toBeVisible();
  await getButton(page, /^Grand Final: Charlie \(seed 4\) 2, winner, Alpha \(seed 2\) 0/).click();
  await expect(sheetGames).toHaveCount(2);
});

test('a timeline edit, a forfeit and a reset each ask before removing a played final', async ({ openApp, backend }) => {
  const testLeague = await createTestLeague(backend, { teamNames: TEAM_NAMES.slice(0, 4) });
  const { findGame, recordScore, listMatchups } = await createTestBracket(testLeague);
  const semiFinal = await findGame(2);
  const scorer = createScorer(testLeague.staff, semiFinal);
  await scorer.addEvents({ type: 'goal', teamId: semiFinal.homeTeamId });
  await scorer.finishGame();
  for (const slot of [3, 1]) await recordScore(slot, 1, 0);
  const page = await openApp({ path: `/game/${semiFinal.id}`, user: testLeague.staff });

  await chooseGameAction(page, 'Edit timeline');
  await getButton(page, /^Edit .*Goal, Alpha/).click();
  await page.getByRole('radio', { name: 'Delta' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Change bracket').click();
  await expect.poll(listMatchups).toContain('Final: Bravo vs Delta');

  await recordScore(1, 1, 0);
  await getButton(page, 'Correct result').click();
  await page.getByRole('radio', { name: 'Forfeit' }).click();
  await page.getByRole('radio', { name: /^Delta/ }).click();
  await submitResult(page);
  await getButton(page, 'Change bracket').click();
  await expect.poll(listMatchups).toContain('Final: Alpha vs Bravo');

  await recordScore(1, 1, 0);
  await chooseGameAction(page, 'Reset to not played');
  await getButton(page, 'Reset').click();
  await getButton(page, 'Change bracket').click();
  await expect.poll(listMatchups).toEqual(['Semi-finals: Bravo 1–0 Charlie', 'Semi-finals: Alpha vs Delta']);
});

async function createTournament(openApp, backend, { name, teamCount, format }) {
  const page = await openApp({ path: '/leagues', user: await backend.signIn(createEmail()) });
  await getButton(page, /flash tournament/i).click();
  await page.getByRole('textbox', { name: 'Tournament name' }).fill(name);
  await page.getByRole('textbox', { name: 'Teams' }).fill(TEAM_NAMES.slice(0, teamCount).join('\n'));
  await page.getByRole('radio', { name: format }).click();
  await getButton(page, 'Increase Pitches').click();
  await expect(page.getByRole('heading', { name: 'Timetable' })).toBeVisible();
  await getButton(page, 'Create tournament').click();
  return page;
}

test('an 8-team flash tournament runs from a pasted list to its champion, and the finder filters it', async ({
  openApp,
  backend,
}) => {
  test.slow();
  await createTestLeague(backend, { name: 'Solstice League' });
  const page = await createTournament(openApp, backend, { name: 'Solstice Cup', teamCount: 8, format: 'Knockout' });
  await openTab(page, 'Standings');
  await expect(getVisibleText(page, 'A straight knockout')).toBeVisible();
  await openTab(page, 'Teams');
  await getButton(page, /^View bracket/).click();
  await expect(getButton(page, /^Quarter-finals: Delta.*Echo.*Pitch 2/)).toBeVisible();
  for (const pairing of [
    'Alpha Hotel',
    'Delta Echo',
    'Bravo Golf',
    'Charlie Foxtrot',
    'Alpha Delta',
    'Bravo Charlie',
  ]) {
    await recordWinner(page, new RegExp(pairing.replace(' ', '.*')), ...pairing.split(' '));
  }
  await page.getByRole('tab', { name: 'Final', exact: true }).click();
  await recordWinner(page, /^Final: Alpha.*Bravo/, 'Bravo', 'Alpha');
  await expect(page.getByRole('group', { name: 'Champion: Bravo' })).toBeVisible();

  await page.goto('/leagues');
  await page.getByRole('searchbox').fill('Solstice');
  await expect(getButton(page, /^Solstice/)).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Flash' }).click();
  await expect(getButton(page, /^Solstice/)).toHaveText([/Solstice Cup.*Flash/]);
});

test('staff confirm the qualifiers of the groups before the knockout has games', async ({ openApp, backend }) => {
  const page = await createTournament(openApp, backend, { name: 'Equinox Cup', teamCount: 4, format: 'Groups' });
  await recordWinner(page, /Alpha vs Delta/, 'Delta', 'Alpha');
  await recordWinner(page, /Bravo vs Charlie/, 'Bravo', 'Charlie');
  await getButton(page, 'Confirm qualifiers').click();
  await expect(getVisibleText(page, '2nd in Group B')).toBeVisible();
  await getButton(page, 'Start the knockout').click();
  await getButton(page, 'Bracket').click();
  await expect(getButton(page, /^Semi-finals: Delta \(seed 1\), Charlie \(seed 4\).*Pitch 1/)).toBeVisible();
  await expect(getButton(page, 'Confirm qualifiers')).toBeHidden();

  await getButton(page, 'Edit bracket').click();
  await getButton(page, 'Delete bracket').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Manage')).toBeVisible();
  await expect(getButton(page, 'Bracket')).toBeHidden();
});

test("a 64-entrant bracket opens with the game's series and its next round inside the viewport", async ({
  openApp,
  backend,
}) => {
  const teamNames = Array.from({ length: 64 }, (_value, index) => `Club ${index + 1}`);
  const { findGame, recordScore } = await createTestBracket(await createTestLeague(backend, { teamNames }));
  await recordScore(56, 1, 0);
  const page = await openApp({ path: `/game/${(await findGame(57)).id}` });
  await getButton(page, /^View bracket/).click();
  await expect(getButton(page, /^Round of 64: Club 30 .*Club 35 /)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('group', { name: /^Round of 32: Club 3 / })).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, /^Round of 64: Club 1 /)).toHaveCount(0);

  await recordScore(57, 0, 3);
  await expect(getButton(page, /^Round of 32: Club 3 .*Club 35 /)).toBeInViewport({ ratio: 1 });
});
