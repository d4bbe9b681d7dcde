import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { gamesApi } from '@homestand/domain/api/games';
import { videosApi } from '@homestand/domain/api/videos';
import { listNewestVideos } from '../src/videos/queries.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague } from './support/leagues.ts';
import { openTestSocket } from './support/sockets.ts';

const backend = await startTestBackend();
const [FIRST_ID, SECOND_ID, THIRD_ID] = ['aqz-KE-bpKQ', 'eRsGyueVLvQ', 'R6MlUcmOul8'];

async function createFixture() {
  const testLeague = await createTestLeague(backend);
  const { staff, addGame } = testLeague;
  const game = await addGame('Alpha', 'Bravo');
  return {
    ...testLeague,
    game,
    addVideo: (body, gameId = game.id) => staff.call(videosApi.addVideo, { params: { gameId }, body }),
    changeVideo: (endpoint, video, body) =>
      staff.call(endpoint, { params: { gameId: game.id, gameVideoId: video.id }, body }),
    getGame: () => backend.guest.call(gamesApi.getGame, { params: { gameId: game.id } }),
  };
}

test("a captain's video keeps its start time, and reaches subscribers and since requests", async () => {
  const { league, params, game, addTeamMember, getGame } = await createFixture();
  const captain = await addTeamMember('Bravo');
  const { subscribe, takeMessage } = await openTestSocket(backend.url);
  await subscribe(`league:${league.id}`);
  expect((await getGame()).videos).toEqual([]);

  const video = await captain.call(videosApi.addVideo, {
    params: { gameId: game.id },
    body: { url: `https://youtu.be/${FIRST_ID}?t=1m30s` },
  });
  expect(video).toMatchObject({ videoId: FIRST_ID, startSeconds: 90, title: '', kind: 'fullGame' });
  expect((await takeMessage('game.updated')).game.videoIds).toEqual([FIRST_ID]);
  expect((await getGame()).videos).toEqual([video]);
  const { games } = await backend.guest.call(gamesApi.listLeagueGames, { params, query: { since: game.updatedAt } });
  expect(games).toMatchObject([{ videoIds: [FIRST_ID] }]);
});

test('a link that is not one video is refused beside its field', async () => {
  const { addVideo } = await createFixture();
  await expect(addVideo({ url: 'https://www.youtube.com/@riverside' })).rejects.toMatchObject({
    status: 400,
    fieldErrors: { url: expect.stringContaining('channel') },
  });
});

test('the same link again adds nothing, and another start time adds a video', async () => {
  const { addVideo, changeVideo, getGame } = await createFixture();
  const video = await addVideo({ url: FIRST_ID, title: 'Cup final', kind: 'highlights' });
  expect(await addVideo({ url: `youtu.be/${FIRST_ID}` })).toEqual(video);
  const clip = await addVideo({ url: `youtu.be/${FIRST_ID}?t=60` });
  expect(await getGame()).toMatchObject({ videos: [video, clip], videoIds: [FIRST_ID] });
  await expect(changeVideo(videosApi.updateVideo, clip, { url: FIRST_ID })).rejects.toMatchObject({
    status: 409,
    fieldErrors: { url: 'This game already has that video.' },
  });
});

test('reordering and removing keep videoIds in step', async () => {
  const { addVideo, changeVideo, getGame } = await createFixture();
  const first = await addVideo({ url: FIRST_ID });
  await addVideo({ url: SECOND_ID });
  const third = await addVideo({ url: THIRD_ID });
  await changeVideo(videosApi.reorderVideos, third, { ids: [third.id] });
  expect((await getGame()).videoIds).toEqual([THIRD_ID, FIRST_ID, SECOND_ID]);
  await changeVideo(videosApi.removeVideo, first);
  expect((await getGame()).videoIds).toEqual([THIRD_ID, SECOND_ID]);
});

test('marks must increase, survive a rename, and are cleared by a link to another video', async () => {
  const { addVideo, changeVideo } = await createFixture();
  const video = await addVideo({ url: `youtu.be/${FIRST_ID}?t=5` });
  await expect(
    changeVideo(videosApi.setVideoMarks, video, { periodStartSeconds: [600, null, 500] }),
  ).rejects.toMatchObject({ fieldErrors: { 'periodStartSeconds.2': expect.stringContaining('later') } });

  const marks = { periodStartSeconds: [0, null, 3000], eventSeconds: { [randomUUID()]: 99 } };
  await changeVideo(videosApi.setVideoMarks, video, marks);
  expect(await changeVideo(videosApi.updateVideo, video, { title: 'Renamed' })).toEqual({
    ...video,
    ...marks,
    title: 'Renamed',
  });
  expect(await changeVideo(videosApi.updateVideo, video, { url: SECOND_ID })).toEqual({
    ...video,
    title: 'Renamed',
    videoId: SECOND_ID,
    startSeconds: 0,
  });
});

test("a video cannot be changed through another game's path", async () => {
  const [own, other] = [await createFixture(), await createFixture()];
  const videos = [await other.addVideo({ url: FIRST_ID }), await other.addVideo({ url: SECOND_ID })];
  for (const endpoint of [videosApi.updateVideo, videosApi.setVideoMarks, videosApi.removeVideo]) {
    await expect(
      own.changeVideo(endpoint, videos[0], { title: 'Changed', periodStartSeconds: [1] }),
    ).rejects.toMatchObject({ status: 404 });
  }
  await own.changeVideo(videosApi.reorderVideos, videos[1], { ids: [videos[1].id, videos[0].id] });
  expect((await other.getGame()).videos).toEqual(videos);
});

test('the videos of a set of teams come newest first, each once and with its game', async () => {
  const { teams, game, addGame, addVideo } = await createFixture();
  await addVideo({ url: FIRST_ID });
  await addVideo({ url: SECOND_ID }, (await addGame('Charlie', 'Bravo')).id);
  await addVideo({ url: THIRD_ID }, (await addGame('Charlie', 'Delta')).id);

  const listVideoIds = async (limit) =>
    (await listNewestVideos(backend.context.database, [teams.Alpha.id, teams.Bravo.id], limit)).map(
      ({ videoId }) => videoId,
    );
  expect(await listVideoIds(10)).toEqual([SECOND_ID, FIRST_ID]);
  expect(await listVideoIds(1)).toEqual([SECOND_ID]);
  const { videos } = await backend.guest.call(videosApi.listTeamVideos, { params: { teamId: teams.Alpha.id } });
  expect(videos).toMatchObject([
    { videoId: FIRST_ID, game: { id: game.id, startAt: game.startAt, awayTeam: { name: 'Bravo' } } },
  ]);
});
