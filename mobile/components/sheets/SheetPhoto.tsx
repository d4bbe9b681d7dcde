import type { UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layout, RADII, SPACING } from '@/constants/theme';
import { createStyleHook, useColors } from '@/contexts/theme';

const ZOOM_FACTOR = 2.2;

/** The whole photo, or enlarged to scroll in both directions. `style` must give it a height. */
export function SheetPhoto({
  photo,
  style,
}: {
  photo: UseQueryResult<string>;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [{ width, height }, setFrameSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isZoomed, setIsZoomed] = useState(false);
  const imageSize = isZoomed
    ? { width: width * ZOOM_FACTOR, height: (width * ZOOM_FACTOR) / aspectRatio }
    : { width, height };
  return (
    <View
      style={[styles.frame, !photo.data && layout.center, style]}
      onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
    >
      {photo.isPending && <ActivityIndicator color={colors.secondary} aria-label="Loading the photo" />}
      {photo.isLoadingError && (
        <Button variant="text" label="The photo didn't load. Try again" onPress={() => void photo.refetch()} />
      )}
      {photo.data !== undefined && (
        <>
          <ScrollView nestedScrollEnabled scrollEnabled={isZoomed}>
            <ScrollView horizontal scrollEnabled={isZoomed}>
              <Image
                source={photo.data}
                accessibilityLabel="Photo of the score sheet"
                contentFit="contain"
                cachePolicy="memory"
                allowDownscaling={false}
                onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                style={imageSize}
              />
            </ScrollView>
          </ScrollView>
          <IconButton
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? 'Show the whole photo' : 'Enlarge the photo'}
            size={20}
            onPress={() => setIsZoomed(!isZoomed)}
            style={styles.zoomButton}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { borderRadius: RADII.card, backgroundColor: colors.card, overflow: 'hidden' },
  zoomButton: {
    position: 'absolute',
    right: SPACING.tight,
    bottom: SPACING.tight,
    borderRadius: RADII.full,
    backgroundColor: colors.page,
  },
}));
