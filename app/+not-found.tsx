import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MessageScreen } from '@/components/shell/MessageScreen';
import { Button } from '@/components/ui';
import { t } from '@/i18n';

export default function NotFound(): ReactNode {
  return (
    <MessageScreen
      icon="compass-outline"
      title={t('shell.notFound.title')}
      body={t('shell.notFound.body')}
    >
      <Button label={t('shell.notFound.leave')} onPress={() => router.replace('/library')} />
    </MessageScreen>
  );
}
