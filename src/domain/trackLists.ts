import type { Library } from './library';
import type { Records } from './records';
import { sessionEntries } from './sessions';
import { resolveTrackId } from './tracks';

export const LIST_ENTITIES = ['playlist', 'set', 'session'] as const;

export type ListEntity = (typeof LIST_ENTITIES)[number];

/** Anything that puts tracks in an order. */
export type TrackList = Records[ListEntity];

function storedTrackIds(library: Library, list: TrackList): readonly string[] {
  if ('trackIds' in list) return list.trackIds;
  const places = 'steps' in list ? list.steps : sessionEntries(library, list.id);
  return places.map(({ trackId }) => trackId);
}

export function listedTrackIds(library: Library, list: TrackList): string[] {
  return storedTrackIds(library, list).map((id) => resolveTrackId(library, id));
}

export function sameOrder(a: readonly string[], b: readonly string[]): boolean {
  return a.length === b.length && a.every((id, at) => id === b[at]);
}
