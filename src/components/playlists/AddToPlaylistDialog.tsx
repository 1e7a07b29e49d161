import { useState, type ReactNode } from 'react';
import { Dialog, ListRow, showToast, useAction } from '@/components/ui';
import { livePlaylists } from '@/domain/playlists';
import type { Playlist } from '@/domain/records';
import { t } from '@/i18n';
import { addToPlaylist } from '@/services/playlists';
import { useFromLibrary, useNotebook } from '@/state/notebook';
import { NewPlaylistDialog } from './NewPlaylistDialog';

interface AddToPlaylistDialogProps {
  trackId: string;
  onClose(): void;
}

export function AddToPlaylistDialog({ trackId, onClose }: AddToPlaylistDialogProps): ReactNode {
  const notebook = useNotebook();
  const playlists = useFromLibrary(livePlaylists);
  const [creating, setCreating] = useState(playlists.length === 0);
  const { run } = useAction();

  function finish({ name }: Playlist): void {
    showToast({ message: t('playlist.added', { name }) });
    onClose();
  }

  if (creating) {
    return <NewPlaylistDialog trackIds={[trackId]} onCreated={finish} onClose={onClose} />;
  }
  return (
    <Dialog flush title={t('playlist.addTo')} onClose={onClose}>
      <ListRow
        icon="add"
        color="accent"
        title={t('playlist.new')}
        onPress={() => setCreating(true)}
      />
      {playlists.map((playlist) => {
        const held = playlist.trackIds.includes(trackId);
        return (
          <ListRow
            key={playlist.id}
            icon={held ? 'checkmark' : 'list'}
            title={playlist.name}
            value={held ? t('playlist.alreadyAdded') : undefined}
            disabled={held}
            onPress={() =>
              run(() =>
                addToPlaylist(notebook, playlist.id, [trackId]).then(() => finish(playlist)),
              )
            }
          />
        );
      })}
    </Dialog>
  );
}
