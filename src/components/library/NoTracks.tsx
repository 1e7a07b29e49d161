import type { ReactNode } from 'react';
import { EmptyState, Scroll } from '@/components/ui';
import { t } from '@/i18n';
import { ImportOrAdd } from './ImportOrAdd';

export function NoTracks(): ReactNode {
  return (
    <Scroll>
      <EmptyState icon="disc-outline" title={t('library.empty')} body={t('library.emptyBody')}>
        <ImportOrAdd />
      </EmptyState>
    </Scroll>
  );
}
