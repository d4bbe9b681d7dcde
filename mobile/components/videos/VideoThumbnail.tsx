import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getSportRules } from '@homestand/domain/sports/registry';
import { buildThumbnailUrl } from '@homestand/domain/videos/youtubeUrls';
import { MatchupBackdrop, type Matchup } from '@/components/games/MatchupBackdrop';
import { Crest } from '@/components/teams/Crest';
import { Icon } from '@/components/ui/Icon';
import { COLORS_BY_THEME, layout, RADII } from '@/constants/theme';

const DIMENSIONS = {
  small: { crestSize: 24, ringWidth: 1, discSize: 30 },
  large: { crestSize: 64, ringWidth: 2, discSize: 60 },
};

interface VideoThumbnailProps {
  videoId: string;
  /** Without one, the poster is black. */
  game?: Matchup;
  size: keyof typeof DIMENSIONS;
  style: StyleProp<ViewStyle>;
}

/** YouTube's still over a poster in the team colours, which shows while the still loads and when it fails. */
export function VideoThumbnail({ videoId, game, size, style }: VideoThumbnailProps): ReactNode {
  const { crestSize, ringWidth, discSize } = DIMENSIONS[size];
  const [failedVideoId, setFailedVideoId] = useState<string>();
  return (
    <View aria-hidden style={[layout.center, styles.frame, style]}>
      {game && (
        <>
          <MatchupBackdrop game={game} slantPercent={10} />
          <View style={[StyleSheet.absoluteFill, styles.crests, { gap: discSize }]}>
            {getSportRules(game.sport).sideOrder.map((side) => (
              <View key={side} style={[styles.ring, { borderWidth: ringWidth }]}>
                <Crest owner={game[`${side}Team`]} size={crestSize} />
              </View>
            ))}
          </View>
        </>
      )}
      {failedVideoId !== videoId && (
        <Image
          source={buildThumbnailUrl(videoId)}
          accessibilityLabel=""
          recyclingKey={videoId}
          contentFit="cover"
          transition={150}
          onError={() => setFailedVideoId(videoId)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[layout.center, styles.ring, styles.disc, { width: discSize, height: discSize, borderWidth: ringWidth }]}
      >
        <Icon name="play" size={discSize * 0.46} color="white" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: 'black' },
  crests: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  ring: { borderRadius: RADII.full, borderColor: COLORS_BY_THEME.dark.white },
  disc: { backgroundColor: COLORS_BY_THEME.dark.page },
});
