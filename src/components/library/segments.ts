import type { ComponentType } from 'react';
import type { PaneProps } from '@/components/panes/PaneScreen';
import { PlaylistPane } from '@/components/panes/PlaylistPane';
import { SessionPane } from '@/components/panes/SessionPane';
import { SetPane } from '@/components/panes/SetPane';
import { TrackPane } from '@/components/panes/TrackPane';
import { PlaylistList } from '@/components/playlists/PlaylistList';
import { SessionList } from '@/components/sessions/SessionList';
import { SetList } from '@/components/sets/SetList';
import type { IconName } from '@/components/ui';
import type { Library } from '@/domain/library';
import { matchIndex } from '@/domain/matches';
import { livePlaylists } from '@/domain/playlists';
import { sessionTotals } from '@/domain/sessions';
import { savedSets } from '@/domain/sets';
import { HOUR_MS } from '@/domain/time';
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

function summarizeSessions(library: Library): string {
  const { count, ms } = sessionTotals(library);
  const hours = Math.round(ms / HOUR_MS);
  return joinFacts(
    t('library.count.sessions', { count }),
    hours > 0 && t('library.count.hours', { count: hours }),
  );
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
  {
    name: 'sets',
    route: '/library/set',
    icon: 'git-commit-outline',
    summarize: (library) => t('library.count.sets', { count: savedSets(library).length }),
    List: SetList,
    Pane: SetPane,
  },
  {
    name: 'sessions',
    route: '/library/session',
    icon: 'time-outline',
    summarize: summarizeSessions,
    List: SessionList,
    Pane: SessionPane,
  },
];

export function segmentNamed(name: string | undefined): Segment {
  return SEGMENTS.find((segment) => segment.name === name) ?? TRACKS;
}
