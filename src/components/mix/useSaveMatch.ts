import { attempt } from '@/components/ui';
import { t } from '@/i18n';
import { deleteMatches, saveMatch } from '@/services/matches';
import { useNotebook } from '@/state/notebook';

/** Saves a pair in one tap, and offers Undo. */
export function useSaveMatch(): (fromTrackId: string, toTrackId: string) => Promise<boolean> {
  const notebook = useNotebook();
  return (fromTrackId, toTrackId) =>
    attempt(async () => {
      const match = await saveMatch(notebook, { fromTrackId, toTrackId });
      return () => deleteMatches(notebook, [match]);
    }, t('mix.saved'));
}
