import type { ReactNode } from 'react';
import { ImportOrAdd } from '@/components/library/ImportOrAdd';
import { EmptyState } from '@/components/ui';
import { t } from '@/i18n';

export function NothingToPlay(): ReactNode {
  return (
    <EmptyState icon="git-merge-outline" title={t('mix.pick.title')} body={t('mix.pick.noTracks')}>
      <ImportOrAdd />
    </EmptyState>
  );
}
