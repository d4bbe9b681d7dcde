import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { competitorsApi } from '@homestand/domain/api/competitors';
import { joinDetails } from '@homestand/domain/common/text';
import type { Competitor } from '@homestand/domain/competitors/competitor';
import { suggestNextBout } from '@homestand/domain/competitors/nextBout';
import { listSuspendedPlayerIds } from '@homestand/domain/discipline/sanction';
import type { Game } from '@homestand/domain/games/game';
import { listDivisionOptions, type LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { EntrantMark } from '@/components/brackets/EntrantMark';
import { FormBody } from '@/components/forms/FormBody';
import { SelectField } from '@/components/forms/SelectField';
import { NoDivisions } from '@/components/leagueSetup/NoDivisions';
import { NotEnoughEntrants } from '@/components/leagueSetup/NotEnoughEntrants';
import { GameTimeFields, REQUIRED_START_SHAPE } from '@/components/schedule/GameTimeFields';
import type { RowOption } from '@/components/ui/OptionSheet';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useCompetitors } from '@/hooks/useCompetitors';
import { useField } from '@/hooks/useField';
import { useLeagueGames } from '@/hooks/useLeague';
import { useNowMs } from '@/hooks/useNowMs';
import { useLeagueSanctions } from '@/hooks/useSanctions';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';

const formSchema = z.object({ ...competitorsApi.createBout.body.shape, ...REQUIRED_START_SHAPE });

function BoutFields({
  league,
  competitors,
  games,
}: {
  league: LeagueDetail;
  competitors: Competitor[];
  games: Game[];
}): ReactNode {
  const { terms } = getSportRules(league.sport);
  const nowMs = useNowMs();
  const suspendedIds = listSuspendedPlayerIds(useLeagueSanctions(league.id).data?.sanctions ?? []);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      divisionId: league.divisions[0]?.id,
      homePlayerId: '',
      awayPlayerId: '',
      ...suggestNextBout(league, games, nowMs),
    },
    async onSubmit({ date, time, ...bout }) {
      const body = { ...bout, localStartAt: `${date}T${time}` };
      await sendMutation(competitorsApi.createBout, { params: { leagueId: league.id }, body });
      showToast('Added to the schedule');
      navigateBack();
    },
  });
  const division = useField(form.control, 'divisionId');
  const home = useField(form.control, 'homePlayerId');
  const away = useField(form.control, 'awayPlayerId');

  /** Those entered in the division come first. */
  function listOptions(opponentId: string): RowOption<string>[] {
    const isEntered = ({ divisionIds }: Competitor): boolean => divisionIds.includes(division.value);
    return competitors
      .filter(({ id }) => id !== opponentId)
      .sort((first, second) => Number(isEntered(second)) - Number(isEntered(first)))
      .map((player) => ({
        value: player.id,
        label: player.name,
        subtitle: joinDetails([
          player.team.name,
          suspendedIds.includes(player.id) && 'Suspended',
          !isEntered(player) && 'New to this division',
        ]),
        leading: <EntrantMark entrant={{ team: player.team, player }} size={28} />,
      }));
  }

  return (
    <FormBody form={form} submitLabel={`Add ${terms.game}`}>
      <View style={layout.stack}>
        <SelectField label="Division" options={listDivisionOptions(league)} {...division} />
        <SelectField label={`First ${terms.player}`} options={listOptions(away.value)} {...home} />
        <SelectField label={`Second ${terms.player}`} options={listOptions(home.value)} {...away} />
        <FormProvider {...form}>
          <GameTimeFields league={league} />
        </FormProvider>
      </View>
    </FormBody>
  );
}

export function NewBoutForm({ league }: { league: LeagueDetail }): ReactNode {
  const { terms } = getSportRules(league.sport);
  const competitorsQuery = useCompetitors(league);
  const gamesQuery = useLeagueGames(league.id);
  if (league.divisions.length === 0) return <NoDivisions league={league} />;
  return (
    <QueryBoundary query={competitorsQuery}>
      {({ competitors }) =>
        competitors.length < 2 ? (
          <NotEnoughEntrants league={league} message={`A ${terms.game} needs two.`} />
        ) : (
          <QueryBoundary query={gamesQuery}>
            {({ games }) => <BoutFields league={league} competitors={competitors} games={games} />}
          </QueryBoundary>
        )
      }
    </QueryBoundary>
  );
}
