import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '@/components/ui';
import { t } from '@/i18n';

export function NothingToPlay(): ReactNode {
  return (
    <EmptyState icon="git-merge-outline" title={t('mix.pick.title')} body={t('mix.pick.noTracks')}>
      <Button label={t('mix.pick.import')} onPress={() => router.push('/import')} />
      <Button
        variant="tonal"
        label={t('mix.pick.add')}
        onPress={() => router.push('/edit-track')}
      />
    </EmptyState>
  );
}
