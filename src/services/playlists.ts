import { findRecord } from '@/domain/library';
import { moveItem } from '@/domain/moveItem';
import type { Playlist } from '@/domain/records';
import { resolveTrackId } from '@/domain/tracks';
import type { Undo } from './deleting';
import type { Edit, Notebook } from './notebook';

/** A track as the screen showed it. A playlist can hold a track twice, so it takes both. */
export interface PlaylistPlace {
  trackId: string;
  index: number;
}

export function createPlaylist(
  notebook: Notebook,
  name: string,
  trackIds: readonly string[] = [],
): Promise<Playlist> {
  return notebook.write((edit) => edit.create('playlist', { name, trackIds: [...trackIds] }));
}

export function renamePlaylist(notebook: Notebook, id: string, name: string): Promise<Playlist> {
  return notebook.write((edit) => edit.update('playlist', id, { name }));
}

async function changeTracks(
  notebook: Notebook,
  id: string,
  change: (trackIds: string[], edit: Edit) => string[],
): Promise<void> {
  await notebook.write((edit) => {
    const trackIds = findRecord(edit.library, 'playlist', id)?.trackIds ?? [];
    edit.update('playlist', id, { trackIds: change(trackIds, edit) });
  });
}

// Sync may have changed the list since the screen drew it.
function currentIndex(trackIds: readonly string[], { trackId, index }: PlaylistPlace): number {
  return trackIds[index] === trackId ? index : trackIds.indexOf(trackId);
}

/** Adds, at the end, the tracks that the playlist does not hold yet. */
export function addToPlaylist(
  notebook: Notebook,
  id: string,
  added: readonly string[],
): Promise<void> {
  return changeTracks(notebook, id, (trackIds, { library }) => {
    const held = new Set(trackIds.map((trackId) => resolveTrackId(library, trackId)));
    return trackIds.concat(added.filter((trackId) => !held.has(trackId)));
  });
}

export async function removeFromPlaylist(
  notebook: Notebook,
  id: string,
  place: PlaylistPlace,
): Promise<Undo> {
  await changeTracks(notebook, id, (trackIds) => {
    const index = currentIndex(trackIds, place);
    return trackIds.filter((_, at) => at !== index);
  });
  return () =>
    changeTracks(notebook, id, (trackIds) =>
      moveItem([place.trackId, ...trackIds], 0, place.index),
    );
}

export function moveInPlaylist(
  notebook: Notebook,
  id: string,
  place: PlaylistPlace,
  to: number,
): Promise<void> {
  return changeTracks(notebook, id, (trackIds) => {
    const from = currentIndex(trackIds, place);
    return from === -1 ? trackIds : moveItem(trackIds, from, to);
  });
}
