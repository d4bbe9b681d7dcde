import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { postsApi } from '@homestand/domain/api/posts';
import { rostersApi } from '@homestand/domain/api/rosters';
import { readSheetPhoto, waitForSheet } from '../dev/sheets/uploadSheet.ts';
import { createDirectChat } from '../server/test/support/chat.ts';
import { createScorer } from '../server/test/support/events.ts';
import { createTestGroup } from '../server/test/support/pickup.ts';
import { BASKETBALL_ENTRIES, confirmSheet, createSheetPhoto } from '../server/test/support/sheets.ts';
import { getVisibleText } from './support/actions.ts';
import { createConsoleGame, enterEvent, expectScore } from './support/console.ts';
import { confirmDialog, getButton, pressButtons } from './support/controls.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';

// Controls that undo an earlier write. The control crawl refuses writes, so it cannot check their results.

test("a captain withdraws a sheet's change, staff decline the next, and the result stands", async ({
  backend,
  openApp,
}) => {
  const { staff, addResult, addTeamMember } = await createTestLeague(backend, { sport: 'basketball' });
  const game = await addResult('Alpha', 'Bravo', 50, 40);
  const params = { gameId: game.id };
  const captain = await addTeamMember('Bravo');
  const photo = await createSheetPhoto(captain, game, BASKETBALL_ENTRIES);
  async function submitSheet(user, result) {
    await readSheetPhoto(user, game.id, photo);
    await confirmSheet(user, game, result);
  }
  await submitSheet(staff, { homeScore: 51, awayScore: 40 });
  await waitForSheet(staff, game.id);

  const path = `/game/${game.id}/sheet`;
  await submitSheet(captain, { homeScore: 51, awayScore: 60 });
  const captainPage = await openApp({ path, user: captain });
  await pressButtons(captainPage, 'Withdraw the change');
  await confirmDialog(captainPage, 'Withdraw');
  await expect(getVisibleText(captainPage, 'Score sheet applied')).toBeVisible();

  await submitSheet(captain, { homeScore: 51, awayScore: 70 });
  const page = await openApp({ path, user: staff });
  await pressButtons(page, 'Decline the change');
  await confirmDialog(page, 'Decline');
  await expect(page.getByText('Change declined')).toBeVisible();
  await expect(getVisibleText(captainPage, 'League staff looked at this sheet and kept the result.')).toBeVisible();

  await page.goto(path);
  await pressButtons(page, 'Remove sheet');
  await Promise.all([
    expect(captainPage.getByText('The earlier sheet is back')).toBeVisible(),
    confirmDialog(page, 'Remove'),
  ]);
  await expect(getVisibleText(page, 'Score sheet applied')).toBeVisible();
  await pressButtons(page, 'Remove sheet');
  await confirmDialog(page, 'Remove');
  await expect(page.getByText('Sheet removed')).toBeVisible();
  const expectedGame = { homeScore: 51, awayScore: 40, sheetStatus: 'none' };
  expect(await staff.call(gamesApi.getGame, { params })).toMatchObject(expectedGame);
});

test('a scorer resumes the clock, cancels penalties and discards a rejected goal', async ({ backend, openApp }) => {
  const { game, staff, players, appOptions } = await createConsoleGame(backend, { isKnockout: true });
  const page = await openApp(appOptions);
  for (const name of ['Start 1st half', 'Pause', 'Resume', 'End 1st half', 'Start 2nd half', 'End 2nd half'])
    await enterEvent(page, name);
  await enterEvent(page, 'Penalties');
  await enterEvent(page, 'Cancel penalties');
  await expect(page.getByText('All sent')).toBeVisible();

  page.network.setOffline(true);
  await enterEvent(page, 'Goal, Alpha', 'Ana');
  await staff.call(rostersApi.removePlayer, { params: { playerId: players.Ana.id } });
  page.network.setOffline(false);
  await page.getByText('1 entry was not accepted').waitFor();
  await expect(page.getByText('1 unsent')).toBeVisible();
  await pressButtons(page, '1 entry was not accepted', 'Discard');
  await confirmDialog(page, 'Discard');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectScore(page, '0–0');
  const { events } = await createScorer(staff, game).getGameLog();
  expect(events.map(({ type }) => type).join(' ')).toBe(
    'clockStart clockPause clockStart periodEnd clockStart periodEnd',
  );
});

test('an organiser grants and revokes a role and removes a member, and another leaves', async ({
  backend,
  openApp,
}) => {
  const { organiser, group, getGroup, addMember } = await createTestGroup(backend);
  await addMember('Ana');
  const member = await addMember('Ben');
  const listPlayers = async () => (await getGroup()).players.map(({ name, role }) => `${name} ${role}`).sort();
  const path = `/pickup/${group.id}/members`;
  const page = await openApp({ path, user: organiser });
  for (const [buttonName, sectionName] of [
    ['Make co-organiser', 'Organisers'],
    ['Remove organiser role', 'Members'],
  ]) {
    await pressButtons(page, 'Manage Ana', buttonName);
    await expect(page.getByRole('group', { name: sectionName })).toContainText('Ana');
  }
  await pressButtons(page, 'Manage Ana', 'Remove from group');
  await confirmDialog(page, 'Remove');
  await expect(getButton(page, 'Manage Ana')).toBeHidden();

  const { code: previousCode } = await getGroup();
  await pressButtons(page, 'Change code');
  await confirmDialog(page, 'Change code');
  await expect(page.getByText('Code changed')).toBeVisible();
  const { code } = await getGroup();
  expect(code).not.toBe(previousCode);
  await expect(getVisibleText(page, code)).toBeVisible();

  const memberPage = await openApp({ path, user: member });
  await pressButtons(memberPage, 'Leave group');
  await confirmDialog(memberPage, 'Leave');
  await expect(memberPage).toHaveURL('/pickup');
  expect(await listPlayers()).toEqual(['Ana former', 'Ben former', 'Olga organiser']);
});

test('staff unpin a post and restore an archived league', async ({ backend, openApp }) => {
  const { league, staff, params } = await createTestLeague(backend);
  const post = await staff.call(postsApi.createPost, { params, body: { title: 'Pitch closed', pinned: true } });
  const page = await openApp({ path: `/league/${league.id}/post/${post.id}`, user: staff });
  await pressButtons(page, 'Unpin');
  await expect(getButton(page, 'Pin')).toBeVisible();

  await page.goto(`/league/${league.id}/manage/details`);
  await pressButtons(page, 'Archive');
  await confirmDialog(page, 'Archive');
  await pressButtons(page, 'Restore from archive');
  await expect(getButton(page, 'Archive')).toBeVisible();
  expect(await staff.call(leaguesApi.getLeague, { params })).toMatchObject({ isArchived: false });
});

test('a user mutes and unmutes a chat', async ({ backend, openApp }) => {
  const { sender, recipient, channelId } = await createDirectChat(backend);
  await sender.sendMessage(channelId, 'Hello');
  const page = await openApp({ path: `/chat/${channelId}`, user: recipient });
  for (const isMuted of [true, false]) {
    await getButton(page, isMuted ? 'Mute chat' : 'Unmute chat').click();
    await expect.poll(recipient.listChannels).toMatchObject([{ isMuted }]);
  }
});
