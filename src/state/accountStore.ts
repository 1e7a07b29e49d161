import { createStore, useStore, type StateCreator, type StoreApi } from 'zustand';
import type { Notebook } from '@/services/notebook';
import { useNotebook } from './notebook';

/** Like zustand's `create`, with one store per open notebook: no state crosses accounts. */
export function createAccountStore<State>(
  initialize: StateCreator<State>,
): <T>(select: (state: State) => T) => T {
  const stores = new WeakMap<Notebook, StoreApi<State>>();

  function storeOf(notebook: Notebook): StoreApi<State> {
    const store = stores.get(notebook) ?? createStore(initialize);
    stores.set(notebook, store);
    return store;
  }

  return function useAccountStore(select) {
    return useStore(storeOf(useNotebook()), select);
  };
}
