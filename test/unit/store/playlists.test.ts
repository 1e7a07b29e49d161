import { findRecord } from '@/domain/library';
import { playlistRows, tracksInPool } from '@/domain/playlists';
import { deleteRecords } from '@/services/deleting';
import {
  addToPlaylist,
  createPlaylist,
  moveInPlaylist,
  removeFromPlaylist,
} from '@/services/playlists';
import { addTracks, testNotebook } from '../../support/notebook';

async function playlistOf(letters: string) {
  const notebook = await testNotebook();
  const tracks = await addTracks(
    notebook,
    [...'ABCD'].map((title) => ({ title })),
  );
  const ids = Object.fromEntries(tracks.map(({ title, id }) => [title, id]));
  const { id } = await createPlaylist(
    notebook,
    'Bag',
    [...letters].map((letter) => ids[letter]),
  );
  const library = () => notebook.getState().library;
  const rows = () => playlistRows(library(), findRecord(library(), 'playlist', id));
  const order = () => rows().reduce((text, row) => text + row.ref.track.title, '');
  return { notebook, id, ids, library, rows, order };
}

it('adds only the tracks that it does not hold', async () => {
  const { notebook, id, ids, order } = await playlistOf('BA');
  await addToPlaylist(notebook, id, [ids.A, ids.D, ids.C]);
  expect(order()).toBe('BADC');
});

it('removes one place of a repeated track, and Undo keeps edits made since', async () => {
  const { notebook, id, ids, rows, order } = await playlistOf('ABAC');
  expect(new Set(rows().map(({ key }) => key)).size).toBe(4);
  const undo = await removeFromPlaylist(notebook, id, rows()[2]);
  await addToPlaylist(notebook, id, [ids.D]);
  expect(order()).toBe('ABCD');
  await undo();
  expect(order()).toBe('ABACD');
});

it('moves the track that was dragged, even if the list changed beneath the screen', async () => {
  const { notebook, id, rows, order } = await playlistOf('ABCD');
  const [a, , c] = rows();
  await removeFromPlaylist(notebook, id, a);
  await moveInPlaylist(notebook, id, c, 0);
  await moveInPlaylist(notebook, id, a, 2);
  expect(order()).toBe('CBD');
});

it('makes a pool of its live tracks, and none once it is deleted', async () => {
  const { notebook, id, ids, library } = await playlistOf('ABA');
  const pool = () => tracksInPool(library(), id).map(({ title }) => title);
  await deleteRecords(notebook, 'track', [ids.B]);
  expect(pool()).toEqual(['A']);
  await deleteRecords(notebook, 'playlist', [id]);
  expect(pool()).toEqual(['A', 'C', 'D']);
});
