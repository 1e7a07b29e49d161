import type { ReactNode } from 'react';
import { RestoreTrack } from '@/components/music';
import { IconButton, Pill, Row, Text, useAction } from '@/components/ui';
import { KeyButton } from '@/components/wheel/KeyButton';
import { t } from '@/i18n';
import { undoLastPlay } from '@/services/sessions';
import { useNotebook } from '@/state/notebook';
import type { NowPlaying } from '@/state/nowPlaying';
import { Elapsed } from './Elapsed';
import { openLiveSession } from './navigation';
import { PlayingPanel } from './PlayingPanel';

function SessionControls(): ReactNode {
  const notebook = useNotebook();
  const { run } = useAction();
  return (
    <Row gap="xs">
      <IconButton
        icon="time-outline"
        color="secondary"
        label={t('mix.live.title')}
        onPress={openLiveSession}
      />
      <Pill
        icon="arrow-undo-outline"
        label={t('common.undo')}
        aria-label={t('mix.undo')}
        onPress={() => run(() => undoLastPlay(notebook))}
      />
    </Row>
  );
}

export function NowPlayingHeader({ playing }: { playing: NowPlaying }): ReactNode {
  return (
    <PlayingPanel
      testID="now-playing"
      track={playing.track}
      greyed={playing.state !== 'live'}
      keyBadge={<KeyButton camelotKey={playing.track.camelotKey} />}
      status={
        <>
          <Text variant="label" color="accent">
            {`${t('mix.nowPlaying')} · `}
            <Elapsed since={playing.entry.playedAt} />
          </Text>
          <SessionControls />
        </>
      }
    >
      <RestoreTrack trackRef={playing} />
    </PlayingPanel>
  );
}
