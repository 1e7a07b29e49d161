import type { Upsert } from '@/domain/changes';
import { ENTITIES, type Entity, type Records } from '@/domain/records';

/** A library's worth of records, by kind. */
export type Sample = { [E in Entity]: readonly Records[E][] };

export const SAMPLE_STAMP = { updatedAt: '2025-01-01T00:00:00.000Z', deviceId: 'sample' };

export function changesOf(sample: Partial<Sample>): Upsert[] {
  return ENTITIES.flatMap((entity) =>
    (sample[entity] ?? []).map((payload) => ({ entity, op: 'upsert', payload }) as Upsert),
  );
}
