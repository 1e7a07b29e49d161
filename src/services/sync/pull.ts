import { resendAll } from '@/database/pendingChanges';
import type { PullReply } from '@/domain/api';
import { HOUR_MS, msBetween } from '@/domain/time';
import { cacheEntitlement } from '../billing/entitlement';
import { CLOCK_OFFSET, ENTITLEMENT, readSlot, slotValue, type Notebook } from '../notebook';
import { merge, readIncoming, type Incoming } from './merge';
import type { SyncRun } from './run';
import { CURSOR, SYNCED_AT } from './slots';

const CLOCK_TOLERANCE_MS = 1000;

interface Page extends PullReply {
  changes: Incoming[];
}

async function fetchPage({ notebook, api, clock }: SyncRun, cursor: string): Promise<Page> {
  const sentAt = clock();
  const page = await api.pull(cursor);
  const halfTrip = Math.abs(clock() - sentAt) / 2;

  // The server read its clock at some moment of the trip, so a slow reply proves little.
  const offset = Math.round(Date.parse(page.serverTime) - sentAt - halfTrip);
  const known = readSlot(notebook.getState().values, CLOCK_OFFSET) ?? 0;
  if (Math.abs(offset - known) > halfTrip + CLOCK_TOLERANCE_MS) {
    await notebook.write((edit) => edit.set(CLOCK_OFFSET, offset));
  }
  return { ...page, changes: page.changes.map(readIncoming) };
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

export async function pull(run: SyncRun): Promise<void> {
  const { notebook, onProgress } = run;
  let page = await fetchPage(run, readSlot(notebook.getState().values, CURSOR) ?? '');
  if (!page.reset && bringsNothing(notebook, page)) return;

  let incoming: Incoming[] = [];
  let done = 0;
  for (;;) {
    if (page.reset) {
      await startOver(notebook);
      incoming = [];
      done = 0;
    }

    // The next page is fetched and read while this one is stored. Its failure is met further down.
    const next = page.more ? fetchPage(run, page.cursor) : undefined;
    next?.catch(() => undefined);

    done += page.changes.length;
    onProgress?.({ direction: 'down', done, total: done + page.remaining });
    incoming = incoming.concat(page.changes);

    // A commit costs screens time in proportion to the library, so commits grow with it.
    if (!next || incoming.length >= done / 3) {
      await commit(notebook, incoming, page);
      incoming = [];
    }
    if (!next) return;

    try {
      page = await next;
    } catch (error) {
      if (incoming.length > 0) await commit(notebook, incoming, page);
      throw error;
    }
  }
}
