import { findEventSide, rejectEvent, requireTeam, requireVariant } from '../../events/eventChecks.ts';
import type { EventDescription, EventRules, EventTransition } from '../../events/EventRules.ts';
import { formatClockSeconds } from '../../events/gameClock.ts';
import type { GameEvent } from '../../events/gameEvent.ts';
import { addToSide, createResult, INITIAL_GAME_STATE, type GameState } from '../../events/gameState.ts';
import { UNTIMED_LIVE_STATUS } from '../../events/liveStatus.ts';
import type { ScoringContext } from '../../events/scoringContext.ts';
import {
  advanceToPeriod,
  applyTimingEvent,
  describeTime,
  describeTimingEvent,
  getCountdownTiming,
  getEventTime,
  getPeriodDurationMs,
  getTimedLiveStatus,
  type PeriodRules,
} from '../../events/timedPeriods.ts';
import type { GameResult, ResultDetails, ScorePair } from '../../results/gameResult.ts';
import { decideByJudgeCards, decideByScore, type Decision } from './decisions.ts';
import { BOUT_METHOD_LABELS, hasWinner, isStoppage, MMA_METHODS, type BoutMethod } from './methods.ts';

type BoutEnding = Pick<ResultDetails, 'winner' | 'round' | 'elapsedSeconds' | 'judgeCards'> & { method: BoutMethod };

export interface CombatState extends GameState {
  advantages: ScorePair;
  penalties: ScorePair;
  ending: BoutEnding | null;
}

interface Technique {
  label: string;
  points: number;
}

export const JIUJITSU_TECHNIQUES: Record<string, Technique> = {
  takedown: { label: 'Takedown', points: 2 },
  sweep: { label: 'Sweep', points: 2 },
  kneeOnBelly: { label: 'Knee on belly', points: 2 },
  guardPass: { label: 'Guard pass', points: 3 },
  mount: { label: 'Mount', points: 4 },
  backControl: { label: 'Back control', points: 4 },
};

/** The other jiu-jitsu methods follow from the score, and need no event. */
export const JIUJITSU_ENDING_METHODS: readonly BoutMethod[] = ['submission', 'disqualification', 'refereeDecision'];

export const combatPeriods: PeriodRules = {
  getLabel: (period, { periodCount }) => (periodCount === 1 ? 'Match' : `Round ${period}`),
  getEndLabel: (period, { periodCount }) => (periodCount === 1 ? 'Time' : `End of round ${period}`),
  getTiming: getCountdownTiming,
  getStartProblem: (period, _state, { settings }) => (period > settings.periodCount ? 'No round is left.' : null),
};

function getTechnique(event: GameEvent): Technique {
  if (event.variant) return requireVariant(event, JIUJITSU_TECHNIQUES);
  const points = event.value ?? 0;
  return points >= 2 && points <= 4 ? { label: 'Score', points } : rejectEvent('value', 'A score is 2, 3 or 4 points.');
}

/** The event's team or side is the winner's. */
function readDecision(event: GameEvent, context: ScoringContext, methods: readonly BoutMethod[]): Decision {
  const method = methods.find((option) => option === event.variant) ?? rejectEvent('variant', 'Choose how it ended.');
  if (!hasWinner(method)) return { method, winner: null };
  return { method, winner: findEventSide(event, context) ?? rejectEvent('teamId', 'Choose the winner.') };
}

function createEnding(state: CombatState, event: GameEvent, context: ScoringContext, decision: Decision): BoutEnding {
  const { method, winner } = decision;
  const { elapsedMs } = getEventTime(state, event);
  const ending: BoutEnding = winner ? { method, winner } : { method };
  if (elapsedMs === null || !isStoppage(decision)) return ending;
  return {
    ...ending,
    elapsedSeconds: Math.floor(Math.min(elapsedMs, getPeriodDurationMs(1, context.settings)) / 1000),
  };
}

function applyMmaEvent(state: CombatState, event: GameEvent, context: ScoringContext): CombatState {
  if (event.type !== 'ending') return applyTimingEvent(state, event, context, combatPeriods);
  // Unless the bout was stopped, the cards decide both winner and method.
  if (event.judgeCards?.length && !isStoppage({ method: event.variant })) {
    const { judgeCards } = event;
    return { ...state, ending: { ...createEnding(state, event, context, decideByJudgeCards(judgeCards)), judgeCards } };
  }
  const ending = createEnding(state, event, context, readDecision(event, context, MMA_METHODS));
  const hasRound = state.period > 0 && isStoppage(ending);
  return { ...state, ending: hasRound ? { ...ending, round: state.period } : ending };
}

function getJiujitsuResult({ score, advantages, penalties, ending }: CombatState, isFinal: boolean): GameResult {
  const result = createResult(score, { resultDetails: { advantages, penalties } });
  if (!isFinal) return result;
  const { winner, method } = decideByScore(result);
  return { ...result, resultDetails: { ...result.resultDetails, ...(ending ?? (winner && { winner, method })) } };
}

function isLevel(state: CombatState): boolean {
  return decideByScore(getJiujitsuResult(state, false)).winner === null;
}

function applyJiujitsuEvent(state: CombatState, event: GameEvent, context: ScoringContext): CombatState {
  switch (event.type) {
    case 'point':
      return { ...state, score: addToSide(state.score, requireTeam(event, context).side, getTechnique(event).points) };
    case 'advantage':
      return { ...state, advantages: addToSide(state.advantages, requireTeam(event, context).side) };
    case 'ending': {
      const decision = readDecision(event, context, JIUJITSU_ENDING_METHODS);
      if (decision.method === 'refereeDecision' && !isLevel(state)) {
        rejectEvent('variant', 'The referee decides only when points, advantages and penalties are level.');
      }
      return { ...state, ending: createEnding(state, event, context, decision) };
    }
    default:
      return applyTimingEvent(state, event, context, combatPeriods);
  }
}

function describeCombatEvent(transition: EventTransition<CombatState>, { settings }: ScoringContext): EventDescription {
  const { event, previousState, state } = transition;
  const time = describeTime(getEventTime(previousState, event), settings, combatPeriods);
  // The clock counts down, but a bout's moments are quoted as time elapsed.
  if (typeof time.elapsedSeconds === 'number') time.timeLabel = formatClockSeconds(time.elapsedSeconds);
  if (state.ending) {
    const { method, winner = null, judgeCards } = state.ending;
    const detail = judgeCards?.map((card) => card.join('–')).join(', ') ?? null;
    return { ...time, kind: 'ending', isKeyEvent: true, side: winner, title: BOUT_METHOD_LABELS[method], detail };
  }
  if (event.type === 'point') {
    const { label, points } = getTechnique(event);
    return { ...time, kind: 'score', isKeyEvent: true, title: label, detail: `${points} points`, score: state.score };
  }
  if (event.type === 'advantage') return { ...time, kind: 'play', isKeyEvent: true, title: 'Advantage' };
  if (event.type === 'penalty') return { ...time, kind: 'foul', isKeyEvent: true, title: 'Penalty' };
  const description = describeTimingEvent(transition, settings, combatPeriods);
  return description.timeLabel ? { ...description, timeLabel: time.timeLabel } : description;
}

function defineCombatEventRules(
  rules: Pick<EventRules<CombatState>, 'applyGameEvent' | 'getResult' | 'getFinishProblem' | 'describeEvent'>,
): EventRules<CombatState> {
  return {
    ...rules,
    periods: combatPeriods,
    initialState: { ...INITIAL_GAME_STATE, advantages: [0, 0], penalties: [0, 0], ending: null },
    applyGameEvent(previousState, event, context) {
      if (previousState.ending) rejectEvent('type', 'The bout has already ended.');
      const state = advanceToPeriod(previousState, event.period ?? 0, context, combatPeriods);
      return event.type === 'penalty'
        ? { ...state, penalties: addToSide(state.penalties, requireTeam(event, context).side) }
        : rules.applyGameEvent(state, event, context);
    },
    deriveStatLines: (state) => state.statLines,
    getLiveStatus: (state, { settings }) =>
      state.ending
        ? { ...UNTIMED_LIVE_STATUS, periodLabel: BOUT_METHOD_LABELS[state.ending.method] }
        : getTimedLiveStatus(state, settings, combatPeriods),
  };
}

export const mmaEventRules = defineCombatEventRules({
  applyGameEvent: applyMmaEvent,
  describeEvent: (transition, _names, context) => ({ ...describeCombatEvent(transition, context), score: null }),
  getResult: ({ score, ending }, _context, isFinal) =>
    createResult(score, { resultDetails: (isFinal && ending) || {} }),
  getFinishProblem: ({ ending }) => (ending ? null : 'Choose how the bout ended.'),
});

export const jiujitsuEventRules = defineCombatEventRules({
  applyGameEvent: applyJiujitsuEvent,
  describeEvent: (transition, _names, context) => describeCombatEvent(transition, context),
  getResult: (state, _context, isFinal) => getJiujitsuResult(state, isFinal),
  getFinishProblem: (state) =>
    !state.ending && isLevel(state) ? "The match is level. Enter the referee's decision." : null,
});
