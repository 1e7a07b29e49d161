import { useState, type ReactNode } from 'react';
import { MissingRecord } from '@/components/deleted/MissingRecord';
import { PlaylistTracks } from '@/components/playlists/PlaylistTracks';
import { MultiTrackPicker } from '@/components/track/MultiTrackPicker';
import { ExportDialog } from '@/components/transfer/ExportDialog';
import { attempt, IconButton, MenuButton, PromptDialog, TopBar } from '@/components/ui';
import { findLive } from '@/domain/library';
import { t } from '@/i18n';
import { deleteRecords } from '@/services/deleting';
import { addToPlaylist, createPlaylist, renamePlaylist } from '@/services/playlists';
import { useFromLibrary, useNotebook } from '@/state/notebook';
import type { PaneProps } from './PaneScreen';

export function PlaylistPane({ id, onClose }: PaneProps): ReactNode {
  const notebook = useNotebook();
  const playlist = useFromLibrary((library) => findLive(library, 'playlist', id));
  const [dialog, setDialog] = useState<'add' | 'rename' | 'duplicate' | 'export'>();
  const closeDialog = (): void => setDialog(undefined);

  if (!playlist) {
    return (
      <>
        <TopBar onBack={onClose} />
        <MissingRecord entity="playlist" id={id} />
      </>
    );
  }

  const { name, trackIds } = playlist;
  const remove = async (): Promise<void> => {
    const done = t('common.deletedNamed', { name });
    if (await attempt(() => deleteRecords(notebook, 'playlist', [id]), done)) onClose();
  };

  return (
    <>
      <TopBar onBack={onClose}>
        <IconButton
          icon="share-outline"
          label={t('common.export')}
          onPress={() => setDialog('export')}
        />
        <MenuButton
          title={name}
          items={[
            {
              label: t('common.rename'),
              icon: 'create-outline',
              onPress: () => setDialog('rename'),
            },
            {
              label: t('common.duplicate'),
              icon: 'copy-outline',
              onPress: () => setDialog('duplicate'),
            },
            { label: t('common.delete'), icon: 'trash-outline', danger: true, onPress: remove },
          ]}
        />
      </TopBar>
      <PlaylistTracks playlist={playlist} onAdd={() => setDialog('add')} />
      {dialog === 'add' && (
        <MultiTrackPicker
          title={t('playlist.addTracks')}
          exclude={trackIds}
          onPick={(ids) => addToPlaylist(notebook, id, ids)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'export' && <ExportDialog entity="playlist" id={id} onClose={closeDialog} />}
      {dialog === 'duplicate' && (
        <PromptDialog
          title={t('playlist.duplicate')}
          initialValue={t('playlist.copyName', { name })}
          onSubmit={(text) => createPlaylist(notebook, text, trackIds)}
          done={t('playlist.duplicated')}
          onClose={closeDialog}
        />
      )}
      {dialog === 'rename' && (
        <PromptDialog
          title={t('playlist.rename')}
          initialValue={name}
          onSubmit={(text) => renamePlaylist(notebook, id, text)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
