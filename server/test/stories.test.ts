import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { accountDeletionApi } from '@homestand/domain/api/accountDeletion';
import { reportsApi } from '@homestand/domain/api/reports';
import { safetyApi } from '@homestand/domain/api/safety';
import { storiesApi } from '@homestand/domain/api/stories';
import { usersApi } from '@homestand/domain/api/users';
import { TEST_LOGINS } from '../../dev/testLogins.ts';
import { deleteExpiredStoriesJob } from '../src/stories/jobs.ts';
import { STORIES_PER_ACCOUNT } from '../src/stories/routes.ts';
import { startTestBackend } from './support/backend.ts';
import { createPoster } from './support/chat.ts';
import { createEmail, createTestLeague } from './support/leagues.ts';
import { createTestGroup } from './support/pickup.ts';
import { HOUR_MS, postStory } from './support/stories.ts';

const backend = await startTestBackend();
const { guest } = backend;
const { database } = backend.context;
const { league, staff, params } = await createTestLeague(backend);
const operator = await backend.signIn(TEST_LOGINS.operator);
let author, reader;

beforeEach(async () => {
  await database.execute(sql`DELETE FROM stories`);
  [author, reader] = [await createPoster(backend), await createPoster(backend)];
});

const getInput = (story) => ({ params: { storyId: story.id } });
const getFeed = (client, leagueId = league.id, query = {}) =>
  client.call(storiesApi.listStories, { params: { leagueId }, query });
const listIds = async (...feedArguments) => (await getFeed(...feedArguments)).stories.map(({ id }) => id);
const requestImage = (client, story) => client.sendRequest(storiesApi.getStoryImage, getInput(story));
const listImageUrls = async () =>
  (await database.queryRows(sql`SELECT DISTINCT url FROM images`)).map(({ url }) => url);
const reportStory = (client, story) =>
  client.call(reportsApi.createReport, { body: { storyId: story.id, reason: 'Spam' } });

test("a feed has the sport's stories with the league's own first, and names the other sports", async () => {
  const ownStory = await postStory(author, league.id);
  const otherStory = await postStory(author, (await createTestLeague(backend)).league.id);
  const padelStory = await postStory(author, (await createTestLeague(backend, { sport: 'padel' })).league.id);

  expect(await listIds(guest)).toEqual([ownStory.id, otherStory.id]);
  expect(await listIds(guest, league.id, { sport: 'padel' })).toEqual([padelStory.id]);
  expect((await getFeed(guest)).latestStories.map(({ id }) => id)).toEqual([otherStory.id, padelStory.id]);
});

test('after 24 hours a story and its image are gone, and the job deletes both', async () => {
  const story = await postStory(author, league.id);
  expect(Date.parse(story.expiresAt) - Date.parse(story.createdAt)).toBe(24 * HOUR_MS);

  backend.clock.offsetMs = 23 * HOUR_MS;
  const laterStory = await postStory(author, league.id);
  const cacheControl = (await fetch(backend.url + story.imageUrl)).headers.get('Cache-Control');
  expect(Number(/^public, max-age=(\d+)/.exec(cacheControl)[1])).toBeLessThanOrEqual(3600);
  expect(await listIds(guest)).toContain(story.id);

  backend.clock.offsetMs = 24 * HOUR_MS;
  expect(await listIds(guest)).toEqual([laterStory.id]);
  expect((await requestImage(guest, story)).status).toBe(404);
  await expect(reader.call(storiesApi.likeStory, getInput(story))).rejects.toMatchObject({ status: 404 });

  expect(await listImageUrls()).toHaveLength(2);
  await deleteExpiredStoriesJob.run({}, backend.context);
  expect(await database.queryRows(sql`SELECT id FROM stories`)).toEqual([{ id: laterStory.id }]);
  expect(await listImageUrls()).toHaveLength(1);
});

test('liking needs a username, and posting the terms too', async () => {
  const story = await postStory(author, league.id);
  const user = await backend.signIn(createEmail());
  await expect(user.call(storiesApi.likeStory, getInput(story))).rejects.toMatchObject({ code: 'username_required' });
  await expect(postStory(user, league.id)).rejects.toMatchObject({ code: 'username_required' });

  await user.call(usersApi.updateCurrentUser, { body: { username: 'newcomer' } });
  await expect(postStory(user, league.id)).rejects.toMatchObject({ code: 'terms_required' });
  await Promise.all([user, user, reader].map((client) => client.call(storiesApi.likeStory, getInput(story))));
  expect((await getFeed(user)).stories).toMatchObject([{ likeCount: 2, isLiked: true }]);
  await user.call(storiesApi.unlikeStory, getInput(story));
  expect((await getFeed(user)).stories).toMatchObject([{ likeCount: 1, isLiked: false }]);
});

test('a repeated id posts once, and a caption is filtered', async () => {
  const body = { id: randomUUID(), caption: 'What a shit day' };
  const story = await postStory(author, league.id, body);
  expect(story.caption).toBe('What a **** day');
  expect(await postStory(author, league.id, body)).toEqual(story);
  await expect(postStory(reader, league.id, body)).rejects.toMatchObject({ status: 409 });
  expect(await listImageUrls()).toHaveLength(1);
});

test('posting is rate limited', async () => {
  for (let index = 0; index < STORIES_PER_ACCOUNT.maxCount; index++) await postStory(author, league.id);
  await expect(postStory(author, league.id)).rejects.toMatchObject({ status: 429 });
});

test('only its author deletes a story, and the image goes with it', async () => {
  const story = await postStory(author, league.id);
  await expect(reader.call(storiesApi.deleteStory, getInput(story))).rejects.toMatchObject({ status: 404 });
  await author.call(storiesApi.deleteStory, getInput(story));
  expect(await listIds(guest)).toEqual([]);
  expect(await listImageUrls()).toEqual([]);
});

test('deleting an account deletes its stories, their images and its likes', async () => {
  await postStory(author, league.id);
  const keptStory = await postStory(reader, league.id);
  await author.call(storiesApi.likeStory, getInput(keptStory));
  await author.call(accountDeletionApi.deleteAccount, {});
  expect((await getFeed(guest)).stories).toMatchObject([{ id: keptStory.id, likeCount: 0 }]);
  expect(await listImageUrls()).toHaveLength(1);
});

test("a blocked author's stories are hidden from the blocker only", async () => {
  const story = await postStory(author, league.id);
  await reader.call(safetyApi.blockUser, { params: { userId: author.userId } });
  expect(await getFeed(reader)).toMatchObject({ stories: [], latestStories: [] });
  expect(await listIds(guest)).toEqual([story.id]);
});

test("staff remove a reported story, and a suspension hides the author's others", async () => {
  const stories = [];
  for (const caption of ['First', 'Second', 'Third']) stories.push(await postStory(author, league.id, { caption }));
  await reportStory(reader, stories[0]);
  const { items } = await staff.call(reportsApi.listLeagueReports, { params });
  expect(items).toMatchObject([{ kind: 'story', text: 'First', imageUrl: stories[0].imageUrl }]);
  await staff.call(reportsApi.resolveLeagueReport, {
    params: { ...params, reportId: items[0].reportId },
    body: { action: 'remove' },
  });
  expect(await listIds(guest)).toEqual([stories[2].id, stories[1].id]);

  const report = await reportStory(reader, stories[1]);
  await operator.call(reportsApi.resolveReport, { params: { reportId: report.id }, body: { action: 'suspend' } });
  expect(await listIds(guest)).toEqual([]);
  expect((await requestImage(guest, stories[2])).status).toBe(404);
});

test("a pickup group's story is for its members only, and its image is never cached", async () => {
  const { group, organiser, addMember } = await createTestGroup(backend);
  const member = await addMember('Mia');
  const story = await postStory(organiser, group.id);
  expect(await getFeed(member, group.id)).toMatchObject({
    isPrivate: true,
    stories: [{ id: story.id, leagueId: null, groupId: group.id }],
  });
  const response = await requestImage(member, story);
  expect([response.status, response.headers.get('Cache-Control')]).toEqual([200, 'private, no-store']);
  expect(await getFeed(member)).toMatchObject({ stories: [], latestStories: [] });

  for (const outsider of [guest, reader, operator]) expect((await requestImage(outsider, story)).status).toBe(404);
  expect((await fetch(backend.url + (await listImageUrls())[0])).status).toBe(404);
  await expect(getFeed(reader, group.id)).rejects.toMatchObject({ status: 403 });
  await expect(postStory(reader, group.id)).rejects.toMatchObject({ status: 403 });
  await expect(reader.call(storiesApi.likeStory, getInput(story))).rejects.toMatchObject({ status: 404 });
  await expect(reportStory(reader, story)).rejects.toMatchObject({ status: 404 });

  await reportStory(member, story);
  expect((await requestImage(operator, story)).status).toBe(200);
  await database.execute(sql`DELETE FROM league_members WHERE user_id = ${member.userId}`);
  expect((await requestImage(member, story)).status).toBe(404);
});
