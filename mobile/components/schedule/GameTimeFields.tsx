import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { capitalizeText } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { ProposedGame } from '@homestand/domain/scheduling/clashes';
import { getSportRules } from '@homestand/domain/sports/registry';
import { DateField, TimeField } from '@/components/forms/DateTimeFields';
import { SelectField } from '@/components/forms/SelectField';
import { NumberField } from '@/components/forms/TextField';
import { parseTimeZoneName } from '@/components/forms/TimeZoneField';
import { layout } from '@/constants/theme';
import { useField } from '@/hooks/useField';
import { ClashNotice } from './ClashNotice';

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

interface GameTimeFieldsProps {
  league: LeagueDetail;
  /** When set, a clash with another game is shown. */
  game?: Omit<ProposedGame, 'venueId' | 'localStartAt'>;
}

/** Date, time, venue and matchday of the enclosing FormProvider's form. */
export function GameTimeFields({ league, game }: GameTimeFieldsProps): ReactNode {
  const { control } = useFormContext<GameTimeValues>();
  const [date, time, venueId] = useWatch({ control, name: ['date', 'time', 'venueId'] });
  const venueOptions = [
    ...league.venues.map((venue) => ({ value: venue.id, label: venue.name, subtitle: venue.note })),
    { value: null, label: 'No venue' },
  ];
  return (
    <View style={layout.stack}>
      <DateField label="Date" {...useField(control, 'date')} />
      <TimeField
        label="Start time"
        hint={`At the venue (${parseTimeZoneName(league.timeZone).city} time)`}
        {...useField(control, 'time')}
      />
      <SelectField label="Venue" options={venueOptions} {...useField(control, 'venueId')} />
      {game && date !== null && time !== null && (
        <ClashNotice league={league} proposals={[{ ...game, venueId, localStartAt: `${date}T${time}` }]} />
      )}
      {league.kind === 'league' && (
        <NumberField
          control={control}
          name="matchday"
          label={`${capitalizeText(getSportRules(league.sport).terms.matchday)} number`}
          hint="Optional"
        />
      )}
    </View>
  );
}
