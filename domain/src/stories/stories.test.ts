import { expect, test } from 'vitest';
import { groupStoriesByAuthor } from './playlist.ts';
import { formatStoryAge, getStoryExpiry, omitExpiredStories } from './story.ts';

function createStory(id, hour) {
  const createdAt = new Date(Date.UTC(2027, 2, 27, hour));
  return { id, author: { id: id[0] }, createdAt: createdAt.toISOString(), expiresAt: getStoryExpiry(createdAt) };
}

test('a story expires exactly 24 hours after it was posted', () => {
  const story = createStory('a1', 12);
  const feed = { stories: [story], latestStories: [story] };
  const expiryMs = Date.UTC(2027, 2, 28, 12);
  expect(omitExpiredStories(feed, expiryMs - 1)).toBe(feed);
  expect(formatStoryAge(story, expiryMs - 1)).toBe('23 h');
  expect(omitExpiredStories(feed, expiryMs)).toEqual({ stories: [], latestStories: [] });
});

test('authors with unseen stories play first, each from the oldest unseen one', () => {
  const stories = [createStory('a1', 9), createStory('b3', 8), createStory('b2', 7), createStory('b1', 6)];
  const groups = groupStoriesByAuthor(stories, new Set(['a1', 'b1']));
  expect(groups.flatMap((group) => group.stories.map(({ id }) => id))).toEqual(['b1', 'b2', 'b3', 'a1']);
  expect(groups.map(({ firstStory, isSeen }) => [firstStory.id, isSeen])).toEqual([
    ['b2', false],
    ['a1', true],
  ]);
});
