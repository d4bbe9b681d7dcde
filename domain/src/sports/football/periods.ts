import { sumBy } from '../../common/collections.ts';
import { MINUTE_MS } from '../../common/durations.ts';
import { formatOrdinal } from '../../common/text.ts';
import { formatGameMinute } from '../../events/clockMinute.ts';
import type { EventDescription } from '../../events/EventRules.ts';
import type { GameEvent } from '../../events/gameEvent.ts';
import { type GameState } from '../../events/gameState.ts';
import type { ScoringContext } from '../../events/scoringContext.ts';
import {
  describeTime,
  getEventTime,
  getPeriodDurationMs,
  type EventTime,
  type PeriodRules,
} from '../../events/timedPeriods.ts';
import { getLeadingSide } from '../../results/scores.ts';
import type { GameSettings } from '../gameSettings.ts';
import { EXTRA_PERIOD_COUNT } from './results.ts';

function getOffsetMs(period: number, settings: GameSettings): number {
  const earlierPeriods = Array.from({ length: period - 1 }, (_value, index) => index + 1);
  return sumBy(earlierPeriods, (earlierPeriod) => getPeriodDurationMs(earlierPeriod, settings));
}

export const footballPeriods: PeriodRules = {
  getLabel(period, { periodCount }) {
    if (period > periodCount) return `Extra time ${period - periodCount}`;
    return `${formatOrdinal(period)} ${periodCount === 2 ? 'half' : 'period'}`;
  },
  getEndLabel(period, { periodCount }) {
    if (period === periodCount) return 'Full time';
    if (period === periodCount + EXTRA_PERIOD_COUNT) return 'End of extra time';
    return period * 2 === periodCount ? 'Half-time' : 'Break';
  },
  getTiming: (period, settings) => ({
    durationMs: getPeriodDurationMs(period, settings),
    offsetMs: getOffsetMs(period, settings),
    isCountdown: false,
  }),
  getStartProblem(period, state, { settings: { periodCount }, isKnockout }) {
    if (period <= periodCount) return null;
    if (period > periodCount + EXTRA_PERIOD_COUNT) return 'Extra time has only two periods.';
    const isAllowed = state.period > periodCount || (isKnockout && !getLeadingSide(state.score));
    return isAllowed ? null : 'Extra time is only for a drawn knockout game.';
  },
};

/** A minute past the last period that can be played is added time of that period. */
function findPeriodOfMinute(minute: number, state: GameState, context: ScoringContext): number {
  let period = 1;
  while (
    minute * MINUTE_MS > getOffsetMs(period + 1, context.settings) &&
    footballPeriods.getStartProblem(period + 1, state, context) === null
  ) {
    period++;
  }
  return period;
}

/** `minute` and `addedMinute` take precedence over elapsedMs and the clock. Minute 1 is the first 60 seconds. */
export function getFootballTime(state: GameState, event: GameEvent, context: ScoringContext): EventTime {
  if (!event.minute) return getEventTime(state, event);
  const period = event.period ?? findPeriodOfMinute(event.minute, state, context);
  const gameMs = (event.minute - 1 + (event.addedMinute ?? 0)) * MINUTE_MS;
  return { period, elapsedMs: Math.max(0, gameMs - getOffsetMs(period, context.settings)) };
}

/** The time label is "23'" or "45+2'". */
export function describeFootballTime(time: EventTime, settings: GameSettings): Partial<EventDescription> {
  const description = describeTime(time, settings, footballPeriods);
  if (time.period === 0 || time.elapsedMs === null) return description;
  return {
    ...description,
    timeLabel: formatGameMinute(footballPeriods.getTiming(time.period, settings), time.elapsedMs),
  };
}
