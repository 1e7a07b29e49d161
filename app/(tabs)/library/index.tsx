import type { ReactNode } from 'react';
import { Header, Screen } from '@/components/ui';
import { t } from '@/i18n';

export default function LibraryRoute(): ReactNode {
  return (
    <Screen title={t('library.title')}>
      <Header title={t('library.title')} />
    </Screen>
  );
}
