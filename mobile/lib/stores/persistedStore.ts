import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PhoneStorage } from './phoneStorage';

/** A change to a store's format needs a new version and a `migrate` option with a test. */
const STORAGE_FORMAT_VERSION = 1;

export type PersistedStore<State> = Omit<StoreApi<State>, 'setState'> & {
  /** Updates the state at once and resolves when it has been written. */
  setState(update: Partial<State> | ((state: State) => Partial<State>)): Promise<void>;
};

/**
 * Restores the store `name` from `storage`. Each field of `schema` needs a `catch` value: it is
 * the initial value, and it replaces a corrupt field without affecting the others.
 */
export async function loadPersistedStore<State>(
  name: string,
  schema: z.ZodType<State>,
  storage: PhoneStorage,
): Promise<PersistedStore<State>> {
  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name: `staulotse.${name}`,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (storedState, initialState) => schema.safeParse(storedState).data ?? initialState,
    }),
  );
  await store.persist.rehydrate();
  return {
    ...store,
    setState: async (update) => {
      await store.setState(update);
    },
  };
}
