import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options for zustand's `persist`. Raise `version` and add `migrate` when the shape changes. */
export function createPersistOptions<State>(name: string): PersistOptions<State, Partial<State>> {
  return { name: `standpoint.${name}`, version: 1, storage: createJSONStorage(() => AsyncStorage) };
}
