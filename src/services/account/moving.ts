import { saveReplaced, type ReplacedEdit } from '@/database/replacedEdits';
import { supersedes, type Change } from '@/domain/changes';
import { losesWork } from '@/domain/conflicts';
import { findVersion, type Library } from '@/domain/library';
import { ENTITIES, type Tombstone } from '@/domain/records';
import { readSlot, slotValue, type Notebook } from '../notebook';
import { GUIDES } from '../sessions';
import { listReplaced } from '../sync/review';
import { draftsToMove } from './drafts';

type Stamp = Pick<Tombstone, 'updatedAt' | 'deviceId'>;

export function versionsOf({ tables }: Library): Change[] {
  return ENTITIES.flatMap((entity) => [
    ...Array.from(tables[entity].records.values() as Iterable<object>, (payload) => ({
      entity,
      op: 'upsert',
      payload,
    })),
    ...Array.from(tables[entity].tombstones.values(), (payload) => ({
      entity,
      op: 'delete',
      payload,
    })),
  ]) as Change[];
}

/** One commit under the merge rule, so moving again after a crash does no harm. */
async function move(
  from: Notebook,
  to: Notebook,
  restamp: (old: Stamp) => Stamp,
  replaced: readonly ReplacedEdit[] = [],
): Promise<void> {
  const source = from.getState();
  await to.transact(async (transaction) => {
    const { library, values } = transaction.state;
    const winners: Change[] = [];
    const losers = replaced.map(({ change }) => change);
    for (const version of versionsOf(source.library)) {
      const payload = { ...version.payload, ...restamp(version.payload) };
      if (version.op === 'upsert') payload.ownerId = to.ownerId;
      const moved = { ...version, payload } as Change;
      const held = findVersion(library, moved.entity, payload.id);
      const [winner, loser] = !held || supersedes(moved, held) ? [moved, held] : [held, moved];
      if (winner === moved) winners.push(moved);
      if (loser && losesWork(loser, winner)) losers.push(loser);
    }
    await transaction.store(winners, { queuedAt: to.now() });
    await saveReplaced(transaction.sql, losers, to.now());
    await transaction.storeValues({
      ...draftsToMove(from, values),
      ...slotValue(GUIDES, readSlot(source.values, GUIDES) ?? readSlot(values, GUIDES)),
    });
  });
}

/**
 * Stamps the records as this database's own. Their times are capped at the server's, and not
 * raised to it: a restored backup must not outrank what the account has learnt since.
 */
export function moveAnonymous(from: Notebook, to: Notebook): Promise<void> {
  const now = to.now();
  return move(from, to, ({ updatedAt }) => ({
    updatedAt: updatedAt < now ? updatedAt : now,
    deviceId: to.deviceId,
  }));
}

/** Keeps the stamps, so that the latest edit still wins when several devices upload their copies. */
export async function moveOldCopy(from: Notebook, to: Notebook): Promise<void> {
  const replaced = await listReplaced(from, from.getState().queue.replaced);
  return move(from, to, (stamp) => stamp, replaced);
}
