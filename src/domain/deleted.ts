import type { Upsert } from './changes';
import { derived, type Library } from './library';
import { ENTITIES, type Entity } from './records';
import { compareText } from './text';
import { DAY_MS, msBetween, type Timestamp } from './time';
import { resolveTrackId } from './tracks';

export const RETENTION_DAYS = 30;

export type Deleted<E extends Entity = Entity> = Upsert<E> & { deletedAt: Timestamp };

/** A deleted genre or play can be undone on the spot, and is not listed. */
export type RecentlyDeleted = Deleted<Exclude<Entity, 'genre' | 'sessionEntry'>>;

/** Every soft-deleted record, the latest first. */
export const softDeleted = derived<readonly Deleted[]>(ENTITIES, (library) => {
  const deleted: Deleted[] = [];
  for (const entity of ENTITIES) {
    for (const payload of library.tables[entity].records.values()) {
      const { deletedAt } = payload;
      if (deletedAt) deleted.push({ entity, op: 'upsert', payload, deletedAt } as Deleted);
    }
  }
  return deleted.sort((a, b) => compareText(b.deletedAt, a.deletedAt));
});

/** A day that has begun counts, so this reaches 0 only when the record is due to be purged. */
export function daysLeft({ deletedAt }: Deleted, now: Timestamp): number {
  const days = Math.ceil(RETENTION_DAYS - msBetween(deletedAt, now) / DAY_MS);
  return Math.min(RETENTION_DAYS, Math.max(0, days));
}

export const recentlyDeleted = derived<readonly RecentlyDeleted[]>(ENTITIES, (library) =>
  softDeleted(library).filter((item) => item.entity !== 'genre' && item.entity !== 'sessionEntry'),
);

/** The tracks that a set, playlist or session names, even one in Recently Deleted. */
export function namedTrackIds(library: Library): Set<string> {
  const { playlist, set, sessionEntry } = library.tables;
  const ids = [
    Array.from(playlist.records.values()).flatMap(({ trackIds }) => trackIds),
    Array.from(set.records.values()).flatMap(({ steps }) => steps.map((step) => step.trackId)),
    Array.from(sessionEntry.records.values(), (entry) => entry.trackId),
  ];
  return new Set(ids.flat().map((id) => resolveTrackId(library, id)));
}
