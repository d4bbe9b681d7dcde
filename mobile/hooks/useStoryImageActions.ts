import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { STORY_IMAGE_SIZE, type StoryDesign, type StoryImage } from '@homestand/domain/storyImages/storyImage';
import { usePlatform } from '@/contexts/platform';
import type { LocalFile } from '@/platform/PlatformAdapters';
import { showErrorToast } from '@/services/toasts';
import { createUuid } from '@/services/uuid';
import { requireProfile } from '@/store/accountSheet';
import { usePostStory } from './useStories';

/** Captures the canvas for the system's share sheet or for a story. A failure shows as a toast. */
export function useStoryImageActions(
  canvasRef: RefObject<View | null>,
  image: StoryImage,
  design: StoryDesign,
  onPosted: () => void,
): Record<'sharing' | 'posting', UseMutationResult<void, Error, void>> {
  const platform = usePlatform();
  const postStory = usePostStory(image.league.id);
  const [storyId] = useState(createUuid);

  async function captureImage(): Promise<LocalFile> {
    if (!canvasRef.current) throw new Error('canvasRef is not mounted');
    const uri = await platform.captureView(canvasRef.current, STORY_IMAGE_SIZE);
    return { uri, name: `homestand-${design}.png`, type: 'image/png' };
  }

  const onError = (error: Error): void => showErrorToast(error);
  const sharing = useMutation({ mutationFn: async () => platform.sharing.shareFile(await captureImage()), onError });
  const posting = useMutation({
    async mutationFn() {
      if (!(await requireProfile('posting'))) return;
      await postStory(await captureImage(), { id: storyId });
      onPosted();
    },
    onError,
  });
  return { sharing, posting };
}
