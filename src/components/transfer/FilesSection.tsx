import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group, ListRow, useAction } from '@/components/ui';
import { t } from '@/i18n';
import { saveFile } from '@/platform/files';
import { backupFile } from '@/services/export/files';
import { useNotebook } from '@/state/notebook';

export function FilesSection(): ReactNode {
  const notebook = useNotebook();
  const { run } = useAction();
  return (
    <Group title={t('transfer.settings.title')}>
      <ListRow
        chevron
        icon="download-outline"
        title={t('transfer.import.title')}
        subtitle={t('transfer.settings.importHint')}
        onPress={() => router.push('/import')}
      />
      <ListRow
        icon="share-outline"
        title={t('transfer.settings.backup')}
        subtitle={t('transfer.settings.backupHint')}
        onPress={() => run(() => saveFile(backupFile(notebook.getState().library, notebook.now())))}
      />
    </Group>
  );
}
