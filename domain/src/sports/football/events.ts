import { getOpposingSide } from '../../common/sides.ts';
import { formatCount } from '../../common/text.ts';
import { requireTeam } from '../../events/eventChecks.ts';
import type { EventDescription, EventPlayerNames, EventRules, EventTransition } from '../../events/EventRules.ts';
import { createResult, getCompletePeriodScores, INITIAL_GAME_STATE, padPeriodScores } from '../../events/gameState.ts';
import { describeAction, describeSubstitution } from '../../events/playerEvents.ts';
import type { ScoringContext } from '../../events/scoringContext.ts';
import { describeTimingEvent, getTimedLiveStatus } from '../../events/timedPeriods.ts';
import { getLeadingSide } from '../../results/scores.ts';
import { describeFootballTime, footballPeriods, getFootballTime } from './periods.ts';
import { EXTRA_PERIOD_COUNT } from './results.ts';
import { getShootoutScore, getShootoutWinner } from './shootout.ts';
import { applyFootballEvent, getGoalVariant, type FootballState } from './state.ts';

const SHOOTOUT_LABEL = 'Penalties';

function getShootoutPeriod({ settings }: ScoringContext): number {
  return settings.periodCount + EXTRA_PERIOD_COUNT + 1;
}

function describeCard(
  { event, previousState, state }: EventTransition<FootballState>,
  names: EventPlayerNames,
): EventDescription {
  if (event.card === 'red') return { kind: 'redCard', ...describeAction('Red card', names) };
  return state.dismissals.length > previousState.dismissals.length
    ? { kind: 'secondYellowCard', ...describeAction('Second yellow card', names) }
    : { kind: 'yellowCard', ...describeAction('Yellow card', names) };
}

function describeFootballEvent(
  transition: EventTransition<FootballState>,
  names: EventPlayerNames,
  context: ScoringContext,
): EventDescription {
  const { event, previousState, state } = transition;
  const time = describeFootballTime(getFootballTime(previousState, event, context), context.settings);
  switch (event.type) {
    case 'goal': {
      const { kind, label } = getGoalVariant(event);
      const teamSide = requireTeam(event, context).side;
      const side = kind === 'ownGoal' ? getOpposingSide(teamSide) : teamSide;
      return { ...time, ...describeAction(label, names), kind, side, isKeyEvent: true, score: state.score };
    }
    case 'card':
      return { ...time, ...describeCard(transition, names), isKeyEvent: true };
    case 'sub':
      return { ...time, ...describeSubstitution(names), isKeyEvent: true };
    case 'shootout':
      return {
        ...describeAction(event.scored ? 'Scored' : 'Missed', names),
        kind: event.scored ? 'shootoutScored' : 'shootoutMissed',
        isKeyEvent: true,
        period: getShootoutPeriod(context),
        periodLabel: SHOOTOUT_LABEL,
        score: getShootoutScore(state.kicks),
      };
    case 'addedTime':
      return { ...time, kind: 'play', title: `${formatCount(event.value ?? 0, 'minute')} added`, isLogOnly: true };
    default:
      return describeTimingEvent(transition, context.settings, footballPeriods);
  }
}

export const footballEventRules: EventRules<FootballState> = {
  periods: footballPeriods,
  initialState: { ...INITIAL_GAME_STATE, dismissals: [], kicks: [] },
  applyGameEvent: applyFootballEvent,
  getResult(state, { settings }, isFinal) {
    const hasExtraTime = state.period > settings.periodCount;
    const periodScores = getCompletePeriodScores(state);
    // A client that sends only minutes logs nothing for a period without events.
    const playedCount =
      isFinal && periodScores.length > 0 ? settings.periodCount + (hasExtraTime ? EXTRA_PERIOD_COUNT : 0) : 0;
    return createResult(state.score, {
      periodScores: padPeriodScores(periodScores, playedCount),
      shootoutScore: state.kicks.length > 0 ? getShootoutScore(state.kicks) : null,
      resultDetails: hasExtraTime ? { hasExtraTime } : {},
    });
  },
  getFinishProblem({ score, kicks }, { isKnockout }) {
    if (!isKnockout || getLeadingSide(score) || getShootoutWinner(kicks)) return null;
    return kicks.length > 0
      ? 'The shootout is not decided yet.'
      : 'A knockout game needs a winner. Play extra time or a shootout.';
  },
  deriveStatLines: (state) => state.statLines,
  getLiveStatus(state, context) {
    if (state.kicks.length === 0) return getTimedLiveStatus(state, context.settings, footballPeriods);
    const detail = getShootoutScore(state.kicks).join('–');
    return { period: getShootoutPeriod(context), periodLabel: SHOOTOUT_LABEL, clock: null, detail };
  },
  describeEvent: describeFootballEvent,
};
