import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the app enters or leaves the foreground, and when a network appears. */
export function onWakeUp(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state !== 'inactive' && listener()),
    addNetworkStateListener(({ isConnected }) => isConnected && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
