import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCompetition, formatStanding, type PartialGameDetail } from '@homestand/domain/games/gameDetail';
import { ScoreBlock } from '@/components/games/ScoreBlock';
import { Text } from '@/components/ui/Text';
import { FirstVideoPoster } from '@/components/videos/GameVideos';
import { VideoPlayer } from '@/components/videos/VideoPlayer';
import { layout, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import type { Playback } from '@/hooks/usePlayback';
import { useScoreAnnouncement } from '@/hooks/useScoreAnnouncement';
import { openEntrant } from '@/services/navigation';

/** Holds the space while the detail loads. */
const BLANK_CAPTIONS = { home: '\u00a0', away: '\u00a0' };

export interface GameLayoutProps {
  game: PartialGameDetail;
  playback: Playback;
  /** Puts the video beside the score. */
  isWide: boolean;
}

/** The part that never scrolls. Both layouts share one tree, so a rotation or a resize keeps the player mounted. */
export function PinnedScore({ game, playback, isWide }: GameLayoutProps): ReactNode {
  const styles = useStyles();
  useScoreAnnouncement(game);
  const { firstVideo, playing, stop } = playback;
  const isCompact = playing !== null && !isWide;
  return (
    <View style={[styles.pinned, isWide && layout.row]}>
      <View style={isWide && layout.fill}>
        {!isCompact && (
          <Text
            variant="label"
            color="secondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.competition}
          >
            {formatCompetition(game)}
          </Text>
        )}
        <ScoreBlock
          game={game}
          isCompact={isCompact}
          captions={
            game.standings ? { home: formatStanding(game, 'home'), away: formatStanding(game, 'away') } : BLANK_CAPTIONS
          }
          onEntrantPress={
            game.pickupGroupId ? undefined : (entrant) => openEntrant(entrant, { seasonId: game.seasonId })
          }
        />
      </View>
      {(playing ?? (isWide && firstVideo)) && (
        <View style={isWide && styles.videoColumn}>
          {playing ? (
            <VideoPlayer key={playing.playCount} {...playing} onClose={stop} />
          ) : (
            <FirstVideoPoster game={game} playback={playback} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pinned: { borderBottomWidth: 1, borderColor: colors.separator },
  competition: { paddingTop: SPACING.inner, paddingHorizontal: SPACING.gutter },
  videoColumn: { width: '54%', padding: SPACING.gutter, paddingLeft: 0 },
}));
