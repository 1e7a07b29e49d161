import { findLive } from '@/domain/library';
import { MAX_LENGTH, type DjSet } from '@/domain/records';
import { placeSteps, type LooseStep } from '@/domain/sets';
import { cutText } from '@/domain/text';
import { MissingRecordError, type Edit, type Fields, type Notebook } from './notebook';

export interface NewSet extends Pick<DjSet, 'name' | 'bpmTolerance'> {
  /** At least one. A step needs only its `trackId`. */
  steps: readonly LooseStep[];
}

/** A set's stored fields, with each step labelled by the matches saved at this moment. */
export function setFields(edit: Edit, { name, bpmTolerance, steps }: NewSet): Fields<'set'> {
  const stored = placeSteps(edit.library, steps, bpmTolerance).map(({ step, ref, arrival }) => ({
    id: step.id ?? edit.newId(),
    trackId: ref.track.id,
    origin: arrival?.origin ?? 'manual',
    ...(step.note ? { note: step.note } : {}),
  }));
  return { name, bpmTolerance, startTrackId: stored[0]?.trackId ?? '', steps: stored };
}

export function saveSet(notebook: Notebook, set: NewSet): Promise<DjSet> {
  return notebook.write((edit) => edit.create('set', setFields(edit, set)));
}

export function renameSet(notebook: Notebook, id: string, name: string): Promise<DjSet> {
  return notebook.write((edit) => edit.update('set', id, { name }));
}

export function duplicateSet(notebook: Notebook, id: string, name: string): Promise<DjSet> {
  return notebook.write((edit) => {
    const original = findLive(edit.library, 'set', id);
    if (!original) throw new MissingRecordError('set', id);
    const copy = {
      name: cutText(name, MAX_LENGTH.name),
      bpmTolerance: original.bpmTolerance,
      steps: original.steps.map((step) => ({ ...step, id: edit.newId() })),
    };
    return edit.create('set', setFields(edit, copy));
  });
}
