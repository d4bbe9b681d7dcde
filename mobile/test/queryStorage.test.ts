import { setImmediate as flushPromises } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { LARGE_WRITE_DELAY_MS, QueryStorage } from '@/services/queryStorage';

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.useRealTimers());

/** One run of the app: restores the cache, stores `dataByName` in order, and stops. */
async function runApp(dataByName = {}, meta = undefined) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, meta } } });
  const stopStoring = await new QueryStorage(queryClient).start();
  for (const [name, data] of Object.entries(dataByName)) queryClient.setQueryData([name], data);
  stopStoring();
  await flushPromises();
  return queryClient;
}

async function listRestoredNames() {
  return (await runApp()).getQueriesData({}).map(([[name]]) => name);
}

test('the next run starts with the stored data, marked stale', async () => {
  const { dataUpdatedAt } = (await runApp({ games: ['Águilas'] })).getQueryState(['games']);
  expect((await runApp()).getQueryState(['games'])).toMatchObject({
    data: ['Águilas'],
    dataUpdatedAt,
    isInvalidated: true,
  });
});

test('entries that are corrupt or of another format version are deleted, and other keys are kept', async () => {
  await runApp({ current: 1, outdated: 2 });
  const entry = JSON.parse(await AsyncStorage.getItem('query:["outdated"]'));
  await AsyncStorage.multiSet([
    ['query:["outdated"]', JSON.stringify({ ...entry, version: entry.version - 1 })],
    ['query:["corrupt"]', '{"version":'],
    ['store:preferences', '{}'],
  ]);

  expect(await listRestoredNames()).toEqual(['current']);
  expect(await AsyncStorage.getAllKeys()).toEqual(['query:["current"]', 'store:preferences']);
});

test('past the total limit the least recently written entry is evicted, counting earlier runs', async () => {
  const largeText = 'x'.repeat(800_000);
  await runApp({ first: largeText, second: largeText, third: largeText });
  await runApp({ first: `${largeText}!`, fourth: largeText });
  expect((await listRestoredNames()).sort()).toEqual(['first', 'fourth', 'third']);
});

test('an entry too large for Android to read back is not stored and evicts nothing', async () => {
  await runApp({ small: 1, oversized: 'x'.repeat(3_500_000) });
  expect(await listRestoredNames()).toEqual(['small']);
});

test('selectStoredData decides what is stored', async () => {
  await runApp({ partial: { stored: 1, omitted: 2 }, skipped: {} }, { selectStoredData: (data) => data.stored });
  expect((await runApp()).getQueriesData({})).toEqual([[['partial'], 1]]);
});

test('a failed write drops the cache and nothing else', async () => {
  await AsyncStorage.setItem('store:preferences', '{}');
  await runApp({ games: 1 });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await runApp({ standings: 2 });
  expect(await AsyncStorage.getAllKeys()).toEqual(['store:preferences']);
});

test('a packed list keeps absent fields, and values that have the same text but another type', async () => {
  const values = [null, 'null', 0, '0', false, [], '[]', {}, undefined];
  const games = Array.from({ length: 50 }, (_value, index) => ({
    id: index,
    value: values[(index * index + (index >> 2)) % values.length],
    ...(index === 30 && { timeline: [] }),
  }));
  await runApp({ list: { games, seasonId: 'season' } });
  expect(await AsyncStorage.getItem('query:["list"]')).toContain('packedGames');
  expect((await runApp()).getQueryData(['list'])).toEqual({ games, seasonId: 'season' });
});

test('changes to a large entry are written after a delay or on leaving the app, and delay no other entry', async () => {
  const padding = 'x'.repeat(200_000);
  await runApp({ large: { padding, score: 0 } });
  jest.useFakeTimers();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const stopStoring = await new QueryStorage(queryClient).start();
  async function listScoresAfter(delayMs) {
    await jest.advanceTimersByTimeAsync(delayMs);
    const entries = await AsyncStorage.multiGet(['query:["large"]', 'query:["small"]']);
    return entries.map(([, text]) => JSON.parse(text).data.score);
  }

  queryClient.setQueryData(['large'], { padding, score: 1 });
  queryClient.setQueryData(['small'], { score: 1 });
  expect(await listScoresAfter(1_000)).toEqual([0, 1]);
  expect(await listScoresAfter(LARGE_WRITE_DELAY_MS)).toEqual([1, 1]);

  queryClient.setQueryData(['large'], { padding, score: 2 });
  focusManager.setFocused(false);
  expect(await listScoresAfter(0)).toEqual([2, 1]);
  stopStoring();
});
