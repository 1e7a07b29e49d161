import { useState, type ReactNode } from 'react';
import { attempt, Button, EmptyState, List, ListRow, Scroll } from '@/components/ui';
import { livePlaylists } from '@/domain/playlists';
import { t } from '@/i18n';
import { deleteRecords } from '@/services/deleting';
import { useFromLibrary, useNotebook } from '@/state/notebook';
import { NewPlaylistDialog } from './NewPlaylistDialog';

interface PlaylistListProps {
  selectedId?: string;
  onOpen(id: string): void;
}

export function PlaylistList({ selectedId, onOpen }: PlaylistListProps): ReactNode {
  const notebook = useNotebook();
  const playlists = useFromLibrary(livePlaylists);
  const [creating, setCreating] = useState(false);
  const create = (): void => setCreating(true);

  return (
    <>
      {playlists.length === 0 ? (
        <Scroll>
          <EmptyState icon="list" title={t('playlist.none.title')} body={t('playlist.none.body')}>
            <Button icon="add" label={t('playlist.new')} onPress={create} />
          </EmptyState>
        </Scroll>
      ) : (
        <List
          data={playlists}
          keyExtractor={({ id }) => id}
          estimatedItemSize={62}
          ListHeaderComponent={
            <ListRow icon="add" color="accent" title={t('playlist.new')} onPress={create} />
          }
          renderItem={({ item: { id, name, trackIds } }) => (
            <ListRow
              chevron
              icon="list"
              title={name}
              subtitle={t('common.tracks', { count: trackIds.length })}
              selected={id === selectedId}
              onPress={() => onOpen(id)}
              onLongPress={() =>
                attempt(
                  () => deleteRecords(notebook, 'playlist', [id]),
                  t('common.deletedNamed', { name }),
                )
              }
            />
          )}
        />
      )}
      {creating && (
        <NewPlaylistDialog onCreated={({ id }) => onOpen(id)} onClose={() => setCreating(false)} />
      )}
    </>
  );
}
