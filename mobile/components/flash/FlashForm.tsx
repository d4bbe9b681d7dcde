import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { MAX_ROUND_VENUES } from '@homestand/domain/brackets/rounds';
import { LIMITS } from '@homestand/domain/common/limits';
import { capitalizeText, formatCount, joinDetails } from '@homestand/domain/common/text';
import { parseEntrantList } from '@homestand/domain/flash/entrantList';
import { findFormatProblem, MAX_GROUP_COUNT, MAX_QUALIFIERS_PER_GROUP } from '@homestand/domain/flash/flashTournament';
import { planFlashTournament } from '@homestand/domain/flash/planFlashTournament';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Sport } from '@homestand/domain/sports/sport';
import { Field } from '@/components/forms/Field';
import { FormBody } from '@/components/forms/FormBody';
import { SelectField } from '@/components/forms/SelectField';
import { StartFields } from '@/components/forms/StartFields';
import { StepperField } from '@/components/forms/StepperField';
import { SwitchField } from '@/components/forms/SwitchField';
import { NumberField, TextField } from '@/components/forms/TextField';
import { TimeZoneField } from '@/components/forms/TimeZoneField';
import { SPORT_OPTIONS } from '@/components/sports/sportOptions';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { Section } from '@/components/ui/Section';
import { useField } from '@/hooks/useField';
import { useFlashForm } from '@/hooks/useFlashForm';
import { Timetable } from './Timetable';

const FORMAT_OPTIONS = [
  {
    value: 'knockout',
    label: 'Knockout',
    hint: 'One defeat and you are out. The first names on the list get any byes.',
  },
  { value: 'roundRobin', label: 'Round robin', hint: 'Everyone meets once, and the table decides.' },
  { value: 'groups', label: 'Groups', hint: 'Groups first, then a knockout. You confirm who qualifies.' },
] as const;

export function FlashForm({ initialSport = 'football' }: { initialSport: Sport | undefined }): ReactNode {
  const form = useFlashForm(initialSport);
  const { control } = form;
  const values = useWatch({ control, compute: (formValues) => ({ ...formValues }) });
  const format = useField(control, 'format');
  const { terms, hasCompetitors } = getSportRules(values.sport);
  const entrantTerm = hasCompetitors ? terms.player : 'team';
  const { entrants, duplicateNames } = parseEntrantList(values.entrants, values.sport);
  const isPlannable = entrants.length >= 2 && values.gameMinutes > 0 && !findFormatProblem(entrants.length, values);
  const listSummary = joinDetails([
    formatCount(entrants.length, entrantTerm),
    duplicateNames.length > 0 && `Repeated, so entered once: ${duplicateNames.join(', ')}`,
  ]);

  return (
    <FormBody form={form} submitLabel="Create tournament">
      <TextField
        control={control}
        name="name"
        label="Tournament name"
        maxLength={LIMITS.nameLength}
        autoCapitalize="words"
      />
      <SelectField label="Sport" options={SPORT_OPTIONS} {...useField(control, 'sport')} />
      <TextField
        control={control}
        name="entrants"
        label={capitalizeText(`${entrantTerm}s`)}
        placeholder={hasCompetitors ? 'Name, academy' : undefined}
        hint={entrants.length > 0 ? listSummary : 'Type or paste one per line, strongest first.'}
        multiline
        numberOfLines={8}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Section title="Format">
        <Field label={FORMAT_OPTIONS.find(({ value }) => value === format.value)?.hint ?? ''} error={format.error}>
          <PillSwitch label="Format" options={FORMAT_OPTIONS} {...format} />
        </Field>
        {format.value === 'groups' && (
          <>
            <StepperField control={control} name="groupCount" label="Groups" minimum={1} maximum={MAX_GROUP_COUNT} />
            <StepperField
              control={control}
              name="qualifiersPerGroup"
              label="Qualifiers per group"
              minimum={1}
              maximum={MAX_QUALIFIERS_PER_GROUP}
            />
          </>
        )}
        {format.value !== 'roundRobin' && (
          <SwitchField control={control} name="hasThirdPlace" title={`Third-place ${terms.game}`} />
        )}
      </Section>
      <Section title="The day">
        <StartFields {...useField(control, 'localStartAt')} />
        <NumberField
          control={control}
          name="gameMinutes"
          label={`Minutes per ${terms.game}`}
          hint="Include the changeover."
        />
        <StepperField
          control={control}
          name="venueCount"
          label={capitalizeText(terms.playingAreas)}
          minimum={1}
          maximum={MAX_ROUND_VENUES}
        />
        <TimeZoneField {...useField(control, 'timeZone')} />
      </Section>
      {isPlannable && (
        <Timetable
          plan={planFlashTournament(entrants.length, values)}
          localStartAt={values.localStartAt}
          terms={terms}
        />
      )}
    </FormBody>
  );
}
