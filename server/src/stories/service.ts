import { randomUUID } from 'node:crypto';
import type { Sport } from '@homestand/domain/sports/sport';
import { getStoryExpiry, MAX_LISTED_STORIES, type Story, type StoryFeed } from '@homestand/domain/stories/story';
import type { LeagueScope } from '../access/queries.ts';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { createConflictError, createNotFoundError } from '../http/errors.ts';
import type { UploadedFile } from '../http/uploads.ts';
import { encodeUploadedImage } from '../images/encodeImage.ts';
import { insertImage } from '../images/queries.ts';
import { getLeague } from '../leagues/queries.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { maskOffensiveWords } from '../safety/wordFilter.ts';
import { findStory, insertStory, listLatestStories, listLeagueStories, listPublicStories } from './queries.ts';

interface NewStory {
  id?: string;
  authorId: string;
  caption: string;
  file: UploadedFile;
}

/** Throws a 404 for a story that userId may not see, as for one that does not exist. */
export async function getStory({ database, clock }: ServerContext, userId: string, storyId: string): Promise<Story> {
  const story = await findStory(database, { userId, now: clock.now() }, storyId);
  if (!story) throw createNotFoundError('Story');
  return story;
}

export async function getStoryFeed(
  { database, clock }: ServerContext,
  { leagueId, isPrivate }: LeagueScope,
  userId: string | null,
  requestedSport: Sport | undefined,
): Promise<StoryFeed> {
  const reader = { userId, now: clock.now() };
  const league = await getLeague(database, leagueId);
  const sport = requestedSport ?? league.sport;
  const ownStories = sport === league.sport ? await listLeagueStories(database, reader, leagueId) : [];
  if (isPrivate) return { sport, isPrivate, stories: ownStories, latestStories: [] };

  const maxCount = MAX_LISTED_STORIES - ownStories.length;
  const [otherStories, latestStories] = await Promise.all([
    listPublicStories(database, reader, { sport, excludedLeagueId: leagueId, maxCount }),
    listLatestStories(database, reader),
  ]);
  return { sport, isPrivate, stories: [...ownStories, ...otherStories], latestStories };
}

/** Only a group's story runs in writeLeague, which notifies its members. In a league it would expire every cached response. */
export async function createStory(
  context: ServerContext,
  { leagueId, isPrivate }: LeagueScope,
  { id = randomUUID(), authorId, caption, file }: NewStory,
): Promise<Story> {
  const now = context.clock.now();
  const storedStory = await findStory(context.database, { userId: authorId, now }, id);
  if (storedStory?.author.id === authorId) return storedStory;

  const image = await encodeUploadedImage(file, 'photo');
  const expiresAt = getStoryExpiry(now);
  async function saveStory(transaction: Database): Promise<void> {
    // Private for every story, so that only the story's own image route serves it.
    const imageUrl = await insertImage(transaction, image, { isPrivate: true, expiresAt });
    const story = { id, authorId, leagueId, imageUrl, caption: maskOffensiveWords(caption), expiresAt };
    if (!(await insertStory(transaction, story, now))) {
      throw createConflictError('story_exists', 'This story has already been posted.');
    }
  }
  await (isPrivate
    ? writeLeague(context, leagueId, ({ transaction }) => saveStory(transaction))
    : context.database.runTransaction(saveStory));
  return getStory(context, authorId, id);
}
