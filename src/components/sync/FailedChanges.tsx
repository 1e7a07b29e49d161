import type { ReactNode } from 'react';
import type { Failure } from '@/database/pendingChanges';
import { t } from '@/i18n';
import { joinFacts } from '@/i18n/format';
import { listFailed, retryFailed } from '@/services/sync/review';
import { useLibrary, useNotebook } from '@/state/notebook';
import { useSyncNow } from '@/state/sync';
import { Button, Column, Group, ListRow, SectionLabel, Text, useAction } from '../ui';
import { nameOf } from './describeVersion';
import { useQueueList } from './useQueueList';

const EXPLAINED = ['too_large', 'needs_update', 'quota_exceeded'] as const;

function reasonOf({ code, message = '' }: Failure): string {
  const known = EXPLAINED.find((explained) => explained === code);
  return known ? t(`sync.failed.reason.${known}`) : t('sync.failed.refused', { message });
}

export function FailedChanges(): ReactNode {
  const notebook = useNotebook();
  const library = useLibrary();
  const syncNow = useSyncNow();
  const { run, busy } = useAction();
  const { items, count, showMore } = useQueueList('failed', listFailed);
  if (count === 0) return null;

  return (
    <Column gap="md">
      <Column>
        <SectionLabel flush title={t('sync.failed.title')} aside={count} />
        <Text color="secondary">{t('sync.failed.hint')}</Text>
      </Column>
      <Group>
        {items.map(({ id, change, failure }) => (
          <ListRow
            key={id}
            icon="alert-circle-outline"
            iconColor="clash"
            title={nameOf(library, change)}
            subtitle={joinFacts(t(`sync.entity.${change.entity}`), reasonOf(failure))}
          />
        ))}
      </Group>
      {showMore && <Button variant="plain" label={t('sync.showMore')} onPress={showMore} />}
      <Button
        variant="tonal"
        icon="refresh"
        label={t('common.retry')}
        busy={busy}
        onPress={() => run(() => retryFailed(notebook).then(syncNow))}
      />
    </Column>
  );
}
