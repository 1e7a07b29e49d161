import type { ReactNode } from 'react';
import { ResumingScreen } from '@/components/mix/ResumingScreen';
import { Screen } from '@/components/ui';
import { t } from '@/i18n';

export function LoadingScreen({ ownerId }: { ownerId: string | undefined }): ReactNode {
  return (
    <Screen title={t('shell.opening')}>
      <ResumingScreen ownerId={ownerId} />
    </Screen>
  );
}
