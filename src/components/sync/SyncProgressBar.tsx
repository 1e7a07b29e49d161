import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useSyncStatus } from '@/state/sync';
import { Column, ProgressBar, Text } from '../ui';

/** Appears while a large sync runs. */
export function SyncProgressBar(): ReactNode {
  const progress = useSyncStatus((status) => status.progress);
  if (!progress) return null;
  const { direction, done, total } = progress;
  return (
    <Column gap="sm">
      <ProgressBar value={done / total} label={t('sync.badge.syncing')} />
      <Text color="secondary">{t(`sync.progress.${direction}`, { done, total })}</Text>
    </Column>
  );
}
