import { invitationsApi } from '@homestand/domain/api/invitations';
import { CAPTAIN_TEAM_NAME } from '../../dev/demo/steps/teams.ts';
import { getVisibleText } from '../support/actions.ts';
import { createTestLeague } from '../support/fixtures.ts';
import { chooseImage } from '../support/images.ts';
import { captureScreen, test } from '../support/screenshots.ts';

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

async function captureWithText(page, text, name) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, name);
}

test('teams tab and team page', async ({ openApp, demo }) => {
  const page = await openApp({ leagueId: demo.getLeague('football').league.id, path: '/teams' });
  await captureWithText(page, 'Premier', 'teams');
  await page.getByRole('searchbox').fill('ro');
  await page.getByRole('radio', { name: 'Men', exact: true }).click();
  await captureWithText(page, /^Players$/, 'teams-search');
  await pressButton(page, /^Royal Oak/);
  await captureWithText(page, 'Upcoming', 'team');
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await captureScreen(page, 'team-upcoming');
  page.network.setOffline(true);
  await page.restartApp('/teams');
  await page.getByRole('searchbox').fill('harbour');
  await captureWithText(page, 'needs a connection', 'teams-offline');
});

test('team editing', async ({ openApp, demo }) => {
  const team = demo.getLeague('football').league.teams.find(({ name }) => name === CAPTAIN_TEAM_NAME);
  const page = await openApp({ user: demo.staff, path: `/team/${team.id}?tab=roster` });
  await captureWithText(page, '#1', 'team-roster');
  await pressButton(page, 'Edit team');
  await pressButton(page, /Name, colour/);
  await captureWithText(page, 'Save team', 'team-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit roster');
  await captureWithText(page, 'Paste a list', 'team-roster-editor');
  await pressButton(page, /#2$/);
  await chooseImage(page, Buffer.from('not a picture'));
  await captureWithText(page, "can't be read", 'team-player-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Paste a list');
  await page
    .getByRole('textbox')
    .fill('Saturday squad:\n1. Ana López #21 ⚽\n2. Ruiz, Bea 7\n3. Maximiliano Castellanos-Villareal de la Fuente');
  await captureWithText(page, 'Preview', 'team-roster-paste');
});

test('members and invitations', async ({ openApp, demo }) => {
  const { league } = demo.getLeague('football');
  const params = { teamId: league.teams.find(({ name }) => name === CAPTAIN_TEAM_NAME).id };
  const { id, token } = await demo.staff.call(invitationsApi.createTeamInvitation, {
    params,
    body: { role: 'captain' },
  });
  const staffPage = await openApp({ user: demo.staff, path: `/league/${league.id}/members` });
  await captureWithText(staffPage, 'Invite staff', 'league-members');
  await pressButton(staffPage, /Callum Reid/);
  await captureWithText(staffPage, 'Invite a captain', 'team-members');
  const page = await openApp({ path: `/invite/${token}` });
  await captureWithText(page, 'Sign in to accept', 'invitation');
  await demo.staff.call(invitationsApi.revokeTeamInvitation, { params: { ...params, invitationId: id } });
  await page.reload();
  await captureWithText(page, 'Invitation revoked', 'invitation-revoked');
});

test('team page: loading, error and empty', async ({ openApp, backend }) => {
  const name = 'Asociación Deportiva y Cultural de Antiguos Alumnos de San Martín de Porres U17';
  const { teams } = await createTestLeague(backend, { teamNames: [name] });
  const heldRoutes = [];
  const page = await openApp({
    path: `/team/${teams[name].id}`,
    prepare: (newPage) => newPage.route('**/teams/*/games*', (route) => heldRoutes.push(route)),
  });
  await captureWithText(page, name, 'team-loading');
  await page.route('**/teams/*/games*', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await captureWithText(page, 'No connection', 'team-error');
  await page.unrouteAll();
  await page.reload();
  await captureWithText(page, 'No games scheduled', 'team-empty');
});
