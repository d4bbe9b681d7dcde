import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import type { Side } from '@homestand/domain/common/sides';
import type { Game } from '@homestand/domain/games/game';
import { listDivisionTeams, type LeagueDetail } from '@homestand/domain/leagues/league';
import { FormBody } from '@/components/forms/FormBody';
import { SuggestedTextField } from '@/components/forms/SuggestedTextField';
import { getStartAndPlaceValues, StartAndPlaceFields } from '@/components/schedule/StartAndPlaceFields';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';

const SIDE_OPTIONS = [
  { value: 'home', label: 'At home' },
  { value: 'away', label: 'Away' },
] as const;

/** Schedules a standalone team's game, or edits `game`. */
export function OpponentGameForm({ league, game }: { league: LeagueDetail; game?: Game }): ReactNode {
  const form = useApiForm({
    schema: standaloneTeamsApi.scheduleGame.body,
    defaultValues: {
      ...getStartAndPlaceValues(game),
      opponentName: game?.opponentName ?? '',
      side: game && game.teamId === game.awayTeamId ? 'away' : 'home',
    },
    isEditing: game !== undefined,
    async onSubmit(body) {
      if (game) await sendMutation(standaloneTeamsApi.updateGame, { params: { gameId: game.id }, body });
      else await sendMutation(standaloneTeamsApi.scheduleGame, { params: { leagueId: league.id }, body });
      showToast(game ? 'Saved' : 'Added to the schedule');
      navigateBack();
    },
  });
  return (
    <FormBody form={form} submitLabel={game ? 'Save changes' : 'Add game'}>
      <SuggestedTextField
        label="Opponent"
        placeholder="The other team's name"
        suggestions={listDivisionTeams(league, null).map(({ name }) => name)}
        {...useField(form.control, 'opponentName')}
      />
      <FormProvider {...form}>
        <StartAndPlaceFields league={league} />
      </FormProvider>
      <PillSwitch<Side | undefined> label="Where you play" options={SIDE_OPTIONS} {...useField(form.control, 'side')} />
    </FormBody>
  );
}
