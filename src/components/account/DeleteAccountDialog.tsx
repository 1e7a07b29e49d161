import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { useAccounts } from '@/state/account';
import { usePlan } from '@/state/notebook';
import { Button, Dialog, Notice, showToast, Text } from '../ui';
import { CodeForm } from './CodeForm';
import { useServerCall } from './useServerCall';

interface DeleteAccountDialogProps {
  email: string;
  onClose(): void;
}

export function DeleteAccountDialog({ email, onClose }: DeleteAccountDialogProps): ReactNode {
  const accounts = useAccounts();
  const plan = usePlan();
  const { call, busy, error } = useServerCall();
  const [codeSent, setCodeSent] = useState(false);

  async function deleteAccount(code: string): Promise<void> {
    await accounts.deleteAccount(code);
    showToast({ message: t('account.delete.done') });
  }

  return (
    <Dialog title={t('account.delete.title')} sticky={codeSent} onClose={onClose}>
      <Text variant="large" color="secondary">
        {t('account.delete.body')}
      </Text>
      {plan === 'pro' && !codeSent && (
        <Notice tone="warning" message={t('account.delete.subscription')} />
      )}
      <Text variant="large">
        {t(codeSent ? 'account.delete.enterCode' : 'account.delete.askCode', { email })}
      </Text>
      {error !== undefined && <Notice tone="error" message={error} />}
      {codeSent ? (
        <CodeForm
          dangerous
          email={email}
          submitLabel={t('account.delete.confirm')}
          onSubmit={deleteAccount}
        />
      ) : (
        <Button
          variant="danger"
          label={t('account.email.send')}
          busy={busy}
          onPress={() => call(() => accounts.requestCode(email).then(() => setCodeSent(true)))}
        />
      )}
    </Dialog>
  );
}
