import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Chip } from './Chip';
import type { SelectionProps } from './options';
import { PillSwitch } from './PillSwitch';

const MAX_SEGMENT_COUNT = 4;

/** A segmented control, or wrapping chips when there are too many options for one. */
export function ChoiceGroup<Value>(props: SelectionProps<Value>): ReactNode {
  if (props.options.length <= MAX_SEGMENT_COUNT) return <PillSwitch {...props} />;
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.chips}>
      {props.options.map(({ label, value }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.inner } });
