import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Column, Group, ListRow } from '@/components/ui';
import { t } from '@/i18n';
import { saveFile } from '@/platform/files';
import { backupFile } from '@/services/export/files';
import { useNotebook } from '@/state/notebook';
import { TaskProgress } from './TaskProgress';
import { useLongTask } from './useLongTask';

export function FilesSection(): ReactNode {
  const notebook = useNotebook();
  const { task, perform } = useLongTask();

  function backUp(): void {
    void perform('backingUp', (progress) =>
      backupFile(notebook.getState().library, notebook.now(), progress).then(saveFile),
    );
  }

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
        onPress={backUp}
      />
      {task && (
        <Column padX="lg" padY="md">
          <TaskProgress task={task} />
        </Column>
      )}
    </Group>
  );
}
