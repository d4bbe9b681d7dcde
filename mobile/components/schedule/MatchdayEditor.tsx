import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { capitalizeText, formatCount } from '@homestand/domain/common/text';
import { getVenueTime } from '@homestand/domain/common/venueTime';
import { hasScore } from '@homestand/domain/games/game';
import { isGameInDivision } from '@homestand/domain/games/gameLists';
import { describeMatchday, groupByMatchday, type Matchday } from '@homestand/domain/games/matchdays';
import { listDivisionOptions, type LeagueDetail } from '@homestand/domain/leagues/league';
import {
  buildGameChanges,
  MATCHDAY_ACTIONS,
  moveGames,
  selectAffectedGames,
} from '@homestand/domain/scheduling/matchdayChanges';
import { getSportRules } from '@homestand/domain/sports/registry';
import { DateField } from '@/components/forms/DateTimeFields';
import { FormBody } from '@/components/forms/FormBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SectionHeading } from '@/components/ui/Section';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { useLeagueGames } from '@/hooks/useLeague';
import { useNowMs } from '@/hooks/useNowMs';
import { sendMutation } from '@/services/mutations';
import { navigateBack, openGame } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';
import { ClashNotice } from './ClashNotice';
import { FixtureRow } from './FixtureRow';

const ACTION_HINTS = {
  move: 'Start times and venues stay the same.',
  postpone: 'They show as postponed until you move them to a new date.',
  cancel: "They show as cancelled and don't count. You can reinstate them later.",
  reinstate: 'They go back on the schedule, on the dates below.',
};

const formSchema = z
  .object({ action: z.enum(MATCHDAY_ACTIONS), divisionId: z.string().nullable(), date: z.string().nullable() })
  .refine(({ action, date }) => action !== 'move' || date !== null, { path: ['date'], error: 'Choose a date.' });

function MatchdayForm({ league, matchday }: { league: LeagueDetail; matchday: Matchday }): ReactNode {
  const { terms } = getSportRules(league.sport);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      action: MATCHDAY_ACTIONS.find((value) => selectAffectedGames(matchday.games, value).length > 0),
      divisionId: null,
      date: null,
    },
    onSubmit: saveChanges,
  });
  const action = useField(form.control, 'action');
  const division = useField(form.control, 'divisionId');
  const date = useField(form.control, 'date');
  const divisionGames = matchday.games.filter(
    (game) => division.value === null || isGameInDivision(game, division.value),
  );
  const games = selectAffectedGames(divisionGames, action.value);
  const movedGames = action.value === 'move' && date.value !== null ? moveGames(games, date.value) : [];
  const submitLabel = `${capitalizeText(action.value)} ${formatCount(games.length, terms.game, terms.games)}`;
  const divisionOptions = listDivisionOptions(league).filter(({ value }) =>
    matchday.games.some((game) => isGameInDivision(game, value)),
  );
  const actionOptions = MATCHDAY_ACTIONS.filter(
    (value) => value === action.value || selectAffectedGames(divisionGames, value).length > 0,
  ).map((value) => ({ value, label: capitalizeText(value) }));

  async function saveChanges(values: z.output<typeof formSchema>): Promise<void> {
    const confirmation = {
      title: `${submitLabel}?`,
      message: 'Followers of these teams are told.',
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep',
      isDestructive: true,
    };
    if (values.action === 'cancel' && !(await requestConfirmation(confirmation))) return;
    const changes = buildGameChanges(values.action === 'move' ? movedGames : games, values.action);
    await sendMutation(scheduleApi.updateGames, { params: { leagueId: league.id }, body: { changes } });
    showToast('Schedule updated');
    navigateBack();
  }

  return (
    <FormBody form={form} submitLabel={submitLabel}>
      <View style={layout.stack}>
        <SectionHeading {...describeMatchday(matchday, useNowMs())} />
        {divisionOptions.length > 1 && (
          <SelectorStrip label="Division" options={[{ value: null, label: 'All' }, ...divisionOptions]} {...division} />
        )}
        <PillSwitch label="Change" options={actionOptions} {...action} />
        {action.value === 'move' && <DateField label="New date" {...date} />}
        <Text color="secondary">
          {ACTION_HINTS[action.value]} To change only one {terms.game}, tap it.
        </Text>
        <ClashNotice league={league} proposals={movedGames} />
        <SeparatedRows>
          {games.map((game, index) => {
            const movedStart = movedGames[index] && getVenueTime(movedGames[index].localStartAt, 0);
            const start = game.startAt === null ? undefined : getVenueTime(game.startAt, game.utcOffsetMinutes);
            return (
              <FixtureRow
                key={game.id}
                league={league}
                game={game}
                start={movedStart ?? start}
                onPress={() => openGame(game.id)}
              />
            );
          })}
        </SeparatedRows>
      </View>
    </FormBody>
  );
}

export function MatchdayEditor({
  league,
  matchdayKey = '',
}: {
  league: LeagueDetail;
  matchdayKey?: string;
}): ReactNode {
  return (
    <QueryBoundary query={useLeagueGames(league.id)}>
      {({ games }) => {
        const matchday = groupByMatchday(games).find(({ key }) => key === matchdayKey);
        return matchday && !matchday.games.every(hasScore) ? (
          <MatchdayForm league={league} matchday={matchday} />
        ) : (
          <EmptyState
            icon="checkmark"
            title="Nothing left to play"
            message="To correct a result, open it from Games."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        );
      }}
    </QueryBoundary>
  );
}
