import { useState, type ReactNode } from 'react';
import { Button, Column, goBack, IconButton, Notice, Screen, TopBar } from '@/components/ui';
import { t } from '@/i18n';
import type { ImportPlan } from '@/services/import/plan';
import { storeImport, type ImportResult } from '@/services/import/store';
import { useNotebook } from '@/state/notebook';
import { DropTarget } from './DropTarget';
import { ImportDone } from './ImportDone';
import { ImportPreview } from './ImportPreview';
import { ImportStart } from './ImportStart';
import { TaskProgress } from '../TaskProgress';
import { useLongTask } from '../useLongTask';
import { usePickedFiles } from './usePickedFiles';

export function ImportScreen(): ReactNode {
  const notebook = useNotebook();
  const { task, perform } = useLongTask();
  const picked = usePickedFiles(perform);
  const [result, setResult] = useState<ImportResult>();
  const previewing = picked.files.length > 0;

  function store(plan: ImportPlan): void {
    void perform('storing', async (progress) => {
      setResult(await storeImport(notebook, plan, progress));
      picked.remove(picked.files);
    });
  }

  function stage(): ReactNode {
    if (previewing) return <ImportPreview picked={picked} task={task} onImport={store} />;
    if (task) return <TaskProgress centred task={task} />;
    if (result) return <ImportDone result={result} onAgain={() => setResult(undefined)} />;
    return <ImportStart onPick={picked.pick} />;
  }

  return (
    <Screen title={t('transfer.import.title')}>
      <TopBar modal title={t('transfer.import.title')} onBack={() => goBack()}>
        {previewing && (
          <IconButton
            icon="add"
            label={t('transfer.import.addFiles')}
            disabled={!!task}
            onPress={picked.pick}
          />
        )}
      </TopBar>
      {picked.pickerFailed && (
        <Column padX="lg" padY="sm">
          <Notice tone="error" message={t('transfer.start.pickerFailed')}>
            <Button variant="tonal" label={t('common.retry')} onPress={picked.pick} />
          </Notice>
        </Column>
      )}
      {stage()}
      {picked.hovering && !task && <DropTarget />}
    </Screen>
  );
}
