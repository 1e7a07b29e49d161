import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { formatDate, formatTime } from '@/i18n/format';
import type { SyncStatus } from '@/services/sync/scheduler';
import { useSyncNow, useSyncStatus } from '@/state/sync';
import { Button, Card, Column, Icon, Row, Text, useAction } from '../ui';
import { SyncProgressBar } from './SyncProgressBar';
import { useSyncSummary } from './useSyncSummary';

function describeLastSync({ caughtUp, syncedAt }: SyncStatus): string {
  if (caughtUp) return t('sync.last.justNow');
  if (!syncedAt) return t('sync.last.never');
  return t('sync.last.at', { date: formatDate(syncedAt), time: formatTime(syncedAt) });
}

export function SyncCard(): ReactNode {
  const { icon, color, label } = useSyncSummary();
  const lastSync = useSyncStatus(describeLastSync);
  const paused = useSyncStatus(({ problem }) => problem === 'signedOut');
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
