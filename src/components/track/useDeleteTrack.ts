import { attempt } from '@/components/ui';
import type { Track } from '@/domain/records';
import { t } from '@/i18n';
import { deleteRecords } from '@/services/deleting';
import { useNotebook } from '@/state/notebook';

/** Deletes at once, offers Undo, and tells whether it succeeded. */
export function useDeleteTrack(): (track: Track) => Promise<boolean> {
  const notebook = useNotebook();
  return ({ id, title }) =>
    attempt(
      () => deleteRecords(notebook, 'track', [id]),
      t('common.deletedNamed', { name: title }),
    );
}
