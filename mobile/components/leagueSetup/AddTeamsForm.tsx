import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { LIMITS } from '@homestand/domain/common/limits';
import { nameSchema } from '@homestand/domain/common/schemas';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { formatTeamCount, listTeamGroups } from '@homestand/domain/teams/teamGroups';
import { parseTeamList, type TeamList } from '@homestand/domain/teams/teamList';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { NoDivisions } from './NoDivisions';
import type { SetupFormProps } from './setupSteps';

const pastedTextSchema = z
  .string()
  .default('')
  .refine(
    (text) => parseTeamList(text, []).names.every((name) => nameSchema.safeParse(name).success),
    `Put one name on each line, with at most ${LIMITS.nameLength} characters.`,
  );
/** Pasted text by field name. */
const formSchema = z.record(z.string(), pastedTextSchema);

interface DivisionList extends TeamList {
  /** Null for academies. */
  divisionId: string | null;
  fieldName: string;
  label: string;
  existingNames: string[];
}

function parseDivisionLists(league: LeagueDetail, texts: z.input<typeof formSchema>): DivisionList[] {
  return listTeamGroups(league).map(({ divisionId, title, teams }) => {
    const existingNames = teams.map(({ name }) => name);
    const fieldName = divisionId ?? 'academies';
    const label = divisionId === null ? title : `Teams in ${title}`;
    return { divisionId, fieldName, label, existingNames, ...parseTeamList(texts[fieldName] ?? '', existingNames) };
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
  const { terms } = getSportRules(league.sport);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: Object.fromEntries(parseDivisionLists(league, {}).map(({ fieldName }) => [fieldName, ''])),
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

  if (lists.length === 0) return <NoDivisions league={league} />;
  const idleLabel = onContinue ? 'Continue' : 'Done';
  return (
    <FormBody form={form} submitLabel={newCount > 0 ? `Add ${formatTeamCount(newCount, league.sport)}` : idleLabel}>
      <Text color="secondary">Type the {terms.teams}, or paste them from a chat, a note or a spreadsheet.</Text>
      {lists.map((list) => (
        <View key={list.fieldName} style={layout.tightStack}>
          <TextField
            control={form.control}
            name={list.fieldName}
            label={list.label}
            hint={list.existingNames.length > 0 ? `Already in: ${list.existingNames.join(', ')}` : undefined}
            placeholder={`One ${terms.team} on each line`}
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
