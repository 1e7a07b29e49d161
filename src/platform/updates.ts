import type { StoreApi } from 'zustand/vanilla';

export interface Updates {
  /** Whether a new version has been downloaded, and not postponed. */
  offered: StoreApi<boolean>;
  postpone(): void;
  /** Restarts the app, on the new version if there is one. */
  restart(): void;
}

// On a phone, new versions come from its app store.
export function watchForUpdates(): Updates | undefined {
  return undefined;
}
