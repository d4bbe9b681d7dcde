import dayjs from 'dayjs';
import { z } from 'zod';
import { sportSchema } from '../sports/sport.ts';
import { profileSchema } from '../users/profile.ts';

const STORY_LIFETIME_HOURS = 24;
export const MAX_CAPTION_LENGTH = 140;
export const MAX_LISTED_STORIES = 200;

export const storySchema = z
  .object({
    id: z.string(),
    author: profileSchema,
    sport: sportSchema,
    leagueId: z.string().nullable().describe("Null for a pickup group's story"),
    groupId: z.string().nullable(),
    sourceName: z.string().describe('The name of the league or group'),
    imageUrl: z.string(),
    caption: z.string(),
    likeCount: z.number(),
    isLiked: z.boolean().describe('By the caller'),
    createdAt: z.string(),
    expiresAt: z.string(),
  })
  .meta({ id: 'Story' });
export type Story = z.infer<typeof storySchema>;

export const storyFeedSchema = z.object({
  sport: sportSchema,
  isPrivate: z.boolean().describe('True for a pickup group'),
  stories: z.array(storySchema).describe("The league's own first, then newest first"),
  latestStories: z.array(storySchema).describe('The newest public story of each sport. Empty for a group'),
});
export type StoryFeed = z.infer<typeof storyFeedSchema>;

export function getStoryExpiry(createdAt: Date): string {
  return dayjs(createdAt).add(STORY_LIFETIME_HOURS, 'hour').toISOString();
}

export function isExpired({ expiresAt }: Pick<Story, 'expiresAt'>, nowMs: number): boolean {
  return !dayjs(expiresAt).isAfter(nowMs);
}

/** Returns `feed` itself when no story has expired. */
export function omitExpiredStories(feed: StoryFeed, nowMs: number): StoryFeed {
  const isCurrent = (story: Story): boolean => !isExpired(story, nowMs);
  if ([...feed.stories, ...feed.latestStories].every(isCurrent)) return feed;
  return { ...feed, stories: feed.stories.filter(isCurrent), latestStories: feed.latestStories.filter(isCurrent) };
}

/** "Now", "12 min" or "5 h". */
export function formatStoryAge({ createdAt }: Pick<Story, 'createdAt'>, nowMs: number): string {
  const minuteCount = dayjs(nowMs).diff(createdAt, 'minute');
  if (minuteCount < 1) return 'Now';
  return minuteCount < 60 ? `${minuteCount} min` : `${Math.floor(minuteCount / 60)} h`;
}
