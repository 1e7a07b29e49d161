import type { ReactNode } from 'react';
import { Column, Divider } from '@/components/ui';
import { liveTracks } from '@/domain/tracks';
import { useLibraryInView } from '@/state/useLibraryInView';
import { AddTracksButton } from './AddTracksButton';
import { FilterChips } from './FilterChips';
import { LibrarySearch } from './LibrarySearch';
import { NoTracks } from './NoTracks';
import type { SegmentListProps } from './segments';
import { TrackResults } from './TrackResults';

export function TracksSegment(props: SegmentListProps): ReactNode {
  const hasTracks = liveTracks(useLibraryInView()).length > 0;
  return (
    <Column fill>
      {/* Before the list, or the Tab key would have to pass every track to reach it. */}
      <AddTracksButton />
      {hasTracks ? (
        <>
          <LibrarySearch />
          <FilterChips />
          <Divider />
          <TrackResults {...props} />
        </>
      ) : (
        <NoTracks />
      )}
    </Column>
  );
}
