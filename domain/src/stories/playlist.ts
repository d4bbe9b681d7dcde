import { getItemAt, groupBy } from '../common/collections.ts';
import type { Story } from './story.ts';

export interface AuthorStories {
  /** Oldest first. */
  stories: Story[];
  /** Where playback starts: the first unseen story, or the first of all. */
  firstStory: Story;
  isSeen: boolean;
}

/** Playback order. Authors with an unseen story come first; otherwise they keep the order of `stories`. */
export function groupStoriesByAuthor(stories: readonly Story[], seenIds: ReadonlySet<string>): AuthorStories[] {
  return [...groupBy(stories, ({ author }) => author.id).values()]
    .map((group) => {
      group.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
      const unseenStory = group.find(({ id }) => !seenIds.has(id));
      return { stories: group, firstStory: unseenStory ?? getItemAt(group, 0), isSeen: !unseenStory };
    })
    .sort((first, second) => Number(first.isSeen) - Number(second.isSeen));
}
