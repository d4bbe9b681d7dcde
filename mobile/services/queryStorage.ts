import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { queryClient as appQueryClient } from './queryClient';

const KEY_PREFIX = 'query:';
/** Raise it when a response changes shape: entries of another version are dropped. */
const FORMAT_VERSION = 1;
// Android's AsyncStorage holds 6 MB in total and cannot read back an entry over 2 MB.
const MAX_TOTAL_CHARACTERS = 3_000_000;
const MAX_ENTRY_CHARACTERS = 900_000;
/** The longest JSON of a query's data that is sure to be stored. The rest of an entry is its key and version. */
export const MAX_DATA_CHARACTERS = MAX_ENTRY_CHARACTERS - 1_000;
const WRITE_DELAY_MS = 200;

interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

function parseStoredQuery(text: string | null): StoredQuery | null {
  try {
    const storedQuery = JSON.parse(text ?? '') as StoredQuery;
    return storedQuery.version === FORMAT_VERSION ? storedQuery : null;
  } catch {
    return null;
  }
}

/** Keeps the query cache in AsyncStorage, one entry per query, evicting the least recently written. */
export class QueryStorage {
  /** Insertion order is write order. */
  private readonly sizesByHash = new Map<string, number>();
  private readonly changedQueries = new Set<Query>();
  private writeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly queryClient: QueryClient) {}

  /** Loads stored entries as stale data, then stores later changes. Returns the function that stops storing. */
  async start(): Promise<() => void> {
    await this.restoreQueries().catch(() => this.clear());
    const unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      this.changedQueries.add(event.query as Query);
      this.writeTimer ??= setTimeout(() => void this.writeChanges(), WRITE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      void this.writeChanges();
    };
  }

  async clear(): Promise<void> {
    this.changedQueries.clear();
    this.sizesByHash.clear();
    await AsyncStorage.multiRemove(await this.listKeys());
  }

  async removeQueries(queries: Query[]): Promise<void> {
    for (const query of queries) {
      this.changedQueries.delete(query);
      this.sizesByHash.delete(query.queryHash);
    }
    await AsyncStorage.multiRemove(queries.map(({ queryHash }) => KEY_PREFIX + queryHash));
  }

  private async listKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  private async restoreQueries(): Promise<void> {
    const entries = (await AsyncStorage.multiGet(await this.listKeys()))
      .map(([key, text]) => ({ key, size: text?.length ?? 0, storedQuery: parseStoredQuery(text) }))
      .sort((first, second) => (first.storedQuery?.updatedAt ?? 0) - (second.storedQuery?.updatedAt ?? 0));
    for (const { key, size, storedQuery } of entries) {
      if (storedQuery) {
        this.sizesByHash.set(key.slice(KEY_PREFIX.length), size);
        this.queryClient.setQueryData(storedQuery.queryKey, storedQuery.data, { updatedAt: storedQuery.updatedAt });
      } else {
        await AsyncStorage.removeItem(key);
      }
    }
    await this.queryClient.invalidateQueries({ refetchType: 'none' });
  }

  private async writeChanges(): Promise<void> {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    for (const query of this.changedQueries) {
      this.changedQueries.delete(query);
      // A full disk loses only the cache.
      await this.writeQuery(query).catch(() => this.clear());
    }
  }

  private async writeQuery({ queryHash, queryKey, state, meta }: Query): Promise<void> {
    const data = meta?.selectStoredData && state.data ? meta.selectStoredData(state.data as never) : state.data;
    if (data === undefined) return;
    const text = JSON.stringify({ version: FORMAT_VERSION, queryKey, data, updatedAt: state.dataUpdatedAt });
    if (text.length > MAX_ENTRY_CHARACTERS) return;
    this.sizesByHash.delete(queryHash);
    this.sizesByHash.set(queryHash, text.length);
    await AsyncStorage.setItem(KEY_PREFIX + queryHash, text);
    await this.evictOldestQueries();
  }

  private async evictOldestQueries(): Promise<void> {
    let totalSize = [...this.sizesByHash.values()].reduce((total, size) => total + size, 0);
    for (const [queryHash, size] of this.sizesByHash) {
      if (totalSize <= MAX_TOTAL_CHARACTERS) return;
      totalSize -= size;
      this.sizesByHash.delete(queryHash);
      await AsyncStorage.removeItem(KEY_PREFIX + queryHash);
    }
  }
}

export const queryStorage = new QueryStorage(appQueryClient);
