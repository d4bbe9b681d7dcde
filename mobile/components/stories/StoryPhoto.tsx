import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ImageSize } from '@homestand/domain/images/image';
import type { Story } from '@homestand/domain/stories/story';
import { resolveImageUrl } from '@/services/images';
import { useToken } from '@/store/session';

interface StoryPhotoProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  /** Without a leagueId the image is private: it is requested with the token and never cached. */
  story: Pick<Story, 'imageUrl' | 'leagueId'>;
  size: ImageSize;
}

/** Fills its parent. It is never written to disk, where it would outlive the story. */
export function StoryPhoto({ story: { imageUrl, leagueId }, size, ...props }: StoryPhotoProps): ReactNode {
  const isPrivate = leagueId === null;
  const token = useToken((state) => (isPrivate ? state.token : null));
  const source = useMemo(
    () => ({ uri: resolveImageUrl(imageUrl, size), headers: token ? { Authorization: `Bearer ${token}` } : undefined }),
    [imageUrl, size, token],
  );
  return (
    <Image
      source={source}
      accessibilityLabel=""
      cachePolicy={isPrivate ? 'none' : 'memory'}
      recyclingKey={imageUrl}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
