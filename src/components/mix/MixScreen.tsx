import type { ReactNode } from 'react';
import { Header, Screen, Scroll, Split } from '@/components/ui';
import { liveTracks } from '@/domain/tracks';
import { t } from '@/i18n';
import { useFromLibrary } from '@/state/notebook';
import { useOpenSession } from '@/state/nowPlaying';
import { useIsWide } from '@/theme';
import { LiveSession } from './LiveSession';
import { MixAssistant } from './MixAssistant';
import { NothingToPlay } from './NothingToPlay';
import { useBoothAwake } from './useBoothAwake';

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
  const empty = (
    <Scroll>
      <Header title={t('mix.title')} />
      <NothingToPlay />
    </Scroll>
  );
  return <Screen title={t('mix.title')}>{hasTracks || live ? booth : empty}</Screen>;
}
