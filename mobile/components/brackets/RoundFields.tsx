import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { BEST_OF_OPTIONS } from '@homestand/domain/brackets/rounds';
import { LIMITS } from '@homestand/domain/common/limits';
import { joinDetails } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { ChipsField } from '@/components/forms/ChipsField';
import { Field } from '@/components/forms/Field';
import { StartFields } from '@/components/forms/StartFields';
import { StepperField } from '@/components/forms/StepperField';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { Panel } from '@/components/ui/Surfaces';
import { layout, SPACING } from '@/constants/theme';
import type { BracketFormState } from '@/hooks/useBracketForm';
import { useField } from '@/hooks/useField';

const SERIES_OPTIONS = BEST_OF_OPTIONS.map((value) => ({ value, label: String(value) }));

/** A summary row that expands to the round's name, series length, start and venues. */
export function RoundFields({
  form,
  league,
  index,
}: {
  form: BracketFormState;
  league: LeagueDetail;
  index: number;
}): ReactNode {
  const { control } = form;
  const path = `rounds.${index}` as const;
  const { name, bestOf, localStartAt } = useWatch({ control, name: path });
  const bestOfField = useField(control, `${path}.bestOf`);
  const startField = useField(control, `${path}.localStartAt`);
  const venuesField = useField(control, `${path}.venueIds`);
  const hasError = Boolean(useFormState({ control }).errors.rounds?.[index]);
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);
  const { terms } = getSportRules(league.sport);

  return (
    <Panel style={layout.gutter}>
      <ListRow
        title={name || 'Unnamed round'}
        subtitle={joinDetails([
          bestOf === 1 ? `One ${terms.game}` : `Best of ${bestOf}`,
          localStartAt === null ? 'No date yet' : dayjs(localStartAt).format('ddd D MMM, HH:mm'),
        ])}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={[layout.stack, styles.fields]}>
          <TextField control={control} name={`${path}.name`} label="Round name" maxLength={LIMITS.nameLength} />
          <Field label="Best of">
            <PillSwitch label="Best of" options={SERIES_OPTIONS} {...bestOfField} />
          </Field>
          <StartFields {...startField} />
          {localStartAt !== null && bestOf > 1 && (
            <StepperField
              control={control}
              name={`${path}.daysBetweenGames`}
              label={`Days between ${terms.games}`}
              minimum={0}
              maximum={28}
            />
          )}
          {localStartAt !== null && (
            <Button label="Decide the date later" variant="text" onPress={() => startField.onChange(null)} />
          )}
          {league.venues.length > 0 && (
            <ChipsField
              label="Venues"
              options={league.venues.map(({ id, name: label }) => ({ value: id, label }))}
              {...venuesField}
            />
          )}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ fields: { paddingBottom: SPACING.gutter } });
