export interface Updates {
  /** Whether a new version has been downloaded. */
  isReady(): boolean;
  subscribe(listener: () => void): () => void;
  /** Restarts the app, on the new version if there is one. */
  apply(): void;
}

// On a phone, new versions come from its app store.
export function watchForUpdates(): Updates | undefined {
  return undefined;
}
