import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMarkColor } from '@homestand/domain/standings/zoneColors';
import { describeZoneMark, type ZoneMark } from '@homestand/domain/standings/zones';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createTextStyle, FONTS, layout, RADII } from '@/constants/theme';
import { useColors } from '@/contexts/theme';

export function MarkBadge({ mark }: { mark: ZoneMark }): ReactNode {
  return (
    <View style={[styles.mark, { backgroundColor: useColors()[getMarkColor(mark)] }]}>
      <Text color="page" align="center" maxFontSizeMultiplier={1.3} style={styles.small}>
        {describeZoneMark(mark).letter}
      </Text>
    </View>
  );
}

function Movement({ movement }: { movement: number }): ReactNode {
  if (movement === 0) return null;
  const color = movement > 0 ? 'green' : 'red';
  return (
    <View style={styles.movement}>
      <Icon name={movement > 0 ? 'caret-up' : 'caret-down'} size={10} color={color} />
      <Text color={color} maxFontSizeMultiplier={1.3} style={styles.small}>
        {Math.abs(movement)}
      </Text>
    </View>
  );
}

interface RankCellProps {
  rank: number;
  movement?: number;
  mark?: ZoneMark | null;
  /** Draws the rank as a link. */
  isTied?: boolean;
}

export function RankCell({ rank, movement = 0, mark, isTied }: RankCellProps): ReactNode {
  return (
    <View style={styles.cell}>
      <View style={[layout.fill, styles.above]}>{mark && <Movement movement={movement} />}</View>
      <Text
        color={isTied ? 'blue' : 'primary'}
        maxFontSizeMultiplier={1.4}
        style={[styles.rank, isTied && styles.link]}
      >
        {rank}
      </Text>
      <View style={layout.fill}>{mark ? <MarkBadge mark={mark} /> : <Movement movement={movement} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: 32, paddingLeft: 3, alignSelf: 'stretch', alignItems: 'center' },
  above: { justifyContent: 'flex-end' },
  rank: createTextStyle(16, FONTS.semiBold),
  link: { textDecorationLine: 'underline' },
  small: { fontSize: 11, lineHeight: 14, fontFamily: FONTS.semiBold },
  movement: { flexDirection: 'row', alignItems: 'center' },
  mark: { minWidth: 16, paddingHorizontal: 3, borderRadius: RADII.badge },
});
