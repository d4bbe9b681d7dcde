import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FONTS, TOUCH_TARGET } from '@/constants/theme';
import { Input, type InputProps } from './Input';
import { parseDigits } from './TextField';

interface CountInputProps extends Omit<InputProps, 'value' | 'onChange'> {
  /** Null is blank. */
  value: number | null;
  onChange: (value: number | null) => void;
}

/** One cell of a grid of whole numbers. */
export function CountInput({ value, onChange, ...props }: CountInputProps): ReactNode {
  return (
    <Input
      inputMode="numeric"
      maxLength={4}
      selectTextOnFocus
      value={String(value ?? '')}
      onChangeText={(text) => onChange(parseDigits(text))}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: FONTS.medium,
    fontSize: 18,
  },
});
