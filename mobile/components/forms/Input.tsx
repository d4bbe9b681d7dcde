import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { IsInsideSheetContext } from '@/components/ui/Sheet';
import { MaxFontScaleContext } from '@/contexts/fontScale';
import { usePlatform } from '@/contexts/platform';
import { useColors, useThemeName } from '@/contexts/theme';
import { useInputStyles } from './Field';

export interface InputProps extends TextInputProps {
  /** For screen readers. */
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The themed text box alone. It works on a screen and in a sheet. */
export function Input({ label, isInvalid, style, onFocus, onBlur, ...props }: InputProps): ReactNode {
  const styles = useInputStyles();
  const { SheetTextInput } = usePlatform();
  const Component = use(IsInsideSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Component
      aria-label={label}
      placeholderTextColor={useColors().tertiary}
      keyboardAppearance={useThemeName()}
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[
        styles.box,
        styles.text,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
