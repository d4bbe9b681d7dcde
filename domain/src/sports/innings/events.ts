import { formatOrdinal } from '../../common/text.ts';
import { requireTeam } from '../../events/eventChecks.ts';
import type { EventDescription, EventPlayerNames, EventRules, EventTransition } from '../../events/EventRules.ts';
import { createResult, getCompletePeriodScores, INITIAL_GAME_STATE } from '../../events/gameState.ts';
import { UNTIMED_LIVE_STATUS } from '../../events/liveStatus.ts';
import { describeAction, describeSubstitution } from '../../events/playerEvents.ts';
import type { ScoringContext } from '../../events/scoringContext.ts';
import { getLeadingSide } from '../../results/scores.ts';
import { getBattingPlay } from './plays.ts';
import { applyInningsEvent, getActiveHalfInning, type HalfInning, type InningsState } from './state.ts';

export function formatHalfInning({ period, battingSide }: HalfInning, isOver = false): string {
  const [topLabel, bottomLabel] = isOver ? ['Mid', 'End'] : ['Top', 'Bot'];
  return `${battingSide === 'away' ? topLabel : bottomLabel} ${formatOrdinal(period)}`;
}

function describeHalfInning(halfInning: HalfInning): Partial<EventDescription> {
  const { period } = halfInning;
  return { period, periodLabel: `${formatOrdinal(period)} inning`, timeLabel: formatHalfInning(halfInning) };
}

function describeInningsEvent(
  { event, previousState, state }: EventTransition<InningsState>,
  names: EventPlayerNames,
  context: ScoringContext,
): EventDescription {
  const play = getBattingPlay(event);
  const halfInning =
    play && event.period
      ? { period: event.period, battingSide: requireTeam(event, context).side }
      : getActiveHalfInning(previousState);
  const time = state.period === 0 ? {} : describeHalfInning(halfInning);
  if (play?.runCount) {
    return {
      ...time,
      ...describeAction(play.label, names, 'RBI'),
      kind: 'score',
      isKeyEvent: true,
      score: state.score,
    };
  }
  if (play) return { ...time, ...describeAction(play.label, names), kind: 'play' };
  if (event.type === 'error') return { ...time, ...describeAction('Error', names), kind: 'foul' };
  if (event.type === 'pitcher') return { ...time, ...describeAction('Now pitching', names), kind: 'substitution' };
  if (event.type === 'sub') return { ...time, ...describeSubstitution(names) };
  const title = event.type === 'periodEnd' ? 'Half-inning ended' : 'Half-inning started';
  return { ...time, kind: 'play', title, isLogOnly: true };
}

export const inningsEventRules: EventRules<InningsState> = {
  initialState: {
    ...INITIAL_GAME_STATE,
    battingSide: 'away',
    outCount: 0,
    hits: [0, 0],
    errors: [0, 0],
    pitcherIds: { home: null, away: null },
  },
  applyGameEvent: applyInningsEvent,
  getResult(state) {
    const { hits, errors } = state;
    const unplayedIndex = state.battingSide === 'away' ? state.period - 1 : -1;
    return createResult(state.score, {
      periodScores: getCompletePeriodScores(state).map(([home, away], index) => [
        index === unplayedIndex ? null : home,
        away,
      ]),
      // A scorer who logs only runs has not recorded a game without hits.
      resultDetails: [...hits, ...errors].some((count) => count > 0) ? { hits, errors } : {},
    });
  },
  getFinishProblem: ({ score }, { isKnockout }) =>
    isKnockout && !getLeadingSide(score) ? 'A knockout game needs a winner. Play another inning.' : null,
  deriveStatLines: (state) => state.statLines,
  getLiveStatus(state) {
    if (state.period === 0) return UNTIMED_LIVE_STATUS;
    const detail = state.isPeriodOver ? null : `${state.outCount} out`;
    return { period: state.period, periodLabel: formatHalfInning(state, state.isPeriodOver), clock: null, detail };
  },
  describeEvent: describeInningsEvent,
};
