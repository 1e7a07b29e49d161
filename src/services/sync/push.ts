import {
  clearPending,
  markFailed,
  readOutgoing,
  type Failure,
  type OutgoingChange,
} from '@/database/pendingChanges';
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGES, type PushReply } from '@/domain/api';
import { isRefusal, pushBody, type Api } from '../api';
import { readSlot, slotValue, type Notebook, type Transaction } from '../notebook';
import { merge, readIncoming, type Incoming } from './merge';
import type { SyncRun } from './run';
import { CURSOR } from './slots';

type Answer = Pick<PushReply, 'results'> & Partial<Pick<PushReply, 'cursors'>>;

/** Several pushes travel at once, and one commit settles them all. */
const CHANGES_PER_ROUND = 3 * MAX_PUSH_CHANGES;
const EMPTY_PUSH_BYTES = pushBody([]).length;

/** Halves a batch until it is within the limits, so that an oversized record fails alone. */
async function send(api: Api, batch: readonly OutgoingChange[]): Promise<Answer[]> {
  const bytes = batch.reduce((sum, change) => sum + change.bytes + ','.length, EMPTY_PUSH_BYTES);
  if (bytes <= MAX_PUSH_BYTES) {
    try {
      const { results, cursors } = await api.push(batch.map(({ json }) => json));
      const sent = new Set(batch.map(({ id }) => String(id)));
      return [{ results: results.filter(({ id }) => sent.has(id)), cursors }];
    } catch (error) {
      if (!isRefusal(error, 413)) throw error;
    }
  }
  if (batch.length === 1) {
    const error = { code: 'too_large', message: '' };
    return [{ results: batch.map(({ id }) => ({ id: String(id), status: 413, error })) }];
  }
  const half = Math.ceil(batch.length / 2);
  return [...(await send(api, batch.slice(0, half))), ...(await send(api, batch.slice(half)))];
}

/** Moves the cursor over this device's own pushes, as far as no other device's lie between. */
async function skipOwnChanges(transaction: Transaction, answers: readonly Answer[]): Promise<void> {
  const spans = answers.flatMap(({ cursors }) => cursors ?? []);
  const endFrom = (cursor: string | undefined): string | undefined => {
    const span = spans.find(({ before, after }) => before === cursor && after !== cursor);
    return span ? endFrom(span.after) : cursor;
  };
  await transaction.storeValues(
    slotValue(CURSOR, endFrom(readSlot(transaction.state.values, CURSOR))),
  );
}

/** Clears by change id, so a record edited while its push travelled stays queued. */
async function settle(notebook: Notebook, answers: readonly Answer[]): Promise<void> {
  if (answers.length === 0) return;
  const accepted: number[] = [];
  const failures = new Map<number, Failure>();
  const winners: Incoming[] = [];
  for (const { id, status, error, winner: raw } of answers.flatMap(({ results }) => results)) {
    const winner = raw ? readIncoming(raw) : undefined;
    if (winner) winners.push(winner);
    if (status !== 200) {
      failures.set(Number(id), error ?? { code: 'refused' });
    } else if (winner && 'unreadable' in winner) {
      // The edit waits, to be kept as a replaced one once its winner can be read.
      failures.set(Number(id), { code: 'needs_update' });
    } else accepted.push(Number(id));
  }
  await notebook.transact(async (transaction) => {
    await merge(notebook, transaction, winners);
    await clearPending(transaction.sql, accepted);
    await markFailed(transaction.sql, failures);
    await skipOwnChanges(transaction, answers);
  });
}

export async function push({ notebook, api, onProgress }: SyncRun): Promise<void> {
  const { pending, failed } = notebook.getState().queue;
  const total = pending - failed;
  if (total === 0) return;

  const readAfter = (id = 0): Promise<OutgoingChange[]> =>
    notebook.transact(({ sql }) => readOutgoing(sql, id, CHANGES_PER_ROUND));

  let answered: Answer[] = [];
  let done = 0;
  let round = await readAfter();
  while (round.length > 0) {
    onProgress?.({ direction: 'up', done, total: Math.max(total, done + round.length) });
    const pushes: Promise<Answer[]>[] = [];
    for (let start = 0; start < round.length; start += MAX_PUSH_CHANGES) {
      pushes.push(send(api, round.slice(start, start + MAX_PUSH_CHANGES)));
    }
    const travelling = Promise.allSettled(pushes);

    // Meanwhile the disk settles the round before, and reads the one after.
    await settle(notebook, answered);
    done += round.length;
    round = round.length < CHANGES_PER_ROUND ? [] : await readAfter(round.at(-1)?.id);

    const outcomes = await travelling;
    answered = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? outcome.value : []));
    const lost = outcomes.find((outcome) => outcome.status === 'rejected');
    if (lost) {
      await settle(notebook, answered);
      throw lost.reason;
    }
  }
  await settle(notebook, answered);
}
