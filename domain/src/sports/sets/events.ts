import type { Side } from '../../common/sides.ts';
import { rejectEvent, rejectEventType, requireTeam, requireVariant } from '../../events/eventChecks.ts';
import type { EventRules } from '../../events/EventRules.ts';
import type { GameEvent } from '../../events/gameEvent.ts';
import { addPlayerStats, addToSide, createResult, INITIAL_GAME_STATE, type GameState } from '../../events/gameState.ts';
import { applyAssist, applyStatEvent, applySubstitution } from '../../events/playerEvents.ts';
import type { ScorePair } from '../../results/gameResult.ts';
import { getLeadingSide, getSideIndex } from '../../results/scores.ts';
import type { StatLine } from '../../statistics/statLine.ts';
import type { GameSettings } from '../gameSettings.ts';
import { getPadelSetFormat, getSetsToWin, getVolleyballSetFormat, isSuperTiebreak, TIEBREAK } from './setFormats.ts';
import {
  addSetUnit,
  DECIDED_MESSAGE,
  describeSetEvent,
  getActiveSetScore,
  getSetLiveStatus,
  isMatchDecided,
  repeatUnits,
} from './state.ts';

export interface PadelState extends GameState {
  /** Points of the tiebreak in play. */
  tiebreakScore: ScorePair | null;
  /** The winner, once the other pair has retired. */
  retirementWinner: Side | null;
}

interface PointVariant {
  label: string;
  stats: StatLine['stats'];
}

const PLAIN_POINT: PointVariant = { label: 'Point', stats: {} };
export const VOLLEYBALL_POINT_VARIANTS: Record<string, PointVariant> = {
  kill: { label: 'Kill', stats: { kills: 1 } },
  ace: { label: 'Ace', stats: { aces: 1 } },
  block: { label: 'Block', stats: { blocks: 1 } },
};
const VOLLEYBALL_STAT_LABELS = { digs: 'Dig', assists: 'Assist' };

function getVolleyballLabel(event: GameEvent): string {
  if (event.type === 'stat') return requireVariant(event, VOLLEYBALL_STAT_LABELS);
  return event.type === 'point' ? requireVariant(event, VOLLEYBALL_POINT_VARIANTS, PLAIN_POINT).label : '';
}

export const volleyballEventRules: EventRules = {
  initialState: INITIAL_GAME_STATE,
  applyGameEvent(state, event, context) {
    if (event.type === 'periodStart') return state;
    if (event.type === 'sub') return applySubstitution(state, event, context);
    if (event.type === 'stat') return applyStatEvent(state, event, context, VOLLEYBALL_STAT_LABELS);
    if (event.type !== 'point') return rejectEventType();
    const { side, teamId } = requireTeam(event, context);
    const { stats } = requireVariant(event, VOLLEYBALL_POINT_VARIANTS, PLAIN_POINT);
    const scored = repeatUnits(state, event, (current) =>
      addSetUnit(current, side, context.settings, getVolleyballSetFormat),
    );
    return applyAssist(
      addPlayerStats(scored, teamId, event.playerId, { points: event.value ?? 1, ...stats }),
      event,
      teamId,
    );
  },
  getResult: ({ score, periodScores }) => createResult(score, { periodScores }),
  getFinishProblem: (state, { settings }) =>
    isMatchDecided(state, settings) ? null : `Neither team has won enough sets for a best of ${settings.periodCount}.`,
  deriveStatLines: (state) => state.statLines,
  getLiveStatus: getSetLiveStatus,
  describeEvent: (transition, names, context) =>
    describeSetEvent(transition, names, context, getVolleyballLabel(transition.event)),
};

/** A unit is a game, or a point of a tiebreak or super tiebreak. */
function addPadelUnit(state: PadelState, side: Side, settings: GameSettings): PadelState {
  const tiebreakScore = state.tiebreakScore && addToSide(state.tiebreakScore, side);
  if (tiebreakScore && TIEBREAK.getStatus(tiebreakScore) === 'unfinished') return { ...state, tiebreakScore };
  const scored = addSetUnit(state, side, settings, getPadelSetFormat);
  const startsTiebreak =
    !isSuperTiebreak(scored.period - 1, settings) && getActiveSetScore(scored).every((gameCount) => gameCount === 6);
  return { ...scored, tiebreakScore: startsTiebreak ? [0, 0] : null };
}

/** A retirement awards the remaining sets. When time runs out with sets level, the unfinished set decides. */
function getFinalPadelScore(state: PadelState, settings: GameSettings): ScorePair {
  const { score, retirementWinner, tiebreakScore } = state;
  if (retirementWinner) {
    return addToSide(score, retirementWinner, getSetsToWin(settings) - score[getSideIndex(retirementWinner)]);
  }
  const setLeader = getLeadingSide(tiebreakScore ?? getActiveSetScore(state));
  return setLeader && !getLeadingSide(score) ? addToSide(score, setLeader) : score;
}

export const padelEventRules: EventRules<PadelState> = {
  initialState: { ...INITIAL_GAME_STATE, tiebreakScore: null, retirementWinner: null },
  applyGameEvent(state, event, context) {
    const { settings } = context;
    if (event.type === 'periodStart') return state;
    if (event.type !== 'point' && event.type !== 'ending') return rejectEventType();
    if (state.retirementWinner || isMatchDecided(state, settings)) rejectEvent('type', DECIDED_MESSAGE);
    const { side, teamId } = requireTeam(event, context);
    if (event.type === 'ending') return { ...state, retirementWinner: side };
    const scored = repeatUnits(state, event, (current) => addPadelUnit(current, side, settings));
    return addPlayerStats(scored, teamId, event.playerId, {});
  },
  getResult: (state, { settings }, isFinal) =>
    createResult(isFinal ? getFinalPadelScore(state, settings) : state.score, { periodScores: state.periodScores }),
  getFinishProblem: (state, { settings }) =>
    getLeadingSide(getFinalPadelScore(state, settings)) ? null : 'The match is level. Play one more game to decide it.',
  deriveStatLines: (state) => state.statLines,
  getLiveStatus(state, context) {
    const status = getSetLiveStatus(state, context);
    return state.tiebreakScore ? { ...status, detail: `${status.detail} (${state.tiebreakScore.join('–')})` } : status;
  },
  describeEvent(transition, names, context) {
    const { event, previousState, state } = transition;
    const isPoint = previousState.tiebreakScore || isSuperTiebreak(state.period - 1, context.settings);
    const description = describeSetEvent(transition, names, context, isPoint ? 'Tiebreak point' : 'Game');
    if (event.type === 'ending') {
      return { ...description, kind: 'ending', isKeyEvent: true, title: 'Won by retirement', detail: null };
    }
    return previousState.tiebreakScore && state.tiebreakScore
      ? { ...description, detail: state.tiebreakScore.join('–') }
      : description;
  },
};
