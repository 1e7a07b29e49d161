import { attempt } from '@/components/ui';
import type { Session } from '@/domain/records';
import { t } from '@/i18n';
import { deleteRecords } from '@/services/deleting';
import { useNotebook } from '@/state/notebook';
import { sessionTitle } from './describeSession';

export function useDeleteSession(): (session: Session) => Promise<boolean> {
  const notebook = useNotebook();
  return (session) =>
    attempt(
      () => deleteRecords(notebook, 'session', [session.id]),
      t('common.deletedNamed', { name: sessionTitle(session) }),
    );
}
