import type { Change } from '@/domain/changes';
import { derivedId, transitionId } from '@/domain/ids';
import { createLibrary } from '@/domain/library';
import type { Entity, Records, Track, Transition } from '@/domain/records';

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
