import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { SqlConnection } from '@/database/connection';
import { openDatabase } from '@/database/database';
import { loadLocalValues, saveLocalValues, type LocalValues } from '@/database/localValues';
import {
  countQueue,
  loadRecords,
  saveRecords,
  type QueueCounts,
  type SaveOptions,
} from '@/database/records';
import type { Change } from '@/domain/changes';
import { createLibrary, withChanges, type Library } from '@/domain/library';
import { limitPassed } from '@/domain/limits';
import { toTimestamp, type Timestamp } from '@/domain/time';
import { runEdit, type Edit } from './edit';
import { CancelledError, LimitError } from './errors';
import { CLOCK_OFFSET, DEVICE_ID, planOf, readSlot, slotValue } from './slots';

/** What the database holds. It changes only after a commit, so the screen shows what is durable. */
export interface NotebookState {
  library: Library;
  values: LocalValues;
  queue: QueueCounts;
  /** Counts the commits that queued changes since opening: sync's cue that there is more. */
  edits: number;
}

export interface WriteOptions {
  /** An import or a bulk save, which a hand edit made on another device outranks. */
  bulk?: boolean;
  /** Undo is never held to the free limits. */
  undo?: boolean;
  signal?: AbortSignal;
  onProgress?: SaveOptions['onProgress'];
}

export interface Transaction {
  readonly sql: SqlConnection;
  /** Includes what this transaction has stored so far. */
  readonly state: NotebookState;
  /** Stores versions as they are, and queues them only if given `queuedAt`. */
  store(changes: readonly Change[], options?: SaveOptions): Promise<void>;
  storeValues(values: LocalValues): Promise<void>;
}

/** One account's open database and its snapshot in memory. */
export interface Notebook extends Omit<StoreApi<NotebookState>, 'setState'> {
  readonly deviceId: string;
  readonly ownerId: string | undefined;
  /** The time by the server's clock, as far as this device knows it. */
  now(): Timestamp;
  newId(): string;
  /** The one write path: validates, stamps, applies the free limits, stores and queues. */
  write<T>(work: (edit: Edit) => T | Promise<T>, options?: WriteOptions): Promise<T>;
  /** For versions that already have their stamps: sync and the purge. */
  transact<T>(work: (transaction: Transaction) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export interface NotebookOptions {
  connection: SqlConnection;
  ownerId?: string;
  clock(): number;
  newId(): string;
}

async function loadState(sql: SqlConnection, newId: () => string): Promise<NotebookState> {
  let values = await loadLocalValues(sql);
  if (readSlot(values, DEVICE_ID) === undefined) {
    values = { ...values, ...slotValue(DEVICE_ID, newId()) };
    await saveLocalValues(sql, values);
  }
  const library = createLibrary(await loadRecords(sql));
  return { library, values, queue: await countQueue(sql), edits: 0 };
}

function beginTransaction(sql: SqlConnection, initial: NotebookState): Transaction {
  let state = initial;
  return {
    sql,
    get state() {
      return state;
    },
    async store(changes, options) {
      if (changes.length === 0) return;
      await saveRecords(sql, changes, options);
      const edits = state.edits + (options?.queuedAt ? 1 : 0);
      state = { ...state, library: withChanges(state.library, changes), edits };
    },
    async storeValues(values) {
      if (Object.keys(values).length === 0) return;
      await saveLocalValues(sql, values);
      state = { ...state, values: { ...state.values, ...values } };
    },
  };
}

export async function openNotebook(options: NotebookOptions): Promise<Notebook> {
  const { connection, ownerId, clock, newId } = options;
  const database = await openDatabase(connection);
  const loaded = await database
    .transaction((sql) => loadState(sql, newId))
    .catch(async (error: unknown) => {
      await database.close();
      throw error;
    });
  const deviceId = DEVICE_ID.schema.parse(loaded.values[DEVICE_ID.key]);
  const { setState, ...store } = createStore(() => loaded);

  const now = (): Timestamp =>
    toTimestamp(clock() + (readSlot(store.getState().values, CLOCK_OFFSET) ?? 0));

  const transact: Notebook['transact'] = async (work) => {
    const committed = await database.transaction(
      async (sql) => {
        const transaction = beginTransaction(sql, store.getState());
        const result = await work(transaction);
        const { state } = transaction;
        const queue = await countQueue(sql);
        return { result, state: shallow(queue, state.queue) ? state : { ...state, queue } };
      },
      ({ state }) => setState(state, true),
    );
    return committed.result;
  };

  const write: Notebook['write'] = (work, { bulk = false, undo, signal, onProgress } = {}) =>
    transact(async (transaction) => {
      const { library, values } = transaction.state;
      const context = { library, values, now: now(), deviceId, ownerId, bulk, newId };
      const { result, changes, values: changedValues } = await runEdit(context, work);

      if (!undo && planOf(values) === 'free') {
        const passed = limitPassed(library, changes);
        if (passed) throw new LimitError(passed);
      }

      await transaction.store(changes, {
        queuedAt: context.now,
        onProgress(saved, total) {
          if (signal?.aborted) throw new CancelledError();
          onProgress?.(saved, total);
        },
      });
      await transaction.storeValues(changedValues);
      return result;
    });

  return { ...store, deviceId, ownerId, now, newId, write, transact, close: database.close };
}
