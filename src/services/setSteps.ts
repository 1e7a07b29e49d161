import { findLive } from '@/domain/library';
import { moveItem } from '@/domain/moveItem';
import type { DraftStep } from '@/domain/setDraft';
import type { Undo } from './deleting';
import { MissingRecordError, type Notebook } from './notebook';
import { openDraft, SET_DRAFT } from './setDraft';
import { setFields } from './sets';

type StepsChange = (steps: readonly DraftStep[]) => DraftStep[];

/** The edits that a saved set and the draft have in common. */
export interface StepEditor {
  move(from: number, to: number): Promise<void>;
  insert(at: number, trackId: string): Promise<void>;
  update(stepId: string, patch: Pick<DraftStep, 'note' | 'locked'>): Promise<void>;
  /** The step keeps its place, its note and its lock. */
  swap(step: DraftStep, trackId: string): Promise<Undo>;
  remove(step: DraftStep, at: number): Promise<Undo>;
}

function stepEditor(notebook: Notebook, apply: (change: StepsChange) => Promise<void>): StepEditor {
  const put = (step: DraftStep, at: number): Promise<void> =>
    apply((steps) => [...steps.slice(0, at), step, ...steps.slice(at)]);
  const update = (stepId: string, patch: Partial<DraftStep>): Promise<void> =>
    apply((steps) => steps.map((step) => (step.id === stepId ? { ...step, ...patch } : step)));

  return {
    update,
    move: (from, to) => apply((steps) => moveItem(steps, from, to)),
    insert: (at, trackId) => put({ id: notebook.newId(), trackId }, at),
    async swap(step, trackId) {
      await update(step.id, { trackId });
      return () => update(step.id, { trackId: step.trackId });
    },
    async remove(step, at) {
      await apply((steps) => steps.filter(({ id }) => id !== step.id));
      return () => put(step, at);
    },
  };
}

export function savedSetEditor(notebook: Notebook, id: string): StepEditor {
  return stepEditor(notebook, (change) =>
    notebook.write((edit) => {
      const set = findLive(edit.library, 'set', id);
      if (!set) throw new MissingRecordError('set', id);
      edit.update('set', id, setFields(edit, { ...set, steps: change(set.steps) }));
    }),
  );
}

const trackOrder = (steps: readonly DraftStep[]): string =>
  steps.map(({ trackId }) => trackId).join();

export function draftEditor(notebook: Notebook): StepEditor {
  return stepEditor(notebook, (change) =>
    notebook.write((edit) => {
      const draft = openDraft(edit);
      const steps = change(draft.steps);
      const outcome = trackOrder(steps) === trackOrder(draft.steps) ? draft.outcome : undefined;
      edit.set(SET_DRAFT, { ...draft, steps, outcome });
    }),
  );
}
