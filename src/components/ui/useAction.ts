import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { t } from '@/i18n';
import { describeFailure } from '@/i18n/problems';
import type { Undo } from '@/services/deleting';
import { CancelledError, LimitError } from '@/services/notebook';
import { showToast } from './toast';

const SPINNER_DELAY_MS = 200;

export interface Action {
  /**
   * Runs `work` unless the last one is still running, and tells whether it succeeded.
   * `done` is shown afterwards, with Undo if `work` returned an `Undo`.
   */
  run(work: () => unknown, done?: string): Promise<boolean>;
  busy: boolean;
}

function reportFailure(error: unknown): void {
  if (error instanceof CancelledError) return;
  if (error instanceof LimitError) router.navigate(`/paywall?limit=${error.entity}`);
  else showToast({ message: describeFailure(error), error: true });
}

/** `Action.run` without the guard, for work that may overlap, such as moving rows. */
export async function attempt(work: () => unknown, done?: string): Promise<boolean> {
  try {
    const result = await work();
    const undo = typeof result === 'function' ? (result as Undo) : undefined;
    const action = undo && { label: t('common.undo'), onPress: () => attempt(undo) };
    if (done !== undefined) showToast({ message: done, action });
    return true;
  } catch (error) {
    reportFailure(error);
    return false;
  }
}

/** How every control runs a write: a free limit opens the Paywall, and any failure is shown. */
export function useAction(): Action {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(work: () => unknown, done?: string): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    // Most writes end sooner than this, and so cost no spinner and no extra render.
    const spinner = setTimeout(() => setBusy(true), SPINNER_DELAY_MS);
    const succeeded = await attempt(work, done);
    clearTimeout(spinner);
    running.current = false;
    setBusy(false);
    return succeeded;
  }

  return { run, busy };
}
