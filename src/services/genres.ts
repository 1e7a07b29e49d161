import { findGenre, findGenreByName } from '@/domain/genres';
import { deleteRecords, type Undo } from './deleting';
import type { Notebook } from './notebook';

/** Returns the id of the genre with this name, which is created only if there is none. */
export function addGenre(notebook: Notebook, name: string): Promise<string> {
  return notebook.write(
    (edit) => (findGenreByName(edit.library, name) ?? edit.create('genre', { name })).id,
  );
}

/** Another genre's name merges the two, as genres whose names agree are read as one. */
export async function renameGenre(notebook: Notebook, id: string, name: string): Promise<Undo> {
  const { recordIds = [], name: before = name } = findGenre(notebook.getState().library, id) ?? {};
  const nameAll = (text: string): Promise<void> =>
    notebook.write((edit) => {
      for (const recordId of recordIds) edit.update('genre', recordId, { name: text });
    });
  await nameAll(name);
  return () => nameAll(before);
}

/** Its tracks are not written: they read as having no genre, and get it back on Undo. */
export function deleteGenre(notebook: Notebook, id: string): Promise<Undo> {
  const genre = findGenre(notebook.getState().library, id);
  return deleteRecords(notebook, 'genre', genre?.recordIds ?? []);
}
