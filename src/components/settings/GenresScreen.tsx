import { useState, type ReactNode } from 'react';
import {
  attempt,
  Button,
  EmptyState,
  goBack,
  IconButton,
  List,
  ListRow,
  PromptDialog,
  Screen,
  Scroll,
  TopBar,
} from '@/components/ui';
import { customGenres, findGenreByName, type Genre } from '@/domain/genres';
import { genreSchema } from '@/domain/records';
import { t } from '@/i18n';
import { addGenre, deleteGenre, renameGenre } from '@/services/genres';
import { useLibrary, useNotebook } from '@/state/notebook';

export function GenresScreen(): ReactNode {
  const notebook = useNotebook();
  const library = useLibrary();
  const genres = customGenres(library);
  const [editing, setEditing] = useState<Genre | 'new'>();
  const add = (): void => setEditing('new');
  const close = (): void => setEditing(undefined);

  return (
    <Screen narrow title={t('settings.genres.title')}>
      <TopBar title={t('settings.genres.title')} onBack={() => goBack('/settings')}>
        {genres.length > 0 && (
          <IconButton icon="add" label={t('settings.genres.add')} onPress={add} />
        )}
      </TopBar>
      {genres.length === 0 ? (
        <Scroll>
          <EmptyState
            icon="pricetags-outline"
            title={t('settings.genres.empty.title')}
            body={t('settings.genres.empty.body')}
          >
            <Button icon="add" label={t('settings.genres.add')} onPress={add} />
          </EmptyState>
        </Scroll>
      ) : (
        <List
          data={genres}
          keyExtractor={({ id }) => id}
          estimatedItemSize={62}
          renderItem={({ item: genre }) => (
            <ListRow
              title={genre.name}
              subtitle={t('common.tracks', { count: genre.trackCount })}
              onPress={() => setEditing(genre)}
              trailing={
                <IconButton
                  icon="trash-outline"
                  color="faint"
                  label={t('settings.genres.deleteNamed', { name: genre.name })}
                  onPress={() =>
                    attempt(
                      () => deleteGenre(notebook, genre.id),
                      t('common.deletedNamed', { name: genre.name }),
                    )
                  }
                />
              }
            />
          )}
        />
      )}
      {editing === 'new' && (
        <PromptDialog
          title={t('settings.genres.add')}
          schema={genreSchema.shape.name.refine(
            (name) => !findGenreByName(library, name),
            t('settings.genres.taken'),
          )}
          onSubmit={(name) => addGenre(notebook, name)}
          onClose={close}
        />
      )}
      {typeof editing === 'object' && (
        <PromptDialog
          title={t('settings.genres.rename')}
          hint={t('settings.genres.mergeHint')}
          initialValue={editing.name}
          schema={genreSchema.shape.name}
          onSubmit={(name) => renameGenre(notebook, editing.id, name)}
          done={t('settings.genres.renamed')}
          onClose={close}
        />
      )}
    </Screen>
  );
}
