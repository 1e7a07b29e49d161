import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Group } from '@/components/ui';
import { t } from '@/i18n';

export function NoPlaysYet(): ReactNode {
  return (
    <Group title={t('insights.history.title')}>
      <EmptyState
        icon="time-outline"
        title={t('insights.history.none')}
        body={t('insights.history.noneBody')}
      >
        <Button label={t('insights.history.play')} onPress={() => router.navigate('/mix')} />
        <Button
          variant="tonal"
          label={t('insights.history.import')}
          onPress={() => router.push('/import')}
        />
      </EmptyState>
    </Group>
  );
}
