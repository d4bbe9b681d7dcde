import type { Side } from '../../common/sides.ts';
import { rejectEvent, requireValue } from '../../events/eventChecks.ts';
import type { EventDescription, EventPlayerNames, EventTransition } from '../../events/EventRules.ts';
import type { GameEvent } from '../../events/gameEvent.ts';
import { addToPeriod, addToSide, type GameState } from '../../events/gameState.ts';
import type { LiveStatus } from '../../events/liveStatus.ts';
import { describeAction, describeSubstitution } from '../../events/playerEvents.ts';
import type { ScoringContext } from '../../events/scoringContext.ts';
import type { ScorePair } from '../../results/gameResult.ts';
import type { GameSettings } from '../gameSettings.ts';
import { getSetName, getSetsToWin, type SetFormat } from './setFormats.ts';

// In these sports `score` counts sets, and periodScores the points or games of each set.

export const DECIDED_MESSAGE = 'The match is already decided.';

/** The set that the next point belongs to, from 1. */
function getActiveSet({ score: [homeSets, awaySets] }: GameState): number {
  return homeSets + awaySets + 1;
}

export function getActiveSetScore(state: GameState): ScorePair {
  return state.periodScores[getActiveSet(state) - 1] ?? [0, 0];
}

export function isMatchDecided({ score }: GameState, settings: GameSettings): boolean {
  return Math.max(...score) >= getSetsToWin(settings);
}

/** Adds one volleyball point or padel game, and awards the set that it ends. */
export function addSetUnit<State extends GameState>(
  state: State,
  side: Side,
  settings: GameSettings,
  getSetFormat: (setIndex: number, settings: GameSettings) => SetFormat,
): State {
  if (isMatchDecided(state, settings)) rejectEvent('type', DECIDED_MESSAGE);
  const period = getActiveSet(state);
  const setScore = addToSide(getActiveSetScore(state), side);
  const isPeriodOver = getSetFormat(period - 1, settings).getStatus(setScore) === 'finished';
  const periodScores = addToPeriod(state.periodScores, period, side, 1);
  return { ...state, period, isPeriodOver, periodScores, score: addToSide(state.score, side, Number(isPeriodOver)) };
}

/** Calls addUnit event.value times. */
export function repeatUnits<State extends GameState>(
  state: State,
  event: GameEvent,
  addUnit: (state: State) => State,
): State {
  let current = addUnit(state);
  for (let count = requireValue(event, 25, 'Enter a number from 1 to 25.'); count > 1; count--) {
    current = current.isPeriodOver ? rejectEvent('value', 'That is more than this set has left.') : addUnit(current);
  }
  return current;
}

function describeSet(state: GameState, settings: GameSettings): { period: number; periodLabel: string } {
  const period = isMatchDecided(state, settings) ? state.period : getActiveSet(state);
  return { period, periodLabel: getSetName(period - 1, settings) };
}

export function getSetLiveStatus(state: GameState, { settings }: ScoringContext): LiveStatus {
  const set = describeSet(state, settings);
  return { ...set, clock: null, detail: (state.periodScores[set.period - 1] ?? [0, 0]).join('–') };
}

export function describeSetEvent(
  { event, previousState, state }: EventTransition,
  names: EventPlayerNames,
  { settings }: ScoringContext,
  label: string,
): EventDescription {
  const set = describeSet(previousState, settings);
  if (event.type === 'sub') return { ...set, ...describeSubstitution(names) };
  if (event.type === 'periodStart') return { ...set, kind: 'play', title: 'Set started', isLogOnly: true };
  if (event.type !== 'point') return { ...set, ...describeAction(label, names), kind: 'play' };
  const point = { ...set, kind: 'score', score: state.periodScores[set.period - 1] ?? null } as const;
  return state.isPeriodOver
    ? { ...point, isKeyEvent: true, title: `${set.periodLabel} won`, detail: `${state.score.join('–')} in sets` }
    : { ...point, ...describeAction(label, names) };
}
