import { eventsApi } from '@homestand/domain/api/events';
import { appendEvent, replayLog } from '@homestand/domain/events/eventLog';
import type { Game } from '@homestand/domain/games/game';
import {
  getRecordId,
  getRecordKey,
  listItemEvents,
  listPendingItems,
  listRejectedItems,
  removeItems,
  replaceLog,
  type QueueItem,
  type QueueRecord,
  type RecordId,
} from './queueRecord';
import { RecordStorage, type KeyValueStorage } from './RecordStorage';
import { sendItems, type CallApi, type Sender } from './sendItems';

/** Records without items, which are kept so that their consoles open offline. */
const MAX_EMPTY_RECORDS = 30;

interface QueueDependencies {
  storage: KeyValueStorage;
  /** Called after a failed write, before its one retry. */
  freeStorage: () => Promise<void>;
  /** Must authenticate as the user that getUserId returns at the time of the call. */
  callApi: CallApi;
  getUserId: () => string | null;
  /** The server's time, in which events carry occurredAt. */
  getNowMs: () => number;
  createUuid: () => string;
  /** Delays a stored item's request until the screen has drawn the item. */
  scheduleFlush: (flush: () => void) => void;
  onGameChange: (game: Game) => void;
  /** Called when a request's items were rejected or held. */
  onUnappliedItems: (game: Game) => void;
}

/** Stores what a scorer enters and sends it in order, as that user only. It has no React Native import, so Node runs it. */
export class EventQueue {
  readonly records: RecordStorage;
  private deviceId = '';
  private readonly syncsByKey = new Map<string, Promise<void>>();
  private readonly staleKeys = new Set<string>();

  constructor(private readonly dependencies: QueueDependencies) {
    this.records = new RecordStorage(dependencies.storage, dependencies.freeStorage);
  }

  async load(): Promise<void> {
    this.deviceId = await this.records.loadDeviceId(this.dependencies.createUuid());
    await this.records.load();
  }

  /**
   * Resolves once `item` is stored, in place of the rejected item replacedItemId if given. Throws EventRejectionError
   * for an event that the rules refuse, and StorageWriteError.
   */
  async addItem(recordId: RecordId, item: QueueItem, replacedItemId?: string): Promise<void> {
    await this.records.updateRecord(recordId, (record) => {
      if (!record) throw new Error(`Game ${recordId.gameId} has no record; call refreshLog first`);
      if (item.kind === 'event') {
        const { context } = record.log;
        const events = [...record.log.events, ...listItemEvents(listPendingItems(record))];
        appendEvent(replayLog(events, context).state, events, item.event, context);
      }
      return { ...record, items: [...removeItems(record, [replacedItemId]).items, item] };
    });
    this.dependencies.scheduleFlush(() => void this.flush());
  }

  discardItem(recordId: RecordId, itemId: string): Promise<void> {
    return this.records.updateRecord(recordId, (record) => record && removeItems(record, [itemId]));
  }

  /** Sends the signed-in user's pending items of every game. Those that fail stay pending. */
  async flush(): Promise<void> {
    const userId = this.dependencies.getUserId();
    const records = this.records
      .listRecords()
      .filter((record) => record.userId === userId && listPendingItems(record).length > 0);
    await Promise.allSettled(records.map((record) => this.syncRecord(getRecordId(record))));
  }

  /** Downloads the game's log, creating its record if necessary, and sends its pending items. */
  refreshLog(recordId: RecordId): Promise<void> {
    this.staleKeys.add(getRecordKey(recordId));
    return this.syncRecord(recordId);
  }

  /** Pending events are sent first, so that they are held for review and not added to the other scorer's. */
  async takeOver(recordId: RecordId): Promise<void> {
    await this.syncRecord(recordId);
    const { callApi, params, deviceId } = this.createSender(recordId);
    await callApi(eventsApi.claimGame, { params, body: { deviceId, takeOver: true } });
    await this.refreshLog(recordId);
  }

  /** Deletes all but the newest keptCount of the records that have no items. */
  async evictEmptyRecords(
    keptCount = MAX_EMPTY_RECORDS,
    isCandidate: (record: QueueRecord) => boolean = () => true,
  ): Promise<void> {
    const evictedRecords = this.records
      .listRecords()
      .filter((record) => record.items.length === 0 && isCandidate(record))
      .sort((first, second) => second.fetchedAtMs - first.fetchedAtMs)
      .slice(keptCount);
    for (const recordId of evictedRecords.map(getRecordId)) {
      await this.records.updateRecord(recordId, (record) => (record?.items.length ? record : undefined));
    }
  }

  /** A record has one request under way at most, so responses apply in order. */
  private syncRecord(recordId: RecordId): Promise<void> {
    const key = getRecordKey(recordId);
    const sync = this.syncsByKey.get(key) ?? Promise.resolve().then(() => this.runSync(recordId, key));
    this.syncsByKey.set(key, sync);
    return sync;
  }

  private async runSync(recordId: RecordId, key: string): Promise<void> {
    try {
      for (;;) {
        const record = this.records.findRecord(recordId);
        if (this.staleKeys.delete(key)) await this.fetchLog(recordId);
        else if (record && listPendingItems(record).length > 0) await this.sendBatch(record);
        else return;
      }
    } finally {
      this.syncsByKey.delete(key);
    }
  }

  private async fetchLog(recordId: RecordId): Promise<void> {
    const { callApi, params, deviceId, nowMs } = this.createSender(recordId);
    const log = await callApi(eventsApi.getGameLog, { params, query: { deviceId } });
    await this.records.updateRecord(recordId, (record) =>
      replaceLog({ userId: recordId.userId, log, items: record?.items ?? [], fetchedAtMs: nowMs }, log),
    );
    await this.evictEmptyRecords();
  }

  private async sendBatch(record: QueueRecord): Promise<void> {
    const recordId = getRecordId(record);
    const outcome = await sendItems(this.createSender(recordId), record, listPendingItems(record));
    await this.records.updateRecord(recordId, (current) => current && outcome.update(current));
    if (outcome.isLogStale) this.staleKeys.add(getRecordKey(recordId));
    if (outcome.game) this.dependencies.onGameChange(outcome.game);
    const rejectedCount = listRejectedItems(this.records.findRecord(recordId) ?? record).length;
    if (outcome.heldCount || rejectedCount > listRejectedItems(record).length) {
      this.dependencies.onUnappliedItems(outcome.game ?? record.log);
    }
  }

  private createSender({ userId, gameId }: RecordId): Sender {
    const { callApi, getUserId, getNowMs } = this.dependencies;
    return {
      params: { gameId },
      deviceId: this.deviceId,
      nowMs: getNowMs(),
      isItemQueued: (itemId) =>
        this.records.findRecord({ userId, gameId })?.items.some(({ id }) => id === itemId) ?? false,
      // Checked at each request, because the account can change between two of them.
      callApi: (endpoint, input) =>
        getUserId() === userId
          ? callApi(endpoint, input)
          : Promise.reject(new Error(`User ${userId} is not signed in`)),
    };
  }
}
