import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { ExportDialog } from '@/components/transfer/ExportDialog';
import { IconButton, MenuButton, PromptDialog, showToast } from '@/components/ui';
import { nameSchema } from '@/domain/records';
import type { SessionLog } from '@/domain/sessions';
import { t } from '@/i18n';
import { nameSession, saveSessionAsSet } from '@/services/sessionHistory';
import { useNotebook } from '@/state/notebook';
import { useTolerance } from '@/state/preferences';
import { sessionTitle } from './describeSession';
import { useDeleteSession } from './useDeleteSession';

interface SessionToolsProps {
  log: SessionLog;
  onRemovePlays(): void;
  onDeleted(): void;
}

const nameOrNothing = z.string().trim().pipe(z.literal('').or(nameSchema));

/** Export and the menu of a session's top bar, with their dialogs. */
export function SessionTools({ log, onRemovePlays, onDeleted }: SessionToolsProps): ReactNode {
  const notebook = useNotebook();
  const tolerance = useTolerance();
  const deleteSession = useDeleteSession();
  const [dialog, setDialog] = useState<'export' | 'name' | 'set'>();
  const closeDialog = (): void => setDialog(undefined);
  const { session } = log;
  const hasPlays = log.entries.length > 0;

  async function saveAsSet(name: string): Promise<void> {
    const { id } = await saveSessionAsSet(notebook, log, { name, bpmTolerance: tolerance });
    const onPress = (): void => router.push(`/library/set/${id}`, { withAnchor: true });
    showToast({ message: t('session.setSaved'), action: { label: t('session.openSet'), onPress } });
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('common.export')}
        onPress={() => setDialog('export')}
      />
      <MenuButton
        title={sessionTitle(session)}
        items={[
          { label: t('session.name'), icon: 'create-outline', onPress: () => setDialog('name') },
          hasPlays && {
            label: t('session.saveAsSet'),
            icon: 'git-commit-outline',
            onPress: () => setDialog('set'),
          },
          hasPlays && {
            label: t('session.editPlays'),
            icon: 'remove-circle-outline',
            onPress: onRemovePlays,
          },
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            danger: true,
            onPress: async () => (await deleteSession(session)) && onDeleted(),
          },
        ]}
      />
      {dialog === 'export' && (
        <ExportDialog entity="session" id={session.id} onClose={closeDialog} />
      )}
      {dialog === 'name' && (
        <PromptDialog
          title={t('session.name')}
          placeholder={t('session.namePlaceholder')}
          initialValue={session.name}
          schema={nameOrNothing}
          onSubmit={(name) => nameSession(notebook, session.id, name)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'set' && (
        <PromptDialog
          title={t('session.saveAsSet')}
          initialValue={sessionTitle(session)}
          onSubmit={saveAsSet}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
