import { useRef } from 'react';
import { showToast, useAction } from '@/components/ui';
import { planSet, type Plan } from '@/domain/planner/plan';
import type { PlanRequest } from '@/domain/planner/request';
import { planRequest, type Generation, type SetDraft } from '@/domain/setDraft';
import { t } from '@/i18n';
import { CancelledError } from '@/services/notebook';
import { adoptPlan } from '@/services/setDraft';
import { useNotebook } from '@/state/notebook';
import { usePacedWork, type PacedWork } from '@/state/usePacedWork';

export interface Generator extends Omit<PacedWork, 'start'> {
  /** Each tells whether the draft was replaced, and offers Undo if there was one. */
  generate(generation: Generation): Promise<boolean>;
  anotherTake(generation: Generation): Promise<boolean>;
}

const TAKES_REMEMBERED = 4;

export function useGenerator(draft: SetDraft | undefined): Generator {
  const notebook = useNotebook();
  const { run } = useAction();
  const { start, cancel, progress } = usePacedWork();
  const takes = useRef<string[][]>([]);
  const steps = draft?.steps ?? [];
  const done = draft && t('build.regenerated');

  function plan(generation: Generation, earlierTakes?: PlanRequest['earlierTakes']): Promise<Plan> {
    const { library } = notebook.getState();
    const request = { ...planRequest(library, generation, steps), earlierTakes };
    return start((pace) => planSet(library, generation.brief.mode, request, pace));
  }

  const generate: Generator['generate'] = (generation) =>
    run(async () => {
      takes.current = [];
      return adoptPlan(notebook, generation, await plan(generation));
    }, done);

  const anotherTake: Generator['anotherTake'] = (generation) =>
    run(async () => {
      const current = steps.slice(generation.from).map(({ trackId }) => trackId);
      takes.current = [current, ...takes.current].slice(0, TAKES_REMEMBERED);
      const take = await plan(generation, takes.current);
      if (take.tracks.map(({ id }) => id).join() !== current.join()) {
        return adoptPlan(notebook, generation, take);
      }
      showToast({ message: t('build.noOtherTake') });
      throw new CancelledError();
    }, done);

  return { generate, anotherTake, cancel, progress };
}
