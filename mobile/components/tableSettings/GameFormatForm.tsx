import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { League } from '@homestand/domain/leagues/league';
import { describeSetting, type LeagueRules } from '@homestand/domain/leagues/leagueRules';
import type { GameSettings } from '@homestand/domain/sports/gameSettings';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Sport } from '@homestand/domain/sports/sport';
import { Field } from '@/components/forms/Field';
import { FormBody } from '@/components/forms/FormBody';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { NumberField } from '@/components/forms/TextField';
import { Notice } from '@/components/ui/Notice';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { useField } from '@/hooks/useField';
import { useLeagueRulesForm } from '@/hooks/useLeagueRulesForm';

interface SettingFieldProps {
  control: Control<LeagueRules, unknown, LeagueRules>;
  sport: Sport;
  settingKey: keyof GameSettings;
}

function SettingField({ control, sport, settingKey }: SettingFieldProps): ReactNode {
  const name = `settings.${settingKey}` as const;
  const { value, onChange } = useField(control, name);
  const { label, hint } = describeSetting(sport, settingKey);
  const { periodCountOptions } = getSportRules(sport);
  if (typeof value === 'boolean') return <SwitchRow title={label} subtitle={hint} value={value} onChange={onChange} />;
  if (settingKey !== 'periodCount' || !periodCountOptions)
    return <NumberField control={control} name={name} label={label} hint={hint} />;
  const options = periodCountOptions.map((count) => ({ value: count, label: `Best of ${count}` }));
  return (
    <Field label={label}>
      <PillSwitch label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function GameFormatForm({ league }: { league: League }): ReactNode {
  const form = useLeagueRulesForm(league, 'settings');
  return (
    <FormBody form={form} submitLabel="Save format">
      <Notice message="Scores that are already entered stay as they are." />
      {getSportRules(league.sport).editableSettings.map((key) => (
        <SettingField key={key} control={form.control} sport={league.sport} settingKey={key} />
      ))}
    </FormBody>
  );
}
