import { resendAll } from '@/database/pendingChanges';
import type { PullReply } from '@/domain/api';
import { HOUR_MS, msBetween } from '@/domain/time';
import { cacheEntitlement } from '../billing/entitlement';
import { CLOCK_OFFSET, ENTITLEMENT, readSlot, slotValue, type Notebook } from '../notebook';
import { merge, readIncoming, type Incoming } from './merge';
import type { SyncRun } from './run';
import { CURSOR, SYNCED_AT } from './slots';

const CLOCK_TOLERANCE_MS = 1000;

async function fetchPage({ notebook, api, clock }: SyncRun, cursor: string): Promise<PullReply> {
  const sentAt = clock();
  const page = await api.pull(cursor);
  const halfTrip = Math.abs(clock() - sentAt) / 2;

  // The server read its clock at some moment of the trip, so a slow reply proves little.
  const offset = Math.round(Date.parse(page.serverTime) - sentAt - halfTrip);
  const known = readSlot(notebook.getState().values, CLOCK_OFFSET) ?? 0;
  if (Math.abs(offset - known) > halfTrip + CLOCK_TOLERANCE_MS) {
    await notebook.write((edit) => edit.set(CLOCK_OFFSET, offset));
  }
  return page;
}

/** An idle poll leaves the disk alone, but for noting the time once an hour. */
function bringsNothing(notebook: Notebook, page: PullReply): boolean {
  const { values } = notebook.getState();
  const entitlement = readSlot(values, ENTITLEMENT);
  const syncedAt = readSlot(values, SYNCED_AT);
  return (
    page.changes.length === 0 &&
    page.cursor === readSlot(values, CURSOR) &&
    page.plan === entitlement?.plan &&
    page.proExpiresAt === entitlement.proExpiresAt &&
    syncedAt !== undefined &&
    msBetween(syncedAt, page.serverTime) < HOUR_MS
  );
}

function commit(notebook: Notebook, incoming: Incoming[], last: PullReply): Promise<void> {
  return notebook.transact(async (transaction) => {
    await merge(notebook, transaction, incoming);
    await cacheEntitlement(transaction, last);
    await transaction.storeValues({
      ...slotValue(CURSOR, last.cursor),
      ...(!last.more && slotValue(SYNCED_AT, last.serverTime)),
    });
  });
}

/** The server went back to a backup: offer it everything, and read it again from the start. */
function startOver(notebook: Notebook): Promise<void> {
  return notebook.transact(async (transaction) => {
    await resendAll(transaction.sql, notebook.now());
    await transaction.storeValues(slotValue(CURSOR, undefined));
  });
}

/** Work that is awaited later, so that an early failure does not count as unhandled. */
function forLater<T>(work: Promise<T>): Promise<T> {
  work.catch(() => undefined);
  return work;
}

export async function pull(run: SyncRun): Promise<void> {
  const { notebook, onProgress } = run;
  let page = await fetchPage(run, readSlot(notebook.getState().values, CURSOR) ?? '');
  if (!page.reset && bringsNothing(notebook, page)) return;

  // Network, reading and disk work side by side. After a failed commit no later one runs.
  let stored: Promise<void> = Promise.resolve();
  let unstored: Incoming[] = [];
  let done = 0;
  async function storeNext(write: () => Promise<void>): Promise<void> {
    await stored;
    stored = forLater(write());
  }
  const flush = (): Promise<void> => storeNext(() => commit(notebook, unstored.splice(0), page));

  for (;;) {
    const next = page.more ? forLater(fetchPage(run, page.cursor)) : undefined;
    if (page.reset) {
      await storeNext(() => startOver(notebook));
      unstored = [];
      done = 0;
    }
    done += page.changes.length;
    onProgress?.({ direction: 'down', done, total: done + page.remaining });
    unstored = unstored.concat(page.changes.map(readIncoming));

    // A commit costs screens time in proportion to the library, so commits grow with it.
    if (!next || unstored.length >= done / 4) await flush();
    if (!next) return stored;

    page = await next.catch(async (error: unknown) => {
      // What has arrived need not be fetched again.
      await flush();
      await stored;
      throw error;
    });
  }
}
