import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Sync } from '@/services/sync/scheduler';

/** Runs an account's sync, and tells it of the foreground and the network. */
export function useKeepSynced(sync: Sync | undefined): void {
  useEffect(() => {
    if (!sync) return;
    const stop = sync.start();
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void sync.syncNow();
    });
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'inactive') return;
      focusManager.setFocused(state === 'active');
      // Leaving syncs too, so that the last edit does not wait in a pocket.
      void sync.syncNow();
    });
    return () => {
      stop();
      network.remove();
      foreground.remove();
      focusManager.setFocused(undefined);
    };
  }, [sync]);
}
