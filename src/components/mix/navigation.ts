import { router } from 'expo-router';

/** With Mix beneath it, so that Back has somewhere to go. */
export function openLiveSession(): void {
  router.navigate('/mix/live', { withAnchor: true });
}
