import { readdirSync } from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { gameLogSchema } from '@homestand/domain/api/events';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { standingsApi } from '@homestand/domain/api/standings';
import { computeFinalScore } from '@homestand/domain/events/projectGame';
import { userSchema } from '@homestand/domain/users/user';
import { QueryStorage } from '@/services/queryStorage';
import { eventQueue } from '@/services/scoring/appQueue';
import { listItemEvents, listPendingItems } from '@/services/scoring/queueRecord';
import { PERSISTED_STORES } from '@/services/startServices';
import { useChatOutbox } from '@/store/chatOutbox';
import { useFollows } from '@/store/follows';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';

const FIXTURES_DIRECTORY = path.resolve(__dirname, '../../fixtures');

describe.each(readdirSync(FIXTURES_DIRECTORY))('the storage of release %s', (version) => {
  const snapshot = require(path.join(FIXTURES_DIRECTORY, version, 'phone-storage.json'));

  beforeEach(async () => {
    for (const store of PERSISTED_STORES) store.setState(store.getInitialState(), true);
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(Object.entries(snapshot));
  });

  test('loads into every store that it had', async () => {
    for (const key of Object.keys(snapshot).filter((name) => name.startsWith('store:'))) {
      const store = PERSISTED_STORES.find(({ persist }) => persist.getOptions().name === key);
      await store.persist.rehydrate();
      expect({ [key]: store.getState() }).not.toEqual({ [key]: store.getInitialState() });
      expect(Object.keys(store.getState())).toEqual(Object.keys(store.getInitialState()));
    }
    expect(userSchema.parse(useSession.getState().user).id).toBe(useSession.getState().cacheOwnerId);
    expect(usePreferences.getState().theme).toBe('dark');
    expect(useFollows.getState()).toMatchObject({ follows: [{ team: { name: 'Alpha' } }], pendingChanges: [{}] });
    expect(useChatOutbox.getState().unsentMessages).toMatchObject([{ text: 'On my way', errorMessage: null }]);
  });

  test('keeps its unsent goal', async () => {
    await eventQueue.load();
    const [record] = eventQueue.records.listRecords();
    const { context } = gameLogSchema.parse(record.log);
    expect(computeFinalScore(listItemEvents(listPendingItems(record)), context)).toEqual([1, 0]);
  });

  test("restores only cached responses that have today's shape", async () => {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    (await new QueryStorage(queryClient).start())();
    for (const { path: endpointPath, response } of [
      leaguesApi.getLeague,
      gamesApi.listLeagueGames,
      standingsApi.getStandings,
    ]) {
      for (const [, data] of queryClient.getQueriesData({ queryKey: [endpointPath] })) {
        expect(response.safeParse(data).error).toBeUndefined();
      }
    }
  });
});
