import type { NotebookState } from '../notebook';
import { draftKeys } from './drafts';

/** What exists on this device alone. */
export type Unsent = Record<'changes' | 'failed' | 'replaced' | 'drafts', number>;

export function unsentOf({ queue, values }: NotebookState): Unsent {
  return {
    changes: queue.pending - queue.failed,
    failed: queue.failed,
    replaced: queue.replaced,
    drafts: draftKeys(values).length,
  };
}

export function hasUnsent(state: NotebookState): boolean {
  return Object.values(unsentOf(state)).some((count) => count > 0);
}
