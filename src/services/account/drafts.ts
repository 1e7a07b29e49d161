import type { LocalValues } from '@/database/localValues';
import type { Notebook } from '../notebook';

/** Unsaved work, such as a set still being built, lives in slots whose keys start with this. */
const DRAFT_PREFIX = 'draft:';
/** Follows the key of a draft that waits for its slot to come free. */
const WAITING = '#';

export function draftKeys(values: LocalValues): string[] {
  return Object.keys(values).filter(
    (key) => key.startsWith(DRAFT_PREFIX) && values[key] !== undefined,
  );
}

/** The drafts of `from`, as values to store over `held`. One that they displace waits its turn. */
export function draftsToMove(from: Notebook, held: LocalValues): LocalValues {
  const { values } = from.getState();
  const moved: Record<string, unknown> = {};
  for (const key of draftKeys(values)) {
    moved[key] = values[key];
    if (held[key] !== undefined && JSON.stringify(held[key]) !== JSON.stringify(values[key])) {
      moved[key + WAITING + from.deviceId] = held[key];
    }
  }
  return moved;
}

export async function returnWaitingDrafts(notebook: Notebook): Promise<void> {
  for (const key of draftKeys(notebook.getState().values)) {
    const { values } = notebook.getState();
    const [slot = key] = key.split(WAITING);
    if (values[slot] !== undefined) continue;
    await notebook.transact((transaction) =>
      transaction.storeValues({ [slot]: values[key], [key]: undefined }),
    );
  }
}
