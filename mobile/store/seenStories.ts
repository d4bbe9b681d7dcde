import { useMemo } from 'react';
import type { Story } from '@homestand/domain/stories/story';
import { createPersistedStore } from './createPersistedStore';

type SeenStory = Pick<Story, 'id' | 'expiresAt'>;

export const useSeenStories = createPersistedStore<{ stories: SeenStory[] }>(
  { stories: [] },
  { name: 'seenStories', version: 1 },
);

export function useSeenStoryIds(): ReadonlySet<string> {
  const stories = useSeenStories((state) => state.stories);
  return useMemo(() => new Set(stories.map(({ id }) => id)), [stories]);
}

export function markStorySeen({ id, expiresAt }: SeenStory): void {
  useSeenStories.setState(({ stories }) => ({
    stories: [...stories.filter((story) => story.id !== id), { id, expiresAt }],
  }));
}
