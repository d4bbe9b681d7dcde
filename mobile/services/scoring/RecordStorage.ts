import { createStore } from 'zustand/vanilla';
import { getRecordKey, type QueueRecord, type RecordId } from './queueRecord';

/** To change QueueRecord's shape, raise this and migrate the older keys in `load`: they can hold unsent events. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = `scoring:v${FORMAT_VERSION}:`;
const DEVICE_ID_KEY = 'scoring:deviceId';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A write failed twice, so the change was not made. */
export class StorageWriteError extends Error {}

/** Keeps one storage entry per record. A change reaches `store`, and so the screen, only after it is written. */
export class RecordStorage {
  readonly store = createStore<Record<string, QueueRecord>>(() => ({}));
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly freeStorage: () => Promise<void>,
  ) {}

  /** An unreadable entry is skipped and left in storage. */
  async load(): Promise<void> {
    const records: Record<string, QueueRecord> = {};
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    await Promise.allSettled(
      keys.map(async (key) => {
        records[key.slice(KEY_PREFIX.length)] = JSON.parse((await this.storage.getItem(key)) ?? '') as QueueRecord;
      }),
    );
    this.store.setState(records, true);
  }

  /** Stores and returns newDeviceId on the first launch. */
  async loadDeviceId(newDeviceId: string): Promise<string> {
    const deviceId = await this.storage.getItem(DEVICE_ID_KEY);
    // Full storage must not prevent the app from starting.
    if (deviceId === null) await this.writeEntry(DEVICE_ID_KEY, newDeviceId).catch(() => undefined);
    return deviceId ?? newDeviceId;
  }

  findRecord(recordId: RecordId): QueueRecord | undefined {
    return this.store.getState()[getRecordKey(recordId)];
  }

  listRecords(): QueueRecord[] {
    return Object.values(this.store.getState());
  }

  /** Updates run one at a time. `update` returns undefined to delete the record, and throws to change nothing. */
  updateRecord(recordId: RecordId, update: (record?: QueueRecord) => QueueRecord | undefined): Promise<void> {
    const key = getRecordKey(recordId);
    const result = this.lastUpdate.then(async () => {
      const { [key]: previousRecord, ...otherRecords } = this.store.getState();
      const record = update(previousRecord);
      // A final game cannot be scored offline, so its log stays in memory only.
      const isStored = record && (record.items.length > 0 || record.log.status !== 'final');
      if (isStored) await this.writeEntry(KEY_PREFIX + key, JSON.stringify(record));
      else await this.storage.removeItem(KEY_PREFIX + key);
      this.store.setState(record ? { ...otherRecords, [key]: record } : otherRecords, true);
    });
    this.lastUpdate = result.catch(() => undefined);
    return result;
  }

  private async writeEntry(key: string, value: string): Promise<void> {
    await this.storage
      .setItem(key, value)
      .catch(() => this.freeStorage().then(() => this.storage.setItem(key, value)))
      .catch((cause: unknown) => {
        throw new StorageWriteError(`Writing ${value.length} characters to "${key}" failed`, { cause });
      });
  }
}
