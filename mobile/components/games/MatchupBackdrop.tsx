import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon } from 'react-native-svg';
import type { Game } from '@homestand/domain/games/game';
import { getSportRules } from '@homestand/domain/sports/registry';
import { layout } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { resolveApiUrl } from '@/services/apiClient';

const SHADE_COLORS = ['rgba(0, 0, 0, 0.48)', 'rgba(0, 0, 0, 0)'] as const;

export type Matchup = Pick<Game, 'sport' | 'homeTeam' | 'awayTeam'>;

interface MatchupBackdropProps {
  game: Matchup;
  /** Size of the faint logo behind each half. Without it, no logos are drawn. */
  logoSize?: number;
  /** How far each end of the diagonal is from the centre, as a percentage of the width. */
  slantPercent?: number;
}

/** Fills its parent with the two team colours, split on a diagonal. White text is readable anywhere on it. */
export function MatchupBackdrop({ game, logoSize, slantPercent = 6 }: MatchupBackdropProps): ReactNode {
  const { white } = useColors();
  const [leftSide, rightSide] = getSportRules(game.sport).sideOrder;
  const teams = [game[`${leftSide}Team`], game[`${rightSide}Team`]] as const;
  const [topX, bottomX] = [50 + slantPercent, 50 - slantPercent];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: teams[0].color }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
        <Polygon points={`${topX},0 100,0 100,100 ${bottomX},100`} fill={teams[1].color} />
        <Line x1={topX} y1={0} x2={bottomX} y2={100} stroke={white} strokeWidth={2} vectorEffect="non-scaling-stroke" />
      </Svg>
      {logoSize !== undefined &&
        teams.map(({ logoUrl }, index) => (
          <View key={index} style={[layout.fill, layout.center]}>
            {logoUrl !== null && (
              <Image
                source={resolveApiUrl(logoUrl)}
                accessibilityLabel=""
                contentFit="contain"
                style={[styles.logo, { width: logoSize, height: logoSize }]}
              />
            )}
          </View>
        ))}
      <LinearGradient colors={SHADE_COLORS} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexDirection: 'row', overflow: 'hidden', pointerEvents: 'none' },
  logo: { opacity: 0.25, flexShrink: 0, maxWidth: '85%' },
});
