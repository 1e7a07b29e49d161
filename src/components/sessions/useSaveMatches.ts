import { useAction } from '@/components/ui';
import type { PlayedPair } from '@/domain/plays';
import { t } from '@/i18n';
import { deleteMatches, saveMatches } from '@/services/matches';
import { useNotebook } from '@/state/notebook';

interface SaveMatches {
  save(pairs: readonly (PlayedPair & { priority?: number })[]): Promise<boolean>;
  busy: boolean;
}

/** Saves played pairs as matches, all or none, and offers Undo. */
export function useSaveMatches(): SaveMatches {
  const notebook = useNotebook();
  const { run, busy } = useAction();

  const save: SaveMatches['save'] = (pairs) => {
    const done = t('session.transitions.done', { count: pairs.length });
    const matches = pairs.map(({ from, track, priority }) => ({
      fromTrackId: from.id,
      toTrackId: track.id,
      priority,
    }));
    return run(async () => {
      const saved = await saveMatches(notebook, matches);
      return () => deleteMatches(notebook, saved);
    }, done);
  };
  return { save, busy };
}
