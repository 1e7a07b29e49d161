import type { ComponentType } from 'react';
import type { PaneProps } from '@/components/panes/PaneScreen';
import { PlaylistPane } from '@/components/panes/PlaylistPane';
import { TrackPane } from '@/components/panes/TrackPane';
import { PlaylistList } from '@/components/playlists/PlaylistList';
import type { IconName } from '@/components/ui';
import type { Library } from '@/domain/library';
import { matchIndex } from '@/domain/matches';
import { livePlaylists } from '@/domain/playlists';
import { liveTracks } from '@/domain/tracks';
import { t } from '@/i18n';
import { joinFacts } from '@/i18n/format';
import { TracksSegment } from './TracksSegment';

export interface SegmentListProps {
  selectedId: string | undefined;
  onOpen(id: string): void;
}

export interface Segment {
  name: 'tracks' | 'playlists' | 'sets' | 'sessions';
  /** Where a phone shows one of its items. */
  route: string;
  icon: IconName;
  summarize(library: Library): string;
  List: ComponentType<SegmentListProps>;
  Pane: ComponentType<PaneProps & { onSelect(id: string): void }>;
}

const TRACKS: Segment = {
  name: 'tracks',
  route: '/library/track',
  icon: 'disc-outline',
  summarize: (library) =>
    joinFacts(
      t('common.tracks', { count: liveTracks(library).length }),
      t('common.matches', { count: matchIndex(library).count }),
    ),
  List: TracksSegment,
  Pane: TrackPane,
};

export const SEGMENTS: readonly Segment[] = [
  TRACKS,
  {
    name: 'playlists',
    route: '/library/playlist',
    icon: 'list',
    summarize: (library) => t('library.count.playlists', { count: livePlaylists(library).length }),
    List: PlaylistList,
    Pane: PlaylistPane,
  },
];

export function segmentNamed(name: string | undefined): Segment {
  return SEGMENTS.find((segment) => segment.name === name) ?? TRACKS;
}
