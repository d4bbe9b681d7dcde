import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '@homestand/domain/common/text';
import { listFields } from '@homestand/domain/imports/fields';
import { SelectField } from '@/components/forms/SelectField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { ImportStep, type StepProps } from './ImportStep';

export function ColumnsStep({ controller, profile, draft: { report } }: StepProps): ReactNode {
  const [columnMapping, setColumnMapping] = useState(report.columnMapping);
  const [showsRareFields, setShowsRareFields] = useState(false);
  const fields = listFields(profile.fields);
  const visibleFields = fields.filter(({ field, isRare }) => !isRare || showsRareFields || report.columnMapping[field]);
  const missingField = fields.find(({ field, isRequired }) => isRequired && !columnMapping[field]);
  const columnOptions = report.columns.map(({ name, samples }) => ({
    value: name,
    label: name,
    subtitle: joinDetails(samples) || 'Empty',
  }));
  const action = {
    label: missingField ? `Choose the ${missingField.label.toLowerCase()} column` : 'Preview',
    disabled: missingField !== undefined,
    onPress: () => controller.changeOptions({ columnMapping }),
  };

  return (
    <ImportStep controller={controller} action={action}>
      <Section title="Match the columns">
        <Text color="secondary">{report.question?.message ?? 'Choose the column that holds each detail.'}</Text>
        <SwitchRow
          title="The file has column names"
          value={report.hasHeaderRow}
          onChange={(hasHeaderRow) => controller.changeOptions({ hasHeaderRow, columnMapping: undefined }, 'columns')}
        />
        <View style={layout.stack}>
          {visibleFields.map(({ field, label, isRequired }) => (
            <SelectField<string | null>
              key={field}
              label={label}
              hint={columnOptions.find(({ value }) => value === columnMapping[field])?.subtitle}
              options={isRequired ? columnOptions : [{ value: null, label: 'None' }, ...columnOptions]}
              value={columnMapping[field] ?? null}
              onChange={(name) => setColumnMapping({ ...columnMapping, [field]: name })}
            />
          ))}
        </View>
        {visibleFields.length < fields.length && (
          <Button variant="text" label="More details" onPress={() => setShowsRareFields(true)} />
        )}
      </Section>
    </ImportStep>
  );
}
