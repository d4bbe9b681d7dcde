import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatMegabytes, LIMITS } from '@homestand/domain/common/limits';
import { Field } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Notice } from '@/components/ui/Notice';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { ImportStep, type StepProps } from './ImportStep';

const SOURCE_OPTIONS = [
  { value: false, label: 'File' },
  { value: true, label: 'Paste cells' },
];

function ExampleSheet({ rows }: { rows: string[][] }): ReactNode {
  const styles = useStyles();
  return (
    <Panel role="group" aria-label="Example">
      <SeparatedRows>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} style={[layout.tightRow, styles.row, rowIndex === 0 && styles.header]}>
            {cells.map((cell, columnIndex) => (
              <Text
                key={columnIndex}
                variant={rowIndex === 0 ? 'label' : 'body'}
                color="secondary"
                style={columnIndex === 0 ? styles.firstCell : layout.fill}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </SeparatedRows>
    </Panel>
  );
}

interface SourceStepProps extends Omit<StepProps, 'draft'> {
  text: string;
  onChangeText: (text: string) => void;
}

export function SourceStep({ controller, profile, text, onChangeText }: SourceStepProps): ReactNode {
  const styles = useStyles();
  const [isPasting, setIsPasting] = useState(text !== '');
  const action = isPasting
    ? { label: 'Preview', disabled: text.trim() === '', onPress: () => controller.submitText(text) }
    : { label: 'Choose a file', icon: 'folder-open-outline' as const, onPress: controller.pickFile };
  return (
    <ImportStep controller={controller} action={action}>
      <PillSwitch label="Source" options={SOURCE_OPTIONS} value={isPasting} onChange={setIsPasting} />
      {isPasting ? (
        <Field label="Cells" hint="Copy them in your spreadsheet, with the column names, and paste them here.">
          <Input
            label="Cells"
            value={text}
            onChangeText={onChangeText}
            multiline
            autoCorrect={false}
            autoCapitalize="none"
            style={styles.input}
          />
        </Field>
      ) : (
        <Notice
          message={`Excel (.xlsx) or CSV, up to ${formatMegabytes(LIMITS.importBytes)}. You see a preview before anything changes.`}
        />
      )}
      <Section title="What it needs">
        <Text color="secondary">{profile.hint}</Text>
        <FontScaleLimit>
          <ExampleSheet rows={profile.example} />
        </FontScaleLimit>
        <Text variant="caption" color="tertiary">
          Columns can be in any order and any language. Teams that the league lacks are added.
        </Text>
      </Section>
    </ImportStep>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: { height: 150 },
  row: { padding: SPACING.inner },
  firstCell: { flex: 1.25 },
  header: { backgroundColor: colors.card },
}));
