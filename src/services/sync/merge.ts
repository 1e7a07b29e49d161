import { clearPending, findPending, type PendingChange } from '@/database/pendingChanges';
import { saveReplaced } from '@/database/replacedEdits';
import { countUnreadable, saveUnreadable, takeUnreadable } from '@/database/unreadableChanges';
import { parseChange } from '@/domain/api';
import { supersedes, type Change } from '@/domain/changes';
import { losesWork } from '@/domain/conflicts';
import { findVersion } from '@/domain/library';
import { slotValue, type Notebook, type Transaction } from '../notebook';
import { UNREADABLE } from './slots';

export interface Incoming {
  /** The latest version of each record. */
  versions: Map<string, Change>;
  unreadable: unknown[];
}

export function readIncoming(
  received: readonly unknown[],
  into: Incoming = { versions: new Map(), unreadable: [] },
): Incoming {
  for (const raw of received) {
    const change = parseChange(raw);
    if ('payload' in change) {
      const key = change.entity + change.payload.id;
      if (supersedes(change, into.versions.get(key))) into.versions.set(key, change);
    } else into.unreadable.push(raw);
  }
  return into;
}

async function recountUnreadable(transaction: Transaction): Promise<void> {
  await transaction.storeValues(slotValue(UNREADABLE, await countUnreadable(transaction.sql)));
}

/** Applies the server's versions. Where one meets an unsent edit, the loser is kept. */
export async function merge(
  notebook: Notebook,
  transaction: Transaction,
  { versions, unreadable }: Incoming,
): Promise<void> {
  const { sql, state } = transaction;
  const winners: Change[] = [];
  const rivals: { theirs: Change; ours: Change }[] = [];
  for (const theirs of versions.values()) {
    const ours = findVersion(state.library, theirs.entity, theirs.payload.id);
    if (supersedes(theirs, ours)) winners.push(theirs);
    if (ours && state.queue.pending > 0) rivals.push({ theirs, ours });
  }

  const contested = rivals.map(({ ours }) => ours);
  const pending =
    contested.length > 0 ? await findPending(sql, contested) : new Map<number, PendingChange>();
  const settled: number[] = [];
  const losers: Change[] = [];
  for (const [at, { theirs, ours }] of rivals.entries()) {
    const change = pending.get(at);
    if (!change) continue;
    const [winner, loser] = supersedes(ours, theirs) ? [ours, theirs] : [theirs, ours];
    if (winner === theirs) settled.push(change.id);
    const twoWriters = !change.resent && theirs.payload.deviceId !== ours.payload.deviceId;
    if (twoWriters && losesWork(loser, winner)) losers.push(loser);
  }

  await transaction.store(winners);
  await clearPending(sql, settled);
  await saveReplaced(sql, losers, notebook.now());
  await saveUnreadable(sql, unreadable);
  if (unreadable.length > 0) await recountUnreadable(transaction);
}

/** After an update, the app may understand what it had to set aside. */
export function rereadUnreadable(notebook: Notebook): Promise<void> {
  return notebook.transact(async (transaction) => {
    await merge(notebook, transaction, readIncoming(await takeUnreadable(transaction.sql)));
    await recountUnreadable(transaction);
  });
}
