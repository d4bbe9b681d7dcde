import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

/**
 * A store kept in AsyncStorage. List it in services/startServices.ts, which loads it before the first screen.
 * To change its shape, raise `version` and add `migrate`.
 */
export function createPersistedStore<State extends object>(
  initialState: State,
  { name, ...options }: Pick<PersistOptions<State>, 'name' | 'migrate'> & { version: number },
): UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>> {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  return create(persist(() => initialState, { ...options, name: `store:${name}`, storage, skipHydration: true }));
}
