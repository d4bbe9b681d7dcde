import type { ReactNode } from 'react';
import { View } from 'react-native';
import { capitalizeText } from '@homestand/domain/common/text';
import { getVenueTime, LOCAL_DATE_TIME_FORMAT } from '@homestand/domain/common/venueTime';
import { isGameInDivision } from '@homestand/domain/games/gameLists';
import { describeMatchday } from '@homestand/domain/games/matchdays';
import { listDivisionOptions } from '@homestand/domain/leagues/league';
import { getLocalStart } from '@homestand/domain/scheduling/matchdayChanges';
import type { MatchdayContext } from '@homestand/domain/scheduling/matchdayPlan';
import { getSportRules } from '@homestand/domain/sports/registry';
import { FieldError } from '@/components/forms/Field';
import { FormBody } from '@/components/forms/FormBody';
import { StartFields } from '@/components/forms/StartFields';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { SectionHeading } from '@/components/ui/Section';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useField } from '@/hooks/useField';
import { useMatchdayForm } from '@/hooks/useMatchdayForm';
import { useNowMs } from '@/hooks/useNowMs';
import { openGame } from '@/services/navigation';
import { ClashNotice } from './ClashNotice';
import { FixtureRow } from './FixtureRow';
import { LaterGamesField } from './LaterGamesField';
import { PlayedGames } from './PlayedGames';

const ACTION_HINTS = {
  move: 'Set the first start. The others move by as much, and keep their venues.',
  postpone: 'They show as postponed until you move them to a new date.',
  cancel: "They show as cancelled and don't count. You can reinstate them later.",
  reinstate: 'They go back on the schedule, on the dates below.',
};

export function MatchdayForm(context: MatchdayContext): ReactNode {
  const { league, matchday } = context;
  const { form, plan, submitLabel } = useMatchdayForm(context);
  const action = useField(form.control, 'action');
  const division = useField(form.control, 'divisionId');
  const start = useField(form.control, 'localStartAt');
  const movesLaterGames = useField(form.control, 'movesLaterGames');
  const divisionOptions = listDivisionOptions(league).filter(({ value }) =>
    matchday.games.some((game) => isGameInDivision(game, value)),
  );
  const actionOptions = plan.actions.map((value) => ({ value, label: capitalizeText(value) }));

  return (
    <FormBody form={form} submitLabel={submitLabel}>
      <View style={layout.stack}>
        <SectionHeading {...describeMatchday(matchday, useNowMs())} />
        {divisionOptions.length > 1 && (
          <SelectorStrip label="Division" options={[{ value: null, label: 'All' }, ...divisionOptions]} {...division} />
        )}
        <PillSwitch label="Change" options={actionOptions} {...action} />
        {action.value === 'move' && (
          <>
            <StartFields
              value={start.value ?? plan.firstStart?.format(LOCAL_DATE_TIME_FORMAT) ?? null}
              onChange={start.onChange}
            />
            <FieldError message={start.error} />
          </>
        )}
        <Text color="secondary">
          {ACTION_HINTS[action.value]} To change only one {getSportRules(league.sport).terms.game}, tap it.
        </Text>
        <LaterGamesField league={league} plan={plan} {...movesLaterGames} />
        <ClashNotice league={league} proposals={plan.movedGames} />
        <SeparatedRows>
          {plan.games.map((game, index) => {
            const movedGame = plan.movedGames[index];
            return (
              <FixtureRow
                key={game.id}
                league={league}
                game={game}
                start={movedGame ? getVenueTime(movedGame.localStartAt, 0) : getLocalStart(game)}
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
