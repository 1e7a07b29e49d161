import { router, useNavigation, usePathname } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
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

/** Opens the Library, from any tab, on the tracks that pass the given filters. */
export function useShowInLibrary(): (filters: TrackFilters) => void {
  const tabs = useNavigation<NavigationProp<{ library: undefined }>>();
  const onLibrary = usePathname() === '/library';
  const showOnly = useFilters((state) => state.showOnly);
  return (filters) => {
    showOnly(filters);
    if (onLibrary) return;
    // A plain link would stack a second list on whatever the Library's tab has open.
    tabs.navigate('library');
    router.dismissTo('/library?segment=tracks');
  };
}
