import { EARLIEST_STAMP } from '@/domain/changes';
import { findVersion, type Library } from '@/domain/library';
import type { Entity, Tombstone, Track } from '@/domain/records';
import { addMs } from '@/domain/time';
import type { Edit } from '../notebook';

/**
 * A set or night keeps its order even where a track is left out of the import: the track stays as
 * a name, in a tombstone that any version outranks. Importing it later takes over that id.
 */
export function storePlaceholder(edit: Edit, track: Pick<Track, 'id' | 'title' | 'artist'>): void {
  const { id, title, artist } = track;
  const placeholder = { id, title, artist, updatedAt: EARLIEST_STAMP };
  edit.restore('track', 'delete', placeholder);
}

export function isPlaceholder(tombstone: Tombstone): boolean {
  return tombstone.updatedAt === EARLIEST_STAMP;
}

export function isFreeId(library: Library, entity: Entity, id: string): boolean {
  const version = findVersion(library, entity, id);
  return (
    !version || (entity === 'track' && version.op === 'delete' && isPlaceholder(version.payload))
  );
}

/** A copy is 1 ms older than its original, so that the original wins if sync brings it here. */
export function asCopy<T extends Pick<Tombstone, 'id' | 'updatedAt'>>(original: T): T {
  const { updatedAt } = original;
  const earlier = addMs(updatedAt, -1);
  return { ...original, updatedAt: earlier > EARLIEST_STAMP ? earlier : updatedAt };
}
