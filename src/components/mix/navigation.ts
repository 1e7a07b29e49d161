import { router } from 'expo-router';

/** Shows the Mix Assistant itself, whatever lay over it on its tab. */
export function openMix(): void {
  router.dismissTo('/mix');
}

/** With Mix beneath it, so that Back has somewhere to go. */
export function openLiveSession(): void {
  router.navigate('/mix/live', { withAnchor: true });
}
