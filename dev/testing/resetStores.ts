import type { StateCreator, StoreApi } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const stores: StoreApi<unknown>[] = [];

/** zustand, with a `create` that remembers each store so that every test starts clean. */
export const trackedZustand = {
  ...zustand,
  create: () => (initializer: StateCreator<unknown>) => {
    const store = zustand.create(initializer);
    stores.push(store);
    return store;
  },
};

export function resetStores(): void {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
