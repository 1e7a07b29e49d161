import { findGenre } from '@/domain/genres';
import { addMs } from '@/domain/time';
import { deleteRecords } from '@/services/deleting';
import { writesNothing } from '@/services/import/plan';
import { mergeTracks } from '@/services/mergeTracks';
import { taggedMp3 } from '../../support/audio/mp3';
import { fileOf } from '../../support/files';
import { collectionFile, importFiles, listed, live, preview } from '../../support/importing';
import { addTracks, testNotebook } from '../../support/notebook';

const amber = { title: 'Amber Static', artist: 'Lowtide Unit' };
const mp3 = (tags) => fileOf('track.mp3', taggedMp3(tags));
const statuses = (plan) => plan.rows.map((row) => row.status);
const rename = (notebook, id) =>
  notebook.write((edit) => edit.update('track', id, { title: 'Fixed' }));

test('a new track gets its tags, a built-in genre by name, and one record for a custom genre', async () => {
  const notebook = await testNotebook();
  await importFiles(notebook, [
    mp3({ ...amber, bpm: 124, key: 'Am', genre: 'house', energy: 7 }),
    mp3({ title: 'B', genre: 'Ghettotech' }),
    mp3({ title: 'C', genre: 'GHETTOTECH' }),
  ]);

  const tracks = live(notebook, 'track');
  const genres = tracks.map(({ genreId }) => findGenre(notebook.getState().library, genreId)?.name);
  expect(tracks[0]).toMatchObject({
    ...amber,
    bpm: 124,
    camelotKey: '8A',
    energy: 7,
    source: 'import',
  });
  expect(genres).toEqual(['House', 'Ghettotech', 'Ghettotech']);
  expect(live(notebook, 'genre')).toHaveLength(1);
});

test('a duplicate fills empty fields and overwrites nothing, under the lowest stamp that wins', async () => {
  const notebook = await testNotebook();
  const [mine] = await addTracks(notebook, [{ title: 'Émigré', artist: 'Søren Vale', bpm: 120 }]);
  const theirs = { title: 'E\u0301MIGRE\u0301', artist: 'søren  vale', bpm: 128, key: '3A' };

  await importFiles(notebook, [collectionFile([theirs])]);

  expect(live(notebook, 'track')).toEqual([
    expect.objectContaining({ ...mine, camelotKey: '3A', updatedAt: addMs(mine.updatedAt, 1) }),
  ]);
});

test.each([
  [330, undefined, 1],
  [331, undefined, 2],
  [300, true, 2],
  [400, false, 1],
])(
  'against a track of 300 s, one of %d s with keep both %s leaves %d',
  async (seconds, keep, count) => {
    const notebook = await testNotebook();
    await addTracks(notebook, [{ ...amber, durationSeconds: 300 }]);
    const file = collectionFile([{ ...amber, seconds }]);

    await importFiles(notebook, [file], ({ tracks }) => ({
      keepBoth: new Map([[tracks[0], keep]]),
    }));

    expect(live(notebook, 'track')).toHaveLength(count);
    expect(writesNothing(await preview(notebook, [file]))).toBe(true);
  },
);

test('repeats in one file and across files become one track with the details of all', async () => {
  const notebook = await testNotebook();
  const files = [
    mp3({ ...amber, mood: 'Hypnotic', bpm: 99 }),
    collectionFile(
      [
        { ...amber, bpm: 124 },
        { ...amber, key: '8A' },
      ],
      { Crate: [1] },
    ),
  ];

  expect(statuses(await preview(notebook, files))).toEqual(['new', 'repeat', 'repeat']);
  await importFiles(notebook, files);

  expect(live(notebook, 'track')).toMatchObject([{ bpm: 124, camelotKey: '8A', mood: 'Hypnotic' }]);
  expect(listed(notebook, 'playlist')).toEqual(['Crate: Amber Static']);
});

test('a playlist of bare paths takes its names from the collection picked with it', async () => {
  const notebook = await testNotebook();
  const crate = fileOf('Crate.m3u', '#EXTM3U\n/Music/0042.mp3\n');
  await importFiles(notebook, [
    crate,
    collectionFile([{ ...amber, path: '/Music/0042.mp3' }, 'B']),
  ]);

  expect(listed(notebook, 'playlist')).toEqual(['Crate: Amber Static']);
});

test.each([
  ['a collection', collectionFile([amber])],
  ['an audio file', mp3(amber)],
])('a track from %s whose title was corrected is not imported again', async (_, file) => {
  const notebook = await testNotebook();
  await importFiles(notebook, [file]);
  await rename(notebook, live(notebook, 'track')[0].id);

  expect(writesNothing(await preview(notebook, [file]))).toBe(true);
});

test('a row edited in the preview is stored as edited, and its file is known next time', async () => {
  const notebook = await testNotebook();
  await importFiles(notebook, [mp3(amber)], ({ tracks: [track] }) => ({
    edits: new Map([[track, { ...track, title: 'Amber Static (Dub)', artist: '', bpm: 122 }]]),
  }));

  expect(live(notebook, 'track')).toMatchObject([{ title: 'Amber Static (Dub)', bpm: 122 }]);
  expect(live(notebook, 'track')[0]).not.toHaveProperty('artist');
  expect(statuses(await preview(notebook, [mp3(amber)]))).toEqual(['known']);
});

test('two versions that were merged are both found in the survivor', async () => {
  const notebook = await testNotebook();
  const file = collectionFile(
    [
      { ...amber, seconds: 200 },
      { ...amber, seconds: 400 },
    ],
    { Both: [0, 1] },
  );
  await importFiles(notebook, [file]);
  await mergeTracks(notebook, [live(notebook, 'track').map(({ id }) => id)]);

  expect(live(notebook, 'track')).toHaveLength(1);
  expect(writesNothing(await preview(notebook, [file]))).toBe(true);
});

test('a deleted track is not matched: it comes as a new one', async () => {
  const notebook = await testNotebook();
  await importFiles(notebook, [collectionFile(['A'])]);
  await deleteRecords(notebook, 'track', [live(notebook, 'track')[0].id]);

  expect(statuses(await preview(notebook, [collectionFile(['A'])]))).toEqual(['new']);
});

test('changed BPMs and keys are offered, and taken only when asked', async () => {
  const notebook = await testNotebook();
  await importFiles(notebook, [collectionFile([{ ...amber, bpm: 124, key: '8A' }])]);
  const analysedAgain = [collectionFile([{ ...amber, bpm: 125, key: '9A' }])];

  const plan = await preview(notebook, analysedAgain);
  expect([plan.changedCount, writesNothing(plan)]).toEqual([1, true]);

  await importFiles(notebook, analysedAgain, () => ({ takeChanges: true }));
  expect(live(notebook, 'track')).toMatchObject([{ bpm: 125, camelotKey: '9A' }]);
});

test('the paths of music that was moved are offered, and taken only when asked', async () => {
  const notebook = await testNotebook();
  const at = (...paths) => [collectionFile(paths.map((path) => ({ ...amber, path })))];
  await importFiles(notebook, at('/Music/amber.mp3'));

  expect((await preview(notebook, at('/SSD/amber.mp3', '/Music/amber.mp3'))).movedCount).toBe(0);
  const plan = await preview(notebook, at('/SSD/amber.mp3'));
  expect([plan.movedCount, writesNothing(plan)]).toEqual([1, true]);

  await importFiles(notebook, at('/SSD/amber.mp3'), () => ({ takePaths: true }));
  expect(live(notebook, 'track')).toMatchObject([{ location: '/SSD/amber.mp3' }]);
});

test('a row finds the track that was imported under its name before one that bears it now', async () => {
  const notebook = await testNotebook();
  const [typed] = await addTracks(notebook, [{ title: 'Other' }]);
  const file = collectionFile([amber], { Crate: [0] });
  await importFiles(notebook, [collectionFile([{ ...amber, seconds: 300 }])]);
  await rename(notebook, live(notebook, 'track')[1].id);
  await notebook.write((edit) => edit.update('track', typed.id, amber));

  await importFiles(notebook, [file]);

  expect(listed(notebook, 'playlist')).toEqual(['Crate: Fixed']);
});

test('a factory sample stays out until it is ticked', async () => {
  const notebook = await testNotebook();
  const horn = { title: 'HORN', path: '/Music/rekordbox/Sampler/OSC/HORN.wav' };
  const file = collectionFile([horn, 'A'], { Crate: [0, 1] });

  await importFiles(notebook, [file]);
  expect(listed(notebook, 'playlist')).toEqual(['Crate: A']);
  expect(writesNothing(await preview(notebook, [file]))).toBe(true);

  await importFiles(notebook, [file], ({ tracks }) => ({ ticks: new Map([[tracks[0], true]]) }));
  expect(listed(notebook, 'playlist')).toEqual(['Crate: HORN A']);
});
