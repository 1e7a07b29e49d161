import type { Entity, Records, Tombstone } from './records';
import { compareText } from './text';
import type { Timestamp } from './time';

export type Upsert<E extends Entity = Entity> = {
  [K in E]: { entity: K; op: 'upsert'; payload: Records[K] };
}[E];

export interface Deletion {
  entity: Entity;
  op: 'delete';
  payload: Tombstone;
}

/** One version of one record, as it is stored, queued and synced. */
export type Change = Upsert | Deletion;

export const EARLIEST_STAMP: Timestamp = '1970-01-01T00:00:00.000Z';

/** The merge rule: the greater `(updatedAt, deviceId)` wins, and at equal stamps a tombstone. */
export function supersedes(incoming: Change, current: Change | undefined): boolean {
  if (current === undefined) return true;
  const order =
    compareText(incoming.payload.updatedAt, current.payload.updatedAt) ||
    compareText(incoming.payload.deviceId, current.payload.deviceId);
  return order === 0 ? incoming.op === 'delete' && current.op === 'upsert' : order > 0;
}

/** A record's tombstone under the record's own stamp, so every purge gives the same result. */
export function tombstoneOf(change: Upsert, keepName = true): Deletion {
  const { id, updatedAt, deviceId } = change.payload;
  const payload: Tombstone = { id, updatedAt, deviceId };
  if (change.entity === 'track') {
    const { title, artist, mergedInto } = change.payload;
    if (keepName) payload.title = title;
    if (keepName && artist !== undefined) payload.artist = artist;
    if (mergedInto !== undefined) payload.mergedInto = mergedInto;
  }
  return { entity: change.entity, op: 'delete', payload };
}
