import { derived, findLive, liveRecords, type Library } from './library';
import type { Track } from './records';
import { foldName } from './text';

/** What a row can show of a track. Of one deleted forever, only the name is left. */
export type TrackFacts = Pick<
  Track,
  'id' | 'title' | 'artist' | 'bpm' | 'camelotKey' | 'energy' | 'durationSeconds'
>;

/**
 * A track as a set, playlist or session names it. A `deleted` one can be restored. One that is
 * `gone` was deleted forever or has not synced yet, and its title may be empty.
 */
export type TrackRef =
  { state: 'live' | 'deleted'; track: Track } | { state: 'gone'; track: TrackFacts };

export const liveTracks = derived<readonly Track[]>(['track'], (library) =>
  liveRecords(library, 'track'),
);

/** Follows merges to the surviving track. A survivor has the smaller id, so this cannot loop. */
export function resolveTrackId(library: Library, id: string): string {
  const { records, tombstones } = library.tables.track;
  let current = id;
  for (;;) {
    const next = (records.get(current) ?? tombstones.get(current))?.mergedInto;
    if (next === undefined || next >= current) return current;
    current = next;
  }
}

export function findLiveTrack(library: Library, id: string): Track | undefined {
  return findLive(library, 'track', resolveTrackId(library, id));
}

export function trackRef(library: Library, trackId: string): TrackRef {
  const id = resolveTrackId(library, trackId);
  const { records, tombstones } = library.tables.track;
  const track = records.get(id);
  if (track) return { state: track.deletedAt === undefined ? 'live' : 'deleted', track };
  const { title = '', artist } = tombstones.get(id) ?? {};
  return { state: 'gone', track: { id, title, artist } };
}

/** Equal for two tracks that count as the same: title and artist agree. */
export function trackIdentity({ title, artist = '' }: Pick<Track, 'title' | 'artist'>): string {
  return `${foldName(title)}\n${foldName(artist)}`;
}
