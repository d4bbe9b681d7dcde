import { getOpposingSide, type BySide, type Side } from '../../common/sides.ts';
import { rejectEvent, rejectEventType, requirePlayerId, requireTeam } from '../../events/eventChecks.ts';
import type { GameEvent } from '../../events/gameEvent.ts';
import { addPlayerStats, addScore, addToSide, type GameState } from '../../events/gameState.ts';
import { applySubstitution } from '../../events/playerEvents.ts';
import type { ScoringContext } from '../../events/scoringContext.ts';
import type { ScorePair } from '../../results/gameResult.ts';
import { getLeadingSide } from '../../results/scores.ts';
import { getBattingPlay, type BattingPlay } from './plays.ts';

const OUTS_PER_HALF_INNING = 3;

export interface HalfInning {
  period: number;
  battingSide: Side;
}

/** `period` is the inning, and isPeriodOver refers to the half-inning. */
export interface InningsState extends GameState, HalfInning {
  outCount: number;
  hits: ScorePair;
  errors: ScorePair;
  pitcherIds: BySide<string | null>;
}

function getHalfInningIndex({ period, battingSide }: HalfInning): number {
  return period * 2 + (battingSide === 'home' ? 1 : 0);
}

/** The half-inning that the next play belongs to. */
export function getActiveHalfInning({ period, battingSide, isPeriodOver, score }: InningsState): HalfInning {
  if (period === 0) return { period: 1, battingSide: score[0] > 0 ? 'home' : 'away' };
  if (!isPeriodOver) return { period, battingSide };
  return { period: battingSide === 'home' ? period + 1 : period, battingSide: getOpposingSide(battingSide) };
}

export function isInningsGameDecided(state: InningsState, { settings }: ScoringContext): boolean {
  if (!state.isPeriodOver || state.period < settings.periodCount) return false;
  const leader = getLeadingSide(state.score);
  return state.battingSide === 'home' ? leader !== null : leader === 'home';
}

/** Returns `state` unchanged for the current half-inning or an earlier one. */
function advanceToHalfInning(state: InningsState, halfInning: HalfInning, context: ScoringContext): InningsState {
  if (getHalfInningIndex(halfInning) <= getHalfInningIndex(state)) return state;
  if (isInningsGameDecided(state, context)) rejectEvent('type', 'The game is already decided.');
  // Runs that were logged before any inning was belong to the first.
  const periodScores = state.period === 0 ? [state.score] : state.periodScores;
  return { ...state, ...halfInning, periodScores, isPeriodOver: false, outCount: 0 };
}

/** Returns null for a run in a game whose innings are not logged. */
function findPlayHalfInning(state: InningsState, event: GameEvent, side: Side): HalfInning | null {
  if (event.period) return { period: event.period, battingSide: side };
  if (state.period === 0 && event.type === 'point') return null;
  const halfInning = getActiveHalfInning(state);
  return halfInning.battingSide === side ? halfInning : rejectEvent('teamId', 'The other team is batting.');
}

function addOuts(state: InningsState, halfInning: HalfInning, addedCount: number): InningsState {
  const outCount = state.outCount + addedCount;
  if (state.isPeriodOver || getHalfInningIndex(halfInning) < getHalfInningIndex(state)) {
    rejectEvent('period', 'That half-inning has already ended.');
  }
  if (outCount > OUTS_PER_HALF_INNING) rejectEvent('value', 'A half-inning has only three outs.');
  return { ...state, outCount, isPeriodOver: outCount === OUTS_PER_HALF_INNING };
}

function applyBattingPlay(
  previousState: InningsState,
  event: GameEvent,
  context: ScoringContext,
  { batting, pitching, runCount = 0, hitCount = 0, outCount }: BattingPlay,
): InningsState {
  const { side, teamId } = requireTeam(event, context);
  const fieldingSide = getOpposingSide(side);
  const halfInning = findPlayHalfInning(previousState, event, side);

  let state = halfInning ? advanceToHalfInning(previousState, halfInning, context) : previousState;
  if (halfInning && outCount) state = addOuts(state, halfInning, outCount);
  state = addScore({ ...state, hits: addToSide(state.hits, side, hitCount) }, halfInning?.period ?? 0, side, runCount);
  state = addPlayerStats(state, teamId, event.playerId, batting);
  if (event.type === 'point') state = addPlayerStats(state, teamId, event.assistId, { runsBattedIn: runCount });
  return addPlayerStats(state, context[`${fieldingSide}TeamId`], state.pitcherIds[fieldingSide], pitching);
}

export function applyInningsEvent(state: InningsState, event: GameEvent, context: ScoringContext): InningsState {
  const play = getBattingPlay(event);
  if (play) return applyBattingPlay(state, event, context, play);
  switch (event.type) {
    case 'error':
      return { ...state, errors: addToSide(state.errors, requireTeam(event, context).side) };
    case 'pitcher': {
      const { side, teamId } = requireTeam(event, context);
      const pitcherIds = { ...state.pitcherIds, [side]: requirePlayerId(event) };
      return addPlayerStats({ ...state, pitcherIds }, teamId, event.playerId, { outsPitched: 0 });
    }
    case 'sub':
      return applySubstitution(state, event, context);
    case 'periodStart':
      return advanceToHalfInning(state, getActiveHalfInning(state), context);
    case 'periodEnd':
      return { ...advanceToHalfInning(state, getActiveHalfInning(state), context), isPeriodOver: true };
    default:
      return rejectEventType();
  }
}
