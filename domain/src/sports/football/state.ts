import { getOpposingSide } from '../../common/sides.ts';
import { rejectEvent, requirePlayerId, requireTeam, requireVariant } from '../../events/eventChecks.ts';
import { ADDED_TIME_MESSAGE, MAX_ADDED_MINUTES, PLAYER_FIELDS, type GameEvent } from '../../events/gameEvent.ts';
import { addPlayerStats, addScore, getPlayerStats, type GameState } from '../../events/gameState.ts';
import { applyAssist, applySubstitution } from '../../events/playerEvents.ts';
import type { ScoringContext } from '../../events/scoringContext.ts';
import {
  advanceToPeriod,
  applyTimingEvent,
  getPeriodClock,
  requirePeriodInPlay,
  type EventTime,
} from '../../events/timedPeriods.ts';
import { getLeadingSide } from '../../results/scores.ts';
import { footballPeriods, getFootballTime } from './periods.ts';
import { getNextKickSide, getShootoutWinner, type ShootoutKick } from './shootout.ts';

export interface FootballState extends GameState {
  dismissals: (EventTime & { playerId: string })[];
  kicks: ShootoutKick[];
}

const OPEN_PLAY_GOAL = { kind: 'goal', label: 'Goal' } as const;
const GOAL_VARIANTS = {
  penalty: { kind: 'penaltyGoal', label: 'Penalty' },
  ownGoal: { kind: 'ownGoal', label: 'Own goal' },
} as const;
type GoalVariant = typeof OPEN_PLAY_GOAL | (typeof GOAL_VARIANTS)[keyof typeof GOAL_VARIANTS];

export function getGoalVariant(event: GameEvent): GoalVariant {
  return requireVariant<GoalVariant>(event, GOAL_VARIANTS, OPEN_PLAY_GOAL);
}

/** An event that is entered late but timed before the red card is allowed. */
function isSentOff(state: FootballState, playerId: string | null | undefined, time: EventTime): boolean {
  const dismissal = state.dismissals.find((candidate) => candidate.playerId === playerId);
  if (!dismissal) return false;
  if (time.period !== dismissal.period) return time.period > dismissal.period;
  return (time.elapsedMs ?? Infinity) >= (dismissal.elapsedMs ?? 0);
}

function applyGoal(state: FootballState, event: GameEvent, context: ScoringContext, time: EventTime): FootballState {
  const { side, teamId } = requireTeam(event, context);
  if (getGoalVariant(event).kind === 'ownGoal') {
    if (event.assistId) rejectEvent('assistId', 'An own goal has no assist.');
    const scored = addScore(state, time.period, getOpposingSide(side), 1);
    return addPlayerStats(scored, teamId, event.playerId, { ownGoals: 1 });
  }
  const scored = addScore(state, time.period, side, 1);
  return applyAssist(addPlayerStats(scored, teamId, event.playerId, { goals: 1 }), event, teamId);
}

function applyCard(state: FootballState, event: GameEvent, context: ScoringContext, time: EventTime): FootballState {
  const { teamId } = requireTeam(event, context);
  const playerId = requirePlayerId(event);
  const card = event.card ?? rejectEvent('card', 'Choose yellow or red.');
  const { yellowCards = 0, redCards = 0 } = getPlayerStats(state, playerId);
  const booked = card === 'yellow' ? addPlayerStats(state, teamId, playerId, { yellowCards: 1 }) : state;
  if (card === 'yellow' && yellowCards === 0) return booked;
  if (redCards > 0) rejectEvent('playerId', 'This player has already been sent off.');
  return {
    ...addPlayerStats(booked, teamId, playerId, { redCards: 1 }),
    dismissals: [...state.dismissals, { ...time, playerId }],
  };
}

function applyKick(state: FootballState, event: GameEvent, context: ScoringContext): FootballState {
  const { side, teamId } = requireTeam(event, context);
  if (!context.isKnockout || getLeadingSide(state.score)) {
    rejectEvent('type', 'A shootout is only for a drawn knockout game.');
  }
  if (getShootoutWinner(state.kicks)) rejectEvent('type', 'The shootout is already decided.');
  if (side !== (getNextKickSide(state.kicks) ?? side)) rejectEvent('teamId', "It is the other team's kick.");
  if (getPlayerStats(state, event.playerId).redCards) rejectEvent('playerId', 'This player has been sent off.');
  const scored = event.scored ?? rejectEvent('scored', 'Say whether the kick was scored.');
  return {
    ...addPlayerStats(state, teamId, event.playerId, {}),
    clock: null,
    kicks: [...state.kicks, { side, scored }],
  };
}

function applyAddedTime(state: FootballState, event: GameEvent, context: ScoringContext): FootballState {
  requirePeriodInPlay(state);
  const addedMinutes = event.value ?? Infinity;
  if (addedMinutes > MAX_ADDED_MINUTES) rejectEvent('value', ADDED_TIME_MESSAGE);
  return { ...state, clock: { ...getPeriodClock(state, context.settings, footballPeriods), addedMinutes } };
}

export function applyFootballEvent(state: FootballState, event: GameEvent, context: ScoringContext): FootballState {
  const { type } = event;
  if (type === 'shootout') return applyKick(state, event, context);
  if (state.kicks.length > 0 && type !== 'card' && type !== 'sub') rejectEvent('type', 'The shootout has started.');
  if (type === 'addedTime') return applyAddedTime(state, event, context);
  if (type !== 'goal' && type !== 'card' && type !== 'sub') {
    return applyTimingEvent(state, event, context, footballPeriods);
  }

  const time = getFootballTime(state, event, context);
  const sentOffField = PLAYER_FIELDS.find((field) => isSentOff(state, event[field], time));
  if (sentOffField) rejectEvent(sentOffField, 'This player has been sent off.');
  const applyPlay = { goal: applyGoal, card: applyCard, sub: applySubstitution<FootballState> }[type];
  return applyPlay(advanceToPeriod(state, time.period, context, footballPeriods), event, context, time);
}
