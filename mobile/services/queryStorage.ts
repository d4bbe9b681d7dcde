import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { packRecords, unpackRecords, type PackedRecords } from './packRecords';
import { queryClient as appQueryClient } from './queryClient';

const KEY_PREFIX = 'query:';
/** Raise it when a response changes shape: entries of another version are dropped. */
const FORMAT_VERSION = 1;
// Android's AsyncStorage holds 6 MB in total and cannot read back an entry over 2 MB.
const MAX_TOTAL_CHARACTERS = 3_000_000;
const MAX_ENTRY_CHARACTERS = 900_000;
const MIN_PACKED_GAME_COUNT = 20;
const WRITE_DELAY_MS = 200;
/** Serialising a larger entry after each live score or refresh would drop frames, so its changes are written together. */
const LARGE_ENTRY_CHARACTERS = 100_000;
export const LARGE_WRITE_DELAY_MS = 60_000;

interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  data: unknown;
  /** Replaces data.games. Games repeat their field names, teams and venue, and would not fit otherwise. */
  packedGames?: PackedRecords;
  updatedAt: number;
}

function packData(data: unknown): Pick<StoredQuery, 'data' | 'packedGames'> {
  const { games } = (data ?? {}) as { games?: Record<string, unknown>[] };
  if (!Array.isArray(games) || games.length < MIN_PACKED_GAME_COUNT) return { data };
  return { data: { ...(data as object), games: undefined }, packedGames: packRecords(games) };
}

/** Returns undefined when nothing can be stored. */
function serializeQuery(query: Query, data: unknown): string | undefined {
  if (data === undefined) return undefined;
  const { queryKey, state, meta } = query;
  const text = JSON.stringify({ version: FORMAT_VERSION, queryKey, ...packData(data), updatedAt: state.dataUpdatedAt });
  return text.length <= MAX_ENTRY_CHARACTERS ? text : serializeQuery(query, meta?.shrinkStoredData?.(data as never));
}

function parseStoredQuery(text: string | null): StoredQuery | null {
  try {
    const storedQuery = JSON.parse(text ?? '') as StoredQuery;
    if (storedQuery.version !== FORMAT_VERSION) return null;
    const { data, packedGames } = storedQuery;
    return packedGames
      ? { ...storedQuery, data: { ...(data as object), games: unpackRecords(packedGames) } }
      : storedQuery;
  } catch {
    return null;
  }
}

/** Keeps the query cache in AsyncStorage, one entry per query, evicting the least recently written. */
export class QueryStorage {
  /** Insertion order is write order. */
  private readonly sizesByHash = new Map<string, number>();
  /** When each changed query is to be written. */
  private readonly dueMsByQuery = new Map<Query, number>();
  private writeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly queryClient: QueryClient) {}

  /** Loads stored entries as stale data, then stores later changes. Returns the function that stops storing. */
  async start(): Promise<() => void> {
    await this.restoreQueries().catch(() => this.clear());
    const unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const query = event.query as Query;
      const isLarge = (this.sizesByHash.get(query.queryHash) ?? 0) > LARGE_ENTRY_CHARACTERS;
      const dueMs = Date.now() + (isLarge ? LARGE_WRITE_DELAY_MS : WRITE_DELAY_MS);
      this.dueMsByQuery.set(query, Math.min(dueMs, this.dueMsByQuery.get(query) ?? dueMs));
      this.scheduleWrite();
    });
    // The system may end an app that is in the background.
    const unsubscribeFromFocus = focusManager.subscribe(() => void this.writeChanges());
    return () => {
      unsubscribe();
      unsubscribeFromFocus();
      void this.writeChanges();
    };
  }

  async clear(): Promise<void> {
    this.dueMsByQuery.clear();
    this.sizesByHash.clear();
    await AsyncStorage.multiRemove(await this.listKeys());
  }

  async removeQueries(queries: Query[]): Promise<void> {
    for (const query of queries) {
      this.dueMsByQuery.delete(query);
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

  private scheduleWrite(): void {
    clearTimeout(this.writeTimer);
    if (this.dueMsByQuery.size === 0) return;
    const dueMs = Math.min(...this.dueMsByQuery.values());
    this.writeTimer = setTimeout(() => void this.writeChanges(dueMs + WRITE_DELAY_MS), dueMs - Date.now());
  }

  private async writeChanges(maxDueMs = Infinity): Promise<void> {
    for (const [query, dueMs] of this.dueMsByQuery) {
      if (dueMs > maxDueMs) continue;
      this.dueMsByQuery.delete(query);
      // A full disk loses only the cache.
      await this.writeQuery(query).catch(() => this.clear());
    }
    this.scheduleWrite();
  }

  private async writeQuery(query: Query): Promise<void> {
    const { queryHash, state, meta } = query;
    const data = meta?.selectStoredData && state.data ? meta.selectStoredData(state.data as never) : state.data;
    const text = serializeQuery(query, data);
    if (text === undefined) return;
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
