import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { t } from '@/i18n';
import { MessageScreen } from './MessageScreen';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title={t('shell.crashed.title')}
      body={t('shell.crashed.body')}
      cause={error}
    >
      <Button label={t('shell.retry')} onPress={retry} />
    </MessageScreen>
  );
}
