import { useState, type ReactNode } from 'react';
import {
  attempt,
  Button,
  Dialog,
  MenuButton,
  PromptDialog,
  Text,
  useOpenTab,
} from '@/components/ui';
import type { DjSet } from '@/domain/records';
import { isEditOf } from '@/domain/setDraft';
import { t } from '@/i18n';
import { deleteRecords } from '@/services/deleting';
import { reopenSet, SET_DRAFT } from '@/services/setDraft';
import { duplicateSet, renameSet } from '@/services/sets';
import { useNotebook, useSlot } from '@/state/notebook';

export function SetMenu({ set, onDeleted }: { set: DjSet; onDeleted(): void }): ReactNode {
  const notebook = useNotebook();
  const openTab = useOpenTab();
  const draft = useSlot(SET_DRAFT);
  const [dialog, setDialog] = useState<'rename' | 'draftInTheWay'>();
  const closeDialog = (): void => setDialog(undefined);
  const { id, name } = set;
  const copyName = t('set.copyName', { name });

  function showDraft(): void {
    closeDialog();
    openTab('build');
  }

  async function reopen(): Promise<void> {
    if (await attempt(() => reopenSet(notebook, set))) showDraft();
  }

  function edit(): unknown {
    if (!draft) return reopen();
    return isEditOf(draft, set) ? showDraft() : setDialog('draftInTheWay');
  }

  async function duplicate(): Promise<unknown> {
    const copy = await duplicateSet(notebook, id, copyName);
    return () => deleteRecords(notebook, 'set', [copy.id]);
  }

  async function remove(): Promise<void> {
    const done = t('common.deletedNamed', { name });
    if (await attempt(() => deleteRecords(notebook, 'set', [id]), done)) onDeleted();
  }

  return (
    <>
      <MenuButton
        title={name}
        items={[
          {
            icon: 'color-wand-outline',
            label: t('set.edit'),
            hint: t('set.editHint'),
            onPress: edit,
          },
          { icon: 'create-outline', label: t('common.rename'), onPress: () => setDialog('rename') },
          {
            icon: 'copy-outline',
            label: t('common.duplicate'),
            onPress: () => attempt(duplicate, t('set.duplicated', { name: copyName })),
          },
          { icon: 'trash-outline', label: t('common.delete'), danger: true, onPress: remove },
        ]}
      />
      {dialog === 'rename' && (
        <PromptDialog
          title={t('set.rename')}
          initialValue={name}
          onSubmit={(text) => renameSet(notebook, id, text)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'draftInTheWay' && (
        <Dialog
          title={t('set.draftInTheWay.title')}
          onClose={closeDialog}
          actions={
            <>
              <Button variant="plain" label={t('set.draftInTheWay.show')} onPress={showDraft} />
              <Button variant="danger" label={t('set.draftInTheWay.replace')} onPress={reopen} />
            </>
          }
        >
          <Text variant="large" color="secondary">
            {t('set.draftInTheWay.body', { name })}
          </Text>
        </Dialog>
      )}
    </>
  );
}
