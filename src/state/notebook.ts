import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Plan } from '@/domain/entitlement';
import type { Library } from '@/domain/library';
import {
  parseSlot,
  planOf,
  type Notebook,
  type NotebookState,
  type Slot,
} from '@/services/notebook';

export const NotebookContext = createContext<Notebook | undefined>(undefined);

export function useNotebook(): Notebook {
  const notebook = use(NotebookContext);
  if (!notebook) throw new Error('No notebook is open');
  return notebook;
}

/** `select` must return a stable value: a primitive, a record, or a `derived` selector's result. */
export function useNotebookState<T>(select: (state: NotebookState) => T): T {
  return useStore(useNotebook(), select);
}

/** The whole snapshot: the component renders again after every write. */
export function useLibrary(): Library {
  return useNotebookState((state) => state.library);
}

/** One stable part of the snapshot: the component renders again only when that part changes. */
export function useFromLibrary<T>(select: (library: Library) => T): T {
  return useNotebookState((state) => select(state.library));
}

export function useSlot<T>(slot: Slot<T>): T | undefined {
  const stored = useNotebookState((state) => state.values[slot.key]);
  return parseSlot(slot, stored);
}

export function usePlan(): Plan {
  return useNotebookState((state) => planOf(state.values));
}
