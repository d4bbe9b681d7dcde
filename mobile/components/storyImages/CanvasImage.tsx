import { Image, type ImageProps } from 'expo-image';
import { createContext, use, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet } from 'react-native';

/** Counts the canvas's images that have neither loaded nor failed. A capture waits for zero. */
export const PendingImageCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Fills its parent. Give it a new key when its source changes. */
export function CanvasImage({ style, ...props }: ImageProps): ReactNode {
  const setPendingCount = use(PendingImageCountContext);
  const [isPending, setIsPending] = useState(true);
  useEffect(() => {
    if (!isPending) return;
    setPendingCount((count) => count + 1);
    return () => setPendingCount((count) => count - 1);
  }, [isPending, setPendingCount]);
  return (
    <Image
      accessibilityLabel=""
      cachePolicy="memory-disk"
      loading="eager"
      // The capture can have more pixels than the screen.
      allowDownscaling={false}
      onLoadEnd={() => setIsPending(false)}
      style={[StyleSheet.absoluteFill, style]}
      {...props}
    />
  );
}
