import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClockInput } from '@homestand/domain/events/clockInput';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { CountInput } from './CountInput';
import { FieldError } from './Field';

interface ClockFieldProps {
  title: string;
  error: string | undefined;
  value: ClockInput;
  onChange: (value: ClockInput) => void;
}

/** Minutes and seconds. */
export function ClockField({ title, error, value, onChange }: ClockFieldProps): ReactNode {
  function renderInput(field: keyof ClockInput, label: string, maxLength: number): ReactNode {
    return (
      <View style={styles.input}>
        <CountInput
          label={label}
          placeholder={label.slice(0, 3).toLowerCase()}
          maxLength={maxLength}
          minDigitCount={field === 'seconds' ? 2 : 1}
          isInvalid={error !== undefined}
          value={value[field]}
          onChange={(count) => onChange({ ...value, [field]: count })}
        />
      </View>
    );
  }

  return (
    <>
      <ListRow
        title={title}
        control={
          <View style={layout.tightRow}>
            {renderInput('minutes', 'Minutes', 3)}
            <Text variant="title">:</Text>
            {renderInput('seconds', 'Seconds', 2)}
          </View>
        }
      />
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({ input: { width: 60 } });
