import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import type { DivisionStandings } from '@homestand/domain/standings/standings';
import { findZone, MAX_ZONE_COUNT, suggestZone, zoneSchema } from '@homestand/domain/standings/zones';
import { FormBody } from '@/components/forms/FormBody';
import { StepperField } from '@/components/forms/StepperField';
import { TextField } from '@/components/forms/TextField';
import { ZoneSwatch } from '@/components/standings/ZoneSwatch';
import { TeamName } from '@/components/teams/TeamName';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';

export function ZonesForm({ leagueId, division }: { leagueId: string; division: DivisionStandings }): ReactNode {
  const { divisionId, rows } = division;
  const form = useApiForm({
    schema: tableSettingsApi.updateDivisionTable.body,
    defaultValues: { zones: division.zones },
    isEditing: true,
    async onSubmit(body) {
      await sendMutation(tableSettingsApi.updateDivisionTable, { params: { leagueId, divisionId }, body });
      navigateBack();
    },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'zones' });
  const zones = useWatch({ control, name: 'zones' }) ?? [];
  const rankLimits = { minimum: 1, maximum: rows.length };

  return (
    <FormBody form={form} submitLabel="Save zones">
      {fields.map(({ id, kind }, index) => (
        <Panel key={id} role="group" aria-label={`Zone ${index + 1}`} style={styles.zone}>
          <ZoneSwatch kind={kind} style={StyleSheet.absoluteFill} />
          <TextField control={control} name={`zones.${index}.name`} label="Name" />
          <StepperField control={control} name={`zones.${index}.firstRank`} label="First position" {...rankLimits} />
          <StepperField control={control} name={`zones.${index}.lastRank`} label="Last position" {...rankLimits} />
          <Button variant="destructiveText" label="Remove zone" onPress={() => remove(index)} />
        </Panel>
      ))}
      {zones.length < MAX_ZONE_COUNT && (
        <Section title="Add a zone">
          <View style={styles.suggestions}>
            {zoneSchema.shape.kind.options.map((kind) => {
              const zone = suggestZone(kind, zones, rows.length);
              return (
                <Chip key={kind} icon="add" label={zone.name} onPress={() => append(zone, { shouldFocus: false })} />
              );
            })}
          </View>
        </Section>
      )}
      <Section title={division.name} detail="Preview">
        <View>
          {rows.map(({ teamId, teamName }, index) => {
            const zone = findZone(zones, index + 1);
            return (
              <View key={teamId} style={[layout.row, styles.previewRow]}>
                {zone && <ZoneSwatch kind={zone.kind} style={StyleSheet.absoluteFill} />}
                <Text variant="bodyStrong" style={styles.position}>
                  {index + 1}
                </Text>
                <View style={layout.fill}>
                  <TeamName name={teamName} />
                </View>
                <Text variant="caption" color="secondary" numberOfLines={1} style={styles.zoneName}>
                  {zone?.name}
                </Text>
              </View>
            );
          })}
        </View>
      </Section>
    </FormBody>
  );
}

const styles = StyleSheet.create({
  zone: { gap: SPACING.tight, padding: SPACING.gutter, paddingBottom: 0 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.inner },
  previewRow: { paddingVertical: 6, paddingLeft: SPACING.gutter },
  position: { minWidth: 18 },
  zoneName: { maxWidth: '40%' },
});
