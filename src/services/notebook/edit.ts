import type { LocalValues } from '@/database/localValues';
import { EARLIEST_STAMP, tombstoneOf, type Change, type Upsert } from '@/domain/changes';
import { findVersion, type Library } from '@/domain/library';
import {
  ENTITIES,
  RECORD_SCHEMAS,
  tombstoneSchema,
  type Entity,
  type Records,
  type Tombstone,
} from '@/domain/records';
import { addMs, nowOrAfter, type Timestamp } from '@/domain/time';
import { MissingRecordError } from './errors';
import { readSlot, type Slot } from './slots';

/** A record without the parts that the write path gives it. */
export type Fields<E extends Entity> = Omit<
  Records[E],
  'id' | 'ownerId' | 'updatedAt' | 'deviceId'
>;

/** Collects the changes of one write. Each record is validated and stamped as it is added. */
export interface Edit {
  /** The library as it stood when this write's turn came, without this write's changes. */
  readonly library: Library;
  readonly now: Timestamp;
  newId(): string;
  /** Given the id of a stored record or tombstone, replaces it whole. */
  create<E extends Entity>(entity: E, fields: Fields<E>, id?: string): Records[E];
  /** Changes the fields named in `patch`; `undefined` or empty text clears one. */
  update<E extends Entity>(entity: E, id: string, patch: Partial<Fields<E>>): Records[E];
  /** Deletes forever. `keepName` leaves a track's title and artist in its tombstone. */
  erase(entity: Entity, id: string, options?: { keepName: boolean }): void;
  /** Stores a version out of a backup under its own time, so that any later edit outranks it. */
  restore(entity: Entity, op: Change['op'], version: Pick<Tombstone, 'id' | 'updatedAt'>): void;
  get<T>(slot: Slot<T>): T | undefined;
  set<T>(slot: Slot<T>, value: T | undefined): void;
}

export interface EditContext {
  library: Library;
  values: LocalValues;
  now: Timestamp;
  deviceId: string;
  ownerId: string | undefined;
  bulk: boolean;
  newId(): string;
}

export interface EditOutcome<T> {
  result: T;
  changes: Change[];
  values: LocalValues;
}

type Changes = Record<Entity, Map<string, Change>>;

function withoutBlanks<R extends object>(record: R): R {
  const filled: Partial<R> = {};
  for (const field in record) {
    if (record[field] !== undefined && record[field] !== '') filled[field] = record[field];
  }
  return filled as R;
}

export async function runEdit<T>(
  context: EditContext,
  work: (edit: Edit) => T | Promise<T>,
): Promise<EditOutcome<T>> {
  const { library, now, deviceId, ownerId, bulk, newId } = context;
  const changes = Object.fromEntries(ENTITIES.map((entity) => [entity, new Map()])) as Changes;
  const values: Record<string, unknown> = {};

  const current = (entity: Entity, id: string): Change | undefined =>
    changes[entity].get(id) ?? findVersion(library, entity, id);

  function existing(entity: Entity, id: string): Upsert {
    const version = current(entity, id);
    if (version?.op !== 'upsert') throw new MissingRecordError(entity, id);
    return version;
  }

  // Bulk work takes the lowest stamp that wins here, so a hand edit made elsewhere outranks it.
  function nextStamp(entity: Entity, id: string): Timestamp {
    const previous = current(entity, id)?.payload.updatedAt;
    if (!bulk) return nowOrAfter(now, previous);
    if (previous !== undefined) return addMs(previous, 1);
    return entity === 'transition' ? EARLIEST_STAMP : now;
  }

  function put<E extends Entity>(entity: E, id: string, fields: object): Records[E] {
    const stamped = { ...fields, id, ownerId, updatedAt: nextStamp(entity, id), deviceId };
    const payload = withoutBlanks(RECORD_SCHEMAS[entity].parse(stamped));
    changes[entity].set(id, { entity, op: 'upsert', payload } as Change);
    return payload;
  }

  const result = await work({
    library,
    now,
    newId,
    create: (entity, fields, id = newId()) => put(entity, id, fields),
    update: (entity, id, patch) => put(entity, id, { ...existing(entity, id).payload, ...patch }),
    erase(entity, id, options) {
      const tombstone = tombstoneOf(existing(entity, id), options?.keepName ?? false);
      const payload = { ...tombstone.payload, updatedAt: nextStamp(entity, id), deviceId };
      changes[entity].set(id, { ...tombstone, payload });
    },
    restore(entity, op, version) {
      const schema = op === 'upsert' ? RECORD_SCHEMAS[entity] : tombstoneSchema;
      const updatedAt = version.updatedAt < now ? version.updatedAt : now;
      const payload = withoutBlanks(schema.parse({ ...version, ownerId, updatedAt, deviceId }));
      changes[entity].set(payload.id, { entity, op, payload } as Change);
    },
    get: (slot) => readSlot({ ...context.values, ...values }, slot),
    set(slot, value) {
      values[slot.key] = slot.schema.optional().parse(value);
    },
  });
  return { result, changes: ENTITIES.flatMap((entity) => [...changes[entity].values()]), values };
}
