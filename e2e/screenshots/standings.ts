import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { createScorer } from '../../server/test/support/events.ts';
import { getOfflineBar, getVisibleText } from '../support/actions.ts';
import { createTestLeague, getInstantFromNow } from '../support/fixtures.ts';
import { captureScreen, test } from '../support/screenshots.ts';

const getButton = (page, name) => page.getByRole('button', { name }).first();
const getLegend = (page) => page.getByRole('group', { name: 'Legend' });

for (const sport of ['basketball', 'baseball', 'volleyball', 'padel', 'bowling']) {
  test(`standings: ${sport}`, async ({ openApp, demo }) => {
    const page = await openApp({ path: '/standings', leagueId: demo.getLeague(sport).league.id });
    await getLegend(page).waitFor();
    await captureScreen(page, `standings-${sport}`);
  });
}

test('standings: football', async ({ openApp, demo }) => {
  const page = await openApp({ path: '/standings', leagueId: demo.getLeague('football').league.id, user: demo.fan });
  await getLegend(page).waitFor();
  await page.getByRole('radio', { name: 'Premier' }).click();
  await captureScreen(page, 'standings');
  await page.getByRole('radio', { name: 'Form' }).click();
  await getLegend(page).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'standings-form');
  await getButton(page, 'Season so far').click();
  await getButton(page, 'Previous matchday').click();
  await getLegend(page).waitFor();
  await captureScreen(page, 'standings-history');
  await page.restartApp('/games');
  await getVisibleText(page, /^\d+-\d+-\d+$/)
    .first()
    .waitFor();
  await captureScreen(page, 'standings-records');
  page.network.setOffline(true);
  await page.restartApp('/standings');
  await getOfflineBar(page).waitFor();
  await captureScreen(page, 'standings-offline');
});

test('standings: live table, marks, ties and withdrawals', async ({ openApp, backend }) => {
  const teamNames = [
    'Harbour Rovers',
    'Deportivo Atlético San Martín',
    'Weavers Town',
    'Royal Oak & Railway Tavern Social Club B',
    'Larkhill United',
  ];
  const [first, second, third, fourth, fifth] = teamNames;
  const { league, staff, params, division, teams, addGame, addResult } = await createTestLeague(backend, { teamNames });
  const results = [
    [first, second, 2, 0],
    [first, third, 2, 0],
    [second, third, 1, 1],
    [first, fourth, 4, 0],
    [second, fourth, 1, 0],
    [third, fourth, 1, 0],
  ];
  for (const [index, result] of results.entries())
    await addResult(...result, { startAt: getInstantFromNow(index - 9) });
  await staff.call(tableSettingsApi.withdrawTeam, { params: { teamId: teams[fifth].id }, body: { mode: 'voidAll' } });
  const zones = [
    { name: 'Promotion', kind: 'promotion', firstRank: 1, lastRank: 1 },
    { name: 'Relegation', kind: 'relegation', firstRank: 4, lastRank: 5 },
  ];
  await staff.call(tableSettingsApi.updateDivisionTable, {
    params: { ...params, divisionId: division.id },
    body: { zones, isScheduleComplete: true },
  });
  await createScorer(staff, await addGame(second, fourth)).addEvents({
    type: 'goal',
    teamId: teams[fourth].id,
    minute: 9,
  });

  const page = await openApp({ path: '/standings', leagueId: league.id, user: staff });
  await getButton(page, /^Why /).click();
  await captureScreen(page, 'standings-tie');
  await getButton(page, 'Settle this tie').click();
  await captureScreen(page, 'table-settings-tie');
  await getButton(page, 'Back').click();
  await page.getByRole('switch', { name: 'Live table' }).click();
  await getVisibleText(page, 'Live 1–0').waitFor();
  await captureScreen(page, 'standings-live');
});

test('standings: table settings', async ({ openApp, demo }) => {
  const page = await openApp({
    path: `/league/${demo.getLeague('football').league.id}/table-settings`,
    user: demo.staff,
  });
  await getButton(page, 'Ranking rules').waitFor();
  await captureScreen(page, 'table-settings');
  const buttonNames = {
    ranking: 'Ranking rules',
    format: 'Game format',
    zones: 'Zones',
    adjustment: 'Ironworks FC',
    withdrawal: 'Withdraw a team',
  };
  for (const [screenName, buttonName] of Object.entries(buttonNames)) {
    await getButton(page, buttonName).click();
    await captureScreen(page, `table-settings-${screenName}`);
    await getButton(page, 'Back').click();
  }
});

test('standings: loading, error and empty', async ({ openApp, backend }) => {
  const { league } = await createTestLeague(backend, { teamNames: [] });
  const page = await openApp({
    path: '/standings',
    leagueId: league.id,
    prepare: (newPage) => newPage.route('**/leagues/*/standings*', () => {}),
  });
  await getButton(page, /change league/).waitFor();
  await captureScreen(page, 'standings-loading');
  await page.route('**/leagues/*/standings*', (route) => route.abort());
  await page.restartApp('/standings');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'standings-error');
  await page.unrouteAll();
  await page.restartApp('/standings');
  await page.getByText('No table yet').waitFor();
  await captureScreen(page, 'standings-empty');
});
