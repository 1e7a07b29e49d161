import { useState, type ReactNode } from 'react';
import { RestoreTrack, TrackRow, useTrackRowHeight } from '@/components/music';
import {
  attempt,
  Button,
  Column,
  EmptyState,
  Heading,
  IconButton,
  Row,
  Scroll,
  SortableList,
  useOpenTrack,
} from '@/components/ui';
import { playlistRows, type PlaylistRow } from '@/domain/playlists';
import type { Playlist } from '@/domain/records';
import { totalSeconds } from '@/domain/sets';
import { t } from '@/i18n';
import { formatLength, formatTitle, joinFacts } from '@/i18n/format';
import { moveInPlaylist, removeFromPlaylist } from '@/services/playlists';
import { useLibrary, useNotebook } from '@/state/notebook';

interface PlaylistTracksProps {
  playlist: Playlist;
  onAdd(): void;
}

const nameOf = (row: PlaylistRow): string => formatTitle(row.ref.track);

export function PlaylistTracks({ playlist, onAdd }: PlaylistTracksProps): ReactNode {
  const notebook = useNotebook();
  const openTrack = useOpenTrack();
  const rowHeight = useTrackRowHeight();
  const [removing, setRemoving] = useState(false);
  const rows = playlistRows(useLibrary(), playlist);
  const tracks = rows.map(({ ref }) => ref.track);
  const timed = tracks.length > 0 && tracks.every((track) => track.durationSeconds);

  const heading = (
    <Heading
      eyebrow={t('playlist.playlist')}
      title={playlist.name}
      subtitle={joinFacts(
        t('common.tracks', { count: rows.length }),
        timed && formatLength(totalSeconds(tracks) * 1000),
      )}
    />
  );

  if (rows.length === 0) {
    return (
      <Scroll>
        <Column padX="lg">{heading}</Column>
        <EmptyState icon="list" title={t('playlist.empty.title')} body={t('playlist.empty.body')}>
          <Button icon="add" label={t('playlist.addTracks')} onPress={onAdd} />
        </EmptyState>
      </Scroll>
    );
  }

  const remove = (row: PlaylistRow): Promise<boolean> =>
    attempt(
      () => removeFromPlaylist(notebook, playlist.id, row),
      t('playlist.removed', { name: nameOf(row) }),
    );

  return (
    <SortableList
      data={rows}
      keyOf={({ key }) => key}
      nameOf={nameOf}
      estimatedRowHeight={rowHeight}
      onMove={(from, to) => rows[from] && moveInPlaylist(notebook, playlist.id, rows[from], to)}
      header={
        <Column padX="lg">
          {heading}
          <Row wrap gap="sm" padY="md">
            <Button variant="tonal" icon="add" label={t('playlist.addTracks')} onPress={onAdd} />
            <Button
              variant="plain"
              label={removing ? t('common.done') : t('common.edit')}
              onPress={() => setRemoving(!removing)}
            />
          </Row>
        </Column>
      }
      renderRow={(row, _index, handle) => (
        <TrackRow
          testID="playlist-row"
          track={row.ref.track}
          greyed={row.ref.state !== 'live'}
          detail={row.ref.state === 'live' ? undefined : false}
          onPress={() => openTrack(row.ref.track.id)}
          onLongPress={() => remove(row)}
          trailing={
            <>
              <RestoreTrack trackRef={row.ref} />
              {removing ? (
                <IconButton
                  icon="remove-circle-outline"
                  color="clash"
                  label={t('playlist.removeNamed', { name: nameOf(row) })}
                  onPress={() => remove(row)}
                />
              ) : (
                handle
              )}
            </>
          }
        />
      )}
    />
  );
}
