import sharp from 'sharp';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { teamsApi } from '@homestand/domain/api/teams';
import { drawCrest } from '../dev/demo/drawCrest.ts';
import { getVisibleText, openTab, submitSignInForm } from './support/actions.ts';
import { confirmDialog, getButton } from './support/controls.ts';
import { createEmail, createTestLeague, expect, getInstantFromNow, test } from './support/fixtures.ts';
import { chooseImage } from './support/images.ts';

const createPicture = async () =>
  sharp(await drawCrest({ name: 'Harbour', color: '#0369a1' }, 0))
    .resize(800)
    .toBuffer();

test('a fan finds teams and players, and opens a team offline', async ({ openApp, backend }) => {
  const { league, addDivision, addPlayer, addGame, addResult } = await createTestLeague(backend);
  await addDivision('Under 17', ['Águilas'], 'Youth');
  await addPlayer('Alpha', 'Inés Aguilar', 9);
  await addResult('Alpha', 'Bravo', 1, 3, { startAt: getInstantFromNow(-7) });
  await addGame('Bravo', 'Charlie', { startAt: getInstantFromNow(7) });
  const page = await openApp({ leagueId: league.id, viewport: { width: 320, height: 568 } });
  await getButton(page, /Bravo vs Charlie/).waitFor();
  await openTab(page, 'Teams');

  await page.getByRole('searchbox').fill('AGUÍL');
  await expect(getButton(page, /Inés Aguilar/)).toContainText('Alpha');
  await getButton(page, 'Follow Águilas').click();
  await page.getByRole('radio', { name: 'Youth' }).click();
  await expect(getButton(page, /Inés Aguilar/)).toBeHidden();
  await expect(getButton(page, 'Unfollow Águilas')).toBeVisible();

  page.network.setOffline(true);
  await page.restartApp('/teams');
  await page.getByRole('searchbox').fill('brav');
  await expect(getVisibleText(page, 'Finding players needs a connection')).toBeVisible();
  await getButton(page, 'Bravo').click();
  await expect(getButton(page, /Bravo vs Charlie/)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, /Alpha.*Win 3–1/)).toBeVisible();
  page.network.setOffline(false);
  await expect(getVisibleText(page, '1st')).toBeVisible({ timeout: 30_000 });
});

test("a name's suffix follows its last word, and stays visible when the name is truncated", async ({
  openApp,
  backend,
}) => {
  const wrappedName = 'Royal Oak & Railway Tavern B';
  const truncatedName = 'Asociación Deportiva y Cultural de Antiguos Alumnos de San Martín U17';
  const { league, addGame } = await createTestLeague(backend, { teamNames: [wrappedName, truncatedName] });
  await addGame(wrappedName, truncatedName);
  const page = await openApp({ leagueId: league.id, viewport: { width: 320, height: 844 } });
  await expect(getVisibleText(page, 'U17', { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(getVisibleText(page, wrappedName, { exact: true })).toBeVisible();
  await page.setViewportSize({ width: 820, height: 844 });
  await expect(getVisibleText(page, truncatedName, { exact: true })).toBeVisible();
});

test('staff invite a captain, who signs in and edits the roster until removed', async ({ openApp, backend }) => {
  const { staff, league } = await createTestLeague(backend);
  const staffPage = await openApp({
    user: staff,
    path: `/league/${league.id}/members`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(staffPage, /Alpha/).click();
  await getButton(staffPage, 'Invite a captain').click();
  await expect(staffPage.getByText('Link copied')).toBeVisible();
  const { pathname } = new URL(await staffPage.evaluate(() => navigator.clipboard.readText()));

  const page = await openApp({ path: pathname });
  await expect(getVisibleText(page, 'to join as captain')).toBeVisible();
  await getButton(page, 'Sign in to accept').click();
  await submitSignInForm(page, backend, createEmail());
  await page.getByRole('textbox', { name: 'Your name' }).fill('Callum Reid');
  await getButton(page, 'Accept invitation').click();
  await page.getByRole('tab', { name: 'Roster' }).click();
  await getButton(page, 'Edit roster').click();
  await getButton(page, 'Paste a list').click();
  await page.getByRole('textbox').fill('Squad:\n7 Ana López\nBea Ruiz #9\nbea ruiz');
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText('Listed twice');
  await getButton(page, 'Add 2 players').click();
  await getButton(page, /Bea Ruiz/).click();
  await page.getByRole('textbox', { name: 'Number' }).fill('1');
  await getButton(page, 'Remove from roster').click();
  await confirmDialog(page, 'Remove');
  await getButton(page, /Ana López/).click();
  await page.getByRole('textbox', { name: 'Number' }).fill('10');
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, /#\d/)).toHaveText([/Ana López#10/]);

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Edit team')).toBeVisible();
  await expect(getButton(page, 'Unfollow Alpha')).toBeVisible();
  await getButton(staffPage, 'Remove Callum Reid').click();
  await confirmDialog(staffPage, 'Remove');
  await expect(getButton(staffPage, 'Remove Callum Reid')).toBeHidden();
  await expect(getButton(page, 'Edit team')).toBeHidden();
  await page.restartApp(pathname);
  await expect(getVisibleText(page, 'Invitation already used')).toBeVisible();
});

test('a revoked staff link says so', async ({ openApp, backend }) => {
  const { staff, league, params } = await createTestLeague(backend);
  const { token } = await staff.call(invitationsApi.createLeagueInvitation, { params });
  const staffPage = await openApp({ user: staff, path: `/league/${league.id}/members` });
  await getButton(staffPage, 'Revoke').click();
  await confirmDialog(staffPage, 'Revoke');
  await expect(staffPage.getByText('Link for one person')).toBeHidden();
  await expect(getVisibleText(await openApp({ path: `/invite/${token}` }), 'Invitation revoked')).toBeVisible();
});

test('a captain changes name, colour and logo, after a bad image and a taken name', async ({ openApp, backend }) => {
  const { teams, addTeamMember } = await createTestLeague(backend);
  const page = await openApp({ user: await addTeamMember('Alpha'), path: `/team/${teams.Alpha.id}` });
  await getButton(page, 'Edit team').click();
  await getButton(page, /Name, colour and logo/).click();
  await chooseImage(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText("can't be read as a picture");
  await chooseImage(page, await createPicture());
  await getButton(page, 'Remove logo').waitFor();
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.getByRole('textbox', { name: 'Team name' }).fill('Bravo');
  await getButton(page, 'Save team').click();
  await expect(page.getByRole('alert').first()).toContainText('already has a team with that name');
  await page.getByRole('textbox', { name: 'Team name' }).fill('Harbour Rovers');
  await getButton(page, 'Save team').click();
  await expect(page.getByRole('heading', { name: 'Harbour Rovers' })).toBeVisible();

  const team = await backend.guest.call(teamsApi.getTeam, { params: { teamId: teams.Alpha.id } });
  expect(team.color).toBe('#0f766e');
  const logo = sharp(await (await fetch(backend.url + team.logoUrl)).arrayBuffer());
  expect([(await logo.metadata()).width, (await logo.stats()).isOpaque]).toEqual([512, false]);
});

test("retrying a new player's failed photo upload adds the player once", async ({ openApp, backend }) => {
  const { staff, teams } = await createTestLeague(backend);
  const page = await openApp({ user: staff, path: `/team/${teams.Alpha.id}/roster` });
  await getButton(page, 'Add player').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana López');
  await chooseImage(page, await createPicture());
  await getButton(page, 'Remove photo').waitFor();
  await page.route('**/photo', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Save player').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Homestand");
  await getButton(page, 'Save player').click();
  await expect(getButton(page, /Ana López/)).toBeVisible();
  const { players } = await staff.call(teamsApi.listPlayers, { params: { teamId: teams.Alpha.id } });
  expect(players).toMatchObject([{ photoUrl: expect.stringMatching(/^\/images\//) }]);
});
