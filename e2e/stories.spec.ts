import sql from 'sql-template-tag';
import { followingApi } from '@homestand/domain/api/following';
import { sponsorsApi } from '@homestand/domain/api/sponsors';
import { storiesApi } from '@homestand/domain/api/stories';
import { createPoster } from '../server/test/support/chat.ts';
import { createTestGroup } from '../server/test/support/pickup.ts';
import { createSolidImage, HOUR_MS, postStory } from '../server/test/support/stories.ts';
import { getVisibleText } from './support/actions.ts';
import { getButton } from './support/controls.ts';
import { createEmail, createTestLeague, expect, test as base } from './support/fixtures.ts';
import { chooseImage } from './support/images.ts';

const test = base.extend({
  // Stories are listed across the leagues of a sport, so each test starts and ends without any.
  storyLeague: async ({ backend }, provide) => {
    const deleteStories = () => backend.context.database.execute(sql`DELETE FROM stories`);
    await deleteStories();
    const testLeague = await createTestLeague(backend, { name: 'Riverside and District Amateur League' });
    await provide({ ...testLeague, leagueId: testLeague.league.id, author: await createPoster(backend) });
    backend.clock.offsetMs = 0;
    await deleteStories();
  },
});

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function openPausedViewer(page) {
  await getButton(page, /^Stories/)
    .first()
    .click();
  await getButton(page, 'Pause').click();
}

test('acceptance 8: a story posted 25 hours ago no longer appears in the viewer', async ({
  openApp,
  backend,
  storyLeague: { leagueId, author },
}) => {
  for (const hourCount of [25, 23]) {
    backend.clock.offsetMs = -hourCount * HOUR_MS;
    await postStory(author, leagueId, { caption: `Posted ${hourCount} hours ago` });
  }
  backend.clock.offsetMs = 0;

  const page = await openApp({ leagueId });
  await openPausedViewer(page);
  await expect(page.getByText('Posted 23 hours ago')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Story 1 of 1' })).toBeVisible();
  await getButton(page, 'Next story').click();
  await expect(getButton(page, 'Post a story')).toBeVisible();
});

test("acceptance 8: an expired story leaves the phone's cache while it is offline", async ({
  openApp,
  storyLeague: { leagueId, author },
}) => {
  const story = await postStory(author, leagueId);
  const page = await openApp({ leagueId, prepare: ({ clock }) => clock.install() });
  await openPausedViewer(page);
  await expect.poll(() => readStorage(page)).toContain(story.imageUrl);

  page.network.setOffline(true);
  await page.clock.fastForward(25 * HOUR_MS);
  await expect(page.getByText('No stories right now')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(story.id);
});

test('acceptance 9: Like asks a user without a username for one, and then completes', async ({
  openApp,
  backend,
  storyLeague: { leagueId, author, params },
}) => {
  await postStory(author, leagueId);
  const page = await openApp({ leagueId, user: await backend.signIn(createEmail()) });
  await openPausedViewer(page);
  await getButton(page, 'Like, 0 likes').click();

  const usernameInput = page.getByRole('dialog').getByRole('textbox', { name: 'Username' });
  await usernameInput.fill('first_like');
  await usernameInput.press('Enter');
  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
  await expect
    .poll(() => author.call(storiesApi.listStories, { params }))
    .toMatchObject({ stories: [{ likeCount: 1 }] });
});

test('the viewer advances by time and by tap, pauses while held and remembers what was seen', async ({
  openApp,
  storyLeague: { leagueId, author },
}) => {
  const stories = [];
  for (const caption of ['One', 'Two']) stories.push(await postStory(author, leagueId, { caption }));
  const page = await openApp({ leagueId, prepare: ({ clock }) => clock.install() });
  const expectPosition = (position) =>
    expect(page.getByRole('progressbar', { name: `Story ${position} of 2` })).toBeVisible();
  const waitUntilSeen = ({ id }) =>
    expect.poll(() => page.evaluate(() => localStorage['store:seenStories'])).toContain(id);
  await getButton(page, `Stories by @${author.username}, new`).click();
  await waitUntilSeen(stories[0]);

  await getButton(page, 'Next story').hover();
  await page.mouse.down();
  await page.clock.runFor(500);
  await page.clock.fastForward(20_000);
  await page.mouse.up();
  await expectPosition(1);

  await page.clock.fastForward(6_000);
  await expectPosition(2);
  await waitUntilSeen(stories[1]);
  await getButton(page, 'Previous story').click();
  await expectPosition(1);

  // The first story has none before it, so a tap on its left third restarts it.
  await expect(getButton(page, 'Previous story')).toBeHidden();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3_000);
  await page.mouse.click(40, 400);
  await page.clock.fastForward(5_000);
  await expectPosition(1);
  await page.clock.fastForward(1_500);
  await expectPosition(2);
  await page.clock.resume();

  await page.restartApp('/games');
  await expect(getButton(page, `Stories by @${author.username}, seen`)).toBeVisible();
});

test("another sport's stories open from the row and from the viewer", async ({
  openApp,
  backend,
  storyLeague: { leagueId, author },
}) => {
  const { league: padelLeague } = await createTestLeague(backend, { sport: 'padel', teamNames: [] });
  await postStory(author, leagueId, { caption: 'What a goal' });
  await postStory(author, padelLeague.id, { caption: 'What a smash' });
  const page = await openApp({ leagueId });
  await getButton(page, 'Padel stories, new').click();
  await getButton(page, 'Pause').click();
  await expect(page.getByText('What a smash')).toBeVisible();
  await page.getByRole('radio', { name: 'Football' }).click();
  await expect(page.getByText('What a goal')).toBeVisible();
});

test('a failed post keeps the picture and caption, and the author can delete the story', async ({
  openApp,
  storyLeague: { leagueId, author },
}) => {
  const page = await openApp({ leagueId, user: author });
  await getButton(page, 'Post a story').click();
  await chooseImage(page, await createSolidImage().png().toBuffer());
  await page.getByRole('img', { name: 'Your picture' }).waitFor();
  await page.getByRole('textbox', { name: 'Caption' }).fill('What a night');
  page.network.setOffline(true);
  await getButton(page, 'Post story').click();
  await expect(page.getByRole('alert').filter({ hasText: /connection/i })).toBeVisible();
  page.network.setOffline(false);
  await getButton(page, 'Post story').click();

  await openPausedViewer(page);
  await expect(getVisibleText(page, 'What a night')).toBeVisible();
  await getButton(page, 'Delete story').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No stories right now')).toBeVisible();
});

test("a group's story appears at once and is never stored on the phone, and its report shows the organiser the picture", async ({
  openApp,
  backend,
}) => {
  const { group, organiser, addMember } = await createTestGroup(backend);
  const author = await addMember('Mia');
  const page = await openApp({ path: `/pickup/${group.id}?tab=stories`, user: await addMember('Noa') });
  await page.getByText('No stories right now').waitFor();
  const story = await postStory(author, group.id);
  await getButton(page, `Stories by @${story.author.username}, new`).click();
  await getButton(page, 'Pause').click();
  await expect(page.getByRole('img', { name: 'Story by' })).toHaveJSProperty('naturalWidth', 90);
  await getButton(page, 'Report or block').click();
  await getButton(page, 'Report story').click();
  await page.getByText('Spam or scam').click();
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const organiserPage = await openApp({ path: `/league/${group.id}/reports`, user: organiser });
  await expect(organiserPage.getByRole('img', { name: 'Reported picture' })).toHaveJSProperty('naturalWidth', 90);
  expect(await readStorage(page)).not.toContain(story.imageUrl);
});

test('the first game is whole on the first screen of a small phone, under stories, teams and the sponsor', async ({
  openApp,
  storyLeague: { leagueId, author, staff, params, teams, addGame, addDivision },
}) => {
  await addDivision('Second Division', []);
  await addGame('Charlie', 'Delta', { matchday: 1 });
  await postStory(author, leagueId);
  await author.call(followingApi.followTeam, { params: { teamId: teams.Alpha.id } });
  await staff.call(sponsorsApi.createSponsor, { params, body: { name: 'Corner Bakery' } });
  const page = await openApp({ leagueId, user: author, viewport: { width: 320, height: 568 } });
  for (const name of [`Stories by @${author.username}, new`, 'Alpha'])
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Corner Bakery').first()).toBeInViewport();
  const cardBox = await page.getByRole('button', { name: /Charlie.*Delta/ }).boundingBox();
  const tabBarBox = await page.getByRole('tablist', { name: 'Main' }).boundingBox();
  // The margin holds a venue with its note, and the start of a second card.
  expect(cardBox.y + cardBox.height).toBeLessThan(tabBarBox.y - 80);
});
