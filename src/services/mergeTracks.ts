import { findLive } from '@/domain/library';
import { MAX_LENGTH } from '@/domain/records';
import { fitsLength } from '@/domain/text';
import { planMerge, type MergePlan, type Revision } from '@/domain/trackMerge';
import type { Undo } from './deleting';
import type { Edit, Notebook } from './notebook';

/** The tracks' notes would not fit in one field, and a merge cuts none. Nothing was stored. */
export class NotesTooLongError extends Error {}

function applyMerge(edit: Edit, { survivors, transitions, absorbed }: MergePlan): void {
  const notes = [
    ...survivors.map(({ patch }) => patch.notes),
    ...transitions.map(({ patch }) => patch.note),
  ];
  if (notes.some((note = '') => !fitsLength(note, MAX_LENGTH.note))) throw new NotesTooLongError();

  for (const { record, patch } of survivors) edit.update('track', record.id, patch);
  for (const { record, patch } of transitions) edit.update('transition', record.id, patch);
  for (const { track, into } of absorbed) {
    edit.update('track', track.id, { mergedInto: into });
    edit.erase('track', track.id, { keepName: true });
  }
}

function valuesBefore<R>({ record, patch }: Revision<R>): Partial<R> {
  const fields = Object.keys(patch) as (keyof R)[];
  return Object.fromEntries(fields.map((field) => [field, record[field]])) as Partial<R>;
}

function revertMerge(edit: Edit, { survivors, transitions, absorbed }: MergePlan): void {
  for (const track of survivors) edit.update('track', track.record.id, valuesBefore(track));
  for (const match of transitions) edit.update('transition', match.record.id, valuesBefore(match));
  for (const { track } of absorbed) edit.create('track', track, track.id);
}

/** Makes one track of each group of ids. */
export async function mergeTracks(
  notebook: Notebook,
  groups: readonly (readonly string[])[],
): Promise<Undo> {
  const applied = await notebook.write((edit) => {
    const live = groups.map((ids) =>
      ids.flatMap((id) => findLive(edit.library, 'track', id) ?? []),
    );
    const plan = planMerge(edit.library, live);
    applyMerge(edit, plan);
    return plan;
  });
  return () => notebook.write((edit) => revertMerge(edit, applied), { undo: true });
}
