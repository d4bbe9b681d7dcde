import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { leagueDetailsSchema, leagueLogoApi } from '@homestand/domain/api/leagueSetup';
import { getSportRules } from '@homestand/domain/sports/registry';
import { ImageField } from '@/components/forms/ImageField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { TimeZoneField } from '@/components/forms/TimeZoneField';
import { SPORT_OPTIONS } from '@/components/sports/sportOptions';
import { Crest } from '@/components/teams/Crest';
import { useField } from '@/hooks/useField';
import { IMAGE_FIELD_SHAPE } from '@/hooks/useSaveImage';

export const leagueFormSchema = leagueDetailsSchema.extend(IMAGE_FIELD_SHAPE);
type LeagueFormValues = z.infer<typeof leagueFormSchema>;

interface LeagueFieldsProps {
  control: Control<LeagueFormValues, unknown, LeagueFormValues>;
  /** Omitted for a league that does not exist yet. */
  leagueId?: string;
}

export function LeagueFields({ control, leagueId = '' }: LeagueFieldsProps): ReactNode {
  const [name, sport] = useWatch({ control, name: ['name', 'sport'] });
  const crestName = name.trim() || `${getSportRules(sport).name} League`;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="League name"
        placeholder="Riverside Sunday League"
        autoFocus={!leagueId}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ImageField
        control={control}
        name="file"
        label="Logo"
        hint="Optional"
        kind={leagueLogoApi.kind}
        renderPreview={(logoUrl) => <Crest owner={{ id: leagueId, name: crestName, logoUrl }} size={80} />}
      />
      <SelectField
        label="Sport"
        hint={leagueId && 'It can change until the first score. That resets the table settings.'}
        options={SPORT_OPTIONS}
        {...useField(control, 'sport')}
      />
      <TimeZoneField {...useField(control, 'timeZone')} />
    </>
  );
}
