import { usePathname } from 'expo-router';
import { useOpenTab } from '@/components/ui';
import type { TrackFilters } from '@/domain/search';
import { useFilters } from '@/state/filters';

/** Opens the Library, from any tab, on the tracks that pass the given filters. */
export function useShowInLibrary(): (filters: TrackFilters) => void {
  const openTab = useOpenTab();
  const onLibrary = usePathname() === '/library';
  const showOnly = useFilters((state) => state.showOnly);
  return (filters) => {
    showOnly(filters);
    if (!onLibrary) openTab('library', { segment: 'tracks' });
  };
}
