import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTrackRowHeight } from '@/components/music';
import { List } from '@/components/ui';
import type { Track } from '@/domain/records';

// The list lays out every item that it is given, so it gets more only as it is scrolled.
const FIRST_ROWS = 50;
const GROWTH = 4;

interface TrackListProps {
  tracks: readonly Track[];
  /** Stands for what was asked for. When it changes, the list goes back to its top. */
  queryKey: string;
  /** Must give a `TrackRow`. */
  renderTrack(track: Track): ReactNode;
  empty: ReactElement;
  contentContainerStyle?: StyleProp<ViewStyle>;
}

/** The results of a search. */
export function TrackList({
  tracks,
  queryKey,
  renderTrack,
  empty,
  ...rest
}: TrackListProps): ReactNode {
  const list = useRef<LegendListRef>(null);
  const rowHeight = useTrackRowHeight();
  const [reach, setReach] = useState({ queryKey, rows: FIRST_ROWS });
  if (reach.queryKey !== queryKey) setReach({ queryKey, rows: FIRST_ROWS });

  function extend(): void {
    if (reach.rows < tracks.length) setReach({ queryKey, rows: reach.rows * GROWTH });
  }

  useEffect(() => {
    if (list.current?.getState().scroll)
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  return (
    <List
      ref={list}
      data={tracks.slice(0, reach.rows)}
      onEndReached={extend}
      onEndReachedThreshold={2}
      drawDistance={rowHeight}
      // By place, so that new results redraw the rows in view and move none.
      keyExtractor={(_, index) => String(index)}
      estimatedItemSize={rowHeight}
      getFixedItemSize={() => rowHeight}
      renderItem={({ item }) => renderTrack(item)}
      ListEmptyComponent={empty}
      {...rest}
    />
  );
}
