import { useEffect, useState } from 'react';
import { attempt } from '@/components/ui';
import { createPacer } from '@/formats/pacer';
import { DEFAULT_CHOICES, NO_CORRECTIONS, type Choices } from '@/services/import/choices';
import type { Contents, ListItem, TrackItem } from '@/services/import/contents';
import { linkFiles, type Links } from '@/services/import/link';
import { planImport, type ImportPlan } from '@/services/import/plan';
import { useLibrary, useNotebook } from '@/state/notebook';

/** The plan for the picked files, and every way in which the user can change it. */
export interface Preview {
  plan: ImportPlan;
  /** The files or corrections have changed, and the plan is about to follow. */
  stale: boolean;
  choose(choices: Partial<Choices>): void;
  /** Forgets every tick. */
  startFrom(ticked: 'everything' | 'nothing'): void;
  tick(items: readonly (TrackItem | ListItem)[], ticked: boolean): void;
  edit(item: TrackItem, edited: TrackItem): void;
  keepBoth(item: TrackItem, keep: boolean): void;
  takeAsHistory(item: ListItem, asHistory: boolean): void;
}

function withEntries<K, V>(map: ReadonlyMap<K, V>, keys: readonly K[], value: V): Map<K, V> {
  return keys.reduce((next, key) => next.set(key, value), new Map(map));
}

/** Gives nothing until the files have first been compared with the library. */
export function usePreview(
  files: readonly Contents[],
  onProgress: (fraction: number) => void,
): Preview | undefined {
  const { newId } = useNotebook();
  const library = useLibrary();
  const [corrections, setCorrections] = useState(NO_CORRECTIONS);
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [links, setLinks] = useState<Links>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const pace = createPacer({ signal, onProgress });
    void attempt(() =>
      linkFiles(files, { library, corrections, newId, pace }).then(
        (linked) => signal.aborted || setLinks(linked),
        (error: unknown) => signal.aborted || Promise.reject(error),
      ),
    );
    return () => controller.abort();
  }, [files, library, corrections, newId, onProgress]);

  const plan = links && planImport(links, choices);
  if (!plan) return undefined;
  return {
    plan,
    stale: plan.links.files !== files || plan.links.corrections !== corrections,
    choose: (changed) => setChoices((old) => ({ ...old, ...changed })),
    startFrom: (ticked) =>
      setChoices((old) => ({ ...old, everything: ticked === 'everything', ticks: new Map() })),
    tick: (items, ticked) =>
      setChoices((old) => ({ ...old, ticks: withEntries(old.ticks, items, ticked) })),
    edit: (item, edited) =>
      setCorrections((old) => ({ ...old, edits: withEntries(old.edits, [item], edited) })),
    keepBoth: (item, keep) =>
      setCorrections((old) => ({ ...old, keepBoth: withEntries(old.keepBoth, [item], keep) })),
    takeAsHistory: (item, asHistory) =>
      setCorrections((old) => ({
        ...old,
        asHistory: withEntries(old.asHistory, [item], asHistory),
      })),
  };
}
