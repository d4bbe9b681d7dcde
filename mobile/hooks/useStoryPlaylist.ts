import { useState } from 'react';
import { groupStoriesByAuthor } from '@homestand/domain/stories/playlist';
import type { Story } from '@homestand/domain/stories/story';
import { useSeenStoryIds } from '@/store/seenStories';

export interface StoryPlaylist {
  story: Story;
  nextStory: Story | undefined;
  /** The stories of the current author, oldest first. */
  authorStories: Story[];
  /** Undefined on the first story. */
  showPrevious: (() => void) | undefined;
  showNext: () => void;
}

/** The viewer's position in `stories`. Returns null when there are none. */
export function useStoryPlaylist(
  stories: readonly Story[],
  initialStoryId: string | undefined,
  onEnd: () => void,
): StoryPlaylist | null {
  // Stories seen during playback must not reorder it.
  const [seenIds] = useState(useSeenStoryIds());
  const groups = groupStoriesByAuthor(stories, seenIds);
  const orderedStories = groups.flatMap((group) => group.stories);
  const [position, setPosition] = useState({ storyId: initialStoryId ?? groups[0]?.firstStory.id, index: 0 });

  // A story that is deleted, blocked or expired gives way to the one that takes its index.
  const foundIndex = orderedStories.findIndex(({ id }) => id === position.storyId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(position.index, orderedStories.length - 1);
  const story = orderedStories[index];
  if (!story) return null;
  if (story.id !== position.storyId || index !== position.index) setPosition({ storyId: story.id, index });

  const showIndex = (newIndex: number): void => setPosition({ storyId: orderedStories[newIndex]?.id, index: newIndex });
  const nextStory = orderedStories[index + 1];
  return {
    story,
    nextStory,
    authorStories: orderedStories.filter(({ author }) => author.id === story.author.id),
    showPrevious: index > 0 ? (): void => showIndex(index - 1) : undefined,
    showNext: nextStory ? (): void => showIndex(index + 1) : onEnd,
  };
}
