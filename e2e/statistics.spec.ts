import { createStatisticsLeague } from '../server/test/support/statistics.ts';
import { getVisibleText } from './support/actions.ts';
import { getButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const getInput = (page, name) => page.getByRole('textbox', { name, exact: true });

test('a fan opens a whole leader table, sees it change, and goes on to a player and a game', async ({
  openApp,
  backend,
}) => {
  const { league, addResult, createLines } = await createStatisticsLeague(backend, 'football', {
    Alpha: ['Ana', 'Eva', 'Ida', 'Uma'],
  });
  const statLines = createLines({ Ana: { goals: 3 }, Eva: { goals: 2 }, Ida: { goals: 2 }, Uma: { goals: 1 } });
  const game = await addResult('Alpha', 'Bravo', 8, 0, { statLines });
  const page = await openApp({ leagueId: league.id });
  await getButton(page, 'Leaders').click();
  await getButton(page, 'See all: Goals').click();
  await expect(page).toHaveURL(/\/leaders\?statistic=goals$/);
  await page.reload();
  await expect(getButton(page, '4th, Uma, Alpha, Goals 1, 1 played')).toBeVisible();

  await addResult('Charlie', 'Alpha', 0, 4, { statLines: createLines({ Uma: { goals: 4 } }) });
  await getButton(page, '1st, Uma, Alpha, Goals 5, 2 played').click();
  await expect(page.getByRole('group', { name: 'Goals 5' })).toBeVisible();
  await page.getByRole('button', { name: /^vs Bravo, win 8–0.*Goals 1/ }).click();
  await expect(page).toHaveURL(`/game/${game.id}`);
  await expect(page.getByRole('group', { name: /^Total, Goals 8/ })).toBeVisible();
});

test('staff create a statistic across two teams, correct it and delete it', async ({ openApp, backend }) => {
  const { league, staff } = await createStatisticsLeague(backend, 'football', {
    Alpha: ['Ana', 'Ida'],
    Bravo: ['Eva'],
  });
  const page = await openApp({ leagueId: league.id, user: staff, path: `/league/${league.id}/leaders` });
  await getButton(page, 'New statistic').click();
  // An untouched form closes without a question.
  await getInput(page, 'Ana').focus();
  await getButton(page, 'Back').click();
  await getButton(page, 'New statistic').click();
  await getInput(page, 'Name').fill('Saves');
  await getInput(page, 'Ana').fill('4x');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Enter a number below a million')).toBeVisible();
  await getInput(page, 'Ana').fill('4');
  await getInput(page, 'Ida').fill('1');
  await getButton(page, 'Team: Alpha').click();
  await page.getByRole('radio', { name: 'Bravo' }).click();
  await getInput(page, 'Eva').fill('7,5');
  await getButton(page, 'Save').click();
  await expect(getButton(page, '1st, Eva, Bravo, Saves 7.5')).toBeVisible();

  await getButton(page, 'See all: Saves').click();
  await getButton(page, 'Edit: Saves').click();
  await getInput(page, 'Name').fill('Goals let in');
  await page.getByRole('radio', { name: 'Lowest leads' }).click();
  await getInput(page, 'Ida').fill('');
  await getButton(page, 'Save').click();
  await expect(getButton(page, '1st, Ana, Alpha, Goals let in 4')).toBeVisible();
  await expect(getButton(page, '2nd, Eva, Bravo, Goals let in 7.5')).toBeVisible();

  await getButton(page, 'Edit: Goals let in').click();
  await expect(getInput(page, 'Name')).toHaveValue('Goals let in');
  await getInput(page, 'Ida').fill('2');
  await getButton(page, 'Delete statistic').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No leaders yet')).toBeVisible();
});

test('batting and pitching typed with a result reach the team page', async ({ openApp, backend }) => {
  const { league, staff, teams, addResult } = await createStatisticsLeague(backend, 'softball', { Bravo: ['Ana'] });
  const game = await addResult('Alpha', 'Bravo', 2, 0);
  const page = await openApp({ leagueId: league.id, user: staff, path: `/game/${game.id}/result` });
  await getButton(page, 'Add player statistics').click();
  await getButton(page, 'Ana').click();
  await getInput(page, 'Hits, Ana').fill('1');
  await expect(getVisibleText(page, "Hits can't be more than at-bats.")).toBeVisible();
  await getInput(page, 'At-bats, Ana').fill('3');

  await page.getByRole('radio', { name: 'Pitching' }).click();
  await getButton(page, 'Ana').click();
  await getInput(page, 'Innings pitched, Ana').fill('3.5');
  await expect(getVisibleText(page, 'Write innings as 3, 3.1 or 3.2')).toBeVisible();
  await getInput(page, 'Innings pitched, Ana').fill('3.1');
  await getInput(page, 'Runs allowed, Ana').fill('2');
  await getInput(page, 'Earned runs, Ana').fill('2');
  const saveButton = page.getByRole('button', { name: /^Save result/ });
  await saveButton.click();
  await expect(saveButton).toBeHidden();

  await page.goto(`/team/${teams.Bravo.id}`);
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(page.getByRole('button', { name: /^Ana.*Batting average \.333/ })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Ana.*Earned run average 4\.20, Innings pitched 3\.1/ }),
  ).toBeVisible();
});

test('a playoff leader opens on playoff totals, and a sorted column comes into view', async ({ openApp, backend }) => {
  const { league, addResult, createLines } = await createStatisticsLeague(backend, 'football', {
    Alpha: ['Ana', 'Bea'],
  });
  await addResult('Alpha', 'Bravo', 1, 0, { statLines: createLines({ Ana: { goals: 1 }, Bea: { yellowCards: 1 } }) });
  await addResult('Alpha', 'Bravo', 3, 0, { isKnockout: true, statLines: createLines({ Bea: { goals: 3 } }) });
  const page = await openApp({ leagueId: league.id, path: `/league/${league.id}/leaders` });
  await page.getByRole('radio', { name: 'Playoffs' }).click();
  await getButton(page, '1st, Bea, Alpha, Goals 3, 1 played').first().click();
  await expect(page.getByRole('group', { name: 'Goals 3' })).toBeVisible();

  await getButton(page, 'Alpha').click();
  await page.getByRole('tab', { name: 'Stats' }).click();
  await getButton(page, 'Sort').click();
  await page.getByRole('radio', { name: 'Yellow cards' }).click();
  await expect(page.getByRole('button', { name: /^(Ana|Bea), / }).first()).toHaveAccessibleName(
    /^Bea, Yellow cards 1,/,
  );
});
