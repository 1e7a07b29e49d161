import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useAccount } from '@/state/account';
import { Pill } from '../ui';
import { useSyncSummary } from './useSyncSummary';

export function SyncBadge(): ReactNode {
  const account = useAccount();
  const summary = useSyncSummary();
  return (
    <Pill
      {...summary}
      testID="sync-badge"
      aria-label={t('sync.badge.label', { status: summary.label })}
      onPress={() =>
        account ? router.navigate('/settings/sync', { withAnchor: true }) : router.push('/sign-in')
      }
    />
  );
}
