import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Side } from '@homestand/domain/common/sides';
import { MAX_ADDED_MINUTES } from '@homestand/domain/events/gameEvent';
import { getPlayerStats } from '@homestand/domain/events/gameState';
import type { ScoringContext } from '@homestand/domain/events/scoringContext';
import { getLeadingSide } from '@homestand/domain/results/scores';
import { footballPeriods } from '@homestand/domain/sports/football/periods';
import { getNextKickSide, getShootoutWinner, type ShootoutKick } from '@homestand/domain/sports/football/shootout';
import type { FootballState } from '@homestand/domain/sports/football/state';
import { KindSymbol } from '@/components/gameDetail/TimelineRow';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ClockControls } from '../ClockControls';
import { ASSIST, OPTIONAL_PLAYER, REQUIRED_PLAYER, SCORER } from '../eventForms';
import { PadButton } from '../PadButton';
import type { PanelProps, SportConsole } from '../SportConsole';
import { SUBSTITUTION_ACTION, TeamColumns, type TeamAction } from '../TeamColumns';

const VISIBLE_KICK_COUNT = 5;

const GOAL_ACTIONS: TeamAction[] = [{ label: 'Goal', draft: { type: 'goal' } }];
const PLAYER_ACTIONS: TeamAction[] = [
  {
    label: 'Yellow',
    'aria-label': 'Yellow card',
    symbol: <KindSymbol kind="yellowCard" />,
    draft: { type: 'card', card: 'yellow' },
  },
  {
    label: 'Red',
    'aria-label': 'Red card',
    symbol: <KindSymbol kind="redCard" />,
    draft: { type: 'card', card: 'red' },
  },
  SUBSTITUTION_ACTION,
];

function listKickActions(kicks: ShootoutKick[], side: Side): TeamAction[] {
  const disabled = getShootoutWinner(kicks) !== null || (getNextKickSide(kicks) ?? side) !== side;
  return [
    { label: 'Scored', icon: 'checkmark-circle', disabled, draft: { type: 'shootout', scored: true } },
    { label: 'Missed', icon: 'close-circle', disabled, draft: { type: 'shootout', scored: false } },
  ];
}

function KickMarks({ kicks }: { kicks: ShootoutKick[] }): ReactNode {
  const label = `${kicks.filter(({ scored }) => scored).length} of ${kicks.length} scored`;
  return (
    <View accessible role="img" aria-label={label} style={styles.kicks}>
      {kicks.slice(-VISIBLE_KICK_COUNT).map(({ scored }, index) => (
        <Icon
          key={index}
          name={scored ? 'checkmark-circle' : 'close-circle'}
          color={scored ? 'green' : 'red'}
          size={14}
        />
      ))}
    </View>
  );
}

function isDrawnKnockout({ score }: FootballState, { isKnockout }: ScoringContext): boolean {
  return isKnockout && getLeadingSide(score) === null;
}

function FootballPanel({ scoring }: PanelProps<FootballState>): ReactNode {
  const { state, context, countedEvents } = scoring;
  const { kicks, period } = state;
  const [isShootoutChosen, setIsShootoutChosen] = useState(false);
  // Period 0 with events is a game that is scored without the clock.
  const isAfterPlay =
    period === 0 ? countedEvents.length > 0 : state.isPeriodOver && period >= context.settings.periodCount;
  const canStartShootout = (isAfterPlay || scoring.game.status === 'final') && isDrawnKnockout(state, context);
  const isShootout = kicks.length > 0 || (isShootoutChosen && canStartShootout);
  const composeAddedTime = (): void =>
    scoring.composeEvent({ type: 'addedTime', value: state.clock?.addedMinutes || 1 });
  return (
    <>
      {!isShootout && (
        <ClockControls
          scoring={scoring}
          periods={footballPeriods}
          playControl={<PadButton isControl icon="add-circle-outline" label="Added time" onPress={composeAddedTime} />}
          breakControl={
            canStartShootout && (
              <Button variant="outlined" label="Penalties" onPress={() => setIsShootoutChosen(true)} />
            )
          }
        />
      )}
      {isShootout && kicks.length === 0 && (
        <Button variant="outlined" label="Cancel penalties" onPress={() => setIsShootoutChosen(false)} />
      )}
      <TeamColumns
        scoring={scoring}
        getRows={(side) => [isShootout ? listKickActions(kicks, side) : GOAL_ACTIONS, PLAYER_ACTIONS]}
        renderDetail={(side) => isShootout && <KickMarks kicks={kicks.filter((kick) => kick.side === side)} />}
      />
    </>
  );
}

export const footballConsole: SportConsole<FootballState> = {
  Panel: FootballPanel,
  forms: {
    goal: {
      title: 'Goal',
      players: [SCORER, ASSIST],
      asksOption: true,
      options: [
        { label: 'Goal', fields: { variant: null } },
        { label: 'Penalty', fields: { variant: 'penalty' }, players: [SCORER] },
        { label: 'Own goal', fields: { variant: 'ownGoal' }, players: [OPTIONAL_PLAYER], isByOpponent: true },
      ],
    },
    card: {
      title: 'Card',
      players: [REQUIRED_PLAYER],
      options: [
        { label: 'Yellow card', fields: { card: 'yellow' } },
        { label: 'Red card', fields: { card: 'red' } },
      ],
    },
    shootout: {
      title: 'Penalty kick',
      players: [{ ...OPTIONAL_PLAYER, label: 'Taker' }],
      time: 'none',
      options: [
        { label: 'Scored', fields: { scored: true } },
        { label: 'Missed', fields: { scored: false } },
      ],
    },
    addedTime: {
      title: 'Added time',
      time: 'none',
      counts: [{ field: 'value', label: 'Minutes', minimum: 0, maximum: MAX_ADDED_MINUTES }],
    },
  },
  isPlayOver: (state, context) =>
    isDrawnKnockout(state, context)
      ? getShootoutWinner(state.kicks) !== null
      : state.isPeriodOver && footballPeriods.getStartProblem(state.period + 1, state, context) !== null,
  getPlayerNote(state, playerId) {
    const { redCards, yellowCards } = getPlayerStats(state, playerId);
    if (redCards) return 'Sent off';
    return yellowCards ? 'Booked' : null;
  },
};

const styles = StyleSheet.create({ kicks: { flexDirection: 'row' } });
