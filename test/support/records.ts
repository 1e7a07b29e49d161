import type { Change } from '@/domain/changes';
import { derivedId, transitionId } from '@/domain/ids';
import { createLibrary } from '@/domain/library';
import type { Entity, Playlist, Records, Track, Transition } from '@/domain/records';

export const STAMP = { updatedAt: '2027-01-07T22:00:00.000Z', deviceId: 'test-device' };

export function aTrack(title: string, fields: Partial<Track> = {}): Track {
  return { id: derivedId(`test:${title}`), title, source: 'manual', ...STAMP, ...fields };
}

export function aMatch(from: Track, to: Track, fields: Partial<Transition> = {}): Transition {
  return {
    id: transitionId(from.id, to.id),
    fromTrackId: from.id,
    toTrackId: to.id,
    priority: 3,
    createdAt: STAMP.updatedAt,
    ...STAMP,
    ...fields,
  };
}

export function libraryOf(records: { [E in Entity]?: readonly Records[E][] }) {
  return createLibrary(
    Object.entries(records).flatMap(([entity, payloads]) =>
      payloads.map((payload) => ({ entity, op: 'upsert', payload }) as Change),
    ),
  );
}

export function aPlaylist(name: string, tracks: readonly Track[] = []): Playlist {
  return {
    id: derivedId(`playlist:${name}`),
    name,
    trackIds: tracks.map(({ id }) => id),
    ...STAMP,
  };
}

export function numberedTracks(count: number): Track[] {
  return Array.from({ length: count }, (_, at) =>
    aTrack(`Track ${String(at + 1).padStart(4, '0')}`),
  );
}
