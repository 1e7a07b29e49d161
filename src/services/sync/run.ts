import type { Api } from '../api';
import type { Notebook } from '../notebook';

export interface SyncProgress {
  direction: 'down' | 'up';
  done: number;
  total: number;
}

/** What one sync works with. */
export interface SyncRun {
  notebook: Notebook;
  api: Api;
  /** The device's own clock, without the offset. */
  clock(): number;
  onProgress?(progress: SyncProgress): void;
}
