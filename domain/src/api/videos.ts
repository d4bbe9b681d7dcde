import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { createIntegerSchema, createTextSchema, idSchema } from '../common/schemas.ts';
import {
  MAX_VIDEO_SECONDS,
  MAX_VIDEOS_PER_GAME,
  videoKindSchema,
  videoSchema,
  videoWithGameSchema,
} from '../videos/video.ts';
import { parseYouTubeLink } from '../videos/youtubeLinks.ts';
import { defineEndpoint } from './endpoint.ts';

export const videoUrlSchema = z
  .string('Paste a YouTube link.')
  .trim()
  .min(1, 'Paste a YouTube link.')
  .max(2000, 'That is too long for a YouTube link.')
  .transform((text, context) => {
    const { link, error } = parseYouTubeLink(text);
    if (!link) context.addIssue(error);
    return link ?? z.NEVER;
  })
  .describe('Any link to one YouTube video, or its id');

const videoFieldsSchema = z.object({
  url: videoUrlSchema,
  title: createTextSchema(LIMITS.nameLength).optional(),
  kind: videoKindSchema.optional().describe("Default for a new video: what the link's shape suggests"),
});

const secondsSchema = createIntegerSchema(0, MAX_VIDEO_SECONDS);

const periodStartsSchema = z
  .array(secondsSchema.nullable())
  .max(100)
  .superRefine((starts, context) => {
    let previousSeconds = -1;
    for (const [index, seconds] of starts.entries()) {
      if (seconds === null) continue;
      if (seconds <= previousSeconds) {
        context.addIssue({ code: 'custom', path: [index], message: 'Enter a later time than the one above.' });
      }
      previousSeconds = seconds;
    }
  });

export const videosApi = {
  addVideo: defineEndpoint({
    method: 'POST',
    path: '/games/:gameId/videos',
    summary: 'Add a YouTube video to a game. The same video and start time again updates the existing one.',
    body: videoFieldsSchema,
    response: videoSchema,
    status: 201,
  }),
  updateVideo: defineEndpoint({
    method: 'PATCH',
    path: '/games/:gameId/videos/:gameVideoId',
    summary: "Change a video's link, title or kind. A link to another video clears its marks.",
    body: videoFieldsSchema.partial(),
    response: videoSchema,
  }),
  setVideoMarks: defineEndpoint({
    method: 'PUT',
    path: '/games/:gameId/videos/:gameVideoId/marks',
    summary: 'Set where each period starts in a video, and the corrected positions of single events.',
    body: z.object({
      periodStartSeconds: periodStartsSchema,
      eventSeconds: z.record(idSchema, secondsSchema).default({}),
    }),
    response: videoSchema,
  }),
  reorderVideos: defineEndpoint({
    method: 'PUT',
    path: '/games/:gameId/video-order',
    summary: "Reorder a game's videos. Videos that are not listed follow in their present order.",
    body: z.object({ ids: z.array(idSchema).max(MAX_VIDEOS_PER_GAME) }),
  }),
  removeVideo: defineEndpoint({
    method: 'DELETE',
    path: '/games/:gameId/videos/:gameVideoId',
    summary: 'Remove a video from a game.',
  }),
  listTeamVideos: defineEndpoint({
    method: 'GET',
    path: '/teams/:teamId/videos',
    summary: "List the videos of a team's games, newest first.",
    response: z.object({ leagueId: z.string(), videos: z.array(videoWithGameSchema) }),
  }),
};
