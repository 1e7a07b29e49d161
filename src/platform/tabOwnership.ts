import { createStore, type StoreApi } from 'zustand/vanilla';

/** Only one browser tab at a time can have the databases open. */
export interface TabOwnership {
  /** Settles when this tab has them, which it then does for as long as it lives. */
  claim(): Promise<void>;
  /** Whether this tab is waiting for another to let go. */
  waiting: StoreApi<boolean>;
  takeOver(): void;
}

// A phone runs one copy of the app.
export const tabOwnership: TabOwnership = {
  claim: async () => undefined,
  waiting: createStore(() => false),
  takeOver: () => undefined,
};
