import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { MAX_PLAYERS_PER_REQUEST, rostersApi } from '@homestand/domain/api/rosters';
import { formatCount } from '@homestand/domain/common/text';
import { isNumberedList, parseRosterList } from '@homestand/domain/teams/rosterList';
import { buildRosterPreview, type RosterPreviewRow } from '@homestand/domain/teams/rosterPreview';
import type { Player } from '@homestand/domain/teams/team';
import { FormBody } from '@/components/forms/FormBody';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { TextField } from '@/components/forms/TextField';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import type { TeamEditorProps } from './TeamEditorScreen';

const STATUS_STYLES = {
  added: { icon: 'checkmark-circle', iconColor: 'green', textColor: 'primary' },
  skipped: { icon: 'remove-circle-outline', iconColor: 'tertiary', textColor: 'tertiary' },
  invalid: { icon: 'alert-circle', iconColor: 'red', textColor: 'red' },
} as const;

const PLAYER_TEXTS = {
  label: 'Names and numbers',
  hint: 'One on each line, from a chat, a note or a spreadsheet. Numbers are optional.',
  placeholder: '7 Ana López\nSam Whitlock #10\nPriya Patel',
};
const COMPETITOR_TEXTS = {
  label: 'Names',
  hint: 'One on each line. Afterwards, tap a name in the roster to choose its divisions.',
  placeholder: 'Ana López\nSam Whitlock',
};

const pastedListSchema = z.object({ text: z.string(), areOrdinalsShirtNumbers: z.boolean() });
type PastedList = z.infer<typeof pastedListSchema>;

function buildRows({ text, areOrdinalsShirtNumbers }: PastedList, roster: Player[]): RosterPreviewRow[] {
  return buildRosterPreview(parseRosterList(text, areOrdinalsShirtNumbers), roster);
}

/** Turns the pasted text into the request's body, and reports the body's first problem beside the text. */
function createFormSchema(roster: Player[]): z.ZodType<z.output<typeof rostersApi.createPlayers.body>, PastedList> {
  return pastedListSchema.transform((list, context) => {
    const players = buildRows(list, roster).filter((row) => row.status !== 'skipped');
    const { data, error } = rostersApi.createPlayers.body.safeParse({ players });
    if (data) return data;
    const hasInvalidRow = players.some((row) => row.status === 'invalid');
    const message = hasInvalidRow ? 'Fix the lines that the preview marks in red.' : error.issues[0]?.message;
    context.addIssue({ code: 'custom', path: ['text'], message });
    return z.NEVER;
  });
}

function PreviewRow({ row }: { row: RosterPreviewRow }): ReactNode {
  const { icon, iconColor, textColor } = STATUS_STYLES[row.status];
  return (
    <ListRow
      leading={
        <Text variant="rowStrong" color={textColor} align="center" style={styles.number}>
          {row.number ?? '–'}
        </Text>
      }
      title={row.name}
      subtitle={row.status === 'skipped' ? `Skipped · ${row.note}` : row.note}
      color={textColor}
      trailing={<Icon name={icon} color={iconColor} size={20} />}
    />
  );
}

export function RosterPasteForm({ team, players, terms, competitors }: TeamEditorProps): ReactNode {
  const form = useApiForm({
    schema: createFormSchema(players),
    defaultValues: { text: '', areOrdinalsShirtNumbers: false },
    async onSubmit(body) {
      await sendMutation(rostersApi.createPlayers, { params: { teamId: team.id }, body });
      navigateBack();
    },
  });
  const [text, areOrdinalsShirtNumbers] = useWatch({
    control: form.control,
    name: ['text', 'areOrdinalsShirtNumbers'],
  });
  const rows = useMemo(
    () => buildRows({ text, areOrdinalsShirtNumbers }, players),
    [text, areOrdinalsShirtNumbers, players],
  );
  const addedCount = rows.filter((row) => row.status === 'added').length;

  return (
    <FormBody
      form={form}
      submitLabel={addedCount > 0 ? `Add ${formatCount(addedCount, terms.player)}` : 'Add to roster'}
    >
      <TextField
        control={form.control}
        name="text"
        {...(competitors ? COMPETITOR_TEXTS : PLAYER_TEXTS)}
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        style={styles.input}
      />
      {!competitors && isNumberedList(text) && (
        <SwitchRow
          title="1, 2, 3 are shirt numbers"
          subtitle="Leave off if they only count the list"
          value={areOrdinalsShirtNumbers}
          onChange={(value) => form.setValue('areOrdinalsShirtNumbers', value)}
        />
      )}
      {rows.length > 0 && (
        <Section title="Preview" detail={`${addedCount} new`}>
          <SeparatedRows role="group" aria-label="Preview">
            {rows.slice(0, MAX_PLAYERS_PER_REQUEST).map((row, index) => (
              <PreviewRow key={index} row={row} />
            ))}
          </SeparatedRows>
        </Section>
      )}
    </FormBody>
  );
}

const styles = StyleSheet.create({ input: { height: 150 }, number: { minWidth: 32 } });
