import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS, type Timestamp } from '@/domain/time';
import { NoAnswerError, RefusedError } from '../api';
import { readSlot } from '../notebook';
import { rereadUnreadable } from './merge';
import type { SyncProgress, SyncRun } from './run';
import { SYNCED_AT, UNREADABLE } from './slots';
import { syncOnce } from './syncOnce';

export const POLL_MS = 5000;
export const EDIT_DEBOUNCE_MS = 800;
const LONGEST_BACKOFF_MS = MINUTE_MS;
/** Fewer changes than this travel too fast for a progress bar. */
const PROGRESS_FROM = 500;

export type SyncProblem = NoAnswerError['reason'] | 'signedOut' | 'busy' | 'server' | 'storage';

export interface SyncStatus {
  /** Why the last attempt failed. */
  problem?: SyncProblem;
  progress?: SyncProgress;
  syncedAt?: Timestamp;
  /** The last attempt since the app opened went through. */
  caughtUp?: boolean;
}

export interface Sync extends Omit<StoreApi<SyncStatus>, 'setState'> {
  /** Syncs at once, after edits and on a timer, until the returned function is called. */
  start(): () => void;
  /** Resolves when a sync that began after this call has ended. The status says how. */
  syncNow(): Promise<void>;
}

function problemOf(error: unknown): SyncProblem {
  if (error instanceof NoAnswerError) return error.reason;
  if (!(error instanceof RefusedError)) return 'storage';
  if (error.status === 401) return 'signedOut';
  return error.status === 429 ? 'busy' : 'server';
}

function backoffMs(failures: number, error: unknown): number {
  const asked = error instanceof RefusedError ? error.retryAfterMs : 0;
  return Math.max(asked, Math.min(POLL_MS * 2 ** (failures - 1), LONGEST_BACKOFF_MS));
}

export function createSync(run: SyncRun, queryClient: QueryClient): Sync {
  const { notebook } = run;
  const { values } = notebook.getState();
  const { setState, ...status } = createStore<SyncStatus>(() => ({
    syncedAt: readSlot(values, SYNCED_AT),
  }));
  const paused = (): boolean => status.getState().problem === 'signedOut';
  let toReread = Boolean(readSlot(values, UNREADABLE));
  let failures = 0;

  function onProgress(progress: SyncProgress): void {
    if (progress.total >= PROGRESS_FROM) setState({ progress, problem: undefined });
  }

  async function attempt(): Promise<null> {
    try {
      if (toReread) await rereadUnreadable(notebook);
      toReread = false;
      await syncOnce({ ...run, onProgress });
      failures = 0;
      setState({ syncedAt: notebook.now(), caughtUp: true }, true);
      return null;
    } catch (error) {
      failures += 1;
      setState({ problem: problemOf(error), progress: undefined, caughtUp: false });
      throw error;
    }
  }

  // One query, so one sync at a time. It runs whatever the network claims: that is often wrong.
  const observer = new QueryObserver(queryClient, {
    queryKey: ['sync'],
    queryFn: attempt,
    networkMode: 'always',
    retry: false,
    refetchOnWindowFocus: false,
    enabled: () => !paused(),
    refetchInterval: ({ state }) =>
      !paused() && (failures === 0 ? POLL_MS : backoffMs(failures, state.error)),
  });

  async function syncNow(): Promise<void> {
    // A sync under way may have read the queue already, so it is waited for and followed.
    if (observer.getCurrentQuery().state.fetchStatus === 'fetching') {
      await observer.refetch({ cancelRefetch: false });
    }
    if (!paused()) await observer.refetch({ cancelRefetch: false });
  }

  function start(): () => void {
    const afterEdit = debounce(() => void syncNow(), EDIT_DEBOUNCE_MS);
    const stopPolling = observer.subscribe(() => undefined);
    const stopWatching = notebook.subscribe((state, before) => {
      // A server that asked for a rest gets it, however busy the DJ is.
      const resting = observer.getCurrentResult().error instanceof RefusedError;
      if (state.edits !== before.edits && !resting) afterEdit();
    });
    return () => {
      afterEdit.cancel();
      stopWatching();
      stopPolling();
    };
  }

  return { ...status, start, syncNow };
}
