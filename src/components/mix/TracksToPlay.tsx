import type { ReactNode } from 'react';
import { FitBadges, TrackRow } from '@/components/music';
import { TrackList } from '@/components/track/TrackList';
import { Column, EmptyState, useOpenTrack } from '@/components/ui';
import { fitBetween } from '@/domain/fit';
import type { Track } from '@/domain/records';
import { searchTracks } from '@/domain/search';
import type { Moment } from '@/domain/suggestions';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { useLibrary } from '@/state/notebook';
import { NothingToPlay } from './NothingToPlay';
import { PlayButton } from './PlayButton';

interface TracksToPlayProps {
  text: string;
  /** Absent before the first play of the night. */
  moment: Moment | undefined;
  onPlay(trackId: string): void;
}

/** The library as far as it matches `text`, with Play on every row. */
export function TracksToPlay({ text, moment, onPlay }: TracksToPlayProps): ReactNode {
  const tracks = searchTracks(useLibrary(), { text });
  const openTrack = useOpenTrack();

  function renderTrack(track: Track): ReactNode {
    const playedAt = moment?.played.get(track.id);
    return (
      <TrackRow
        testID="playable"
        track={track}
        greyed={playedAt !== undefined}
        remark={playedAt && t('mix.playedAt', { time: formatTime(playedAt) })}
        detail={
          moment && (
            <Column align="flex-end">
              <FitBadges fit={fitBetween(moment.playing, track, moment.tolerance)} />
            </Column>
          )
        }
        trailing={<PlayButton track={track} onPlay={onPlay} />}
        onPress={() => openTrack(track.id)}
      />
    );
  }

  return (
    <TrackList
      tracks={tracks}
      queryKey={text}
      renderTrack={renderTrack}
      empty={
        text.trim() === '' ? (
          <NothingToPlay />
        ) : (
          <EmptyState
            icon="search-outline"
            title={t('mix.search.none')}
            body={t('mix.search.noneBody')}
          />
        )
      }
    />
  );
}
