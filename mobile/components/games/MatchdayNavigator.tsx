import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { joinDetails } from '@homestand/domain/common/text';
import { describeMatchday, type MatchdaySummary } from '@homestand/domain/games/matchdays';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { layout, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { COMPACT_FONT_SCALE, useIsLargeText } from '@/contexts/fontScale';
import { createStyleHook } from '@/contexts/theme';
import { useNowMs } from '@/hooks/useNowMs';

interface MatchdayNavigatorProps {
  /** The sport's word, such as "event". */
  matchdayTerm?: string;
  matchdays: MatchdaySummary[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  style?: StyleProp<ViewStyle>;
}

function NavigatorButton({ children, style, ...props }: TouchableProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.target, style]}>
      <View style={[layout.row, styles.button]}>{children}</View>
    </Touchable>
  );
}

export function MatchdayNavigator({
  matchdayTerm = 'matchday',
  matchdays,
  selectedIndex,
  onSelect,
  style,
}: MatchdayNavigatorProps): ReactNode {
  const nowMs = useNowMs();
  const isLargeText = useIsLargeText();
  const [listState, setListState] = useState<'unused' | 'open' | 'closed'>('unused');
  // A long season has hundreds of dates to format.
  const options = (listState === 'unused' ? [] : matchdays).map((matchday, index) => {
    const { title, detail } = describeMatchday(matchday, nowMs);
    return { value: index, label: title, subtitle: detail };
  });
  const selectedMatchday = matchdays[selectedIndex];
  if (!selectedMatchday) return null;
  const description = describeMatchday(selectedMatchday, nowMs);

  return (
    <View style={[layout.row, style]}>
      <NavigatorButton
        aria-label={`Previous ${matchdayTerm}`}
        disabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      >
        <Icon name="chevron-back" size={18} color="page" />
      </NavigatorButton>
      <NavigatorButton
        accessibilityHint="Opens the list of dates"
        onPress={() => setListState('open')}
        style={layout.fill}
      >
        <Text
          variant="button"
          color="page"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={layout.shrink}
        >
          {joinDetails([description.title, !isLargeText && description.detail])}
        </Text>
        <Icon name="chevron-down" size={14} color="page" />
      </NavigatorButton>
      <NavigatorButton
        aria-label={`Next ${matchdayTerm}`}
        disabled={selectedIndex === matchdays.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      >
        <Icon name="chevron-forward" size={18} color="page" />
      </NavigatorButton>
      <OptionSheet
        label="Go to"
        options={options}
        value={selectedIndex}
        onChange={onSelect}
        isOpen={listState === 'open'}
        onClose={() => setListState('closed')}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  button: {
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: SPACING.inner,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
  },
}));
