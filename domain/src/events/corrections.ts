import { joinPhrases } from '../common/text.ts';
import type { Game } from '../games/game.ts';
import { getSideName } from '../games/gameLabels.ts';
import type { EventChange } from '../results/auditEntry.ts';
import { getSportRules } from '../sports/registry.ts';
import { isCorrection, resolveEvents } from './eventLog.ts';
import type { GameEvent } from './gameEvent.ts';
import type { ScoringContext } from './scoringContext.ts';
import { describeLog, type DescribedEvent, type PlayerNames } from './timeline.ts';
import type { TimelineEntry } from './timelineEntry.ts';

/** For example "12', Ana, Goal, Alpha". */
export function formatEventSummary({ timeLabel, title, detail, side }: TimelineEntry, game: Game): string {
  return joinPhrases([timeLabel, title, detail, side && getSideName(game, side)]);
}

function indexEntries(
  log: readonly GameEvent[],
  context: ScoringContext,
  players: PlayerNames = [],
): Map<string, TimelineEntry> {
  return new Map(describeLog(log, context, players).map(({ entry }) => [entry.eventId, entry]));
}

/** The net effect of appending newEvents to `log`: one item per event that they add, replace or void. */
export function listEventChanges(
  log: readonly GameEvent[],
  newEvents: readonly GameEvent[],
  { game, context, players }: { game: Game; context: ScoringContext; players: PlayerNames },
): EventChange[] {
  const previousEntries = indexEntries(log, context, players);
  const entries = indexEntries([...log, ...newEvents], context, players);
  const formatEntry = (entry: TimelineEntry | undefined): string | null =>
    entry ? joinPhrases([entry.periodLabel, formatEventSummary(entry, game)]) : null;
  return [...new Set(newEvents.map(({ id, targetId }) => targetId ?? id))]
    .map((id) => ({ previousSummary: formatEntry(previousEntries.get(id)), summary: formatEntry(entries.get(id)) }))
    .filter(({ previousSummary, summary }) => previousSummary !== summary);
}

/**
 * The most recently voided event that has not been restored, as it was before its "void". Only the corrections after
 * the log's last new event are searched.
 */
export function findRestorableEvent(
  log: readonly GameEvent[],
  context: ScoringContext,
  players: PlayerNames,
): DescribedEvent | undefined {
  const resolvedIds = new Set(resolveEvents(log).map(({ id }) => id));
  const removal = log.findLast((event) => !isCorrection(event) || !resolvedIds.has(event.targetId ?? ''));
  if (removal?.type !== 'void') return undefined;
  const restoredLog = log.filter(({ type, targetId }) => type !== 'void' || targetId !== removal.targetId);
  return describeLog(restoredLog, context, players).find(({ event }) => event.id === removal.targetId);
}

/** The id of the most recently entered of countedEvents, which an insertion puts before the last one. */
export function findUndoTargetId(log: readonly GameEvent[], countedEvents: readonly GameEvent[]): string | undefined {
  return log.findLast(
    (loggedEvent) => !isCorrection(loggedEvent) && countedEvents.findLast(({ id }) => id === loggedEvent.id),
  )?.id;
}

/**
 * Sets, frames and half-innings end by their score, so a correction can move later events into another one. Returns
 * the labels of the first event that moves.
 */
export function findEventShift(
  log: readonly GameEvent[],
  correction: GameEvent,
  context: ScoringContext,
): { previousLabel: string; label: string } | undefined {
  if (getSportRules(context.sport).events.periods) return undefined;
  const formatLabel = ({ periodLabel, timeLabel }: TimelineEntry): string =>
    [periodLabel, timeLabel].filter(Boolean).join(' ');
  const previousEntries = indexEntries(log, context);
  return [...indexEntries([...log, correction], context).values()]
    .filter(({ eventId }) => eventId !== correction.targetId)
    .map((entry) => ({
      previousLabel: formatLabel(previousEntries.get(entry.eventId) ?? entry),
      label: formatLabel(entry),
    }))
    .find(({ previousLabel, label }) => previousLabel !== label);
}
