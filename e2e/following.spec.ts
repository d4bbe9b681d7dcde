import { followingApi } from '@homestand/domain/api/following';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { createScorer } from '../server/test/support/events.ts';
import { createFollower, fetchCalendarText, getFollowedTeamIds } from '../server/test/support/follows.ts';
import { getOfflineBar, getVisibleText, openTab, submitSignInForm } from './support/actions.ts';
import { getButton } from './support/controls.ts';
import { createTestLeague, expect, getInstantFromNow, test } from './support/fixtures.ts';
import {
  getScheduledNotifications,
  getShownNotifications,
  stubNotifications,
  tapLastNotification,
} from './support/notifications.ts';
import { chooseGameAction } from './support/resultForm.ts';

const getAccountSheet = (page) => page.getByRole('dialog', { name: 'Account' });
const getRowButtons = (page) => page.getByRole('group', { name: 'Followed teams' }).first().getByRole('button');
const getInstantAt = (dayCount, time) => `${getInstantFromNow(dayCount).slice(0, 10)}T${time}:00.000Z`;

test('acceptance 3: a starred team is in the followed list and its games are marked', async ({ openApp, backend }) => {
  const { league, teams, addGame, addTeamMember } = await createTestLeague(backend, {
    teamNames: ['Alpha', 'Bravo', 'Charlie', 'Delta', 'Echo'],
  });
  await addGame('Alpha', 'Bravo', { startAt: getInstantAt(1, '10:00') });
  await addGame('Charlie', 'Delta', { startAt: getInstantAt(1, '12:00') });
  await addGame('Echo', 'Bravo', { startAt: getInstantAt(1, '14:00') });
  const user = await addTeamMember('Echo', 'teamMember');
  const page = await openApp({
    leagueId: league.id,
    user,
    path: `/team/${teams.Alpha.id}`,
    prepare: stubNotifications('denied'),
  });

  await getButton(page, 'Follow Alpha').click();
  await openTab(page, 'Games');
  await expect(getRowButtons(page)).toHaveText([/Alpha/, /Edit/]);
  await expect(getButton(page, /Alpha vs Bravo/).getByLabel('Followed team')).toBeVisible();
  await expect(getButton(page, / vs /).getByLabel('Followed team')).toHaveCount(1);
  await page.getByRole('radio', { name: 'My teams' }).click();
  await expect(getButton(page, /Charlie vs Delta/)).toBeHidden();
  await expect(getButton(page, /(Alpha|Echo) vs Bravo/)).toHaveCount(2);

  await getButton(page, 'Account').click();
  await expect(getButton(getAccountSheet(page), 'Unfollow Alpha')).toBeVisible();
  await expect(getAccountSheet(page)).toContainText('Notifications are off');
  await expect.poll(() => getFollowedTeamIds(user)).toEqual([teams.Alpha.id]);
});

test("Standings opens on a followed team's division and highlights its row", async ({ openApp, backend }) => {
  const { league, addDivision } = await createTestLeague(backend);
  await addDivision('Under 17', ['Hawks', 'Owls']);
  const page = await openApp({ leagueId: league.id, path: '/teams' });
  await getButton(page, 'Follow Owls').click();
  await openTab(page, 'Standings');
  await expect(page.getByRole('radio', { name: 'Under 17' })).toBeChecked();
  const getTableRow = (teamName) => getButton(page, new RegExp(`${teamName}, points`)).locator('..');
  await expect(getTableRow('Owls')).toHaveCSS('background-color', 'rgb(238, 238, 238)');
  await expect(getTableRow('Hawks')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
});

test("a guest's follow merges at sign-in, reaches a second device, and is gone after sign-out", async ({
  openApp,
  backend,
}) => {
  const { league, teams } = await createTestLeague(backend);
  const user = await createFollower(backend, teams.Delta);
  const secondPage = await openApp({ leagueId: league.id, user });
  const page = await openApp({ leagueId: league.id, path: '/following' });
  await getButton(page, 'Follow Alpha').click();
  await getButton(page, 'Account').click();
  await submitSignInForm(page, backend, user.email);
  await expect(getRowButtons(secondPage)).toHaveText([/Delta/, /Alpha/, /Edit/]);

  await getButton(secondPage, 'Edit followed teams').click();
  await getButton(secondPage, 'Reorder').click();
  await getButton(secondPage, 'Move Alpha up').click();
  await expect(getRowButtons(page)).toHaveText([/Alpha/, /Delta/, /Edit/]);

  await getButton(page, 'Sign out').click();
  await page.restartApp('/following');
  await expect(getVisibleText(page, 'Who do you follow?')).toBeVisible();
  expect(await getFollowedTeamIds(user)).toEqual([teams.Alpha.id, teams.Delta.id]);
});

test('holding a crest and dragging it reorders the followed teams, and a tap still previews', async ({
  openApp,
  backend,
}) => {
  const { league, teams } = await createTestLeague(backend);
  const user = await createFollower(backend, teams.Alpha, teams.Bravo);
  const page = await openApp({ leagueId: league.id, user });
  await expect(getRowButtons(page)).toHaveText([/Alpha/, /Bravo/, /Edit/]);
  // react-native-sortables ignores a press until it positions its items absolutely, 100 ms after measuring them.
  await getRowButtons(page)
    .and(page.locator('[aria-label="Followed teams"] [style*="position: absolute"] *'))
    .first()
    .hover();
  const { x, y, width } = await getRowButtons(page).first().boundingBox();
  const getWidth = async () => (await getRowButtons(page).first().boundingBox()).width;
  await page.mouse.down();
  await expect.poll(getWidth).toBeGreaterThan(width);
  await page.mouse.move(x + 1.9 * width, y + width / 2, { steps: 10 });
  await page.mouse.up();
  await expect.poll(() => getFollowedTeamIds(user)).toEqual([teams.Bravo.id, teams.Alpha.id]);
  await expect(getRowButtons(page)).toHaveText([/Bravo/, /Alpha/, /Edit/]);
  await expect(page.getByRole('dialog')).toBeHidden();

  await getRowButtons(page).first().click();
  await expect(page.getByRole('dialog', { name: 'Bravo' })).toBeVisible();
});

test('a team whose schedule is not downloaded is not said to have no games', async ({ openApp, backend }) => {
  const { league, teams } = await createTestLeague(backend);
  let releaseFeed;
  const feedRelease = new Promise((resolve) => (releaseFeed = resolve));
  const page = await openApp({
    leagueId: league.id,
    user: await createFollower(backend, teams.Alpha),
    prepare: (newPage) => newPage.route(/\/following\?/, (route) => feedRelease.then(() => route.continue())),
  });
  await getVisibleText(page, 'No games scheduled').waitFor();
  await openTab(page, 'Following');
  await expect(getVisibleText(page, "The schedule hasn't been downloaded yet.")).toBeVisible();
  releaseFeed();
  await expect(getVisibleText(page, 'No game scheduled')).toBeVisible();
});

test('offline from a cold start, games are one tap away, and changes sync on reconnect', async ({
  openApp,
  backend,
}) => {
  const { league, teams, addGame } = await createTestLeague(backend);
  const other = await createTestLeague(backend, { sport: 'basketball', teamNames: ['Hawks', 'Owls'] });
  await addGame('Alpha', 'Bravo', { startAt: getInstantFromNow(1) });
  await addGame('Charlie', 'Delta', { startAt: getInstantFromNow(2) });
  await other.addResult('Hawks', 'Owls', 61, 58, { startAt: getInstantFromNow(-3) });
  await other.addGame('Owls', 'Hawks', { startAt: getInstantFromNow(3) });
  const { id: gameId } = await other.addGame('Hawks', 'Owls', { startAt: getInstantFromNow(2) });
  await other.staff.call(scheduleApi.updateGame, { params: { gameId }, body: { status: 'cancelled' } });
  const user = await createFollower(backend, teams.Alpha, other.teams.Hawks, teams.Bravo);
  const page = await openApp({ leagueId: league.id, user, prepare: stubNotifications('granted') });
  await expect(getButton(page, /Alpha vs Bravo/)).toBeVisible();
  await expect
    .poll(() => getScheduledNotifications(page))
    .toMatchObject([{ title: 'Alpha vs Bravo' }, { title: 'Owls vs Hawks' }]);

  page.network.setOffline(true);
  await page.restartApp();
  await expect(getOfflineBar(page)).toBeVisible();
  await getButton(page, 'Hawks').click();
  const preview = page.getByRole('dialog', { name: 'Hawks' });
  await expect(preview).toContainText(/Cancelled: .* against Owls/);
  await expect(getButton(preview, /Owls vs Hawks/)).toBeVisible();
  await expect(getButton(preview, /Hawks 61–58 Owls/)).toBeVisible();
  await getButton(preview, 'Unfollow Hawks').click();

  await page.restartApp('/find-teams');
  await getButton(page, 'Follow Charlie').click();
  await page.restartApp('/following');
  await expect(getButton(page, /^Charlie vs Delta/)).toBeVisible();
  await expect(getButton(page, /Hawks/)).toHaveCount(0);

  // Another device unfollows a team that this one still lists.
  await user.call(followingApi.unfollowTeam, { params: { teamId: teams.Bravo.id } });
  page.network.setOffline(false);
  await expect(getRowButtons(page)).toHaveText([/Alpha/, /Charlie/, /Edit/]);
  expect(await getFollowedTeamIds(user)).toEqual([teams.Alpha.id, teams.Charlie.id]);
});

test('moving a game changes the tab, the alert, the reminder and the calendar feed', async ({ openApp, backend }) => {
  const { staff, params, teams, addGame } = await createTestLeague(backend);
  const other = await createTestLeague(backend, { sport: 'basketball', teamNames: ['Hawks', 'Owls'] });
  await staff.call(leaguesApi.createVenue, { params, body: { name: 'Mill Park', note: 'Use gate 2' } });
  const game = await addGame('Alpha', 'Bravo', { startAt: getInstantAt(2, '10:00') });
  await other.addGame('Hawks', 'Owls', { startAt: getInstantAt(2, '16:00') });
  const user = await createFollower(backend, teams.Alpha, other.teams.Hawks);
  const page = await openApp({ user, path: '/following', prepare: stubNotifications('granted') });
  const getReminder = async () =>
    (await getScheduledNotifications(page))?.find(({ title }) => title === 'Alpha vs Bravo');
  await expect.poll(getReminder).toMatchObject({ triggerAtMs: Date.parse(getInstantAt(2, '09:00')) });
  await expect(getVisibleText(page, 'Overlaps')).toHaveCount(0);

  const staffPage = await openApp({ user: staff, path: `/game/${game.id}` });
  await chooseGameAction(staffPage, 'Change time or venue');
  await getButton(staffPage, 'Start time: 10:00').click();
  await staffPage.getByRole('radio', { name: 'Hour 15' }).click();
  await staffPage.getByRole('radio', { name: 'Minute 30' }).click();
  await getButton(staffPage, 'Set 15:30').click();
  await getButton(staffPage, 'Venue: No venue').click();
  await staffPage.getByRole('radio', { name: 'Mill Park' }).click();
  await getButton(staffPage, 'Save changes').click();
  await expect(getButton(page, /^Alpha vs Bravo/)).toContainText(/15:30.*Mill Park.*Use gate 2/);
  await expect(getVisibleText(page, 'Overlaps Hawks vs Owls at 16:00')).toBeVisible();
  await expect.poll(getReminder).toMatchObject({ triggerAtMs: Date.parse(getInstantAt(2, '14:30')) });
  expect(await fetchCalendarText(user, teams.Alpha)).toMatch(/DTSTART:\d{8}T153000Z/);
  await expect
    .poll(() => getShownNotifications(page))
    .toEqual([expect.stringMatching(/^New time and venue: Alpha vs Bravo.*15:30/)]);
  await expect
    .poll(() => backend.mailbox.messages.findLast(({ to }) => to === user.email).subject)
    .toBe('New time and venue: Alpha vs Bravo');
  const requestedUrls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  expect(requestedUrls.join()).not.toContain('/leagues/');

  await getButton(page, 'Alerts, 1 unread').click();
  await expect(getButton(page, /New time and venue/)).toHaveAccessibleName(/^Unread/);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Alerts')).toBeVisible();
  await tapLastNotification(page);
  await expect(page).toHaveURL(`/game/${game.id}`);

  await page.restartApp(`/team/${teams.Alpha.id}`);
  await getButton(page, 'Alerts for Alpha').click();
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await expect.poll(getReminder).toBeUndefined();
  await expect
    .poll(async () => (await user.call(followingApi.listFollows, {})).follows[0].mutedKinds)
    .toEqual(['reminder']);
});

test("a guest's Following tab puts a live game first, then shows its result and the new position", async ({
  openApp,
  backend,
}) => {
  const { staff, teams, addGame } = await createTestLeague(backend, { teamNames: ['Zúñiga Rovers', 'Bravo'] });
  const team = teams['Zúñiga Rovers'];
  await addGame('Zúñiga Rovers', 'Bravo', { startAt: getInstantFromNow(7) });
  const { addEvents, finishGame } = createScorer(staff, await addGame('Bravo', 'Zúñiga Rovers'));
  const page = await openApp({ path: '/following', prepare: stubNotifications('granted') });
  await page.getByRole('searchbox').fill('zuniga rovers');
  await getButton(page, 'Follow Zúñiga Rovers').click();
  await expect.poll(() => getScheduledNotifications(page)).toMatchObject([{ title: 'Zúñiga Rovers vs Bravo' }]);

  for (const score of [1, 2]) {
    await addEvents({ type: 'goal', teamId: team.id });
    await expect(getButton(page, new RegExp(`^Bravo 0–${score} Zúñiga Rovers, Live`))).toBeVisible();
  }
  const getHeadingTop = async (name) => (await page.getByRole('heading', { name }).boundingBox()).y;
  expect(await getHeadingTop('Live now')).toBeLessThan(await getHeadingTop('Coming up'));
  await finishGame();
  await expect(page.getByRole('group', { name: team.name, exact: true })).toContainText(/1st.*W 2–0/);
  await expect(getVisibleText(page, 'Live now')).toBeHidden();
});
