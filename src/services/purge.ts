import { tombstoneOf } from '@/domain/changes';
import { daysLeft, namedTrackIds, softDeleted } from '@/domain/deleted';
import { findRecord } from '@/domain/library';
import type { Entity } from '@/domain/records';
import type { Notebook } from './notebook';

/**
 * Turns expired records into tombstones under their own stamps, and queues nothing: every device
 * and the server do the same, and a restore made elsewhere in time still outranks the tombstone.
 * A purged session's plays stay for the same reason, unseen unless that restore arrives.
 */
export function purgeExpired(notebook: Notebook): Promise<void> {
  return notebook.transact((transaction) => {
    const now = notebook.now();
    const expired = softDeleted(transaction.state.library).filter((item) => !daysLeft(item, now));
    return transaction.store(expired.map((item) => tombstoneOf(item)));
  });
}

/** Erases records that are in Recently Deleted. One that has been restored meanwhile is spared. */
export function deleteForever(
  notebook: Notebook,
  records: readonly { entity: Entity; id: string }[],
): Promise<void> {
  return notebook.write((edit) => {
    const { library } = edit;
    const doomed = records.filter(({ entity, id }) => findRecord(library, entity, id)?.deletedAt);
    const named = namedTrackIds(library);
    for (const { entity, id } of doomed) edit.erase(entity, id, { keepName: named.has(id) });

    const doomedIds = new Set(doomed.map(({ id }) => id));
    for (const entry of library.tables.sessionEntry.records.values()) {
      if (doomedIds.has(entry.sessionId)) edit.erase('sessionEntry', entry.id);
    }
  });
}
