import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { unsentOf, type Unsent } from '@/services/account/unsent';
import { useAccounts } from '@/state/account';
import { useNotebookState } from '@/state/notebook';
import { useMustSignIn } from '@/state/sync';
import { Button, CheckRow, Dialog, Group, Notice, Text, useAction } from '../ui';

export function SignOutDialog({ email, onClose }: { email: string; onClose(): void }): ReactNode {
  const accounts = useAccounts();
  const { run, busy } = useAction();
  const [erase, setErase] = useState(false);
  const disowned = useMustSignIn();
  const counts = unsentOf(useNotebookState((state) => state));

  const unsent = (Object.keys(counts) as (keyof Unsent)[])
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`account.signOut.${kind}`, { count: counts[kind] }))
    .join(', ');
  const atRisk = unsent !== '' || disowned;
  const erasing = atRisk && erase;

  return (
    <Dialog
      title={t('account.signOut.title')}
      onClose={onClose}
      actions={
        <>
          <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
          <Button
            variant={erasing ? 'danger' : 'primary'}
            label={t(erasing ? 'account.signOut.eraseAction' : 'account.signOut.action')}
            busy={busy}
            onPress={() => run(() => accounts.signOut({ erase: erasing }))}
          />
        </>
      }
    >
      {atRisk ? (
        <>
          <Notice
            tone="warning"
            message={
              unsent ? t('account.signOut.unsent', { unsent }) : t('account.signOut.disowned')
            }
          />
          <Text variant="large" color="secondary">
            {erase ? t('account.signOut.lost') : t('account.signOut.kept', { email })}
          </Text>
          <Group>
            <CheckRow title={t('account.signOut.erase')} checked={erase} onChange={setErase} />
          </Group>
        </>
      ) : (
        <Text variant="large" color="secondary">
          {t('account.signOut.allSent')}
        </Text>
      )}
    </Dialog>
  );
}
