import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { getVenueTime, LOCAL_DATE_TIME_FORMAT } from '@homestand/domain/common/venueTime';
import type { Game } from '@homestand/domain/games/game';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { FieldError } from '@/components/forms/Field';
import { StartFields } from '@/components/forms/StartFields';
import { SuggestedTextField } from '@/components/forms/SuggestedTextField';
import { layout } from '@/constants/theme';
import { useField } from '@/hooks/useField';

interface StartAndPlaceValues {
  localStartAt: string;
  venueName?: string;
}

/** The values of `game` moved by weekCount weeks, or empty values. */
export function getStartAndPlaceValues(game: Game | undefined, weekCount = 0): StartAndPlaceValues {
  const start = game?.startAt ? getVenueTime(game.startAt, game.utcOffsetMinutes).add(weekCount, 'week') : null;
  return { localStartAt: start?.format(LOCAL_DATE_TIME_FORMAT) ?? '', venueName: game?.venue?.name ?? '' };
}

/** Date, time and a typed place, in the enclosing FormProvider's form. */
export function StartAndPlaceFields({ league }: { league: LeagueDetail }): ReactNode {
  const { control } = useFormContext<StartAndPlaceValues>();
  const start = useField(control, 'localStartAt');
  return (
    <>
      <View style={layout.tightStack}>
        <StartFields value={start.value || null} onChange={start.onChange} />
        <FieldError message={start.error} />
      </View>
      <SuggestedTextField
        label="Place"
        placeholder="Town sports hall"
        suggestions={league.venues.map(({ name }) => name)}
        {...useField(control, 'venueName')}
      />
    </>
  );
}
