import { use } from 'react';
import { createStore, useStore } from 'zustand';
import type { SyncStatus } from '@/services/sync/scheduler';
import { AccountContext } from './account';

const SIGNED_OUT = createStore<SyncStatus>(() => ({}));

/** The status is replaced at each poll, so select only what is shown. */
export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  return useStore(use(AccountContext)?.account?.sync ?? SIGNED_OUT, select);
}

/** The server has refused this device's token, and sync is paused. */
export function useMustSignIn(): boolean {
  return useSyncStatus(({ problem }) => problem === 'signedOut');
}

/** Resolves to whether the sync went through, and never rejects. */
export function useSyncNow(): () => Promise<boolean> {
  const sync = use(AccountContext)?.account?.sync;
  return async () => {
    await sync?.syncNow();
    return sync !== undefined && sync.getState().problem === undefined;
  };
}
