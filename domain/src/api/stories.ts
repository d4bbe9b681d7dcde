import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { createTextSchema, idSchema } from '../common/schemas.ts';
import { sportSchema } from '../sports/sport.ts';
import { MAX_CAPTION_LENGTH, MAX_LISTED_STORIES, storyFeedSchema, storySchema } from '../stories/story.ts';
import { defineEndpoint } from './endpoint.ts';
import { imagesApi } from './images.ts';

export const storiesApi = {
  listStories: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/stories',
    summary: `List up to ${MAX_LISTED_STORIES} current stories: a sport's public ones, or a pickup group's own. Blocked and suspended authors are omitted.`,
    query: z.object({ sport: sportSchema.optional().describe("Default: the league's") }),
    response: storyFeedSchema,
  }),
  createStory: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/stories',
    summary: 'Post a story for 24 hours. Needs a username and accepted terms and, in a pickup group, membership.',
    upload: { maxBytes: LIMITS.imageBytes },
    body: z.object({
      id: idSchema.optional().describe('A repeated id returns the stored story'),
      caption: createTextSchema(MAX_CAPTION_LENGTH).default(''),
    }),
    response: storySchema,
    status: 201,
  }),
  getStoryImage: defineEndpoint({
    method: 'GET',
    path: '/stories/:storyId/image',
    summary: "Get a story's image as WebP. A group's is for its members and, while it is reported, operators.",
    query: imagesApi.getImage.query,
  }),
  deleteStory: defineEndpoint({
    method: 'DELETE',
    path: '/stories/:storyId',
    summary: "Delete the caller's story and its image.",
  }),
  likeStory: defineEndpoint({
    method: 'POST',
    path: '/stories/:storyId/like',
    summary: 'Like a story. Needs a username. Idempotent.',
  }),
  unlikeStory: defineEndpoint({
    method: 'DELETE',
    path: '/stories/:storyId/like',
    summary: 'Remove a like. Idempotent.',
  }),
};
