import { derived, findLive, liveRecords, type Library } from './library';
import type { Playlist, Track } from './records';
import { compareText, foldForSearch } from './text';
import { findLiveTrack, liveTracks, trackRef, type TrackRef } from './tracks';

export const livePlaylists = derived<readonly Playlist[]>(['playlist'], (library) =>
  liveRecords(library, 'playlist').sort(
    (a, b) => compareText(foldForSearch(a.name), foldForSearch(b.name)) || compareText(a.id, b.id),
  ),
);

/** The live tracks of one playlist, each once. With no such playlist, those of the library. */
export function tracksInPool(library: Library, playlistId: string | undefined): readonly Track[] {
  const playlist = playlistId === undefined ? undefined : findLive(library, 'playlist', playlistId);
  if (!playlist) return liveTracks(library);
  return Array.from(new Set(playlist.trackIds.flatMap((id) => findLiveTrack(library, id) ?? [])));
}

export interface PlaylistRow {
  /** Stays with the row when it moves, and tells two places of one track apart. */
  key: string;
  trackId: string;
  index: number;
  ref: TrackRef;
}

export function playlistRows(library: Library, playlist: Playlist): PlaylistRow[] {
  const seen = new Map<string, number>();
  return playlist.trackIds.map((trackId, index) => {
    const repeat = seen.get(trackId) ?? 0;
    seen.set(trackId, repeat + 1);
    return { key: `${trackId}:${repeat}`, trackId, index, ref: trackRef(library, trackId) };
  });
}
