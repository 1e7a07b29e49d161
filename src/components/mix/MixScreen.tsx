import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Header, Screen, Scroll, Split } from '@/components/ui';
import { liveTracks } from '@/domain/tracks';
import { t } from '@/i18n';
import { useFromLibrary } from '@/state/notebook';
import { useOpenSession } from '@/state/nowPlaying';
import { useIsWide } from '@/theme';
import { LiveSession } from './LiveSession';
import { MixAssistant } from './MixAssistant';
import { useBoothAwake } from './useBoothAwake';

function NothingToPlay(): ReactNode {
  return (
    <Scroll>
      <Header title={t('mix.title')} />
      <EmptyState
        icon="git-merge-outline"
        title={t('mix.pick.title')}
        body={t('mix.pick.noTracks')}
      >
        <Button label={t('mix.pick.import')} onPress={() => router.push('/import')} />
        <Button
          variant="tonal"
          label={t('mix.pick.add')}
          onPress={() => router.push('/edit-track')}
        />
      </EmptyState>
    </Scroll>
  );
}

export function MixScreen(): ReactNode {
  const hasTracks = useFromLibrary((library) => liveTracks(library).length > 0);
  const live = useOpenSession() !== undefined;
  const wide = useIsWide();
  useBoothAwake();

  const booth = wide ? (
    <Split sideLast side={<LiveSession beside />}>
      <MixAssistant />
    </Split>
  ) : (
    <MixAssistant />
  );
  return <Screen title={t('mix.title')}>{hasTracks || live ? booth : <NothingToPlay />}</Screen>;
}
