import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldErrors } from '@homestand/domain/api/errors';
import { groupBy } from '@homestand/domain/common/collections';
import type { StatCounts, StatField } from '@homestand/domain/statistics/StatisticsRules';
import { FieldError } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { Stepper } from '@/components/forms/Stepper';
import { parseDigits } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { layout, SPACING, TOUCH_TARGET } from '@/constants/theme';

/** When every count is this small, steppers are quicker than the keyboard. */
const MAX_STEPPER_VALUE = 30;

interface StatInputProps {
  field: StatField;
  label: string;
  value: number;
  isInvalid: boolean;
  onChange: (value: number) => void;
}

/** Keeps the typed text of a notation, since "3." is a prefix of "3.1". Text that cannot be parsed has the value NaN. */
function StatInput({ field: { notation, formatValue }, value, onChange, ...inputProps }: StatInputProps): ReactNode {
  const [text, setText] = useState(value ? formatValue(value) : '');
  function handleChangeText(newText: string): void {
    const digitsValue = parseDigits(newText);
    setText(notation ? newText : String(digitsValue ?? ''));
    onChange(notation ? (notation.parseText(newText) ?? NaN) : (digitsValue ?? 0));
  }
  return (
    <Input
      {...inputProps}
      value={text}
      onChangeText={handleChangeText}
      placeholder={formatValue(0)}
      inputMode={notation ? 'decimal' : 'numeric'}
      maxLength={notation ? 4 : 3}
      selectTextOnFocus
      style={styles.input}
    />
  );
}

interface StatFieldsProps {
  playerName: string;
  fields: readonly StatField[];
  counts: StatCounts;
  /** By stat key. */
  fieldErrors: FieldErrors;
  onChange: (changes: StatCounts) => void;
}

/** The inputs of one player's line. */
export function StatFields({ playerName, fields, counts, fieldErrors, onChange }: StatFieldsProps): ReactNode {
  const [showsAllFields, setShowsAllFields] = useState(fields.some(({ key, isOptional }) => isOptional && counts[key]));
  const shownFields = fields.filter(({ isOptional }) => showsAllFields || !isOptional);
  const usesSteppers = fields.every(({ maximum }) => maximum <= MAX_STEPPER_VALUE);
  const columnCount = usesSteppers ? 2 : 3;
  const gridRows = groupBy(shownFields, (field) => Math.floor(shownFields.indexOf(field) / columnCount));

  function renderField(field: StatField): ReactNode {
    const controlProps = {
      label: `${field.label}, ${playerName}`,
      value: counts[field.key] ?? 0,
      onChange: (value: number): void => onChange({ [field.key]: value }),
    };
    const isInvalid = field.key in fieldErrors;
    return (
      <View key={field.key} style={usesSteppers ? styles.stepperCell : styles.inputCell}>
        <Text variant="caption" color={isInvalid ? 'red' : 'secondary'}>
          {field.label}
        </Text>
        {usesSteppers ? (
          <Stepper {...controlProps} minimum={0} maximum={field.maximum} />
        ) : (
          <StatInput {...controlProps} field={field} isInvalid={isInvalid} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {[...gridRows].map(([rowIndex, rowFields]) => (
        <View key={rowIndex} style={layout.tightStack}>
          <View style={styles.gridRow}>{rowFields.map(renderField)}</View>
          {rowFields.map(({ key }) => (
            <FieldError key={key} message={fieldErrors[key]} />
          ))}
        </View>
      ))}
      {shownFields.length < fields.length && (
        <Button
          variant="text"
          label="More statistics"
          onPress={() => setShowsAllFields(true)}
          style={styles.moreButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.inner, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  gridRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.inner },
  stepperCell: { flex: 1, alignItems: 'center', gap: 2 },
  inputCell: { width: '31.5%', gap: 2 },
  moreButton: { marginTop: -SPACING.inner, marginBottom: -SPACING.gutter },
  input: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.tight, textAlign: 'center' },
});
