import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { capitalizeText } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { DateField, TimeField } from '@/components/forms/DateTimeFields';
import { SelectField } from '@/components/forms/SelectField';
import { NumberField } from '@/components/forms/TextField';
import { layout } from '@/constants/theme';
import { useField } from '@/hooks/useField';

export const REQUIRED_START_SHAPE = {
  date: z.string().nullable().refine(Boolean, 'Choose a date.'),
  time: z.string().nullable().refine(Boolean, 'Choose a time.'),
};

interface GameTimeValues {
  date: string | null;
  time: string | null;
  venueId: string | null;
  matchday: number | null;
}

/** Date, time, venue and matchday of the enclosing FormProvider's form. */
export function GameTimeFields({ league }: { league: LeagueDetail }): ReactNode {
  const { control } = useFormContext<GameTimeValues>();
  const venueOptions = [
    ...league.venues.map((venue) => ({ value: venue.id, label: venue.name, subtitle: venue.note })),
    { value: null, label: 'No venue' },
  ];
  return (
    <View style={layout.stack}>
      <DateField label="Date" {...useField(control, 'date')} />
      <TimeField
        label="Start time"
        hint={`At the venue (${league.timeZone.replaceAll('_', ' ')})`}
        {...useField(control, 'time')}
      />
      <SelectField label="Venue" options={venueOptions} {...useField(control, 'venueId')} />
      <NumberField
        control={control}
        name="matchday"
        label={capitalizeText(getSportRules(league.sport).terms.matchday)}
      />
    </View>
  );
}
