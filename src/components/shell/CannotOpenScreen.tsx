import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui';
import { NewerDatabaseError } from '@/database/migrations';
import { t } from '@/i18n';
import { useServices } from '@/state/services';
import { MessageScreen } from './MessageScreen';

interface CannotOpenScreenProps {
  error: unknown;
  onRetry(): void;
}

export function CannotOpenScreen({ error, onRetry }: CannotOpenScreenProps): ReactNode {
  const { updates } = useServices();
  // In a browser only a new page can start SQLite again, or bring a newer version.
  const retry = Platform.OS === 'web' ? (updates?.restart ?? reloadAppAsync) : onRetry;
  const reason = error instanceof NewerDatabaseError ? 'newerLibrary' : 'cannotOpen';
  return (
    <MessageScreen
      icon="warning-outline"
      title={t(`shell.${reason}.title`)}
      body={t(`shell.${reason}.body`)}
      cause={error}
    >
      <Button label={t('shell.retry')} onPress={retry} />
    </MessageScreen>
  );
}
