import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Game } from '@homestand/domain/games/game';
import { getSportRules } from '@homestand/domain/sports/registry';
import { useGameLabel } from '@/components/games/GameCard';
import { GameStatus } from '@/components/games/GameStatus';
import { MatchupBackdrop } from '@/components/games/MatchupBackdrop';
import { ScoreBlock } from '@/components/games/ScoreBlock';
import { VenueLine } from '@/components/games/VenueLine';
import { TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { VideoBadge } from '@/components/videos/VideoBadge';
import { COLORS_BY_THEME, layout, RADII, SPACING } from '@/constants/theme';
import { ThemeContext } from '@/contexts/theme';
import { openGame } from '@/services/navigation';
import { FollowMark } from './FollowMark';

/** Keeps the diagonal in the gap between the two names. */
const SLANT_PERCENT = 2.5;

/** A live or next game, mirrored on the two teams' colours. */
export const FeaturedGameCard = memo(function FeaturedGameCard({
  game,
  caption,
  style,
}: {
  game: Game;
  caption?: string;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <TouchableCard summary={useGameLabel(game)} onPress={() => openGame(game.id)} style={[styles.card, style]}>
      <ThemeContext value="dark">
        <View style={styles.matchup}>
          <MatchupBackdrop game={game} slantPercent={SLANT_PERCENT} />
          <View style={styles.marks}>
            {getSportRules(game.sport).sideOrder.map((side) => (
              <View key={side}>
                <FollowMark teamId={game[`${side}TeamId`]} />
              </View>
            ))}
          </View>
          <ScoreBlock
            game={game}
            status={
              <View style={styles.status}>
                <GameStatus game={game} />
              </View>
            }
          />
        </View>
      </ThemeContext>
      <View style={[layout.tightStack, styles.details]}>
        <View style={layout.row}>
          <Text variant="label" color="secondary" numberOfLines={1} style={layout.fill}>
            {caption}
          </Text>
          {game.videoIds.length > 0 && <VideoBadge />}
        </View>
        {game.venue && <VenueLine venue={game.venue} />}
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  marks: {
    position: 'absolute',
    top: SPACING.inner,
    left: SPACING.inner,
    right: SPACING.inner,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  matchup: { paddingTop: SPACING.tight },
  status: {
    paddingHorizontal: SPACING.inner,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.card,
    backgroundColor: COLORS_BY_THEME.dark.page,
  },
  details: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.inner },
});
