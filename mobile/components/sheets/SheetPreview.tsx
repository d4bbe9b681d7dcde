import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Footer } from '@/components/forms/FormBody';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { layout, RADII, SPACING } from '@/constants/theme';
import { createStyleHook, useColors } from '@/contexts/theme';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import type { SheetUpload } from '@/hooks/useSheetUpload';

const READY_CAPTION = 'Turn it the right way up, and check that the score is sharp.';
const CAPTIONS = {
  idle: READY_CAPTION,
  pending: 'Straightening the photo…',
  success: READY_CAPTION,
  error: "The photo couldn't be straightened. You can still submit it.",
};

export function SheetPreview({
  photo,
  straighteningStatus,
  errorMessage,
  changePhoto,
  discardPhoto,
  submitPhoto,
  cancelRequest,
}: SheetUpload & { photo: NonNullable<SheetUpload['photo']> }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [{ width, height }, setFrameSize] = useState({ width: 0, height: 0 });
  const { uri, quarterTurnCount, usesOriginal } = photo;
  const isStraightening = straighteningStatus === 'pending';
  useChangeAnnouncement(CAPTIONS[straighteningStatus]);
  const imageSize = quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
  return (
    <>
      <View style={[layout.fill, layout.tightStack, layout.gutter]}>
        <View style={[layout.center, styles.frame]} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
          <View style={[styles.overlay, imageSize, { transform: [{ rotate: `${quarterTurnCount * 90}deg` }] }]}>
            <Image
              source={uri}
              accessibilityLabel="Preview of the score sheet"
              contentFit="contain"
              cachePolicy="none"
              style={[layout.fill, isStraightening && styles.dimmed]}
            />
          </View>
          {isStraightening && <ActivityIndicator size="large" color={colors.primary} aria-label="Straightening" />}
        </View>
        <Text color={straighteningStatus === 'error' ? 'orange' : 'secondary'} align="center">
          {CAPTIONS[straighteningStatus]}
        </Text>
        <View style={[layout.row, styles.tools]}>
          {/* Straightening can rotate the photo, which would invalidate an earlier quarterTurnCount. */}
          {isStraightening ? (
            <Chip icon="play-skip-forward-outline" label="Use as it is" onPress={cancelRequest} />
          ) : (
            <Chip
              icon="refresh-outline"
              label="Rotate"
              onPress={() => changePhoto({ quarterTurnCount: (quarterTurnCount + 1) % 4 })}
            />
          )}
          {straighteningStatus === 'success' && (
            <Chip
              icon="crop-outline"
              label="Straighten"
              isSelected={!usesOriginal}
              onPress={() => changePhoto({ usesOriginal: !usesOriginal })}
            />
          )}
        </View>
      </View>
      <Footer>
        {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
        <AdaptiveRow>
          <Button variant="outlined" label="Retake" onPress={discardPhoto} />
          <Button label="Submit sheet" disabled={isStraightening} onPress={submitPhoto} style={layout.grow} />
        </AdaptiveRow>
      </Footer>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    flex: 1,
    marginBottom: SPACING.tight,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  overlay: { position: 'absolute' },
  dimmed: { opacity: 0.35 },
  tools: { justifyContent: 'center', paddingBottom: SPACING.tight },
}));
