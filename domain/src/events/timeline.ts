import type { ScorePair } from '../results/gameResult.ts';
import { getSportRules } from '../sports/registry.ts';
import { findEventSide } from './eventChecks.ts';
import { replayLog } from './eventLog.ts';
import type { EventDescription, EventPlayerNames, EventTransition } from './EventRules.ts';
import { getClockElapsedMs } from './gameClock.ts';
import { PLAYER_FIELDS, type GameEvent } from './gameEvent.ts';
import { describeAction } from './playerEvents.ts';
import type { ScoringContext } from './scoringContext.ts';
import type { TimelineEntry } from './timelineEntry.ts';

export type PlayerNames = readonly { id: string; name: string }[];

export interface DescribedEvent {
  event: GameEvent;
  entry: TimelineEntry;
  isLogOnly: boolean;
}

const ENTRY_DEFAULTS = {
  isKeyEvent: false,
  detail: null,
  score: null,
  period: null,
  periodLabel: null,
  elapsedSeconds: null,
};

/** For each transition, how long the clock had been paused in total since its period first ran. */
function listPausedSeconds(transitions: EventTransition[]): number[] {
  const startMsByPeriod = new Map<number, number>();
  return transitions.map(({ event, state: { clock, period } }) => {
    const occurredMs = Date.parse(event.occurredAt);
    const elapsedMs = clock && getClockElapsedMs(clock, occurredMs);
    if (elapsedMs === null) return 0;
    const impliedStartMs = occurredMs - elapsedMs;
    if (clock?.runningSince && !startMsByPeriod.has(period)) startMsByPeriod.set(period, impliedStartMs);
    return Math.max(0, Math.round((impliedStartMs - (startMsByPeriod.get(period) ?? impliedStartMs)) / 1000));
  });
}

/** Times plays that have no game clock, as in volleyball or a shootout, in seconds from their period's first play. */
function createPlayTimer(): (entry: Pick<TimelineEntry, 'period' | 'kind'>, event: GameEvent) => number | null {
  const firstPlayMsByPeriod = new Map<number, number>();
  return ({ period, kind }, { occurredAt }) => {
    if (period === null || kind === 'periodEnd') return null;
    const occurredMs = Date.parse(occurredAt);
    const firstPlayMs = Math.min(firstPlayMsByPeriod.get(period) ?? occurredMs, occurredMs);
    firstPlayMsByPeriod.set(period, firstPlayMs);
    return Math.round((occurredMs - firstPlayMs) / 1000);
  };
}

/** replayLog returns the same transition object for as long as the event, its context and the state before it are unchanged. */
const cachedDescriptions = new WeakMap<EventTransition, { names: EventPlayerNames; description: EventDescription }>();

function describeTransition(
  transition: EventTransition,
  namesById: ReadonlyMap<string, string>,
  context: ScoringContext,
): EventDescription {
  const { event } = transition;
  const findName = (field: (typeof PLAYER_FIELDS)[number]): string | undefined => namesById.get(event[field] ?? '');
  const cached = cachedDescriptions.get(transition);
  if (cached && PLAYER_FIELDS.every((field) => cached.names[field] === findName(field))) return cached.description;
  const names = Object.fromEntries(PLAYER_FIELDS.map((field) => [field, findName(field)]));
  const description: EventDescription =
    event.type === 'appearance'
      ? { ...describeAction('In the line-up', names), kind: 'play', isLogOnly: true }
      : getSportRules(context.sport).events.describeEvent(transition, names, context);
  cachedDescriptions.set(transition, { names, description });
  return description;
}

/** Every event that counts, in log order, clock events included: the list that a scorer edits. */
export function describeLog(
  log: readonly GameEvent[],
  context: ScoringContext,
  players: PlayerNames,
): DescribedEvent[] {
  const namesById = new Map(players.map(({ id, name }) => [id, name]));
  const { transitions } = replayLog(log, context);
  const pausedSeconds = listPausedSeconds(transitions);
  const measureSinceFirstPlay = createPlayTimer();
  return transitions.map((transition, index) => {
    const { event, state } = transition;
    const { isLogOnly = false, ...description } = describeTransition(transition, namesById, context);
    const timeLabel = event.minute ? `${event.minute}'` : null;
    const entry = {
      ...ENTRY_DEFAULTS,
      eventId: event.id,
      side: findEventSide(event, context),
      timeLabel,
      ...description,
    };
    const pause = entry.period === state.period ? (pausedSeconds[index] ?? 0) : 0;
    const realElapsedSeconds =
      entry.elapsedSeconds === null ? measureSinceFirstPlay(entry, event) : entry.elapsedSeconds + pause;
    return { event, entry: { ...entry, realElapsedSeconds }, isLogOnly };
  });
}

/**
 * The public timeline, oldest first by game time. An entry without a time stays behind the one logged before it, and
 * running scores follow the sorted order, so a goal that was entered late shows the score of its minute.
 */
export function buildTimeline(
  log: readonly GameEvent[],
  context: ScoringContext,
  players: PlayerNames,
): TimelineEntry[] {
  const lastSecondsByPeriod = new Map<number, number>();
  let period = 0;
  let loggedScore: ScorePair = [0, 0];
  const items = describeLog(log, context, players)
    .filter(({ isLogOnly }) => !isLogOnly)
    .map(({ entry }) => {
      period = entry.period ?? period;
      const seconds = entry.elapsedSeconds ?? lastSecondsByPeriod.get(period) ?? 0;
      lastSecondsByPeriod.set(period, seconds);
      const [home, away] = entry.score ?? loggedScore;
      const scoreChange: ScorePair = [home - loggedScore[0], away - loggedScore[1]];
      loggedScore = [home, away];
      return { entry, period, seconds: entry.kind === 'periodEnd' ? Number.MAX_SAFE_INTEGER : seconds, scoreChange };
    })
    .sort((first, second) => first.period - second.period || first.seconds - second.seconds);

  let score: ScorePair = [0, 0];
  return items.map(({ entry, scoreChange }) => {
    score = [score[0] + scoreChange[0], score[1] + scoreChange[1]];
    return entry.score ? { ...entry, score } : entry;
  });
}
