import type { LocalValues } from '@/database/localValues';
import type { NotebookState } from '../notebook';

/** Unsaved work, such as a set still being built, lives in slots whose keys start with this. */
const DRAFT_PREFIX = 'draft:';

export function draftsOf(values: LocalValues): LocalValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) => key.startsWith(DRAFT_PREFIX) && value !== undefined,
    ),
  );
}

/** What exists on this device alone. */
export type Unsent = Record<'changes' | 'failed' | 'replaced' | 'drafts', number>;

export function unsentOf({ queue, values }: Pick<NotebookState, 'queue' | 'values'>): Unsent {
  return {
    changes: queue.pending - queue.failed,
    failed: queue.failed,
    replaced: queue.replaced,
    drafts: Object.keys(draftsOf(values)).length,
  };
}

export function hasUnsent(state: NotebookState): boolean {
  return Object.values(unsentOf(state)).some((count) => count > 0);
}
