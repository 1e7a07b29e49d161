import { t } from '@/i18n';
import { useAccount } from '@/state/account';
import { useNotebookState } from '@/state/notebook';
import { useSyncStatus } from '@/state/sync';
import type { ColorName } from '@/theme';
import type { IconName } from '../ui';

interface SyncSummary {
  icon: IconName;
  /** Set when something waits for the DJ. */
  color?: ColorName;
  label: string;
}

/** The state of sync in a word or two. */
export function useSyncSummary(): SyncSummary {
  const account = useAccount();
  const { pending, failed, replaced } = useNotebookState(({ queue }) => queue);
  const problem = useSyncStatus((status) => status.problem);
  const caughtUp = useSyncStatus((status) => status.caughtUp);
  const percent = useSyncStatus(({ progress }) =>
    progress?.direction === 'down' ? Math.floor((100 * progress.done) / progress.total) : undefined,
  );

  // With no account nothing is on its way, and a count that only grows would nag.
  if (!account) return { icon: 'cloud-offline-outline', label: t('sync.badge.local') };

  const count = pending > 0 ? t('sync.badge.pending', { count: pending }) : undefined;
  if (problem === 'signedOut' || problem === 'storage' || failed > 0) {
    return {
      icon: 'alert-circle-outline',
      color: 'stretch',
      label: count ?? t('sync.badge.paused'),
    };
  }
  if (problem) return { icon: 'cloud-offline-outline', label: count ?? t('sync.badge.offline') };
  if (percent !== undefined) {
    return { icon: 'cloud-download-outline', label: t('sync.badge.percent', { percent }) };
  }
  if (count) return { icon: 'cloud-upload-outline', label: count };
  if (!caughtUp) return { icon: 'cloud-outline', label: t('sync.badge.syncing') };
  if (replaced > 0) {
    return { icon: 'git-compare-outline', label: t('sync.badge.replaced', { count: replaced }) };
  }
  return { icon: 'cloud-done-outline', label: t('sync.badge.synced') };
}
