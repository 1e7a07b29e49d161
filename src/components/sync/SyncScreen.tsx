import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { UNREADABLE } from '@/services/sync/slots';
import { useAccount } from '@/state/account';
import { useSlot } from '@/state/notebook';
import { Button, EmptyState, goBack, Heading, Notice, Screen, Scroll, TopBar } from '../ui';
import { FailedChanges } from './FailedChanges';
import { ReplacedEdits } from './ReplacedEdits';
import { SyncCard } from './SyncCard';
import { SyncProblemNotice } from './SyncProblemNotice';

export function SyncScreen(): ReactNode {
  const account = useAccount();
  const unreadable = useSlot(UNREADABLE) ?? 0;
  return (
    <Screen narrow title={t('sync.status')}>
      <TopBar onBack={() => goBack('/settings')} />
      <Scroll form>
        <Heading title={t('sync.status')} subtitle={account?.email} />
        {account ? (
          <>
            <SyncCard />
            <SyncProblemNotice />
            {unreadable > 0 && <Notice message={t('sync.unreadable', { count: unreadable })} />}
            <FailedChanges />
            <ReplacedEdits />
          </>
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            title={t('sync.signedOut')}
            body={t('account.signInLead')}
          >
            <Button label={t('account.signIn')} onPress={() => router.push('/sign-in')} />
          </EmptyState>
        )}
      </Scroll>
    </Screen>
  );
}
