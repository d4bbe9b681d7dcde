import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import { listDivisionOptions, type LeagueDetail } from '@homestand/domain/leagues/league';
import type { ScheduleSettings, scheduleSettingsSchema } from '@homestand/domain/scheduling/scheduleSettings';
import { getSportRules } from '@homestand/domain/sports/registry';
import { ChipsField } from '@/components/forms/ChipsField';
import { DateField, DateTimeListField } from '@/components/forms/DateTimeFields';
import { Field } from '@/components/forms/Field';
import { StepperField } from '@/components/forms/StepperField';
import { Button } from '@/components/ui/Button';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { Section } from '@/components/ui/Section';
import { layout } from '@/constants/theme';
import { useField } from '@/hooks/useField';

const MEETING_OPTIONS = [
  { value: 1, label: 'Once' },
  { value: 2, label: 'Home and away' },
] as const;
const CADENCE_OPTIONS = [
  { value: 'weekly', label: 'Once a week' },
  { value: 'daily', label: 'On each day' },
] as const;
const WEEKDAY_OPTIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
  value: (index + 1) % 7,
  label,
}));

interface ScheduleSettingsFieldsProps {
  league: LeagueDetail;
  control: Control<z.input<typeof scheduleSettingsSchema>, unknown, ScheduleSettings>;
}

export function ScheduleSettingsFields({ league, control }: ScheduleSettingsFieldsProps): ReactNode {
  const { terms } = getSportRules(league.sport);
  const divisions = useField(control, 'divisionIds');
  const weekdays = useField(control, 'weekdays');
  const cadence = useField(control, 'cadence');
  const endDate = useField(control, 'endDate');
  const venues = useField(control, 'venueIds');
  const skippedDates = useField(control, 'skippedDates');
  return (
    <>
      <View style={layout.stack}>
        <Field label="Teams meet">
          <PillSwitch label="Teams meet" options={MEETING_OPTIONS} {...useField(control, 'meetingCount')} />
        </Field>
        {league.divisions.length > 1 && (
          <ChipsField label="Divisions" options={listDivisionOptions(league)} {...divisions} />
        )}
      </View>
      <Section title="Days and times">
        <ChipsField label="Playing days" options={WEEKDAY_OPTIONS} isSingleRow {...weekdays} />
        {weekdays.value.length > 1 && (
          <Field label="Each team plays">
            <PillSwitch label="Each team plays" options={CADENCE_OPTIONS} {...cadence} />
          </Field>
        )}
        <DateTimeListField mode="time" label="Start times" {...useField(control, 'times')} />
        {league.venues.length > 0 && (
          <>
            <ChipsField
              label="Venues"
              options={league.venues.map(({ id, name }) => ({ value: id, label: name }))}
              {...venues}
              value={venues.value ?? []}
            />
            <StepperField
              control={control}
              name="gameMinutes"
              label={`Minutes per ${terms.game}`}
              minimum={5}
              maximum={600}
              step={5}
            />
          </>
        )}
      </Section>
      <Section title="Dates">
        <DateField label="Start on" {...useField(control, 'startDate')} />
        <DateField label="Finish by" hint="Optional" {...endDate} value={endDate.value ?? null} />
        {Boolean(endDate.value) && (
          <Button variant="text" label="Remove the last date" onPress={() => endDate.onChange(null)} />
        )}
        <DateTimeListField mode="date" label="Dates to skip" {...skippedDates} value={skippedDates.value ?? []} />
      </Section>
    </>
  );
}
