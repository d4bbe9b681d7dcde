import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { getLeagueKind, type Game } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { FormBody } from '@/components/forms/FormBody';
import { OpponentGameForm } from '@/components/myTeam/OpponentGameForm';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { DateEditor } from '@/components/pickup/DateForm';
import { AccessBoundary } from '@/components/ui/AccessBoundary';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Text } from '@/components/ui/Text';
import { useField } from '@/hooks/useField';
import { useGame } from '@/hooks/useGame';
import { useGameScheduleForm } from '@/hooks/useGameScheduleForm';
import { useLeague } from '@/hooks/useLeague';
import { useStartLabels } from '@/hooks/useStartLabels';
import { GameTimeFields } from './GameTimeFields';

const DATE_OPTIONS = [
  { value: false, label: 'No date yet' },
  { value: true, label: 'New date' },
];

interface GameScheduleFormProps {
  game: Game;
  league: LeagueDetail;
  isPostponing: boolean;
}

function GameScheduleForm({ game, league, isPostponing }: GameScheduleFormProps): ReactNode {
  const form = useGameScheduleForm(game, isPostponing);
  const hasDate = useField(form.control, 'hasDate');
  const start = useStartLabels(game);

  function changeHasDate(newHasDate: boolean): void {
    // An invalid number would block saving while its field is hidden.
    if (!newHasDate) form.resetField('matchday');
    hasDate.onChange(newHasDate);
  }

  return (
    <FormBody form={form} submitLabel={isPostponing ? 'Postpone' : 'Save changes'}>
      <View>
        <Text variant="rowStrong">{formatMatchup(game)}</Text>
        <Text color="secondary">{start ? `Currently: ${start.date}, ${start.time}` : 'Currently without a date'}</Text>
      </View>
      {(isPostponing || game.status === 'postponed') && (
        <PillSwitch
          label="When it will be played"
          options={DATE_OPTIONS}
          value={hasDate.value}
          onChange={changeHasDate}
        />
      )}
      {hasDate.value ? (
        <FormProvider {...form}>
          <GameTimeFields league={league} game={game} />
        </FormProvider>
      ) : (
        <Text color="secondary">It shows as postponed, and keeps its link, until you set a new date.</Text>
      )}
    </FormBody>
  );
}

const FORMS_BY_KIND = { league: GameScheduleForm, pickup: DateEditor, standalone: OpponentGameForm };

function LeagueBoundary(props: Omit<GameScheduleFormProps, 'league'>): ReactNode {
  const Form = props.isPostponing ? GameScheduleForm : FORMS_BY_KIND[getLeagueKind(props.game)];
  return (
    <QueryBoundary query={useLeague(props.game.leagueId)}>
      {(league) => <Form {...props} league={league} />}
    </QueryBoundary>
  );
}

export function GameScheduleScreen({ gameId, isPostponing }: { gameId: string; isPostponing: boolean }): ReactNode {
  return (
    <Screen avoidsKeyboard header={<Header title={isPostponing ? 'Postpone' : 'Time and venue'} />}>
      <QueryBoundary query={useGame(gameId)} notFound={{ title: 'Game not found' }}>
        {(game) => (
          <AccessBoundary
            isAllowed={(user) => isLeagueStaff(user, game.leagueId)}
            message="Only league staff can change the schedule."
          >
            <LeagueBoundary game={game} isPostponing={isPostponing} />
          </AccessBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
