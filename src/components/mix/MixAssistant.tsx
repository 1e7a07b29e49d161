import { useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useKeyboardShown } from '@/components/ui/useKeyboardShown';
import { TrackRow } from '@/components/music';
import { Column, Divider, Header, Pill, Row, SearchField } from '@/components/ui';
import { playTimes } from '@/domain/plays';
import { t } from '@/i18n';
import { GUIDES } from '@/services/sessions';
import { useLibrary, useSlot } from '@/state/notebook';
import { useNowPlaying, useOpenSession, type NowPlaying } from '@/state/nowPlaying';
import { useTolerance } from '@/state/preferences';
import { useFontScale } from '@/theme';
import { GetMeTo } from './GetMeTo';
import { openLiveSession } from './navigation';
import { NowPlayingHeader } from './NowPlayingHeader';
import { PinnedGuide } from './PinnedGuide';
import { SessionOffer } from './SessionOffer';
import { SuggestionList } from './SuggestionList';
import { TapShield } from './TapShield';
import { TracksToPlay } from './TracksToPlay';
import { usePlay } from './usePlay';

// With less height than this, or above a keyboard, the top scrolls away with the list.
const ROOM_TO_PIN = 640;

function Top({ playing, searching }: { playing?: NowPlaying; searching: boolean }): ReactNode {
  if (!playing) {
    return (
      <Header title={t('mix.title')} subtitle={t('mix.pick.title')}>
        <Pill icon="time-outline" label={t('mix.live.title')} onPress={openLiveSession} />
      </Header>
    );
  }
  if (!searching) return <NowPlayingHeader playing={playing} />;
  // One row, so that the results have room above the keyboard.
  return (
    <>
      <TrackRow track={playing.track} remark={t('mix.nowPlaying')} />
      <Divider />
    </>
  );
}

/** What is playing, over what to play next. */
export function MixAssistant(): ReactNode {
  const library = useLibrary();
  const log = useOpenSession();
  const playing = useNowPlaying();
  const tolerance = useTolerance();
  const guides = useSlot(GUIDES);
  const play = usePlay();
  const [text, setText] = useState('');
  const searching = text.trim() !== '';
  const tall = useWindowDimensions().height / useFontScale() >= ROOM_TO_PIN;
  const pinned = !useKeyboardShown() && tall;
  const played = playTimes(library, log);
  const moment = playing && { library, playing: playing.track, played, tolerance };

  async function playFound(trackId: string): Promise<void> {
    if (!(await play(trackId))) return;
    setText((typed) => (typed === text ? '' : typed));
    Keyboard.dismiss();
  }

  const top = (
    <>
      <Top playing={playing} searching={searching} />
      {!searching && guides?.map((guide) => <PinnedGuide key={guide.source.kind} guide={guide} />)}
      {!searching && log && <SessionOffer log={log} />}
    </>
  );
  const suggesting = moment && !searching;

  return (
    <Column fill>
      {(pinned || !suggesting) && top}
      {suggesting ? (
        <SuggestionList
          moment={moment}
          canSave={playing.state === 'live'}
          header={pinned ? undefined : top}
        />
      ) : (
        <TracksToPlay text={text} moment={moment} onPlay={playFound} />
      )}
      <Row gap="sm" padX="lg" padY="sm">
        <Column fill>
          <SearchField
            placeholder={playing ? t('mix.search.other') : t('mix.search.first')}
            value={text}
            onChangeText={setText}
          />
        </Column>
        {playing?.state === 'live' && !searching && (
          <GetMeTo from={playing.track} played={played} />
        )}
      </Row>
      <TapShield after={playing?.entry.id} />
    </Column>
  );
}
