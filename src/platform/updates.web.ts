import { createStore } from 'zustand/vanilla';
import type { Updates } from './updates';

/** Installs the app for use offline. A new version then waits until it is asked for. */
export function watchForUpdates(): Updates | undefined {
  if (!('serviceWorker' in navigator)) return undefined;
  const workers = navigator.serviceWorker;
  const waiting = createStore<{ worker: ServiceWorker | null }>(() => ({ worker: null }));

  function watch(registration: ServiceWorkerRegistration): void {
    // The first version waits for a moment too, with none before it.
    const look = (): void =>
      waiting.setState({ worker: registration.active && registration.waiting });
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
  workers.register('/service-worker.js').then(watch, () => undefined);

  return {
    isReady: () => waiting.getState().worker !== null,
    subscribe: waiting.subscribe,
    apply() {
      const { worker } = waiting.getState();
      if (worker?.state !== 'installed') return location.reload();
      worker.addEventListener('statechange', () => location.reload(), { once: true });
      worker.postMessage({ type: 'SKIP_WAITING' });
    },
  };
}
