import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useSyncNow, useMustSignIn } from '@/state/sync';
import { Button, Card, Column, Icon, Row, Text, useAction } from '../ui';
import { SyncProgressBar } from './SyncProgressBar';
import { useLastSync } from './useLastSync';
import { useSyncSummary } from './useSyncSummary';

export function SyncCard(): ReactNode {
  const { icon, color, label } = useSyncSummary();
  const lastSync = useLastSync();
  const paused = useMustSignIn();
  const syncNow = useSyncNow();
  const { run, busy } = useAction();

  return (
    <Card gap="lg" padY="lg">
      <Row gap="md">
        <Icon name={icon} size={30} color={color ?? 'accent'} />
        <Column fill>
          <Text variant="figure" testID="sync-state">
            {label}
          </Text>
          <Text color="secondary">{lastSync}</Text>
        </Column>
      </Row>
      <SyncProgressBar />
      {paused ? (
        <Button label={t('account.signInAgain')} onPress={() => router.push('/sign-in')} />
      ) : (
        <Button
          variant="tonal"
          icon="sync"
          label={t('sync.syncNow')}
          busy={busy}
          onPress={() => run(syncNow)}
        />
      )}
    </Card>
  );
}
