import { createScorer } from '../server/test/support/events.ts';
import { createStatisticsLeague } from '../server/test/support/statistics.ts';
import { getVisibleText, openTab } from './support/actions.ts';
import { getButtonContaining, pressButtons } from './support/controls.ts';
import { createTestLeague, expect, getInstantFromNow, test } from './support/fixtures.ts';
import { fillScores, submitResult } from './support/resultForm.ts';

const getRows = (page) => getButtonContaining(page, /^\d+(st|nd|rd|th), /);
const expectTeamOrder = (page, ...teamNames) => expect(getRows(page)).toContainText(teamNames);

test("acceptance 1: a 1–1 entered on one device gives each team a point and a draw on another's table", async ({
  openApp,
  backend,
}) => {
  const { staff, addGame } = await createTestLeague(backend, {
    name: 'Level Pegging League',
    teamNames: ['Alpha', 'Bravo'],
  });
  const game = await addGame('Alpha', 'Bravo');
  await addGame('Bravo', 'Alpha');
  const fanPage = await openApp();
  await pressButtons(fanPage, 'Football', 'Level Pegging League');
  await openTab(fanPage, 'Standings');
  await expect(getButtonContaining(fanPage, 'Alpha, points 0, played 0')).toBeVisible();

  const staffPage = await openApp({ path: `/game/${game.id}`, user: staff });
  await getButtonContaining(staffPage, 'Enter result').click();
  await fillScores(staffPage, game, { 'Final score': [1, 1] });
  await submitResult(staffPage);

  for (const teamName of ['Alpha', 'Bravo']) {
    await expect(
      getButtonContaining(fanPage, `${teamName}, points 1, played 1, wins 0, draws 1, losses 0`),
    ).toBeVisible();
  }
  await getRows(fanPage).first().click();
  await expect(fanPage).toHaveURL(`/team/${game.homeTeamId}`);
  await openTab(fanPage, 'Games');
  await expect(getButtonContaining(fanPage, 'Bravo vs Alpha')).toContainText(/Bravo0-1-0.*Alpha0-1-0/);
});

test('acceptance 2: bowling teams level on points rank by pins, which show at 320 wide', async ({
  openApp,
  backend,
}) => {
  const { league, addResult } = await createTestLeague(backend, { sport: 'bowling', teamNames: ['Alpha', 'Bravo'] });
  await addResult('Alpha', 'Bravo', 2, 2, { periodScores: [601, 601, 500].map((homePins) => [homePins, 600]) });
  const page = await openApp({ path: '/standings', leagueId: league.id, viewport: { width: 320, height: 568 } });
  await expect(getRows(page).first()).toHaveAccessibleName(/^1st, Bravo, points 2, total pins 1,800/);
  await expect(getRows(page).last()).toHaveAccessibleName(/^2nd, Alpha, points 2, total pins 1,702/);
  const table = page.getByRole('group', { name: 'First Division table' });
  for (const text of ['Pts', 'Pins', '1,800', '1,702'])
    await expect(table.getByText(text)).toBeInViewport({ ratio: 1 });
  await getButtonContaining(page, 'Why Bravo is 1st').click();
  await expect(page.getByRole('dialog')).toContainText('Level on 2 points. Ahead on total pins, 1,800 to 1,702.');
});

test('the live table moves with the score, and earlier tables stay as they were', async ({ openApp, backend }) => {
  const { league, staff, teams, addGame, addResult } = await createTestLeague(backend, {
    teamNames: ['Alpha', 'Bravo'],
  });
  await addResult('Alpha', 'Bravo', 1, 0, { matchday: 1, startAt: getInstantFromNow(-7) });
  const scorer = createScorer(staff, await addGame('Bravo', 'Alpha', { matchday: 2 }));
  const goal = { type: 'goal', teamId: teams.Bravo.id, minute: 10 };
  const page = await openApp({ path: '/standings', leagueId: league.id, reducedMotion: 'no-preference' });
  await expectTeamOrder(page, 'Alpha', 'Bravo');

  const liveSwitch = page.getByRole('switch', { name: 'Live table' });
  await scorer.addEvents(goal);
  await liveSwitch.click();
  await expectTeamOrder(page, 'AlphaLive 0–1', 'BravoLive 1–0');
  await scorer.addEvents(goal);
  await expectTeamOrder(page, 'BravoLive 2–0', 'AlphaLive 0–2');
  await liveSwitch.click();
  await expectTeamOrder(page, 'Alpha', 'Bravo');
  await scorer.finishGame();
  await expectTeamOrder(page, 'Bravo', 'Alpha');
  await expect(liveSwitch).toBeHidden();

  await getButtonContaining(page, 'Season so far').click();
  await expect(page.getByRole('img', { name: 'Positions of Bravo: 2nd, 1st' })).toBeVisible();
  await getButtonContaining(page, 'Previous matchday').click();
  await expectTeamOrder(page, 'Alpha', 'Bravo');
});

test('staff set rules, zones, an adjustment, a withdrawal and a tie, and undo them', async ({ openApp, backend }) => {
  const { league, staff, addResult } = await createTestLeague(backend, { teamNames: ['Alpha', 'Bravo', 'Charlie'] });
  await addResult('Alpha', 'Bravo', 1, 0, { matchday: 1 });
  await addResult('Bravo', 'Charlie', 5, 0, { matchday: 1 });
  const fanPage = await openApp({ path: '/standings', leagueId: league.id });
  const page = await openApp({ path: '/standings', leagueId: league.id, user: staff });
  const fillField = (name, text) => page.getByRole('textbox', { name }).fill(text);
  const chooseOption = (name) => page.getByRole('radio', { name }).click();

  await pressButtons(page, 'Table settings', 'Ranking rules', 'Remove Goal difference', 'Add a tiebreaker');
  await chooseOption('Head-to-head points');
  await pressButtons(page, 'Move Head-to-head points up', 'Decrease Win', 'Save rules');
  await expect(getRows(fanPage).first()).toHaveAccessibleName(/^1st, Alpha, points 2/);

  await pressButtons(page, 'Game format');
  await fillField('Minutes per half', '0');
  await pressButtons(page, 'Save format');
  await expect(getVisibleText(page, 'Enter a whole number from 1 to 90.')).toBeVisible();
  await fillField('Minutes per half', '25');
  await pressButtons(page, 'Save format', /^Zones/, 'Champions', 'Save zones');
  await page.getByRole('switch', { name: 'Schedule complete' }).click();
  await expect(getButtonContaining(fanPage, 'Alpha, Champions: clinched')).toBeVisible();

  await pressButtons(page, "Adjust a team's points", 'Team: not chosen');
  await chooseOption('Alpha');
  await fillField('Points', '3');
  await fillField('Reason', 'Unregistered player');
  await pressButtons(page, 'Save adjustment');
  await expect(getVisibleText(fanPage, '* Alpha, −3 points: Unregistered player')).toBeVisible();
  await expectTeamOrder(fanPage, 'Bravo', 'Charlie', 'Alpha');
  await pressButtons(page, 'Alpha: −3 points', 'Remove adjustment', /^Remove$/);
  await expectTeamOrder(fanPage, 'Alpha', 'Bravo', 'Charlie');

  await pressButtons(page, 'Withdraw a team', 'Team: not chosen');
  await chooseOption('Alpha');
  await chooseOption('Void all its games');
  await pressButtons(page, 'Withdraw team', /^Withdraw$/);
  await expectTeamOrder(fanPage, 'Bravo', 'Charlie', 'AlphaWithdrawn');
  await pressButtons(page, 'Alpha: withdrawn', 'Reinstate team', /^Reinstate$/);
  await expectTeamOrder(fanPage, 'Alpha', 'Bravo', 'Charlie');

  await pressButtons(page, 'Ranking rules', 'Remove Head-to-head points', 'Remove Goals for', 'Save rules');
  await pressButtons(page, 'Settle the tie for 1st', 'Move Bravo up');
  await fillField('Reason', 'Coin toss');
  await pressButtons(page, 'Save order');
  await expectTeamOrder(fanPage, 'Bravo', 'Alpha', 'Charlie');
  await pressButtons(page, 'Remove decision', /^Remove$/);
  await expectTeamOrder(fanPage, 'Alpha', 'Bravo', 'Charlie');
});

test("a bowling table has last night's points, the player of the night and the averages", async ({
  openApp,
  backend,
}) => {
  const { league, addResult, createLines } = await createStatisticsLeague(backend, 'bowling', {
    Alpha: ['Ana'],
    Bravo: ['Ida'],
  });
  const createSeries = (pins) => ({ game1: pins, game2: pins, game3: pins });
  await addResult('Alpha', 'Bravo', 4, 0, {
    periodScores: Array(3).fill([180, 150]),
    statLines: createLines({ Ana: createSeries(180), Ida: createSeries(150) }),
  });
  const page = await openApp({ path: '/standings', leagueId: league.id });
  await expect(getRows(page).first()).toHaveAccessibleName(/^1st, Alpha.*last night's points 4/);
  await expect(getButtonContaining(page, /^Ana, Alpha, series 540: 180, 180, 180/)).toBeVisible();
  await expect(getButtonContaining(page, /^Ida.*average 150/i)).toBeVisible();
});
