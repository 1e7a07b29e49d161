import { nowOrAfter, type Timestamp } from '@/domain/time';
import type { ListEntity } from '@/domain/trackLists';
import type { Archive, Archived } from '@/formats/archive/schema';
import type { Collection, IncomingHistory, IncomingTrack } from '@/formats/collection';

/** A track from any file. Only those from Blendline's own files have an id. */
export type TrackItem = IncomingTrack & Partial<Archived<'track'>>;

/** A row of the import, or the id of a track that the file lists as deleted. */
export type TrackPlace = TrackItem | string;

export type ListItem<Entity extends ListEntity = ListEntity> = {
  [E in Entity]: {
    entity: E;
    name: string | undefined;
    sourceKey: string;
    tracks: TrackPlace[];
    /** When a night began, and when each track was played, as far as the file says. */
    date?: Timestamp;
    times?: Timestamp[];
    maybeHistory?: boolean;
    builtIn?: boolean;
    original?: Archived<E>;
  };
}[Entity];

/** What one file holds, whatever its kind. */
export interface Contents {
  ownFormat: boolean;
  tracks: TrackItem[];
  /** How many entries had neither a title nor a path. */
  nameless: number;
  lists: ListItem[];
  matches: Archived<'match'>[];
  genres: Archived<'genre'>[];
  deletedTracks: Archived<'track'>[];
  deletedLists: ListItem[];
  removedTracks: Archived<'removedTrack'>[];
}

// Entries are ordered by time, so plays that a file gives the same time are set 1 ms apart.
function playTimes({ plays }: IncomingHistory): Timestamp[] | undefined {
  const times: Timestamp[] = [];
  for (const { playedAt } of plays) {
    if (playedAt === undefined) return undefined;
    times.push(nowOrAfter(playedAt, times.at(-1)));
  }
  return times;
}

export function collectionContents(collection: Collection): Contents {
  const { tracks, playlists, histories, skipped = 0 } = collection;
  const rowsAt = (places: number[]): TrackItem[] => places.flatMap((at) => tracks[at] ?? []);

  const nights = histories.map((history): ListItem => {
    const { name, sourceKey, date, plays } = history;
    const times = playTimes(history);
    const played = rowsAt(plays.map(({ track }) => track));
    return { entity: 'session', name, sourceKey, tracks: played, date: times?.[0] ?? date, times };
  });

  return {
    ownFormat: false,
    tracks,
    nameless: skipped,
    lists: [
      ...playlists.map((list): ListItem => ({
        ...list,
        entity: 'playlist',
        tracks: rowsAt(list.tracks),
      })),
      ...nights,
    ],
    matches: [],
    genres: [],
    deletedTracks: [],
    deletedLists: [],
    removedTracks: [],
  };
}

export function archiveContents(archive: Archive): Contents {
  const tracks = archive.tracks.filter((track) => track.deletedAt === undefined);
  const rows = new Map(tracks.map((track) => [track.id, track]));

  const listOf = <T extends Archived<ListEntity>>(original: T, trackIds: string[]) => ({
    original,
    name: original.name,
    sourceKey: original.id,
    tracks: trackIds.map((id) => rows.get(id) ?? id),
  });
  const trackIdsOf = (items: { trackId: string }[]): string[] => items.map((item) => item.trackId);

  const lists = [
    ...archive.playlists.map((playlist): ListItem => ({
      ...listOf(playlist, playlist.trackIds),
      entity: 'playlist',
    })),
    ...archive.sets.map((set): ListItem => ({
      ...listOf(set, trackIdsOf(set.steps)),
      entity: 'set',
    })),
    ...archive.sessions.map((session): ListItem => ({
      ...listOf(session, trackIdsOf(session.entries)),
      entity: 'session',
      date: session.startedAt,
      times: session.entries.map((entry) => entry.playedAt),
    })),
  ];

  return {
    ownFormat: true,
    tracks,
    nameless: 0,
    lists: lists.filter((list) => list.original?.deletedAt === undefined),
    matches: archive.matches,
    genres: archive.genres,
    deletedTracks: archive.tracks.filter((track) => track.deletedAt !== undefined),
    deletedLists: lists.filter((list) => list.original?.deletedAt !== undefined),
    removedTracks: archive.removedTracks,
  };
}
