import type { Dayjs } from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { FINAL_SLOT } from '@homestand/domain/brackets/slots';
import { capitalizeText, formatCount } from '@homestand/domain/common/text';
import { getVenueTime } from '@homestand/domain/common/venueTime';
import { hasScore, type Game } from '@homestand/domain/games/game';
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
import { FieldError } from '@/components/forms/Field';
import { FormBody } from '@/components/forms/FormBody';
import { StartFields } from '@/components/forms/StartFields';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { GameCard } from '@/components/games/GameCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Notice } from '@/components/ui/Notice';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section, SectionHeading } from '@/components/ui/Section';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { useLeagueGames } from '@/hooks/useLeague';
import { useNowMs } from '@/hooks/useNowMs';
import { openBracketForm } from '@/services/brackets';
import { sendMutation } from '@/services/mutations';
import { navigateBack, openGame } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';
import { ClashNotice } from './ClashNotice';
import { FixtureRow } from './FixtureRow';

const ACTION_HINTS = {
  move: 'Set the first start. The others move by as much, and keep their venues.',
  postpone: 'They show as postponed until you move them to a new date.',
  cancel: "They show as cancelled and don't count. You can reinstate them later.",
  reinstate: 'They go back on the schedule, on the dates below.',
};

const formSchema = z
  .object({
    action: z.enum(MATCHDAY_ACTIONS),
    divisionId: z.string().nullable(),
    localStartAt: z.string().nullable(),
    movesLaterGames: z.boolean(),
  })
  .refine(({ action, localStartAt }) => action !== 'move' || localStartAt !== null, {
    path: ['localStartAt'],
    error: 'Choose a new date or time.',
  });

function PlayedGames({
  matchday,
  ...heading
}: {
  matchday: Matchday;
  title: string;
  detail?: string | null;
}): ReactNode {
  const games = matchday.games.filter(hasScore);
  if (games.length === 0) return null;
  return (
    <Section {...heading}>
      <Text color="secondary">Open a result to correct it.</Text>
      {games.map((game) => (
        <GameCard key={game.id} game={game} />
      ))}
    </Section>
  );
}

function getLocalStart({ startAt, utcOffsetMinutes }: Game): Dayjs | undefined {
  return startAt === null ? undefined : getVenueTime(startAt, utcOffsetMinutes);
}

interface MatchdayFormProps {
  league: LeagueDetail;
  matchday: Matchday;
  laterMatchdays: Matchday[];
}

function MatchdayForm({ league, matchday, laterMatchdays }: MatchdayFormProps): ReactNode {
  const { terms } = getSportRules(league.sport);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      action: MATCHDAY_ACTIONS.find((value) => selectAffectedGames(matchday.games, value).length > 0),
      divisionId: null,
      localStartAt: null,
      movesLaterGames: false,
    },
    onSubmit: saveChanges,
  });
  const action = useField(form.control, 'action');
  const division = useField(form.control, 'divisionId');
  const start = useField(form.control, 'localStartAt');
  const movesLaterGames = useField(form.control, 'movesLaterGames');

  const isInDivision = (game: Game): boolean => division.value === null || isGameInDivision(game, division.value);
  const divisionGames = matchday.games.filter(isInDivision);
  const games = selectAffectedGames(divisionGames, action.value);
  const isMoving = action.value === 'move';
  const firstStart = games[0] && getLocalStart(games[0]);
  const laterGames = (isMoving && firstStart ? laterMatchdays : [])
    .flatMap((laterMatchday) => laterMatchday.games)
    .filter((game) => game.status === 'scheduled' && game.startAt !== null && isInDivision(game));
  const affectedGames = movesLaterGames.value ? [...games, ...laterGames] : games;
  const movedGames = isMoving && start.value !== null ? moveGames(affectedGames, start.value) : [];
  const feederGames = [...games, ...laterGames].filter(({ bracketSlot }) => (bracketSlot ?? FINAL_SLOT) > FINAL_SLOT);
  const pendingBracket = (isMoving && firstStart ? league.brackets : []).find(({ id, divisionId, hasEntrants }) =>
    hasEntrants ? feederGames.some(({ bracketId }) => bracketId === id) : [null, divisionId].includes(division.value),
  );
  const laterItemLabels = [
    laterGames.length > 0 && formatCount(laterGames.length, `later ${terms.game}`, `later ${terms.games}`),
    pendingBracket && "the rounds that aren't drawn yet",
  ].filter(Boolean);
  const submitLabel = `${capitalizeText(action.value)} ${formatCount(affectedGames.length, terms.game, terms.games)}`;
  const divisionOptions = listDivisionOptions(league).filter(({ value }) =>
    matchday.games.some((game) => isGameInDivision(game, value)),
  );
  const actionOptions = MATCHDAY_ACTIONS.filter(
    (value) => value === action.value || selectAffectedGames(divisionGames, value).length > 0,
  ).map((value) => ({ value, label: capitalizeText(value) }));

  async function saveChanges(values: z.output<typeof formSchema>): Promise<void> {
    const confirmation = {
      title: `${submitLabel}?`,
      message: `Followers of these ${terms.teams} are told.`,
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep',
      isDestructive: true,
    };
    if (values.action === 'cancel' && !(await requestConfirmation(confirmation))) return;
    const changes = buildGameChanges(values.action === 'move' ? movedGames : games, values.action);
    const body = { changes, divisionId: values.divisionId, movesLaterRounds: isMoving && values.movesLaterGames };
    await sendMutation(scheduleApi.updateGames, { params: { leagueId: league.id }, body });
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
        {isMoving && (
          <StartFields
            value={start.value ?? firstStart?.format('YYYY-MM-DDTHH:mm') ?? null}
            onChange={start.onChange}
          />
        )}
        {isMoving && <FieldError message={start.error} />}
        <Text color="secondary">
          {ACTION_HINTS[action.value]} To change only one {terms.game}, tap it.
        </Text>
        {laterItemLabels.length > 0 && (
          <SwitchRow
            title="Move the rest of the schedule too"
            subtitle={`${capitalizeText(laterItemLabels.join(' and '))}, by the same amount`}
            value={movesLaterGames.value}
            onChange={movesLaterGames.onChange}
          />
        )}
        {pendingBracket && !movesLaterGames.value && (
          <Notice
            message="Rounds that aren't drawn yet keep their times."
            action={
              <Button
                variant="text"
                label="Edit rounds"
                onPress={() => openBracketForm(league.id, pendingBracket.id)}
              />
            }
          />
        )}
        <ClashNotice league={league} proposals={movedGames} />
        <SeparatedRows>
          {games.map((game, index) => {
            const movedStart = movedGames[index] && getVenueTime(movedGames[index].localStartAt, 0);
            return (
              <FixtureRow
                key={game.id}
                league={league}
                game={game}
                start={movedStart ?? getLocalStart(game)}
                onPress={() => openGame(game.id)}
              />
            );
          })}
        </SeparatedRows>
      </View>
      <PlayedGames title="Played" matchday={matchday} />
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
  const nowMs = useNowMs();
  return (
    <QueryBoundary query={useLeagueGames(league.id)}>
      {({ games }) => {
        const matchdays = groupByMatchday(games);
        const index = matchdays.findIndex(({ key }) => key === matchdayKey);
        const matchday = matchdays[index];
        if (!matchday) {
          return (
            <EmptyState
              icon="calendar-outline"
              title="No longer on the schedule"
              message="It was moved or deleted."
              action={{ label: 'Go back', onPress: navigateBack }}
            />
          );
        }
        return matchday.games.every(hasScore) ? (
          <ScreenScrollView>
            <PlayedGames {...describeMatchday(matchday, nowMs)} matchday={matchday} />
          </ScreenScrollView>
        ) : (
          <MatchdayForm league={league} matchday={matchday} laterMatchdays={matchdays.slice(index + 1)} />
        );
      }}
    </QueryBoundary>
  );
}
