import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TrackRow } from '@/components/music';
import { TrackList } from '@/components/track/TrackList';
import { useDeleteTrack } from '@/components/track/useDeleteTrack';
import { Button, EmptyState } from '@/components/ui';
import { searchableLibrary, searchTracks } from '@/domain/search';
import { t } from '@/i18n';
import { useFilters } from '@/state/filters';
import { useLibraryInView } from '@/state/useLibraryInView';
import { size, space } from '@/theme';
import type { SegmentListProps } from './segments';

export function TrackResults({ selectedId, onOpen }: SegmentListProps): ReactNode {
  const library = searchableLibrary(useLibraryInView());
  const { text, filters, sort, showOnly } = useFilters((state) => state);
  const deleteTrack = useDeleteTrack();
  const query = { text, filters, sort };
  return (
    <TrackList
      tracks={searchTracks(library, query)}
      queryKey={JSON.stringify(query)}
      contentContainerStyle={styles.clearOfButton}
      renderTrack={(track) => (
        <TrackRow
          testID="track-row"
          track={track}
          selected={track.id === selectedId}
          onPress={() => onOpen(track.id)}
          onLongPress={() => deleteTrack(track)}
        />
      )}
      empty={
        <EmptyState
          icon="search-outline"
          title={t('library.nothingFound')}
          body={t('library.nothingFoundBody')}
        >
          <Button variant="tonal" label={t('library.showAll')} onPress={() => showOnly({})} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  clearOfButton: { paddingBottom: size.boothTarget + 2 * space.lg },
});
