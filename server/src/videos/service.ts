import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { videosApi } from '@homestand/domain/api/videos';
import { MAX_VIDEOS_PER_GAME, type Video } from '@homestand/domain/videos/video';
import type { LeagueScope } from '../access/queries.ts';
import type { ServerContext } from '../context.ts';
import { createTooLargeError } from '../http/errors.ts';
import { writeLeague, type LeagueWrite } from '../leagues/writeLeague.ts';
import { getVideo, insertVideo, listGameVideos, refreshGameVideoIds, saveVideo, type VideoKey } from './queries.ts';

/** Every change to a game's videos runs in this transaction, which keeps the game's row in step. */
export function writeGameVideos<Result>(
  context: ServerContext,
  { scope, params }: { scope: LeagueScope; params: { gameId: string } },
  callback: (write: LeagueWrite) => Promise<Result>,
): Promise<Result> {
  return writeLeague(context, scope.leagueId, async (write) => {
    const result = await callback(write);
    await refreshGameVideoIds(write, params.gameId);
    return result;
  });
}

export async function addVideo(
  write: LeagueWrite,
  gameId: string,
  input: EndpointBody<typeof videosApi.addVideo>,
): Promise<Video> {
  const { url: link, title = '', kind = link.kind } = input;
  const videos = await listGameVideos(write.transaction, gameId);
  const existing = videos.find((video) => video.videoId === link.videoId && video.startSeconds === link.startSeconds);
  if (existing)
    return updateVideo(write, { gameId, gameVideoId: existing.id }, { ...input, title: title || undefined });
  if (videos.length >= MAX_VIDEOS_PER_GAME) {
    throw createTooLargeError(`A game can have at most ${MAX_VIDEOS_PER_GAME} videos.`);
  }
  return insertVideo(write, { ...link, gameId, title, kind });
}

export async function updateVideo(
  { transaction }: LeagueWrite,
  key: VideoKey,
  input: EndpointBody<typeof videosApi.updateVideo>,
): Promise<Video> {
  const video = await getVideo(transaction, key);
  const { url: link = video, title = video.title, kind = video.kind } = input;
  const clearedMarks = link.videoId === video.videoId ? {} : { periodStartSeconds: [], eventSeconds: {} };
  return saveVideo(transaction, { ...video, ...link, ...clearedMarks, title, kind });
}

export async function setVideoMarks(
  { transaction }: LeagueWrite,
  key: VideoKey,
  marks: EndpointBody<typeof videosApi.setVideoMarks>,
): Promise<Video> {
  return saveVideo(transaction, { ...(await getVideo(transaction, key)), ...marks });
}
