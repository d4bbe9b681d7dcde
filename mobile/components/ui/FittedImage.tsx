import { Image, type ImageStyle } from 'expo-image';
import { useState, type ReactNode } from 'react';
import type { StyleProp } from 'react-native';
import { resolveImageUrl } from '@/services/images';

interface FittedImageProps {
  url: string;
  /** Reserves space until the image has loaded. */
  expectedAspectRatio: number;
  maxHeight: number;
  /** Shown when the image fails to load. */
  fallback?: ReactNode;
  style?: StyleProp<ImageStyle>;
}

/** An uncropped image, as wide as its parent and maxHeight allow. */
export function FittedImage({ url, expectedAspectRatio, maxHeight, fallback, style }: FittedImageProps): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(expectedAspectRatio);
  const [failedUrl, setFailedUrl] = useState<string>();
  if (url === failedUrl) return fallback;
  return (
    <Image
      source={resolveImageUrl(url, 'large')}
      accessibilityLabel=""
      contentFit="cover"
      cachePolicy="memory-disk"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setFailedUrl(url)}
      style={[{ width: '100%', maxWidth: maxHeight * aspectRatio, maxHeight, aspectRatio }, style]}
    />
  );
}
