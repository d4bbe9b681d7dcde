import { chatApi } from '@homestand/domain/api/chat';
import { gamesApi } from '@homestand/domain/api/games';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { createTestGroup, signInNamedUser } from '../server/test/support/pickup.ts';
import { getVisibleText, submitSignInForm } from './support/actions.ts';
import { longPressMessage } from './support/chat.ts';
import { enterEvent, finishGame } from './support/console.ts';
import { getButton } from './support/controls.ts';
import { createEmail, expect, test } from './support/fixtures.ts';
import { pickDateNextMonth } from './support/pickup.ts';
import { fillScores, submitResult } from './support/resultForm.ts';

const getGroup = (page, name) => page.getByRole('group', { name, exact: true });
const openGroupTab = (page, name) => page.getByRole('tab', { name }).click();
const navigateBack = (page) => getButton(page, 'Back').click();
const openDate = (page) => page.getByRole('button', { name: /18:00 · The Cage/ }).click();

test('acceptance 10: a valid code opens the group, and an invalid one shows "Code not found"', async ({
  backend,
  openApp,
}) => {
  const { group } = await createTestGroup(backend);
  const page = await openApp();
  await getButton(page, 'Pickup groups').click();
  await getButton(page, 'Join with a code').click();
  const codeInput = page.getByRole('textbox', { name: 'Group code' });
  await codeInput.fill('NOPE00');
  await getButton(page, 'Join group').click();
  await submitSignInForm(page, backend, createEmail());
  await expect(page.getByText('Code not found')).toBeVisible();

  await codeInput.fill([...group.code.toLowerCase()].join(' '));
  await getButton(page, 'Join group').click();
  await expect(page.getByRole('heading', { name: group.name })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Schedule', 'Standings', 'Leaders', 'Chat', 'Stories', 'Payments']);
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();

  page.network.setOffline(true);
  await page.restartApp();
  await page.getByRole('button', { name: group.name }).click();
  await expect(page.getByRole('heading', { name: group.name })).toBeVisible();
});

test('three users run a week', async ({ backend, openApp }) => {
  test.slow();
  const [olga, ana, ben] = await Promise.all(['Olga', 'Ana', 'Ben'].map((name) => signInNamedUser(backend, name)));
  const page = await openApp({ path: '/pickup', user: olga });
  await getButton(page, 'Create a group').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Thursday Five');
  await getButton(page, 'Create group').click();
  const code = await page.getByText(/^[A-Z0-9]{6}$/).textContent();
  const [anaPage, benPage] = [
    await openApp({ path: `/join/${code}`, user: ana }),
    await openApp({ path: `/join/${code}`, user: ben }),
  ];

  await test.step('join and schedule', async () => {
    for (const memberPage of [anaPage, benPage]) await getButton(memberPage, 'Join group').click();
    await expect(page.getByText('Football · 3 members')).toBeVisible();
    await getButton(page, 'Schedule a date').click();
    await pickDateNextMonth(page);
    await page.getByRole('textbox', { name: 'Place' }).fill('The Cage');
    await page.getByRole('textbox', { name: 'Player limit' }).fill('2');
    await getButton(page, 'Schedule 1 date').click();
  });

  await test.step('RSVP and waiting list', async () => {
    for (const memberPage of [page, anaPage]) await memberPage.getByRole('radio', { name: "Yes, I'm in" }).click();
    await benPage.getByRole('radio', { name: 'Join waiting list' }).click();
    await expect(benPage.getByText("You're 1st on the waiting list")).toBeVisible();
    await page.getByRole('radio', { name: "No, I'm out" }).click();
    await expect(benPage.getByRole('radio', { name: "Yes, I'm in" })).toBeChecked();
  });

  await test.step('build teams', async () => {
    await openDate(page);
    await expect(getGroup(page, 'In')).toContainText(/Ana.*Ben/);
    for (const name of ['Build teams', 'Save teams']) await getButton(page, name).click();
    await expect(page.getByText('Nobody is on a team yet.')).toBeVisible();
    for (const name of [
      'By record',
      'At random',
      'Leave out Ana',
      'Leave out Ben',
      'Add Ana',
      'Add Ben',
      'Add Olga',
      'Move Olga to Blues',
      'Save teams',
    ])
      await getButton(page, name).click();
    await openDate(anaPage);
    await expect(getGroup(anaPage, 'Blues line-up')).toContainText(/Ben.*Olga/);
  });

  await test.step('a member scores and the organiser corrects', async () => {
    await getButton(anaPage, 'Score live').click();
    await enterEvent(anaPage, 'Start 1st half');
    await enterEvent(anaPage, 'Goal, Reds', 'Ana');
    await enterEvent(anaPage, 'Sub (substitution), Blues', 'Ben', 'Olga');
    await finishGame(anaPage);
    await getButton(anaPage, 'Done').click();
    await expect(getGroup(anaPage, 'Reds 1–0 Blues')).toBeVisible();
    await expect(getButton(anaPage, 'Correct result')).toBeHidden();
    await openGroupTab(benPage, 'Standings');
    await expect(benPage.getByLabel(/^1st, Ana/)).toBeVisible();
    await getButton(page, 'Correct result').click();
    await fillScores(page, { homeTeam: { name: 'Reds' }, awayTeam: { name: 'Blues' } }, { 'Final score': [1, 2] });
    await submitResult(page);
    await expect(benPage.getByLabel(/^3rd, Ana/)).toBeVisible();
  });

  await test.step('split the cost and mark paid', async () => {
    await getButton(page, 'Split the cost').click();
    await page.getByRole('textbox', { name: 'Total (EUR)' }).fill('100,00');
    await expect(page.getByText('1 × €33.34 + 2 × €33.33 = €100.00')).toBeVisible();
    await getButton(page, 'Save cost').click();
    await openGroupTab(benPage, 'Payments');
    await expect(getGroup(benPage, 'You owe €33.33')).toBeVisible();
    await expect(getButton(page, 'Save cost')).toBeHidden();
    await navigateBack(page);
    await openGroupTab(page, 'Payments');
    await page.getByRole('checkbox', { name: /Ben/ }).click();
    await expect(getGroup(benPage, 'You owe €0.00')).toBeVisible();
    await expect(getGroup(page, 'To collect €66.67')).toBeVisible();
  });

  await test.step('report a chat message', async () => {
    const [channelId] = (await ana.call(pickupGroupsApi.listGroups, {})).leagueIds;
    await openGroupTab(benPage, 'Chat');
    await ana.call(chatApi.sendMessage, { params: { channelId }, body: { text: 'You cheated' } });
    await longPressMessage(benPage, 'You cheated');
    await benPage.getByRole('button', { name: 'Report message' }).click();
    await benPage.getByRole('radio', { name: 'Harassment or bullying' }).click();
    await getButton(benPage, 'Send report').click();
    await openGroupTab(page, 'Schedule');
    await getButton(page, 'Review').click();
    await expect(getVisibleText(page, 'You cheated')).toBeVisible();
  });

  await anaPage.goto('/');
  await anaPage.getByRole('button', { name: /Thursday Five/ }).click();
  await expect(anaPage.getByRole('heading', { name: 'Thursday Five' })).toBeVisible();
});

test('a member scores offline without line-ups, and removal deletes the group from their phone', async ({
  backend,
  openApp,
}) => {
  const { organiser, group, params, addMember, addDate } = await createTestGroup(backend);
  const ana = await addMember('Ana');
  const gameId = await addDate({ venueName: 'The Cage' });
  await organiser.call(chatApi.sendMessage, { params: { channelId: group.id }, body: { text: 'Gate code 4417' } });
  const page = await openApp({ path: `/pickup/${group.id}?tab=chat`, user: ana });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Gate code');
  await page.restartApp(`/game/${gameId}/score`);
  await enterEvent(page, 'Start 1st half');
  page.network.setOffline(true);
  await enterEvent(page, 'Goal, Blues', 'Olga');
  await finishGame(page);
  page.network.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Result published' })).toBeVisible({ timeout: 20_000 });
  expect(await organiser.call(gamesApi.getGame, { params: { gameId } })).toMatchObject({
    status: 'final',
    awayScore: 1,
  });

  await page.restartApp(`/pickup/${group.id}`);
  await expect(page.getByRole('heading', { name: group.name })).toBeVisible();
  await organiser.call(pickupGroupsApi.removePlayer, { params: { ...params, playerId: ana.playerId } });
  await expect(page.getByText("You're not in this group")).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Gate code|The Cage|Olga|Test Group/);
});
