import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { layout, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useIsLargeText } from '@/contexts/fontScale';
import { createStyleHook } from '@/contexts/theme';
import { memoizePressable } from './memoizePressable';
import type { SelectionProps } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentProps {
  label: string;
  isSelected: boolean;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

const Segment = memoizePressable(function Segment({ label, isSelected, ...props }: SegmentProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} {...props}>
      <Text variant="bodyStrong" color={isSelected ? 'page' : 'secondary'} align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
});

/** A segmented control for two to four short options. */
export function PillSwitch<Value>({
  label,
  options,
  value,
  onChange,
  isOnCard,
}: SelectionProps<Value> & { isOnCard?: boolean }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnCard && styles.cardTrack, isLargeText && styles.wrappingTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={String(option.value)}
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              layout.center,
              styles.segment,
              options.length > 2 ? styles.narrowSegment : styles.wideSegment,
              isOnCard && styles.cardSegment,
              isLargeText && [styles.wrappingSegment, options.length === 4 && styles.halfRowSegment],
              isSelected && styles.selected,
            ]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.full, backgroundColor: colors.card },
  wrappingTrack: { flexWrap: 'wrap', borderRadius: TOUCH_TARGET / 2 },
  wrappingSegment: { flexBasis: 'auto', borderRadius: TOUCH_TARGET / 2 },
  halfRowSegment: { minWidth: '50%' },
  // The padding keeps a two-line team name clear of the rounded ends.
  wideSegment: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.tight },
  narrowSegment: { flexBasis: 'auto', minWidth: TOUCH_TARGET },
  cardTrack: { gap: SPACING.inner },
  cardSegment: { backgroundColor: colors.page },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.inner,
    borderRadius: RADII.full,
  },
  selected: { backgroundColor: colors.primary },
}));
