import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { Text } from './Text';
import { useAction } from './useAction';

interface ConfirmDialogProps extends Pick<DialogProps, 'visible' | 'title' | 'onClose'> {
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog closes once this has succeeded. */
  onConfirm(): unknown;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { body, confirmLabel, cancelLabel, onConfirm, ...dialog } = props;
  const { run, busy } = useAction();

  async function confirm(): Promise<void> {
    if (await run(onConfirm)) dialog.onClose();
  }

  return (
    <Dialog
      {...dialog}
      actions={
        <>
          <Button
            variant="plain"
            label={cancelLabel ?? t('common.cancel')}
            onPress={dialog.onClose}
          />
          <Button variant="danger" label={confirmLabel} busy={busy} onPress={confirm} />
        </>
      }
    >
      <Text variant="large" color="secondary">
        {body}
      </Text>
    </Dialog>
  );
}
