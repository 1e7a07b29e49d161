import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { t } from '@/i18n';

/** The next step of every screen that has no tracks to work with. */
export function ImportOrAdd(): ReactNode {
  return (
    <>
      <Button label={t('library.import')} onPress={() => router.push('/import')} />
      <Button
        variant="tonal"
        label={t('library.addByHand')}
        onPress={() => router.push('/edit-track')}
      />
    </>
  );
}
