import { formatOrdinal } from '../../common/text.ts';
import { requireTeam, requireValue, requireVariant } from '../../events/eventChecks.ts';
import type { EventRules } from '../../events/EventRules.ts';
import type { GameEvent } from '../../events/gameEvent.ts';
import {
  addPlayerStats,
  addScore,
  addToPeriod,
  createResult,
  getCompletePeriodScores,
  getPlayerStats,
  INITIAL_GAME_STATE,
  type GameState,
} from '../../events/gameState.ts';
import {
  applyAssist,
  applyStatEvent,
  applySubstitution,
  describeAction,
  describeSubstitution,
} from '../../events/playerEvents.ts';
import type { ScoringContext } from '../../events/scoringContext.ts';
import {
  advanceToPeriod,
  applyTimingEvent,
  describeTime,
  describeTimingEvent,
  getCountdownTiming,
  getEventTime,
  getTimedLiveStatus,
  type PeriodRules,
} from '../../events/timedPeriods.ts';
import type { ScorePair } from '../../results/gameResult.ts';
import { getLeadingSide } from '../../results/scores.ts';
import type { GameSettings } from '../gameSettings.ts';

export interface BasketballState extends GameState {
  /** Team fouls of each period. */
  periodFouls: ScorePair[];
}

const SHOTS = {
  1: { statKey: 'freeThrows', label: 'Free throw' },
  2: { statKey: 'twoPointers', label: '2-pointer' },
  3: { statKey: 'threePointers', label: '3-pointer' },
};

export const BASKETBALL_STAT_LABELS = { rebounds: 'Rebound', assists: 'Assist', steals: 'Steal', blocks: 'Block' };

function getPeriodLabel(period: number, { periodCount }: GameSettings): string {
  if (period > periodCount) return period === periodCount + 1 ? 'Overtime' : `Overtime ${period - periodCount}`;
  return periodCount === 4 ? `Q${period}` : `${formatOrdinal(period)} ${periodCount === 2 ? 'half' : 'period'}`;
}

export const basketballPeriods: PeriodRules = {
  getLabel: getPeriodLabel,
  getEndLabel: (period, settings) =>
    period * 2 === settings.periodCount ? 'Half-time' : `End of ${getPeriodLabel(period, settings)}`,
  getTiming: getCountdownTiming,
  getStartProblem: (period, state, { settings }) =>
    period > settings.periodCount && getLeadingSide(state.score) ? 'Overtime is only for a tied game.' : null,
};

function getShotValue(event: GameEvent): keyof typeof SHOTS {
  return requireValue(event, 3, 'A basket is worth 1, 2 or 3 points.') as keyof typeof SHOTS;
}

function applyBasketballEvent(
  previousState: BasketballState,
  event: GameEvent,
  context: ScoringContext,
): BasketballState {
  const period = event.period ?? previousState.period;
  const state = advanceToPeriod(previousState, period, context, basketballPeriods);
  switch (event.type) {
    case 'point': {
      const { side, teamId } = requireTeam(event, context);
      const points = getShotValue(event);
      const increments = { points, [SHOTS[points].statKey]: 1 };
      const scored = addScore(state, period, side, points);
      return applyAssist(addPlayerStats(scored, teamId, event.playerId, increments), event, teamId);
    }
    case 'foul': {
      const { side, teamId } = requireTeam(event, context);
      const periodFouls = addToPeriod(state.periodFouls, period, side, 1);
      return addPlayerStats({ ...state, periodFouls }, teamId, event.playerId, { fouls: 1 });
    }
    case 'sub':
      return applySubstitution(state, event, context);
    case 'stat':
      return applyStatEvent(state, event, context, BASKETBALL_STAT_LABELS);
    default:
      return applyTimingEvent(state, event, context, basketballPeriods);
  }
}

export const basketballEventRules: EventRules<BasketballState> = {
  periods: basketballPeriods,
  initialState: { ...INITIAL_GAME_STATE, periodFouls: [] },
  applyGameEvent: applyBasketballEvent,
  getResult: (state) => createResult(state.score, { periodScores: getCompletePeriodScores(state) }),
  getFinishProblem: ({ score }) => (getLeadingSide(score) ? null : 'The game is tied. Play overtime to decide it.'),
  deriveStatLines: (state) => state.statLines,
  getLiveStatus: (state, { settings }) => getTimedLiveStatus(state, settings, basketballPeriods),
  describeEvent(transition, names, { settings }) {
    const { event, previousState, state } = transition;
    const time = describeTime(getEventTime(previousState, event), settings, basketballPeriods);
    switch (event.type) {
      case 'point': {
        const leader = getLeadingSide(state.score);
        const takesLead = leader !== null && leader !== getLeadingSide(previousState.score);
        const action = describeAction(SHOTS[getShotValue(event)].label, names);
        return { ...time, ...action, kind: 'score', isKeyEvent: takesLead, score: state.score };
      }
      case 'foul': {
        const { fouls } = getPlayerStats(state, event.playerId);
        return { ...time, ...describeAction(fouls ? `${formatOrdinal(fouls)} foul` : 'Foul', names), kind: 'foul' };
      }
      case 'sub':
        return { ...time, ...describeSubstitution(names) };
      case 'stat':
        return { ...time, ...describeAction(requireVariant(event, BASKETBALL_STAT_LABELS), names), kind: 'play' };
      default:
        return describeTimingEvent(transition, settings, basketballPeriods);
    }
  },
};
