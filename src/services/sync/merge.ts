import { clearPending, findPending, type PendingChange } from '@/database/pendingChanges';
import { saveReplaced } from '@/database/replacedEdits';
import { countUnreadable, saveUnreadable, takeUnreadable } from '@/database/unreadableChanges';
import { parseChange } from '@/domain/api';
import { supersedes, type Change } from '@/domain/changes';
import { losesWork } from '@/domain/conflicts';
import { findVersion } from '@/domain/library';
import { slotValue, type Notebook, type Transaction } from '../notebook';
import { UNREADABLE } from './slots';

/** A change from the server. One that this version of the app cannot read is left as it came. */
export type Incoming = Change | { unreadable: unknown };

export function readIncoming(raw: unknown): Incoming {
  const change = parseChange(raw);
  return 'payload' in change ? change : { unreadable: raw };
}

function latestVersions(incoming: readonly Incoming[]): Iterable<Change> {
  const latest = new Map<string, Change>();
  for (const change of incoming) {
    if ('unreadable' in change) continue;
    const key = change.entity + change.payload.id;
    if (supersedes(change, latest.get(key))) latest.set(key, change);
  }
  return latest.values();
}

async function recountUnreadable(transaction: Transaction): Promise<void> {
  await transaction.storeValues(slotValue(UNREADABLE, await countUnreadable(transaction.sql)));
}

/** Applies the server's versions. Where one meets an unsent edit, the loser is kept. */
export async function merge(
  notebook: Notebook,
  transaction: Transaction,
  incoming: readonly Incoming[],
): Promise<void> {
  const { sql, state } = transaction;
  const winners: Change[] = [];
  const rivals: { theirs: Change; ours: Change }[] = [];
  for (const theirs of latestVersions(incoming)) {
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

  const unreadable = incoming.filter((item) => 'unreadable' in item).map((item) => item.unreadable);
  await saveUnreadable(sql, unreadable);
  if (unreadable.length > 0) await recountUnreadable(transaction);
}

/** After an update, the app may understand what it had to set aside. */
export function rereadUnreadable(notebook: Notebook): Promise<void> {
  return notebook.transact(async (transaction) => {
    await merge(notebook, transaction, (await takeUnreadable(transaction.sql)).map(readIncoming));
    await recountUnreadable(transaction);
  });
}
