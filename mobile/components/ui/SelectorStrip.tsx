import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, RADII, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { useCenteredItem } from '@/hooks/useCenteredItem';
import { HorizontalRow } from './HorizontalRow';
import type { SelectionProps } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A scrolling filter with an outlined selection, for divisions, categories and sports. */
export function SelectorStrip<Value>({ label, options, value, onChange }: SelectionProps<Value>): ReactNode {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const { scrollRef, recordItemLayout } = useCenteredItem(selectedIndex);
  return (
    <HorizontalRow ref={scrollRef} role="radiogroup" aria-label={label} contentContainerStyle={styles.strip}>
      {options.map((option, index) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          onLayout={(event) => recordItemLayout(index, event)}
          style={styles.target}
        >
          <View style={[layout.center, styles.item, index === selectedIndex && styles.selected]}>
            <Text variant="row" color={index === selectedIndex ? 'primary' : 'tertiary'} numberOfLines={1}>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </HorizontalRow>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { gap: 0 },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  item: {
    minHeight: 32,
    minWidth: 52,
    paddingHorizontal: 12,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.card },
}));
