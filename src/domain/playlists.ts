import { derived, findLive, liveRecords, type Library } from './library';
import type { Playlist, Track } from './records';
import { compareText, foldForSearch } from './text';
import { findLiveTrack, liveTracks } from './tracks';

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
