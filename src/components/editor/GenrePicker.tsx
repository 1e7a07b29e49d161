import { useState, type ReactNode } from 'react';
import { CheckRow, Column, Dialog, ListRow, Scroll, TextField, useAction } from '@/components/ui';
import { findGenreByName, genreIndex, type Genre } from '@/domain/genres';
import { genreSchema } from '@/domain/records';
import { foldForSearch } from '@/domain/text';
import { t } from '@/i18n';
import { describeIssue } from '@/i18n/problems';
import { addGenre } from '@/services/genres';
import { useLibrary, useNotebook } from '@/state/notebook';

interface GenrePickerProps {
  current: Genre | undefined;
  /** Gets an empty id for no genre. */
  onPick(id: string): void;
  onClose(): void;
}

export function GenrePicker({ current, onPick, onClose }: GenrePickerProps): ReactNode {
  const notebook = useNotebook();
  const library = useLibrary();
  const { run } = useAction();
  const [text, setText] = useState('');

  const typed = text.trim();
  const found = genreIndex(library).all.filter(({ name }) =>
    foldForSearch(name).includes(foldForSearch(typed)),
  );
  const name = genreSchema.shape.name.safeParse(typed, { error: describeIssue });

  function pick(id: string): void {
    onPick(id);
    onClose();
  }

  function submit(): void {
    const best = findGenreByName(library, typed) ?? found[0];
    if (typed && best) pick(best.id);
    else create();
  }

  function create(): void {
    if (name.success) void run(() => addGenre(notebook, name.data).then(pick));
  }

  return (
    <Dialog tall title={t('track.field.genre')} sticky={typed !== ''} onClose={onClose}>
      <Column padX="lg" padY="xs">
        <TextField
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          label={t('track.editor.genreSearch')}
          value={text}
          error={typed && name.error?.issues[0]?.message}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      </Column>
      <Scroll>
        {current && !typed && (
          <ListRow icon="close" title={t('track.editor.noGenre')} onPress={() => pick('')} />
        )}
        {found.map((genre) => (
          <CheckRow
            key={genre.id}
            role="radio"
            title={genre.name}
            checked={genre === current}
            onChange={() => pick(genre.id)}
          />
        ))}
        {name.success && !findGenreByName(library, name.data) && (
          <ListRow
            icon="add"
            color="accent"
            title={t('track.editor.createGenre', { name: name.data })}
            onPress={create}
          />
        )}
      </Scroll>
    </Dialog>
  );
}
