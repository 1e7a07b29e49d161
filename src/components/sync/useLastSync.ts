import { t } from '@/i18n';
import { formatDate, formatTime } from '@/i18n/format';
import type { SyncStatus } from '@/services/sync/scheduler';
import { useSyncStatus } from '@/state/sync';

function describeLastSync({ caughtUp, syncedAt }: SyncStatus): string {
  if (caughtUp) return t('sync.last.justNow');
  if (!syncedAt) return t('sync.last.never');
  return t('sync.last.at', { date: formatDate(syncedAt), time: formatTime(syncedAt) });
}

export function useLastSync(): string {
  return useSyncStatus(describeLastSync);
}
