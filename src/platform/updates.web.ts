import { createStore } from 'zustand/vanilla';
import type { Updates } from './updates';

/** Installs the app for use offline. A new version then waits until it is asked for. */
export function watchForUpdates(): Updates | undefined {
  if (!('serviceWorker' in navigator)) return undefined;
  const offered = createStore(() => false);
  let waiting: ServiceWorker | null = null;

  function watch(registration: ServiceWorkerRegistration): void {
    function look(): void {
      // The first version waits for a moment too, with none before it.
      waiting = registration.active && registration.waiting;
      offered.setState(waiting !== null);
    }
    const follow = (): void => registration.installing?.addEventListener('statechange', look);
    registration.addEventListener('updatefound', follow);
    follow();
    look();
    // An installed app can stay open for weeks.
    document.addEventListener('visibilitychange', () => {
      if (!document.hidden) registration.update().catch(() => undefined);
    });
  }

  // With no network, or where the browser refuses, the next launch tries again.
  navigator.serviceWorker.register('/service-worker.js').then(watch, () => undefined);

  return {
    offered,
    postpone: () => offered.setState(false),
    restart() {
      if (waiting?.state !== 'installed') return location.reload();
      waiting.addEventListener('statechange', () => location.reload(), { once: true });
      waiting.postMessage({ type: 'SKIP_WAITING' });
    },
  };
}
