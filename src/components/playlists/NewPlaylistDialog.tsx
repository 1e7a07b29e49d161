import type { ReactNode } from 'react';
import { PromptDialog } from '@/components/ui';
import type { Playlist } from '@/domain/records';
import { t } from '@/i18n';
import { createPlaylist } from '@/services/playlists';
import { useNotebook } from '@/state/notebook';

interface NewPlaylistDialogProps {
  trackIds?: readonly string[];
  onCreated(playlist: Playlist): void;
  onClose(): void;
}

export function NewPlaylistDialog(props: NewPlaylistDialogProps): ReactNode {
  const { trackIds, onCreated, onClose } = props;
  const notebook = useNotebook();
  return (
    <PromptDialog
      title={t('playlist.new')}
      placeholder={t('playlist.namePlaceholder')}
      submitLabel={t('playlist.create')}
      onSubmit={(name) => createPlaylist(notebook, name, trackIds).then(onCreated)}
      onClose={onClose}
    />
  );
}
