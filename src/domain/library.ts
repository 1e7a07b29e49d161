import type { Change } from './changes';
import { ENTITIES, type Entity, type Records, type Tombstone } from './records';

/** Soft-deleted records are among `records`. An id is never in both maps. */
export interface Table<R> {
  readonly records: ReadonlyMap<string, R>;
  readonly tombstones: ReadonlyMap<string, Tombstone>;
}

export type Tables = { readonly [E in Entity]: Table<Records[E]> };

/**
 * An immutable snapshot of every record. Tables and records that a change leaves alone keep
 * their identity, which is how indexes and screens know that they have nothing to redo.
 */
export interface Library {
  readonly tables: Tables;
  /** The latest result of each `derived` selector, handed on from snapshot to snapshot. */
  readonly memo: WeakMap<object, { tables: readonly unknown[]; value: unknown }>;
}

interface OpenTable {
  records: Map<string, Records[Entity]>;
  tombstones: Map<string, Tombstone>;
}

function copyOf(table?: Table<Records[Entity]>): OpenTable {
  return { records: new Map(table?.records), tombstones: new Map(table?.tombstones) };
}

export function createLibrary(changes: readonly Change[] = []): Library {
  const tables = Object.fromEntries(ENTITIES.map((entity) => [entity, copyOf()]));
  return withChanges({ tables: tables as unknown as Tables, memo: new WeakMap() }, changes);
}

/** Stores each change as given; whether it should win is the caller's decision. */
export function withChanges(library: Library, changes: readonly Change[]): Library {
  if (changes.length === 0) return library;
  const copies: Partial<Record<Entity, OpenTable>> = {};
  for (const change of changes) {
    const table = (copies[change.entity] ??= copyOf(library.tables[change.entity]));
    const { id } = change.payload;
    if (change.op === 'upsert') {
      table.records.set(id, change.payload);
      table.tombstones.delete(id);
    } else {
      table.tombstones.set(id, change.payload);
      table.records.delete(id);
    }
  }
  return { tables: { ...library.tables, ...copies } as Tables, memo: library.memo };
}

/** The record, even if it is in Recently Deleted. */
export function findRecord<E extends Entity>(
  library: Library,
  entity: E,
  id: string,
): Records[E] | undefined {
  return library.tables[entity].records.get(id);
}

export function findLive<E extends Entity>(
  library: Library,
  entity: E,
  id: string,
): Records[E] | undefined {
  const record = findRecord(library, entity, id);
  return record?.deletedAt === undefined ? record : undefined;
}

/** The stored version of a record, tombstones included. */
export function findVersion(library: Library, entity: Entity, id: string): Change | undefined {
  const { records, tombstones } = library.tables[entity];
  const record = records.get(id);
  if (record) return { entity, op: 'upsert', payload: record } as Change;
  const tombstone = tombstones.get(id);
  return tombstone && { entity, op: 'delete', payload: tombstone };
}

/** A new array at each call: wrap it in `derived` to read it from a screen. */
export function liveRecords<E extends Entity>(library: Library, entity: E): Records[E][] {
  const { records } = library.tables[entity];
  return Array.from(records.values()).filter((record) => record.deletedAt === undefined);
}

/**
 * A selector that is computed again only when a table that it reads has changed.
 * It is handed its previous result, so that it can redo only the part that differs.
 */
export function derived<T>(
  reads: readonly Entity[],
  compute: (library: Library, previous: T | undefined) => T,
): (library: Library) => T {
  return (library) => {
    const last = library.memo.get(compute);
    if (last && reads.every((entity, at) => library.tables[entity] === last.tables[at])) {
      return last.value as T;
    }
    const value = compute(library, last?.value as T | undefined);
    library.memo.set(compute, { tables: reads.map((entity) => library.tables[entity]), value });
    return value;
  };
}
