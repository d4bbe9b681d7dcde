import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Game } from '@homestand/domain/games/game';
import { useGameLabel } from '@/components/games/GameCard';
import { GameStatus } from '@/components/games/GameStatus';
import { MatchupBackdrop } from '@/components/games/MatchupBackdrop';
import { ScoreBlock } from '@/components/games/ScoreBlock';
import { VenueLine } from '@/components/games/VenueLine';
import { Icon } from '@/components/ui/Icon';
import { TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { COLORS_BY_THEME, layout, RADII, SPACING } from '@/constants/theme';
import { ThemeContext } from '@/contexts/theme';
import { openGame } from '@/services/navigation';

/** A live or next game, mirrored on the two teams' colours. */
export const FeaturedGameCard = memo(function FeaturedGameCard({
  game,
  caption,
}: {
  game: Game;
  caption?: string;
}): ReactNode {
  return (
    <TouchableCard aria-label={useGameLabel(game)} onPress={() => openGame(game.id)} style={styles.card}>
      <ThemeContext value="dark">
        <View style={styles.matchup}>
          <MatchupBackdrop game={game} />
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
          {game.videoIds.length > 0 && <Icon name="play-circle" size={16} color="secondary" />}
        </View>
        {game.venue && <VenueLine venue={game.venue} />}
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  matchup: { paddingTop: SPACING.tight },
  status: {
    paddingHorizontal: SPACING.inner,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.card,
    backgroundColor: COLORS_BY_THEME.dark.page,
  },
  details: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.inner },
});
