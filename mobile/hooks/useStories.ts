import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import type { EndpointInput } from '@homestand/domain/api/endpoint';
import { storiesApi } from '@homestand/domain/api/stories';
import type { Sport } from '@homestand/domain/sports/sport';
import type { Story, StoryFeed } from '@homestand/domain/stories/story';
import { usePlatform } from '@/contexts/platform';
import type { LocalFile } from '@/platform/PlatformAdapters';
import { callApi } from '@/services/apiClient';
import { playHaptic } from '@/services/haptics';
import { sendMutation } from '@/services/mutations';
import { GAME_INDEPENDENT_META, refreshQueries } from '@/services/queryClient';
import { updateStoryFeeds } from '@/services/stories';
import { showErrorToast, showToast } from '@/services/toasts';
import { requireProfile } from '@/store/accountSheet';
import { requestConfirmation } from '@/store/confirmation';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const REFETCH_INTERVAL_MS = 120_000;

/** A sport's public stories (default: the league's sport), or a pickup group's own. */
export function useStoryFeed(leagueId: string, sport?: Sport): UseQueryResult<StoryFeed> {
  return useApiQuery(
    storiesApi.listStories,
    { params: { leagueId }, query: { sport } },
    {
      refetchInterval: (query) => (query.state.error ? false : REFETCH_INTERVAL_MS),
      meta: { ...GAME_INDEPENDENT_META, selectStoredData: (feed) => (feed.isPrivate ? undefined : feed) },
    },
  );
}

/** The like as the user has asked for it, while the request is under way. A missing username is asked for first. */
export function useStoryLike(story: Story): Pick<Story, 'isLiked' | 'likeCount'> & { toggleLike: () => Promise<void> } {
  const mutation = useMutation({
    // Mutations of one scope run in order.
    scope: { id: story.id },
    async mutationFn(isLiked: boolean) {
      await callApi(isLiked ? storiesApi.likeStory : storiesApi.unlikeStory, { params: { storyId: story.id } });
      await refreshQueries(storiesApi.listStories);
    },
    onError: (error: Error) => showErrorToast(error),
  });
  const isLiked = mutation.isPending ? mutation.variables : story.isLiked;

  async function toggleLike(): Promise<void> {
    if (!(await requireProfile('username'))) return;
    playHaptic('light');
    mutation.mutate(!isLiked);
  }

  return { isLiked, likeCount: story.likeCount + Number(isLiked) - Number(story.isLiked), toggleLike };
}

/** Deleting asks first. */
export function useStoryDeletion(storyId: string): { deleteStory: () => Promise<void>; isPending: boolean } {
  const { mutate, isPending } = useApiMutation(storiesApi.deleteStory, () => {
    updateStoryFeeds((feed) => ({ ...feed, stories: feed.stories.filter(({ id }) => id !== storyId) }));
    showToast('Story deleted');
  });

  async function deleteStory(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this story?',
      message: 'The picture and its likes go for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ params: { storyId } });
  }

  return { deleteStory, isPending };
}

/** Returns the function that uploads a story. A retry passes the same `id`, so that it posts no second copy. */
export function usePostStory(
  leagueId: string,
): (image: LocalFile, body: EndpointInput<typeof storiesApi.createStory>['body']) => Promise<void> {
  const { createUploadPart } = usePlatform();
  return async (image, body) => {
    await sendMutation(storiesApi.createStory, { params: { leagueId }, body, file: await createUploadPart(image) });
    showToast('Story posted');
  };
}
