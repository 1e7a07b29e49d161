import { findLive } from '@/domain/library';
import type { Plan } from '@/domain/planner/plan';
import type { DjSet } from '@/domain/records';
import { isEditOf, setDraftSchema, type Generation, type SetDraft } from '@/domain/setDraft';
import { SET_LENGTH_RANGE } from '@/domain/sets';
import { resolveTrackId } from '@/domain/tracks';
import type { Undo } from './deleting';
import { MissingRecordError, type Edit, type Notebook, type Slot } from './notebook';
import { setFields } from './sets';

export const SET_DRAFT: Slot<SetDraft> = { key: 'draft:set', schema: setDraftSchema };

export function openDraft(edit: Edit): SetDraft {
  const draft = edit.get(SET_DRAFT);
  if (!draft) throw new MissingRecordError('set', SET_DRAFT.key);
  return draft;
}

async function replaceDraft(
  notebook: Notebook,
  replacement: (current: SetDraft | undefined, edit: Edit) => SetDraft | undefined,
): Promise<Undo> {
  const replaced = await notebook.write((edit) => {
    const current = edit.get(SET_DRAFT);
    edit.set(SET_DRAFT, replacement(current, edit));
    return current;
  });
  return () => notebook.write((edit) => edit.set(SET_DRAFT, replaced));
}

/** Puts a plan in the draft. A track that stays in the set keeps its note and its lock. */
export function adoptPlan(notebook: Notebook, generation: Generation, plan: Plan): Promise<Undo> {
  const { brief, from } = generation;
  return replaceDraft(notebook, (current, edit) => {
    const old = current?.steps ?? [];
    const byTrack = new Map(
      old
        .slice(from)
        .reverse()
        .map((step) => [resolveTrackId(edit.library, step.trackId), step]),
    );
    const steps = [
      ...old.slice(0, from),
      ...plan.tracks.map(({ id }) => byTrack.get(id) ?? { id: edit.newId(), trackId: id }),
    ];
    // From another start track it is another set, which must not be saved over the first.
    const source = steps[0]?.id === old[0]?.id ? current?.source : undefined;
    return { source, brief, steps, outcome: { from, stop: plan.stop, caveats: plan.caveats } };
  });
}

export function reopenSet(notebook: Notebook, set: DjSet): Promise<Undo> {
  const { min, max } = SET_LENGTH_RANGE;
  const amount = Math.min(max, Math.max(min, set.steps.length));
  return replaceDraft(notebook, () => ({
    source: set,
    steps: set.steps,
    brief: { mode: 'stepByStep', length: { unit: 'tracks', amount }, tolerance: set.bpmTolerance },
  }));
}

export function discardDraft(notebook: Notebook): Promise<Undo> {
  return replaceDraft(notebook, () => undefined);
}

/** Saves over the set that the draft was opened from, unless `asNew` or that set has changed. */
export function saveDraft(notebook: Notebook, name: string, asNew = false): Promise<DjSet> {
  return notebook.write((edit) => {
    const draft = openDraft(edit);
    const { source, brief, steps } = draft;
    const fields = setFields(edit, { name, bpmTolerance: brief.tolerance, steps });
    const original = source && !asNew && findLive(edit.library, 'set', source.id);
    edit.set(SET_DRAFT, undefined);
    return original && isEditOf(draft, original)
      ? edit.update('set', original.id, fields)
      : edit.create('set', fields);
  });
}
