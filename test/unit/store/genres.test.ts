import { customGenres, findGenre, findGenreByName } from '@/domain/genres';
import { createLibrary } from '@/domain/library';
import { addGenre, deleteGenre, renameGenre } from '@/services/genres';
import { addTracks, testNotebook } from '../../support/notebook';

async function withGenres(...names: string[]) {
  const notebook = await testNotebook();
  const ids = await Promise.all(names.map((name) => addGenre(notebook, name)));
  await addTracks(
    notebook,
    ids.map((genreId) => ({ genreId })),
  );
  const library = () => notebook.getState().library;
  const listed = () => customGenres(library()).map(({ name, trackCount }) => [name, trackCount]);
  return { notebook, ids, library, listed };
}

it('gives a built-in genre the id that stored tracks hold', () => {
  expect(findGenreByName(createLibrary(), 'house').id).toBe('52d014b4-640c-5da7-8210-66e6ee1378bd');
});

it('makes one genre of names that differ in case or spacing', async () => {
  const { listed } = await withGenres('Dub Techno', 'dub  TECHNO', 'HOUSE');
  expect(listed()).toEqual([['Dub Techno', 2]]);
});

it('merges a genre renamed to another’s name, writes no track, and can part them again', async () => {
  const { notebook, ids, library, listed } = await withGenres('Gqom', 'Qgom');
  const tracks = library().tables.track;
  const undo = await renameGenre(notebook, ids[1], 'Gqom');
  expect(listed()).toEqual([['Gqom', 2]]);
  expect(library().tables.track).toBe(tracks);
  await undo();
  expect(listed()).toHaveLength(2);
});

it('merges into a built-in genre', async () => {
  const { notebook, ids, library } = await withGenres('Hause');
  await renameGenre(notebook, ids[0], 'house');
  expect(findGenre(library(), ids[0])).toMatchObject({ name: 'House', builtIn: true });
});

it('deletes merged genres as one, and leaves their tracks without a genre', async () => {
  const { notebook, ids, library } = await withGenres('Gqom', 'Qgom');
  await renameGenre(notebook, ids[1], 'Gqom');
  await deleteGenre(notebook, ids[0]);
  expect(ids.map((id) => findGenre(library(), id))).toEqual([undefined, undefined]);
});
