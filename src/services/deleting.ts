import { findRecord } from '@/domain/library';
import type { Entity } from '@/domain/records';
import type { Notebook } from './notebook';

/** Takes back the action that returned it. */
export type Undo = () => Promise<void>;

/** Moves records to Recently Deleted. */
export async function deleteRecords(
  notebook: Notebook,
  entity: Entity,
  ids: readonly string[],
): Promise<Undo> {
  await notebook.write((edit) => {
    for (const id of ids) edit.update(entity, id, { deletedAt: edit.now });
  });
  return () =>
    notebook.write(
      (edit) => {
        for (const id of ids) edit.update(entity, id, { deletedAt: undefined });
      },
      { undo: true },
    );
}

export function restoreRecord(notebook: Notebook, entity: Entity, id: string): Promise<void> {
  return notebook.write((edit) => {
    const record = findRecord(edit.library, entity, id);
    if (record && record.deletedAt === undefined) return;
    edit.update(entity, id, { deletedAt: undefined });
  });
}
