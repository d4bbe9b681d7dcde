import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { platformPostImageApi, platformPostsApi, postImageApi, postsApi } from '@homestand/domain/api/posts';
import { drawTrophyScene } from '../../dev/demo/drawArtwork.ts';
import { TEST_LOGINS } from '../../dev/testLogins.ts';
import { startTestBackend } from './support/backend.ts';
import { createEmail, createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();
const { guest } = backend;
const operator = await backend.signIn(TEST_LOGINS.operator);
const file = await drawTrophyScene();

async function createFixture() {
  const { staff, params } = await createTestLeague(backend, { teamNames: [] });
  return {
    staff,
    params,
    addPost: (title, fields) => staff.call(postsApi.createPost, { params, body: { title, ...fields } }),
    callOnPost: (endpoint, post, input) => staff.call(endpoint, { params: { ...params, postId: post.id }, ...input }),
    listTitles: async () => (await guest.call(postsApi.listPosts, { params })).posts.map(({ title }) => title),
    getLeague: () => guest.call(leaguesApi.getLeague, { params }),
  };
}

async function addPlatformPost(title) {
  const post = await operator.call(platformPostsApi.createPost, { body: { title } });
  onTestFinished(() => operator.call(platformPostsApi.deletePost, { params: { postId: post.id } }));
  return post;
}

test('a league lists its own and the platform-wide posts, or only its own with ownContentOnly', async () => {
  const { staff, params, addPost, listTitles, getLeague } = await createFixture();
  await addPlatformPost('Platform');
  await (await createFixture()).addPost('Other league');
  await addPost('First');
  await addPost('Second');
  expect(await listTitles()).toEqual(['Second', 'First', 'Platform']);
  expect(await guest.call(postsApi.listPosts, { params, query: { limit: 1 } })).toMatchObject({
    posts: [{ title: 'Second' }],
    hasMore: true,
  });
  await staff.call(postsApi.setContentSettings, { params, body: { ownContentOnly: true } });
  expect(await listTitles()).toEqual(['Second', 'First']);
  expect((await getLeague()).ownContentOnly).toBe(true);
});

test('a league has at most one pinned post, and deleting it clears pinnedNewsId', async () => {
  const { addPost, callOnPost, getLeague } = await createFixture();
  const first = await addPost('First', { pinned: true });
  const second = await addPost('Second', { pinned: true });
  expect(await getLeague()).toMatchObject({ pinnedNewsId: second.id, pinnedPost: second });
  await expect(callOnPost(postsApi.updatePost, { id: randomUUID() }, { body: { pinned: true } })).rejects.toMatchObject(
    { status: 404 },
  );
  expect((await getLeague()).pinnedNewsId).toBe(second.id);
  await callOnPost(postsApi.updatePost, first, { body: { pinned: true } });
  expect((await callOnPost(postsApi.getPost, second)).pinned).toBe(false);
  await callOnPost(postsApi.deletePost, first);
  expect(await getLeague()).toMatchObject({ pinnedNewsId: null, pinnedPost: null });
});

test('an edit changes only the fields that it names, and a video must be a YouTube link', async () => {
  const { addPost, callOnPost } = await createFixture();
  const post = await addPost('Title', { body: 'Body', pinned: true, videoUrl: 'https://youtu.be/aqz-KE-bpKQ?t=90' });
  expect(post.video).toEqual({ videoId: 'aqz-KE-bpKQ', startSeconds: 90 });
  expect(await callOnPost(postsApi.updatePost, post, { body: { title: 'New' } })).toEqual({ ...post, title: 'New' });
  expect((await callOnPost(postsApi.updatePost, post, { body: { videoUrl: '' } })).video).toBeNull();
  await expect(addPost('Title', { videoUrl: 'https://example.com/video' })).rejects.toMatchObject({
    fieldErrors: { videoUrl: expect.stringContaining("isn't a YouTube link") },
  });
});

test("staff can change neither another league's post nor a platform-wide one, and operators no league's", async () => {
  const { callOnPost } = await createFixture();
  const foreignPost = await (await createFixture()).addPost('Foreign');
  for (const post of [foreignPost, await addPlatformPost('Platform')]) {
    await expect(callOnPost(postsApi.updatePost, post, { body: { pinned: true } })).rejects.toMatchObject({
      status: 404,
    });
    await expect(callOnPost(postImageApi.uploadImage, post, { file })).rejects.toMatchObject({ status: 404 });
    await expect(callOnPost(postsApi.deletePost, post)).rejects.toMatchObject({ status: 404 });
  }
  for (const endpoint of [platformPostsApi.getPost, platformPostsApi.deletePost]) {
    await expect(operator.call(endpoint, { params: { postId: foreignPost.id } })).rejects.toMatchObject({
      status: 404,
    });
  }
});

test("a post's image is deleted with it", async () => {
  const params = { postId: (await operator.call(platformPostsApi.createPost, { body: { title: 'Title' } })).id };
  const { url } = await operator.call(platformPostImageApi.uploadImage, { params, file });
  expect((await guest.call(platformPostsApi.getPost, { params })).imageUrl).toBe(url);
  expect((await fetch(backend.url + url)).status).toBe(200);
  await operator.call(platformPostsApi.deletePost, { params });
  expect((await fetch(backend.url + url)).status).toBe(404);
});

test('a dismissal belongs to one user, and unknown or repeated ids change nothing', async () => {
  const { staff, addPost } = await createFixture();
  const { id } = await addPost('Pinned', { pinned: true });
  const fan = await backend.signIn(createEmail());
  await fan.call(postsApi.dismissPosts, { body: { postIds: [id, randomUUID()] } });
  await fan.call(postsApi.dismissPosts, { body: { postIds: [id] } });
  expect(await fan.call(postsApi.listDismissals, {})).toEqual({ postIds: [id] });
  expect(await staff.call(postsApi.listDismissals, {})).toEqual({ postIds: [] });
});
