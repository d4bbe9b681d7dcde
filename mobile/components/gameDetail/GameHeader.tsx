import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { PartialGameDetail } from '@homestand/domain/games/gameDetail';
import { getSideName } from '@homestand/domain/games/gameLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { getInitials } from '@homestand/domain/teams/identity';
import { MatchupBackdrop } from '@/components/games/MatchupBackdrop';
import { Header } from '@/components/navigation/Header';
import { ShareButton } from '@/components/sharing/ShareButton';
import { Text } from '@/components/ui/Text';
import { COLORS_BY_THEME, layout, RADII } from '@/constants/theme';

function TeamCode({ name, align }: { name: string; align: 'left' | 'right' }): ReactNode {
  return (
    <Text variant="largeTitle" color="white" align={align} maxFontSizeMultiplier={1.3} style={styles.code}>
      {getInitials(name)}
    </Text>
  );
}

/** `actions` replaces the share button. */
export function GameHeader({ game, actions }: { game: PartialGameDetail; actions?: ReactNode }): ReactNode {
  const [leftSide, rightSide] = getSportRules(game.sport).sideOrder;
  const [leftName, rightName] = [getSideName(game, leftSide), getSideName(game, rightSide)];
  return (
    <Header
      actions={actions ?? <ShareButton subject={{ type: 'game', game }} color="white" />}
      background={
        <Animated.View entering={FadeIn.duration(250)} style={layout.fill}>
          <MatchupBackdrop game={game} logoSize={180} slantPercent={3} />
        </Animated.View>
      }
      title={
        <View accessible role="heading" aria-label={`${leftName} vs ${rightName}`} style={styles.title}>
          <TeamCode name={leftName} align="right" />
          <View style={[layout.center, styles.disc]}>
            <Text variant="captionStrong" allowFontScaling={false} style={styles.separator}>
              VS
            </Text>
          </View>
          <TeamCode name={rightName} align="left" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: 24 },
  code: { flex: 1, letterSpacing: 2 },
  disc: { width: 28, height: 28, borderRadius: RADII.full, backgroundColor: COLORS_BY_THEME.light.page },
  separator: { color: COLORS_BY_THEME.light.primary },
});
