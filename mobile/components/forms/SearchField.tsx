import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@homestand/domain/common/limits';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.container}>
      <FontScaleLimit>
        <Input
          role="searchbox"
          label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          maxLength={LIMITS.nameLength}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          style={[styles.input, value !== '' && styles.clearableInput]}
        />
      </FontScaleLimit>
      <View style={styles.searchIcon}>
        <Icon name="search" size={18} color="tertiary" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="tertiary"
          label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { minHeight: TOUCH_TARGET, paddingLeft: 38 },
  clearableInput: { paddingRight: 38 },
  searchIcon: { position: 'absolute', left: SPACING.gutter, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
