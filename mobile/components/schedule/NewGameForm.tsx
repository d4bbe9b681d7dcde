import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { gamesApi } from '@homestand/domain/api/games';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { FormBody } from '@/components/forms/FormBody';
import { SelectField } from '@/components/forms/SelectField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { NotEnoughEntrants } from '@/components/leagueSetup/NotEnoughEntrants';
import { listTeamOptions } from '@/components/teams/teamOptions';
import { layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { GameTimeFields, REQUIRED_START_SHAPE } from './GameTimeFields';

const formSchema = z.object({ ...gamesApi.createGame.body.shape, ...REQUIRED_START_SHAPE });

export function NewGameForm({ league }: { league: LeagueDetail }): ReactNode {
  const { terms } = getSportRules(league.sport);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      homeTeamId: '',
      awayTeamId: '',
      date: null,
      time: null,
      venueId: null,
      matchday: null,
      isKnockout: false,
    },
    async onSubmit({ date, time, ...game }) {
      await sendMutation(gamesApi.createGame, {
        params: { leagueId: league.id },
        body: { ...game, localStartAt: `${date}T${time}` },
      });
      showToast('Added to the schedule');
      navigateBack();
    },
  });
  const { control } = form;
  const home = useField(control, 'homeTeamId');
  const away = useField(control, 'awayTeamId');
  const knockout = useField(control, 'isKnockout');
  const teamOptions = listTeamOptions(league);
  if (teamOptions.length < 2) return <NotEnoughEntrants league={league} message={`A ${terms.game} needs two.`} />;

  return (
    <FormBody form={form} submitLabel={`Add ${terms.game}`}>
      <View style={layout.stack}>
        <SelectField label="Home" options={teamOptions} {...home} />
        <SelectField label="Away" options={teamOptions} {...away} />
        <FormProvider {...form}>
          <GameTimeFields league={league} game={{ homeTeamId: home.value, awayTeamId: away.value }} />
        </FormProvider>
        <SwitchRow
          title="Knockout"
          subtitle="Needs a winner and doesn't count in the table"
          value={knockout.value ?? false}
          onChange={knockout.onChange}
        />
      </View>
    </FormBody>
  );
}
