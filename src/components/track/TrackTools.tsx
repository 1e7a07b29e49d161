import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AddToPlaylistDialog } from '@/components/playlists/AddToPlaylistDialog';
import { IconButton, MenuButton } from '@/components/ui';
import type { Track } from '@/domain/records';
import { t } from '@/i18n';
import { useDeleteTrack } from './useDeleteTrack';

export function TrackTools({ track, onDeleted }: { track: Track; onDeleted(): void }): ReactNode {
  const deleteTrack = useDeleteTrack();
  const [filing, setFiling] = useState(false);
  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('track.editor.edit')}
        onPress={() => router.push(`/edit-track?id=${track.id}`)}
      />
      <MenuButton
        title={track.title}
        items={[
          { icon: 'list', label: t('track.detail.addToPlaylist'), onPress: () => setFiling(true) },
          {
            icon: 'trash-outline',
            label: t('track.detail.delete'),
            danger: true,
            onPress: async () => (await deleteTrack(track)) && onDeleted(),
          },
        ]}
      />
      {filing && <AddToPlaylistDialog trackId={track.id} onClose={() => setFiling(false)} />}
    </>
  );
}
