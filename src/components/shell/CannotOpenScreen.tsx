import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { NewerDatabaseError } from '@/database/migrations';
import { t } from '@/i18n';
import { MessageScreen } from './MessageScreen';

interface CannotOpenScreenProps {
  error: unknown;
  onRetry(): void;
}

export function CannotOpenScreen({ error, onRetry }: CannotOpenScreenProps): ReactNode {
  const reason = error instanceof NewerDatabaseError ? 'newerLibrary' : 'cannotOpen';
  return (
    <MessageScreen icon="warning-outline" title={t(`shell.${reason}.title`)} body={t(`shell.${reason}.body`)} cause={error}>
      <Button label={t('shell.retry')} onPress={onRetry} />
    </MessageScreen>
  );
}
