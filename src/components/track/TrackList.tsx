import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTrackRowHeight } from '@/components/music';
import { List } from '@/components/ui';
import type { Track } from '@/domain/records';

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

  useEffect(() => {
    if (list.current?.getState().scroll)
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  return (
    <List
      ref={list}
      data={tracks}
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
