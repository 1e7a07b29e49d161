import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useAction } from '@/components/ui';
import type { Progress } from '@/formats/pacer';
import { CancelledError } from '@/services/notebook';

export interface LongTask {
  stage: 'reading' | 'linking' | 'storing' | 'backingUp';
  /** From 0 to 1. A store of its own, so that only the bar renders as it moves. */
  fraction: StoreApi<number>;
  progress: Required<Progress>;
  cancel(): void;
}

export function createLongTask(stage: LongTask['stage']): LongTask {
  const controller = new AbortController();
  const fraction = createStore(() => 0);
  const progress = {
    signal: controller.signal,
    onProgress: (value: number) => fraction.setState(value),
  };
  return { stage, fraction, progress, cancel: () => controller.abort() };
}

export interface LongTasks {
  task: LongTask | undefined;
  perform(stage: LongTask['stage'], work: (progress: Progress) => Promise<void>): Promise<boolean>;
}

/** `useAction` for work with progress. Leaving the screen cancels it. */
export function useLongTask(): LongTasks {
  const [task, setTask] = useState<LongTask>();
  const { run } = useAction();
  useEffect(() => task?.cancel, [task]);

  const perform: LongTasks['perform'] = (stage, work) =>
    run(() => {
      const started = createLongTask(stage);
      setTask(started);
      return work(started.progress)
        .catch((error: unknown) => {
          throw started.progress.signal.aborted ? new CancelledError() : error;
        })
        .finally(() => setTask(undefined));
    });

  return { task, perform };
}
