import type { HeldEvent } from '../api/events.ts';
import { groupBy } from '../common/collections.ts';
import { MINUTE_MS } from '../common/durations.ts';
import { findEventSide } from './eventChecks.ts';
import { isCorrection } from './eventLog.ts';
import type { GameEvent } from './gameEvent.ts';
import type { ScoringContext } from './scoringContext.ts';
import type { DescribedEvent } from './timeline.ts';

const MAX_DUPLICATE_INTERVAL_MS = 3 * MINUTE_MS;

/** A held event with the held corrections of it. `event` is the last of them. */
export interface HeldGroup extends HeldEvent {
  eventIds: string[];
  /** The sender voided its own held event, so accepting the group changes nothing. */
  isUndone: boolean;
}

/** Staff review a goal and its later assist or undo as one. */
export function groupHeldEvents(heldEvents: readonly HeldEvent[]): HeldGroup[] {
  const groups = groupBy(heldEvents, ({ event }) => event.targetId ?? event.id);
  return [...groups].flatMap(([rootId, members]) => {
    const eventIds = members.map(({ event }) => event.id);
    const isRootHeld = eventIds.includes(rootId);
    const isUndone = isRootHeld && members.at(-1)?.event.type === 'void';
    const held = members.at(isUndone ? 0 : -1);
    if (!held) return [];
    return { ...held, eventIds, isUndone, event: isRootHeld ? { ...held.event, targetId: null } : held.event };
  });
}

/** The key event of the same type and team that was entered closest in time to `event`, if any is close. */
export function findLikelyDuplicate(
  event: GameEvent,
  describedEvents: readonly DescribedEvent[],
  context: ScoringContext,
): DescribedEvent | undefined {
  if (isCorrection(event)) return undefined;
  const side = findEventSide(event, context);
  const getIntervalMs = (other: DescribedEvent): number =>
    Math.abs(Date.parse(other.event.occurredAt) - Date.parse(event.occurredAt));
  return describedEvents
    .filter((other) => other.entry.isKeyEvent && other.event.type === event.type)
    .filter(
      (other) => findEventSide(other.event, context) === side && getIntervalMs(other) <= MAX_DUPLICATE_INTERVAL_MS,
    )
    .sort((first, second) => getIntervalMs(first) - getIntervalMs(second))[0];
}
