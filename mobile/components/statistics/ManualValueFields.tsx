import { useState, type ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { capitalizeText } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { SportTerms } from '@homestand/domain/sports/SportRules';
import type { LeaderRow } from '@homestand/domain/statistics/leaders';
import type { Player, Team } from '@homestand/domain/teams/team';
import { FieldError } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { SelectField } from '@/components/forms/SelectField';
import { EmptyRoster } from '@/components/teamEditing/EmptyRoster';
import { listTeamOptions } from '@/components/teams/teamOptions';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { StatisticForm } from '@/hooks/useStatisticForm';
import { useRoster } from '@/hooks/useTeam';

function ValueRow({ form, player }: { form: StatisticForm; player: Player }): ReactNode {
  const binding = { control: form.control, name: `valuesByPlayerId.${player.id}` } as const;
  const {
    field: { ref, onChange },
    fieldState,
  } = useController(binding);
  // field.value falls back to its initial value when a newer edit removes the key.
  const value = useWatch(binding);
  const input = (
    <Input
      ref={ref}
      label={player.name}
      value={value ?? ''}
      onChangeText={onChange}
      isInvalid={fieldState.invalid}
      placeholder="–"
      // The decimal pad of iOS has no minus sign.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      selectTextOnFocus
      style={styles.input}
    />
  );
  return (
    <View>
      <ListRow title={player.name} subtitle={player.number === null ? null : `#${player.number}`} control={input} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

interface ManualValueFieldsProps {
  form: StatisticForm;
  /** The saved values. */
  rows: LeaderRow[];
}

function TeamValueRows({
  form,
  rows,
  team,
  terms,
}: ManualValueFieldsProps & { team: Team; terms: SportTerms }): ReactNode {
  const formerPlayers = rows.flatMap((row) =>
    row.team.id === team.id && row.player.teamId !== team.id ? row.player : [],
  );
  return (
    <QueryBoundary query={useRoster(team.id)} skeleton={<SkeletonRows count={4} />}>
      {({ players }) =>
        players.length + formerPlayers.length === 0 ? (
          <EmptyRoster team={team} terms={terms} />
        ) : (
          <SeparatedRows>
            {[...players, ...formerPlayers].map((player) => (
              <ValueRow key={player.id} form={form} player={player} />
            ))}
          </SeparatedRows>
        )
      }
    </QueryBoundary>
  );
}

/** One team's inputs at a time. The form keeps what was typed for the other teams. */
export function ManualValueFields({
  league,
  form,
  rows,
}: ManualValueFieldsProps & { league: LeagueDetail }): ReactNode {
  const { terms } = getSportRules(league.sport);
  const teamOptions = listTeamOptions(league);
  const [teamId, setTeamId] = useState(teamOptions[0]?.value);
  const hasErrors = useFormState({ control: form.control }).errors.valuesByPlayerId !== undefined;
  const team = league.teams.find(({ id }) => id === teamId);
  if (!team) return <Notice message={`You can enter values once the league has ${terms.teams}.`} />;

  // An invalid value must stay in view, or it would block saving unseen.
  async function selectTeam(selectedTeamId: string): Promise<void> {
    if (await form.trigger('valuesByPlayerId')) setTeamId(selectedTeamId);
  }

  return (
    <Section title="Values">
      <SelectField
        label={capitalizeText(terms.team)}
        hint={`Fill in one ${terms.team} after another, then save. An empty box keeps a ${terms.player} out of the table.`}
        error={hasErrors ? 'Correct the value marked below first.' : undefined}
        options={teamOptions}
        value={team.id}
        onChange={(selectedTeamId) => void selectTeam(selectedTeamId)}
      />
      <TeamValueRows form={form} rows={rows} team={team} terms={terms} />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { width: 96, minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.inner, textAlign: 'center' },
});
