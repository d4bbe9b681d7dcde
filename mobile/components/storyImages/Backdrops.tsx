import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Polygon, Rect } from 'react-native-svg';
import { getItemAt } from '@homestand/domain/common/collections';
import type { Identity, StoryImage } from '@homestand/domain/storyImages/storyImage';
import { SPORT_COMPONENTS } from '@/components/sports/sportComponents';
import { CANVAS_HEIGHT, CANVAS_WIDTH, PALETTE } from './canvas';

/** The diagonal's ends, either side of the centre. */
const TOP_X = 226;
const BOTTOM_X = 134;
/** The width of the grid that a sport's fieldPath is drawn on. */
const FIELD_GRID_WIDTH = 120;
const STRIPES_PATH = Array.from(
  { length: 66 },
  (_value, index) => `M${index * 7} 0l${BOTTOM_X - TOP_X} ${CANVAS_HEIGHT}`,
).join('');
const VIGNETTE_COLORS = [
  `${PALETTE.black}d9`,
  `${PALETTE.black}00`,
  `${PALETTE.black}1a`,
  `${PALETTE.black}f5`,
] as const;

function FieldMarkings({ image, opacity }: { image: StoryImage; opacity: number }): ReactNode {
  return (
    <G transform={`translate(-70 40) rotate(-8) scale(${(CANVAS_WIDTH / FIELD_GRID_WIDTH) * 1.25})`}>
      <Path
        d={SPORT_COMPONENTS[image.league.sport].artwork.fieldPath}
        fill="none"
        stroke={PALETTE.white}
        strokeOpacity={opacity}
        strokeWidth={0.5}
      />
    </G>
  );
}

/** The two teams' colours, or the leader's in two shades, split on a diagonal. */
export function ScoreboardBackdrop({ image }: { image: StoryImage }): ReactNode {
  const identities: Identity[] = image.type === 'game' ? image.sides : image.rows.slice(0, 1);
  const leftColor = getItemAt(identities, 0).color;
  const rightColor = identities[1]?.color ?? leftColor;
  const rightHalf = `${TOP_X},0 ${CANVAS_WIDTH},0 ${CANVAS_WIDTH},${CANVAS_HEIGHT} ${BOTTOM_X},${CANVAS_HEIGHT}`;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={CANVAS_WIDTH} height={CANVAS_HEIGHT}>
        <Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill={leftColor} />
        <Polygon points={rightHalf} fill={rightColor} />
        {leftColor === rightColor && <Polygon points={rightHalf} fill={PALETTE.black} fillOpacity={0.35} />}
        <Path d={STRIPES_PATH} stroke={PALETTE.black} strokeOpacity={0.1} />
        <FieldMarkings image={image} opacity={0.1} />
      </Svg>
      <LinearGradient colors={VIGNETTE_COLORS} locations={[0, 0.3, 0.6, 0.95]} style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** Near black, lit from the top in the colour of the winner or leader. */
export function SummaryBackdrop({ image }: { image: StoryImage }): ReactNode {
  const color =
    (image.type === 'game' ? image.sides.find(({ hasLost }) => !hasLost) : image.rows[0])?.color ?? PALETTE.black;
  return (
    <LinearGradient
      colors={[`${color}8c`, `${color}00`]}
      start={{ x: 0.9, y: 0 }}
      end={{ x: 0.5, y: 1 }}
      locations={[0, 0.42]}
      style={StyleSheet.absoluteFill}
    >
      <Svg width={CANVAS_WIDTH} height={CANVAS_HEIGHT}>
        <FieldMarkings image={image} opacity={0.05} />
      </Svg>
    </LinearGradient>
  );
}
