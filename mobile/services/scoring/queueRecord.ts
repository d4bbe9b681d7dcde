import type { GameLog } from '@homestand/domain/api/events';
import { resolveEvents } from '@homestand/domain/events/eventLog';
import type { GameEvent } from '@homestand/domain/events/gameEvent';
import type { ScorePair } from '@homestand/domain/results/gameResult';
import type { Player } from '@homestand/domain/teams/team';

export type QueueItem = {
  id: string;
  /** Absent while the item is pending. A rejected item stays until the scorer discards or replaces it. */
  rejectionReason?: string;
} & (
  | { kind: 'event'; event: GameEvent }
  | { kind: 'player'; player: Player & { teamId: string } }
  | {
      kind: 'finish';
      confirmedScore: ScorePair;
      /** Set by a CONFIRMATION_REQUIRED rejection. Sending the item again confirms the change. */
      changesBracket?: boolean;
    }
);

/** One user's scoring of one game. The log is stored with the items, so one write moves an event between them. */
export interface QueueRecord {
  userId: string;
  /** What the server has confirmed. */
  log: GameLog;
  items: QueueItem[];
  fetchedAtMs: number;
}

export interface RecordId {
  userId: string;
  gameId: string;
}

export function getRecordKey({ userId, gameId }: RecordId): string {
  return `${userId}:${gameId}`;
}

export function getRecordId({ userId, log }: QueueRecord): RecordId {
  return { userId, gameId: log.id };
}

export function listPendingItems({ items }: QueueRecord): QueueItem[] {
  return items.filter((item) => item.rejectionReason === undefined);
}

export function listRejectedItems({ items }: QueueRecord): QueueItem[] {
  return items.filter((item) => item.rejectionReason !== undefined);
}

export function listItemEvents(items: QueueItem[]): GameEvent[] {
  return items.flatMap((item) => (item.kind === 'event' ? item.event : []));
}

export function listItemPlayers(items: QueueItem[]): Player[] {
  return items.flatMap((item) => (item.kind === 'player' ? item.player : []));
}

export function removeItems(record: QueueRecord, itemIds: readonly (string | null | undefined)[]): QueueRecord {
  return { ...record, items: record.items.filter(({ id }) => !itemIds.includes(id)) };
}

/** Also removes the items that `log` shows to have arrived, as after a lost response. */
export function replaceLog(record: QueueRecord, log: GameLog): QueueRecord {
  const storedIds = new Set([...log.events, ...log.players].map(({ id }) => id));
  const items = record.items.filter(({ id, kind }) =>
    kind === 'finish' ? log.status !== 'final' : !storedIds.has(id),
  );
  return { ...record, log, items };
}

/** A rejected event's rejected corrections are merged into it, so that it is resent once, or not at all after a "void". */
export function rejectItems(record: QueueRecord, reasonsById: ReadonlyMap<string | null, string>): QueueRecord {
  const items = record.items.map((item) => ({
    ...item,
    rejectionReason: reasonsById.get(item.id) ?? item.rejectionReason,
  }));
  const rejectedEvents = listItemEvents(listRejectedItems({ ...record, items }));
  const rejectedIds = new Set(rejectedEvents.map(({ id }) => id));
  const resolvedEvents = resolveEvents(rejectedEvents);
  const mergedItems = items.flatMap((item): QueueItem[] =>
    item.kind === 'event' && rejectedIds.has(item.id) && rejectedIds.has(item.event.targetId ?? item.id)
      ? resolvedEvents.filter(({ id }) => id === item.id).map((event) => ({ ...item, event }))
      : [item],
  );
  return { ...record, items: mergedItems };
}
