import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { LIMITS } from '@homestand/domain/common/limits';
import { nameSchema } from '@homestand/domain/common/schemas';
import { formatCount } from '@homestand/domain/common/text';
import { listDivisionOptions, listDivisionTeams, type LeagueDetail } from '@homestand/domain/leagues/league';
import { parseTeamList, type TeamList } from '@homestand/domain/teams/teamList';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { openManagePage } from '@/services/management';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import type { SetupFormProps } from './setupSteps';

const pastedTextSchema = z
  .string()
  .default('')
  .refine(
    (text) => parseTeamList(text, []).names.every((name) => nameSchema.safeParse(name).success),
    `Put one team on each line, with at most ${LIMITS.nameLength} characters.`,
  );
/** Pasted text by division id. */
const formSchema = z.record(z.string(), pastedTextSchema);

interface DivisionList extends TeamList {
  divisionId: string;
  label: string;
  existingNames: string[];
}

function parseDivisionLists(league: LeagueDetail, texts: z.input<typeof formSchema>): DivisionList[] {
  return listDivisionOptions(league).map(({ value: divisionId, label }) => {
    const existingNames = listDivisionTeams(league, divisionId).map(({ name }) => name);
    return { divisionId, label, existingNames, ...parseTeamList(texts[divisionId] ?? '', existingNames) };
  });
}

function NamesPreview({ names, duplicateNames }: TeamList): ReactNode {
  return (
    <>
      <View style={styles.names}>
        {names.map((name) => (
          <View key={name} style={[layout.tightRow, layout.shrink]}>
            <Icon name="checkmark-circle" size={14} color="green" />
            <Text numberOfLines={1} style={layout.shrink}>
              {name}
            </Text>
          </View>
        ))}
      </View>
      {duplicateNames.length > 0 && <Text color="orange">Already listed, so skipped: {duplicateNames.join(', ')}</Text>}
    </>
  );
}

export function AddTeamsForm({ league, onContinue }: SetupFormProps): ReactNode {
  const form = useApiForm({
    schema: formSchema,
    defaultValues: Object.fromEntries(league.divisions.map(({ id }) => [id, ''])),
    async onSubmit(texts) {
      const teams = parseDivisionLists(league, texts).flatMap(({ divisionId, names }) =>
        names.map((name) => ({ name, divisionId })),
      );
      await sendMutation(leagueSetupApi.createTeams, { params: { leagueId: league.id }, body: { teams } });
      form.reset();
      (onContinue ?? navigateBack)();
    },
  });
  const lists = parseDivisionLists(league, useWatch({ control: form.control }));
  const newCount = lists.flatMap(({ names }) => names).length;

  if (lists.length === 0) {
    const action = { label: 'Add a division', onPress: () => openManagePage(league.id, 'divisions') };
    return (
      <EmptyState
        icon="layers-outline"
        title="No divisions yet"
        message="Every team plays in a division."
        action={action}
      />
    );
  }
  const idleLabel = onContinue ? 'Continue' : 'Done';
  return (
    <FormBody form={form} submitLabel={newCount > 0 ? `Add ${formatCount(newCount, 'team')}` : idleLabel}>
      <Text color="secondary">Type the teams, or paste them from a chat, a note or a spreadsheet.</Text>
      {lists.map((list) => (
        <View key={list.divisionId} style={layout.tightStack}>
          <TextField
            control={form.control}
            name={list.divisionId}
            label={`Teams in ${list.label}`}
            hint={list.existingNames.length > 0 ? `Already in: ${list.existingNames.join(', ')}` : undefined}
            placeholder="One team on each line"
            multiline
            autoCorrect={false}
            autoCapitalize="words"
            style={styles.input}
          />
          <NamesPreview {...list} />
        </View>
      ))}
    </FormBody>
  );
}

const styles = StyleSheet.create({
  input: { height: 130 },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gutter },
});
