import { gamesApi } from '@homestand/domain/api/games';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { TEST_LOGINS } from '../../dev/testLogins.ts';
import { createTestGroup, getOperator } from '../../server/test/support/pickup.ts';
import { getVisibleText } from '../support/actions.ts';
import { getButton } from '../support/controls.ts';
import { captureScreen, test } from '../support/screenshots.ts';

async function captureWithText(page, name, expectedText) {
  await getVisibleText(page, expectedText).first().waitFor();
  await captureScreen(page, name);
}

test('pickup: a running group', async ({ openApp, demo, backend }) => {
  const organiser = await backend.signIn(TEST_LOGINS.organiser);
  const [leagueId] = (await organiser.call(pickupGroupsApi.listGroups, {})).leagueIds;
  const { games } = await organiser.call(gamesApi.listLeagueGames, { params: { leagueId } });
  const nextId = games.find(({ status }) => status === 'scheduled').id;
  const groupPath = `/pickup/${leagueId}`;
  const page = await openApp({ path: '/pickup', user: organiser });
  await captureWithText(page, 'pickup-list', 'members');
  for (const [name, path, expectedText] of [
    ['schedule', groupPath, 'Join waiting list'],
    ['standings', `${groupPath}?tab=standings`, 'Big Dave'],
    ['leaders', `${groupPath}?tab=leaders`, 'See all'],
    ['chat', `${groupPath}?tab=chat`, 'Pitch 2'],
    ['payments', `${groupPath}?tab=payments`, 'To collect'],
    ['charge', `${groupPath}/charge?gameId=${games.findLast(({ status }) => status === 'final').id}`, 'Who pays'],
    ['payment-history', `${groupPath}/payment-history`, 'Recorded'],
    ['members', `${groupPath}/members`, 'Organisers'],
    ['settings', `${groupPath}/settings`, 'Currency'],
    ['new-date', `${groupPath}/new-date`, 'Player limit'],
    ['game', `/game/${nextId}`, "Who's playing"],
  ]) {
    await page.goto(path);
    await captureWithText(page, `pickup-${name}`, expectedText);
  }
  await getButton(page, 'Build teams').click();
  await getButton(page, 'By record').click();
  await captureScreen(page, 'pickup-team-builder');
  await getButton(page, 'Save teams').click();
  await getButton(page, 'Change teams').evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'pickup-teams');

  const memberPage = await openApp({ path: `${groupPath}?tab=payments`, user: demo.fan });
  await captureWithText(memberPage, 'pickup-payments-member', 'You owe');
  memberPage.network.setOffline(true);
  await memberPage.restartApp(`${groupPath}?tab=standings`);
  await captureWithText(memberPage, 'pickup-offline', 'No connection');
});

test('pickup: first steps', async ({ openApp, backend }) => {
  const { organiser, group } = await createTestGroup(backend, {
    name: 'Asociación de Veteranos de los Jueves por la Noche',
  });
  const page = await openApp({ user: organiser });
  await captureWithText(page, 'pickup-welcome', 'Pickup groups');
  await page.goto(`/pickup/${group.id}`);
  await captureWithText(page, 'pickup-empty', 'No dates scheduled');
  await page.goto('/join/AC3K9X');
  await getButton(page, 'Join group').click();
  await captureWithText(page, 'pickup-join', 'Code not found');
  await page.goto(`${backend.url}/join/${group.code}`);
  await captureScreen(page, 'pickup-join-page');
});

test('My team', async ({ openApp, demo, backend }) => {
  const page = await openApp({ path: '/my-team', user: await backend.signIn(TEST_LOGINS.teamAdmin) });
  await captureWithText(page, 'my-team', 'Score live');
  await getButton(page, 'Schedule a game').click();
  await captureWithText(page, 'my-team-opponent', 'At home');

  await getButton(page, 'Back').click();
  await getButton(page, 'Edit team').click();
  await page.getByRole('button', { name: 'Team settings' }).click();
  await captureWithText(page, 'my-team-settings', 'Delete team');

  const fanPage = await openApp({ path: '/my-team', user: demo.fan });
  await captureWithText(fanPage, 'my-team-uninvited', 'By invitation');
  const { token } = await (await getOperator(backend)).call(standaloneTeamsApi.createInvitation, {});
  await fanPage.goto(`/invite/${token}`);
  await captureWithText(fanPage, 'my-team-invitation', 'Accept invitation');
});
