import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { t } from '@/i18n';
import { tabOwnership } from '@/platform/tabOwnership';
import { MessageScreen } from './MessageScreen';

export function OtherTabScreen(): ReactNode {
  return (
    <MessageScreen
      icon="browsers-outline"
      title={t('shell.otherTab.title')}
      body={t('shell.otherTab.body')}
    >
      <Button label={t('shell.otherTab.useHere')} onPress={tabOwnership.takeOver} />
    </MessageScreen>
  );
}
