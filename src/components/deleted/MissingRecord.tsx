import type { ReactNode } from 'react';
import { Button, EmptyState, Scroll, useAction } from '@/components/ui';
import type { RecentlyDeleted } from '@/domain/deleted';
import { findRecord } from '@/domain/library';
import { t } from '@/i18n';
import { restoreRecord } from '@/services/deleting';
import { useFromLibrary, useNotebook } from '@/state/notebook';

interface MissingRecordProps {
  entity: Exclude<RecentlyDeleted['entity'], 'transition'>;
  id: string;
}

/** What a detail pane shows for a record that is not live, with Restore while that can be done. */
export function MissingRecord({ entity, id }: MissingRecordProps): ReactNode {
  const notebook = useNotebook();
  const restorable = useFromLibrary((library) => findRecord(library, entity, id) !== undefined);
  const { run, busy } = useAction();
  return (
    <Scroll>
      <EmptyState
        icon="trash-outline"
        title={t(`deleted.missing.${entity}`)}
        body={restorable ? t('deleted.missing.restorable') : t('deleted.missing.gone')}
      >
        {restorable && (
          <Button
            label={t('common.restore')}
            busy={busy}
            onPress={() => run(() => restoreRecord(notebook, entity, id))}
          />
        )}
      </EmptyState>
    </Scroll>
  );
}
