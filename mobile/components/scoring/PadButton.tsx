import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { memoizePressable } from '@/components/ui/memoizePressable';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { layout, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme';

/** From this window height, as on a tablet, the keys take some of the log's room. */
const TALL_WINDOW_HEIGHT = 1000;

export interface PadButtonProps extends Pick<TouchableProps, 'aria-label' | 'disabled'> {
  label: string;
  icon?: IconName;
  /** Drawn in place of the icon. */
  symbol?: ReactNode;
  /** A team colour, for a button that scores. */
  fillColor?: string;
  /** Large type without a fill colour, as for a digit. */
  isLarge?: boolean;
  /** Outlined and lower, for the clock and other controls that belong to no team. */
  isControl?: boolean;
  onPress: () => void;
}

/** One key of a panel. The keys of a PadRow share its width. */
export const PadButton = memoizePressable(function PadButton({
  label,
  icon,
  symbol,
  fillColor,
  isLarge,
  isControl,
  ...props
}: PadButtonProps): ReactNode {
  const colors = useColors();
  const minHeight = (isControl ? 48 : 64) * (useWindowDimensions().height >= TALL_WINDOW_HEIGHT ? 1.5 : 1);
  const color = fillColor ? 'white' : 'primary';
  const surface = isControl
    ? [styles.control, { borderColor: colors.outline }]
    : { backgroundColor: fillColor ?? colors.card };
  return (
    <Touchable aria-label={label} {...props} style={[layout.center, styles.button, { minHeight }, surface]}>
      {Boolean(icon ?? symbol) && (
        <View style={[layout.center, styles.symbol]}>
          {icon ? <Icon name={icon} size={18} color={color} /> : symbol}
        </View>
      )}
      <Text
        variant={(fillColor || isLarge) && !icon ? 'largeTitle' : isControl ? 'captionStrong' : 'bodyStrong'}
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export function PadRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.tight },
  button: { flex: 1, gap: 2, borderRadius: RADII.button },
  symbol: { minHeight: 20 },
  control: { gap: 0, borderWidth: 1 },
});
