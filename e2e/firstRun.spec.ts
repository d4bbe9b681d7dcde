import sharp from 'sharp';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import buildServer from '../server/test/support/buildServer.ts';
import { createDeployment } from '../server/test/support/production.ts';
import { getVisibleText, openTab, submitSignInForm } from './support/actions.ts';
import { confirmDialog, getButtonContaining, pickOption, pressButtons } from './support/controls.ts';
import { createEmail, expect, test as base } from './support/fixtures.ts';
import { chooseImage } from './support/images.ts';
import { completeSetupSteps } from './support/leagueSetup.ts';

// The built server on an empty database replaces the dev backend.
const test = base.extend({
  backend: [
    async ({}, provide) => {
      buildServer();
      const deployment = await createDeployment();
      await provide(await deployment.startServer());
      await deployment.close();
    },
    { scope: 'worker' },
  ],
});

const fillField = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

/** Counts clicks, and each focus of a text field as one more tap. */
function installTapCounter() {
  window.tapCount = 0;
  document.addEventListener('pointerdown', () => window.tapCount++, true);
  document.addEventListener('focusin', ({ target }) => target.matches('input, textarea') && window.tapCount++);
}

/** Presses a share button and returns the path of the link that it copied. */
async function copySharedPath(page, buttonName) {
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await pressButtons(page, buttonName);
  await expect.poll(readClipboard).not.toBe('');
  return new URL(await readClipboard()).pathname;
}

test('the first user of a production server runs a season by taps alone', async ({ openApp, backend }) => {
  test.slow();
  const page = await openApp({
    timezoneId: 'Europe/Madrid',
    permissions: ['clipboard-read', 'clipboard-write'],
    prepare: (newPage) => newPage.addInitScript(installTapCounter),
  });
  await pressButtons(page, 'Search all leagues');
  await expect(getVisibleText(page, 'No leagues found')).toBeVisible();
  await page.restartApp();

  const params = await test.step('set-up takes at most 30 taps', async () => {
    await completeSetupSteps(page, backend, async (step) => {
      if (step !== 'details') return;
      const logo = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
      await chooseImage(page, await logo.png().toBuffer());
      await getButtonContaining(page, 'Remove logo').waitFor();
    });
    await pressButtons(page, 'Publish 218 games');
    await expect(getButtonContaining(page, /Park behind the clubhouse/).first()).toBeVisible();
    expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(30);
    return { leagueId: (await backend.guest.call(leaguesApi.searchLeagues, {})).leagues[0].id };
  });
  const getLeague = () => backend.guest.call(leaguesApi.getLeague, { params });
  const { games } = await backend.guest.call(gamesApi.listLeagueGames, { params });
  expect(new Set(games.map((game) => game.homeTeamId + game.awayTeamId)).size).toBe(90 + 72 + 56);
  expect(await getLeague()).toMatchObject({ timeZone: 'Europe/Madrid', logoUrl: expect.any(String) });

  await test.step('a team in the wrong division gets a new schedule', async () => {
    await pressButtons(page, 'Manage', /^Teams/, 'Ironworks');
    await pickOption(page, 'Division:', 'Second');
    await expect(page.getByRole('switch', { name: 'Delete its 18 unplayed games' })).toBeChecked();
    await pressButtons(page, 'Move team', /^Generate$/, 'Preview schedule', 'Publish 16 games', 'Manage');
  });

  await test.step('an invited captain loads the roster', async () => {
    await pressButtons(page, 'Invite the captains', 'Add your name');
    await fillField(page, 'Display name', 'Sam Field');
    await pressButtons(page, 'Save name', /Ashford Town/);
    const captainPage = await openApp({ path: await copySharedPath(page, 'Invite a captain') });
    await expect(getVisibleText(captainPage, 'Sam Field invites you')).toBeVisible();
    await pressButtons(captainPage, 'Sign in to accept');
    await submitSignInForm(captainPage, backend, createEmail());
    await fillField(captainPage, 'Your name', 'Callum Reid');
    await pressButtons(captainPage, 'Accept invitation');
    await openTab(captainPage, 'Games');
    await getButtonContaining(captainPage, 'Leaders').waitFor();
    await pressButtons(captainPage, 'Edit team', /^Roster/, 'Paste a list');
    await fillField(captainPage, 'Names and numbers', '7 Ana López');
    await pressButtons(captainPage, 'Add 1 player');
    await expect(getButtonContaining(captainPage, /Ana López/)).toBeVisible();
    await captainPage.close();
    await pressButtons(page, 'Back', 'Back');
  });

  const fanPage = await openApp({ path: await copySharedPath(page, 'Share league') });

  await test.step('news, a sponsor, a statistic and a sanction reach a fan', async () => {
    await pressButtons(page, /^News/, 'Write a post');
    await fillField(page, 'Title', 'Welcome to the league');
    await fillField(page, 'Text', 'Bring both kits.');
    await page.getByRole('switch', { name: 'Pin to the top' }).click();
    await pressButtons(page, 'Publish');
    await getButtonContaining(page, /Welcome to the league/).waitFor();
    await pressButtons(page, 'Back', /^Sponsors/, 'Add sponsor');
    await fillField(page, 'Name', 'Quay Bakery');
    await pressButtons(page, 'Save sponsor');
    await getButtonContaining(page, 'Add sponsor').waitFor();
    await pressButtons(page, 'Back', /^Statistics/, 'Create a statistic');
    await fillField(page, 'Name', 'Fair play awards');
    await fillField(page, 'Ana López', '2');
    await pressButtons(page, 'Save');
    await getButtonContaining(page, 'New statistic').waitFor();
    await pressButtons(page, 'Back', /^Discipline/);
    await pickOption(page, 'Add sanction', 'Brook Rovers');
    await pressButtons(page, 'Add players');
    await fillField(page, 'Names and numbers', 'Ben Cole');
    await pressButtons(page, 'Add 1 player');
    await pickOption(page, 'Player:', 'Ben Cole');
    await fillField(page, 'Reason', 'Dissent');
    await pressButtons(page, 'Save sanction');
    await getVisibleText(page, '1 player suspended').waitFor();

    await pressButtons(fanPage, 'Leaders');
    await expect(getVisibleText(fanPage, 'Ana López')).toBeVisible();
    await openTab(fanPage, 'Teams');
    await expect(getVisibleText(fanPage, 'Welcome to the league')).toBeVisible();
    await expect(getVisibleText(fanPage, 'Quay Bakery')).toBeVisible();
    await pressButtons(fanPage, /^Brook Rovers/);
    await fanPage.getByRole('tab', { name: 'Discipline' }).click();
    await expect(getVisibleText(fanPage, 'Dissent')).toBeVisible();
  });

  await test.step('a postponed matchday needs attention', async () => {
    await pressButtons(page, 'Back', /^Schedule/, /Matchday 2 /);
    await page.getByRole('radio', { name: 'First' }).click();
    await page.getByRole('radio', { name: 'Postpone' }).click();
    await pressButtons(page, 'Postpone 4 games');
    await expect(getButtonContaining(page, /Matchday 2 /)).toContainText('4 postponed');
    await pressButtons(page, 'Back');
    await expect(getButtonContaining(page, /Postponed, no new date/)).toContainText('4');
  });

  await test.step('a playoff result shows under the name of its round', async () => {
    await pressButtons(page, /^Brackets/, 'New bracket', /^Semi-finals/);
    await fillField(page, 'Round name', 'Harbour Four');
    await pressButtons(page, 'Create bracket', /Harbour Four.*Ashford Town/, 'Enter result');
    await fillField(page, 'Final score, Ashford Town', '2');
    await fillField(page, 'Final score, Dockside FC', '1');
    await pressButtons(page, 'Save result');
    await openTab(fanPage, 'Teams');
    await pressButtons(fanPage, 'View bracket');
    await expect(getButtonContaining(fanPage, /Harbour Four.*Ashford Town.*winner/)).toBeVisible();
  });

  await test.step('the next season starts with promotion, and can be taken back', async () => {
    await openTab(page, 'Games');
    await pressButtons(page, /^Manage$/, /^Seasons/, 'Start a new season');
    await pickOption(page, /Ashford Town/, 'First');
    await pickOption(page, /Lakeside/, 'Premier');
    await pressButtons(page, 'Start season');
    await expect(getButtonContaining(page, 'Generate a schedule')).toBeVisible();
    const { divisions, teams } = await getLeague();
    expect(divisions.map(({ id }) => teams.filter(({ divisionId }) => divisionId === id).length)).toEqual([9, 9, 9]);
    expect(teams.find(({ name }) => name === 'Lakeside').divisionId).toBe(divisions[0].id);

    await pressButtons(page, 'Manage', /^Seasons/, /Current season/, 'Delete season');
    await confirmDialog(page, 'Delete');
    await getButtonContaining(page, 'Start a new season').waitFor();
    expect(await getLeague()).toMatchObject({
      seasons: [{ id: games[0].seasonId }],
      brackets: [{ name: 'Premier playoffs' }],
    });
  });
});
