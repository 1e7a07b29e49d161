import type { ReactNode } from 'react';
import { attempt, IconButton, ListRow, Pill } from '@/components/ui';
import { daysLeft, type RecentlyDeleted } from '@/domain/deleted';
import { t } from '@/i18n';
import { joinFacts } from '@/i18n/format';
import { restoreRecord } from '@/services/deleting';
import { useFromLibrary, useNotebook } from '@/state/notebook';
import { deletedName } from './deletedName';

interface DeletedRowProps {
  item: RecentlyDeleted;
  onErase(): void;
}

export function DeletedRow({ item, onErase }: DeletedRowProps): ReactNode {
  const notebook = useNotebook();
  const name = useFromLibrary((library) => deletedName(library, item));
  const restore = (): Promise<void> => restoreRecord(notebook, item.entity, item.payload.id);
  return (
    <ListRow
      testID="deleted-row"
      title={joinFacts(name, item.entity === 'track' && item.payload.artist)}
      subtitle={joinFacts(
        t(`deleted.kind.${item.entity}`),
        t('deleted.daysLeft', { count: daysLeft(item, notebook.now()) }),
      )}
      trailing={
        <>
          <Pill
            color="accent"
            label={t('common.restore')}
            aria-label={t('common.restoreNamed', { name })}
            onPress={() => attempt(restore, t('deleted.restored', { name }))}
          />
          <IconButton
            icon="trash-outline"
            color="clash"
            label={t('deleted.foreverNamed', { name })}
            onPress={onErase}
          />
        </>
      }
    />
  );
}
