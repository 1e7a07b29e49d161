import { clearFailures, loadFailed, type FailedChange } from '@/database/pendingChanges';
import {
  loadReplaced,
  removeReplaced,
  removeReplacedUntil,
  saveReplaced,
  type ReplacedEdit,
} from '@/database/replacedEdits';
import type { Change } from '@/domain/changes';
import { findVersion } from '@/domain/library';
import { addMs, DAY_MS } from '@/domain/time';
import type { Undo } from '../deleting';
import type { Edit, Notebook } from '../notebook';

export const REPLACED_DAYS = 30;

export function listFailed(notebook: Notebook, limit: number): Promise<FailedChange[]> {
  return notebook.transact(({ sql }) => loadFailed(sql, limit));
}

/** Puts failed changes back in line for the next sync. */
export function retryFailed(notebook: Notebook): Promise<void> {
  return notebook.transact(({ sql }) => clearFailures(sql));
}

export function listReplaced(notebook: Notebook, limit: number): Promise<ReplacedEdit[]> {
  return notebook.transact(({ sql }) => loadReplaced(sql, limit));
}

export async function expireReplaced(notebook: Notebook): Promise<void> {
  if (notebook.getState().queue.replaced === 0) return;
  const until = addMs(notebook.now(), -REPLACED_DAYS * DAY_MS);
  await notebook.transact(({ sql }) => removeReplacedUntil(sql, until));
}

export async function dismissReplaced(notebook: Notebook, replaced: ReplacedEdit): Promise<Undo> {
  await notebook.transact(({ sql }) => removeReplaced(sql, replaced.id));
  return () =>
    notebook.transact(({ sql }) => saveReplaced(sql, [replaced.change], replaced.replacedAt));
}

/** A deletion comes back as a move to Recently Deleted, so that no choice here is final. */
function bringBack(edit: Edit, version: Change): Change | undefined {
  const { id } = version.payload;
  const current = findVersion(edit.library, version.entity, id);
  if (version.op === 'upsert') edit.create(version.entity, version.payload, id);
  else if (current?.op === 'upsert') edit.update(version.entity, id, { deletedAt: edit.now });
  return current;
}

/** "Use this version": writes the loser as a new edit, which then wins everywhere. */
export async function reinstate(notebook: Notebook, replaced: ReplacedEdit): Promise<Undo> {
  const displaced = await notebook.write((edit) => bringBack(edit, replaced.change));
  const relist = await dismissReplaced(notebook, replaced);
  return async () => {
    await relist();
    if (displaced) await notebook.write((edit) => bringBack(edit, displaced), { undo: true });
  };
}
