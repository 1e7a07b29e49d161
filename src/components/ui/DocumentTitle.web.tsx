import Head from 'expo-router/head';
import type { ReactNode } from 'react';
import { t } from '@/i18n';

export function DocumentTitle({ title }: { title: string }): ReactNode {
  return (
    <Head>
      <title>{t('common.pageTitle', { title })}</title>
    </Head>
  );
}
