import type { TrackFilters } from '@/domain/search';
import type { TrackSort } from '@/domain/trackOrder';
import { createAccountStore } from './accountStore';

/** What the Library's list of tracks shows. */
interface FilterState {
  text: string;
  filters: TrackFilters;
  sort: TrackSort;
  setText(text: string): void;
  setSort(sort: TrackSort): void;
  /** Changes the filters that are named; `undefined` clears one. */
  changeFilters(changes: TrackFilters): void;
  /** Clears the search and every filter but these. */
  showOnly(filters: TrackFilters): void;
}

export const useFilters = createAccountStore<FilterState>((set) => ({
  text: '',
  filters: {},
  sort: { by: 'title' },
  setText: (text) => set({ text }),
  setSort: (sort) => set({ sort }),
  changeFilters: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
  showOnly: (filters) => set({ text: '', filters }),
}));
