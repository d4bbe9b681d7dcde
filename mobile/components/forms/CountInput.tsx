import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FONTS, TOUCH_TARGET } from '@/constants/theme';
import { Input, type InputProps } from './Input';
import { parseDigits } from './TextField';

interface CountInputProps extends Omit<InputProps, 'value' | 'onChange'> {
  /** Null is blank. */
  value: number | null;
  /** Pads the value with leading zeros, except while it is being typed. */
  minDigitCount?: number;
  onChange: (value: number | null) => void;
}

/** One cell of a grid of whole numbers. */
export function CountInput({ value, minDigitCount = 1, onChange, onBlur, ...props }: CountInputProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Input
      inputMode="numeric"
      maxLength={4}
      selectTextOnFocus
      value={value === null ? '' : String(value).padStart(isEditing ? 1 : minDigitCount, '0')}
      onChangeText={(text) => {
        setIsEditing(true);
        onChange(parseDigits(text));
      }}
      onBlur={(event) => {
        setIsEditing(false);
        onBlur?.(event);
      }}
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
