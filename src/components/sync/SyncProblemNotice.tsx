import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useSyncStatus } from '@/state/sync';
import { Notice } from '../ui';

export function SyncProblemNotice(): ReactNode {
  const problem = useSyncStatus((status) => status.problem);
  return problem && <Notice tone="warning" message={t(`sync.problem.${problem}`)} />;
}
