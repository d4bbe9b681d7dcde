import type { Endpoint, EndpointInput, EndpointResponse } from '@homestand/domain/api/endpoint';
import { ApiError, CONFIRMATION_REQUIRED } from '@homestand/domain/api/errors';
import { eventsApi } from '@homestand/domain/api/events';
import { computeFinalScore } from '@homestand/domain/events/projectGame';
import type { Game } from '@homestand/domain/games/game';
import { isSameScore } from '@homestand/domain/results/scores';
import { listItemEvents, rejectItems, removeItems, replaceLog, type QueueItem, type QueueRecord } from './queueRecord';

/** Below the server's limit, so that a request completes on a weak signal. */
const MAX_BATCH_SIZE = 100;
/** Any other failure leaves the items pending. */
const REJECTION_STATUSES = [400, 403, 404, 409, 413];

export type CallApi = <E extends Endpoint>(endpoint: E, input: EndpointInput<E>) => Promise<EndpointResponse<E>>;

export interface Sender {
  callApi: CallApi;
  params: { gameId: string };
  deviceId: string;
  nowMs: number;
  isItemQueued: (itemId: string) => boolean;
}

interface SendOutcome {
  /** Applied to the current record, which may have gained items during the request. */
  update: (record: QueueRecord) => QueueRecord;
  game?: Game;
  /** True when the server's log or scorer may differ from the updated record's. */
  isLogStale?: boolean;
  heldCount?: number;
}

type ItemOfKind<Kind> = Extract<QueueItem, { kind: Kind }>;

async function sendEvents(
  { callApi, params, deviceId, nowMs }: Sender,
  { log }: QueueRecord,
  items: QueueItem[],
): Promise<SendOutcome> {
  const sentEvents = listItemEvents(items);
  const inputs = sentEvents.map(({ occurredAt, ...fields }) => ({ ...fields, ageMs: nowMs - Date.parse(occurredAt) }));
  const { eventResults, eventCount, ...game } = await callApi(eventsApi.addEvents, {
    params,
    body: { deviceId, events: inputs },
  });
  const events = [...log.events, ...sentEvents.filter((_event, index) => eventResults[index]?.status === 'applied')];
  const heldIds = eventResults.filter(({ status }) => status === 'held').map(({ id }) => id);
  const reasonsById = new Map(
    eventResults
      .filter(({ status }) => status === 'rejected' || status === 'dismissed')
      .map(({ id, reason }) => [id, reason ?? '']),
  );
  return {
    game,
    heldCount: heldIds.length,
    isLogStale: heldIds.length > 0 || eventCount !== events.length || !log.scorer?.isThisDevice,
    update: (record) => rejectItems(removeItems(replaceLog(record, { ...log, ...game, events }), heldIds), reasonsById),
  };
}

async function sendPlayer({ callApi, params }: Sender, { player }: ItemOfKind<'player'>): Promise<SendOutcome> {
  await callApi(eventsApi.addGamePlayer, { params, body: player });
  return { update: (record) => replaceLog(record, { ...record.log, players: [...record.log.players, player] }) };
}

/** Publishes only the score that the scorer confirmed, because a captain cannot correct a final game. */
async function sendFinish(
  { callApi, params, deviceId, isItemQueued }: Sender,
  item: ItemOfKind<'finish'>,
): Promise<SendOutcome> {
  const log = await callApi(eventsApi.getGameLog, { params, query: { deviceId } });
  // On a weak signal the scorer can withdraw Finish during that request.
  if (!isItemQueued(item.id)) return { update: (record) => replaceLog(record, log) };
  const hasOtherScorer = log.scorer?.isThisDevice === false;
  if (!hasOtherScorer && !isSameScore(computeFinalScore(log.events, log.context), item.confirmedScore)) {
    const reasonsById = new Map([[item.id, 'The score has changed since you finished. Check it and finish again.']]);
    return { update: (record) => rejectItems(replaceLog(record, log), reasonsById) };
  }
  const input = { params, body: { deviceId }, query: { confirmed: item.changesBracket } };
  const game = await callApi(eventsApi.finishGame, input);
  return { game, update: (record) => replaceLog(record, { ...log, ...game }) };
}

/** The first item, with the events that directly follow it when it is an event too. */
function selectBatch(items: QueueItem[]): QueueItem[] {
  const otherIndex = items.findIndex(({ kind }) => kind !== 'event');
  return items.slice(0, Math.min(MAX_BATCH_SIZE, otherIndex === -1 ? items.length : Math.max(1, otherIndex)));
}

/** Sends the oldest of pendingItems. Throws when they should be sent again later; every request is idempotent. */
export async function sendItems(sender: Sender, record: QueueRecord, pendingItems: QueueItem[]): Promise<SendOutcome> {
  const batch = selectBatch(pendingItems);
  const [firstItem] = batch;
  try {
    if (firstItem?.kind === 'player') return await sendPlayer(sender, firstItem);
    if (firstItem?.kind === 'finish') return await sendFinish(sender, firstItem);
    return await sendEvents(sender, record, batch);
  } catch (error) {
    if (!(error instanceof ApiError && REJECTION_STATUSES.includes(error.status))) throw error;
    if (firstItem?.kind === 'finish' && error.code === CONFIRMATION_REQUIRED) {
      const rejectedItem = { ...firstItem, changesBracket: true, rejectionReason: error.message };
      const replaceItem = (item: QueueItem): QueueItem => (item.id === rejectedItem.id ? rejectedItem : item);
      return { update: (current) => ({ ...current, items: current.items.map(replaceItem) }) };
    }
    const fieldErrors = Object.entries(error.fieldErrors ?? {});
    const defaultReason = error.status === 404 ? 'This game was deleted.' : (fieldErrors[0]?.[1] ?? error.message);
    const getReason = (index: number): string =>
      fieldErrors.find(([path]) => path.startsWith(`events.${index}.`))?.[1] ?? defaultReason;
    const reasonsById = new Map(batch.map(({ id }, index) => [id, getReason(index)]));
    return { isLogStale: error.status === 409, update: (current) => rejectItems(current, reasonsById) };
  }
}
