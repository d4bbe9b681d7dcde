import { leaguesApi } from '@homestand/domain/api/leagues';
import { TWO_SEASON_LEAGUE_NAME } from '../../dev/demo/steps/seasons.ts';
import { completeSetupSteps } from '../support/leagueSetup.ts';
import { captureScreen, test } from '../support/screenshots.ts';

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

test('manage: guided set-up', async ({ openApp, backend }) => {
  const page = await openApp({ timezoneId: 'Europe/London' });
  await page.getByRole('heading', { name: 'Pick your sport' }).waitFor();
  await captureScreen(page, 'setup-welcome');
  await completeSetupSteps(page, backend, (step) => captureScreen(page, `setup-${step}`));
  await pressButton(page, 'Back');
  for (const name of ['Mill Park 1', 'Mill Park 2']) await page.getByRole('checkbox', { name }).click();
  for (const time of ['14:00', '16:00', '18:00']) await pressButton(page, `Remove ${time}`);
  await pressButton(page, 'Preview schedule');
  await captureScreen(page, 'setup-preview-warnings');
  await page.restartApp();
  await page.getByRole('button', { name: 'Generate a schedule' }).waitFor();
  await captureScreen(page, 'setup-no-games');
  await pressButton(page, 'Manage');
  await captureScreen(page, 'setup-checklist');
});

test('manage: a running league', async ({ openApp, demo }) => {
  const { leagues } = await demo.staff.call(leaguesApi.searchLeagues, { query: { query: TWO_SEASON_LEAGUE_NAME } });
  const leagueId = leagues[0].id;
  const fanPage = await openApp({ leagueId });
  await pressButton(fanPage, 'Past seasons');
  await captureScreen(fanPage, 'manage-past-seasons');
  await pressButton(fanPage, 'Back');
  await pressButton(fanPage, 'Leagues');
  await fanPage.getByRole('searchbox').fill('Nowhere');
  await fanPage.getByText('No leagues found').waitFor();
  await captureScreen(fanPage, 'manage-finder');

  const staffPage = await openApp({ leagueId, user: demo.staff });
  await pressButton(staffPage, 'Account');
  await captureScreen(staffPage, 'manage-account');
  await staffPage.route('**/leagues/**', (route) => route.abort());
  await pressButton(staffPage.getByRole('dialog'), TWO_SEASON_LEAGUE_NAME);
  await captureScreen(staffPage, 'manage-offline');

  const buttonsByScreen = {
    home: [],
    attention: [/Results missing/],
    schedule: [/^Schedule/],
    matchday: [/^Schedule/, /Matchday 4 /],
    'add-game': [/^Schedule/, 'Add a game', 'Add game'],
    teams: [/^Teams/],
    team: [/^Teams/, 'Foundry Five'],
    'delete-team': [/^Teams/, 'Foundry Five', 'Delete team'],
    transfer: [/^Transfer/],
    seasons: [/^Seasons/],
    'new-season': [/^Seasons/, 'Start a new season'],
    'time-zone': [/League details/, 'Time zone:'],
  };
  for (const [name, buttonNames] of Object.entries(buttonsByScreen)) {
    const page = await openApp({ leagueId, user: demo.staff, path: `/league/${leagueId}/manage` });
    await page.getByRole('heading', { name: 'Needs attention' }).waitFor();
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
    await captureScreen(page, `manage-${name}`);
    await page.close();
  }
});

test('manage: a playoff round', async ({ openApp, demo }) => {
  const leagueId = demo.getLeague('volleyball').league.id;
  const page = await openApp({ leagueId, user: demo.staff, path: `/league/${leagueId}/manage/schedule` });
  await pressButton(page, /^Halbfinale/);
  await page.getByRole('button', { name: 'Edit rounds' }).waitFor();
  await captureScreen(page, 'manage-playoff-round');
});
