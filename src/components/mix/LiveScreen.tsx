import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, goBack, Screen, TopBar } from '@/components/ui';
import { t } from '@/i18n';
import { useOpenSession } from '@/state/nowPlaying';
import { LiveSession } from './LiveSession';
import { useBoothAwake } from './useBoothAwake';

export function LiveScreen(): ReactNode {
  const id = useOpenSession()?.session.id;
  useBoothAwake();
  return (
    <Screen narrow title={t('mix.live.title')}>
      <TopBar title={t('mix.live.title')} onBack={() => goBack('/mix')}>
        {id !== undefined && (
          <Button
            variant="plain"
            label={t('mix.live.details')}
            onPress={() => router.push(`/mix/session/${id}`)}
          />
        )}
      </TopBar>
      <LiveSession />
    </Screen>
  );
}
