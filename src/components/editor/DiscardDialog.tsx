import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui';
import { t } from '@/i18n';

export function DiscardDialog(props: { onDiscard(): void; onClose(): void }): ReactNode {
  return (
    <ConfirmDialog
      title={t('track.editor.discardTitle')}
      body={t('track.editor.discardBody')}
      confirmLabel={t('track.editor.discard')}
      cancelLabel={t('track.editor.keepEditing')}
      onConfirm={props.onDiscard}
      onClose={props.onClose}
    />
  );
}
