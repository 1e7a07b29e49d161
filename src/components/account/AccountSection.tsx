import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { joinFacts } from '@/i18n/format';
import { useAccount } from '@/state/account';
import { useLastSync } from '../sync/useLastSync';
import { useSyncSummary } from '../sync/useSyncSummary';
import { Column, Group, ListRow } from '../ui';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { OldCopyOffer } from './OldCopyOffer';
import { SignOutDialog } from './SignOutDialog';

function SignedIn({ email }: { email: string }): ReactNode {
  const { icon, color, label } = useSyncSummary();
  const lastSync = useLastSync();
  const [dialog, setDialog] = useState<'signOut' | 'delete'>();
  const close = (): void => setDialog(undefined);
  return (
    <Column gap="md">
      <Group title={t('account.section')}>
        <ListRow icon="person-circle-outline" title={email} />
        <ListRow
          chevron
          icon={icon}
          iconColor={color}
          title={t('sync.status')}
          subtitle={joinFacts(label, lastSync)}
          onPress={() => router.push('/settings/sync')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.action')}
          onPress={() => setDialog('signOut')}
        />
        <ListRow
          icon="person-remove-outline"
          color="clash"
          title={t('account.delete.action')}
          onPress={() => setDialog('delete')}
        />
      </Group>
      <OldCopyOffer />
      {dialog === 'signOut' && <SignOutDialog email={email} onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog email={email} onClose={close} />}
    </Column>
  );
}

export function AccountSection(): ReactNode {
  const account = useAccount();
  if (account) return <SignedIn email={account.email} />;
  return (
    <Group title={t('account.section')}>
      <ListRow
        chevron
        icon="person-circle-outline"
        title={t('account.signIn')}
        subtitle={t('account.signInHint')}
        onPress={() => router.push('/sign-in')}
      />
    </Group>
  );
}
