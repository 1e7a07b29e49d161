import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Scroll } from '@/components/ui';
import { t } from '@/i18n';

export function NoTracks(): ReactNode {
  return (
    <Scroll>
      <EmptyState icon="disc-outline" title={t('library.empty')} body={t('library.emptyBody')}>
        <Button label={t('library.import')} onPress={() => router.push('/import')} />
        <Button
          variant="tonal"
          label={t('library.addByHand')}
          onPress={() => router.push('/edit-track')}
        />
      </EmptyState>
    </Scroll>
  );
}
