import type { ReactNode } from 'react';
import { Button, CheckRow, Column, Dialog, Text } from '@/components/ui';
import { genreIndex } from '@/domain/genres';
import { tracksByGenre } from '@/domain/search';
import { t } from '@/i18n';
import { useFilters } from '@/state/filters';
import { useFromLibrary } from '@/state/notebook';

export function GenreFilter({ onClose }: { onClose(): void }): ReactNode {
  const { genreIds = [] } = useFilters((state) => state.filters);
  const changeFilters = useFilters((state) => state.changeFilters);
  const tracks = useFromLibrary(tracksByGenre);
  const { all, byId } = useFromLibrary(genreIndex);
  const chosen = genreIds.flatMap((id) => byId.get(id) ?? []);
  const offered = all.filter((genre) => tracks.has(genre) || chosen.includes(genre));

  function clear(): void {
    changeFilters({ genreIds: undefined });
    onClose();
  }

  return (
    <Dialog
      flush
      title={t('library.filter.genre')}
      onClose={onClose}
      actions={
        <>
          {chosen.length > 0 && (
            <Button variant="plain" label={t('common.clear')} onPress={clear} />
          )}
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {offered.map((genre) => (
        <CheckRow
          key={genre.id}
          title={genre.name}
          value={t('common.tracks', { count: tracks.get(genre)?.length ?? 0 })}
          checked={chosen.includes(genre)}
          onChange={(on) => {
            const genres = on ? [...chosen, genre] : chosen.filter((other) => other !== genre);
            changeFilters({ genreIds: genres.map(({ id }) => id) });
          }}
        />
      ))}
      {offered.length === 0 && (
        <Column padX="lg">
          <Text color="secondary">{t('library.filter.noGenres')}</Text>
        </Column>
      )}
    </Dialog>
  );
}
