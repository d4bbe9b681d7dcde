import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VideoSource } from '@homestand/domain/videos/video';
import { buildWatchUrl } from '@homestand/domain/videos/youtubeUrls';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { ThemeContext } from '@/contexts/theme';
import { openExternalUrl } from '@/services/externalLinks';

interface VideoUnavailableProps {
  source: VideoSource;
  isOffline: boolean;
  onRetry: () => void;
}

/** Fills a VideoFrame in place of the poster or the player. */
export function VideoUnavailable({ source, isOffline, onRetry }: VideoUnavailableProps): ReactNode {
  return (
    <ThemeContext value="dark">
      <View role="group" aria-label="Video unavailable" style={[layout.fill, layout.center, layout.gutter]}>
        <Text variant="row" align="center" maxFontSizeMultiplier={1.3} style={styles.message}>
          {isOffline ? 'Videos need a connection' : "This video didn't load here"}
        </Text>
        <Button label="Open in YouTube" icon="logo-youtube" onPress={() => openExternalUrl(buildWatchUrl(source))} />
        <Button variant="text" label="Try again" onPress={onRetry} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ message: { marginVertical: SPACING.gutter } });
