import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { useAccounts, useHasOldCopy } from '@/state/account';
import { Button, ConfirmDialog, Notice, useAction } from '../ui';

export function OldCopyOffer(): ReactNode {
  const accounts = useAccounts();
  const { run, busy } = useAction();
  const [confirming, setConfirming] = useState(false);
  if (!useHasOldCopy()) return null;

  return (
    <Notice tone="warning" message={t('account.oldCopy.offer')}>
      <Button
        variant="plain"
        label={t('account.oldCopy.erase')}
        onPress={() => setConfirming(true)}
      />
      <Button
        label={t('account.oldCopy.upload')}
        busy={busy}
        onPress={() => run(() => accounts.settleOldCopy('upload'))}
      />
      <ConfirmDialog
        visible={confirming}
        title={t('account.oldCopy.confirmTitle')}
        body={t('account.oldCopy.confirmBody')}
        confirmLabel={t('account.oldCopy.erase')}
        onConfirm={() => accounts.settleOldCopy('erase')}
        onClose={() => setConfirming(false)}
      />
    </Notice>
  );
}
